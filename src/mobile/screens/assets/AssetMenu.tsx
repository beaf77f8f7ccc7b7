import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { MenuButton } from '../../components/sheets/MenuButton';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useSetAssetArchived } from '../../hooks/online-writes';
import { useAppNavigation } from '../../navigation/routes';

export function AssetMenu({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setArchived = useSetAssetArchived(asset.id);
  const archiveSheet = useSheetState();
  return (
    <>
      <MenuButton
        title={asset.name}
        items={[
          {
            label: t('assets.edit'),
            icon: 'pencil-outline',
            tone: 'blue',
            onPress: () =>
              navigation.navigate('AssetForm', { assetId: asset.id }),
          },
          asset.archived
            ? {
                label: t('assets.restore'),
                icon: 'archive-arrow-up-outline',
                tone: 'blue',
                onPress: () => setArchived.mutate(false),
              }
            : {
                label: t('assets.archive.action'),
                icon: 'archive-outline',
                tone: 'red',
                onPress: archiveSheet.openSheet,
              },
        ]}
      />
      <ConfirmSheet
        state={archiveSheet}
        title={t('assets.archive.title')}
        message={t('assets.archive.message', { assetName: asset.name })}
        confirmLabel={t('assets.archive.action')}
        isDestructive
        onConfirm={() => setArchived.mutate(true)}
      />
    </>
  );
}
