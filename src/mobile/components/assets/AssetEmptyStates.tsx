import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../hooks/account';
import { useAppNavigation } from '../../navigation/routes';
import { EmptyState } from '../EmptyState';

export function NoMatchingAssets({
  onClear,
}: {
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('assets.noMatches')}
      message={t('common.noMatchesHint')}
      action={{ label: t('common.clearFilters'), onPress: onClear }}
    />
  );
}

export function NoAssets(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageAssets = useHasPermission('manageAssets');
  return (
    <EmptyState
      icon="office-building-outline"
      title={t('assets.empty.title')}
      message={t(
        canManageAssets
          ? 'assets.empty.managerMessage'
          : 'assets.empty.message',
      )}
      action={
        canManageAssets
          ? {
              label: t('assets.addFirst'),
              onPress: () => navigation.navigate('AssetForm', {}),
            }
          : undefined
      }
    />
  );
}

export function NoAssetsLeft(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="check-all"
      title={t('assets.noneLeft.title')}
      message={t('assets.noneLeft.message')}
    />
  );
}
