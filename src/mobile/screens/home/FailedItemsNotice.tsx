import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useQueueEntries } from '../../hooks/sync';
import { useAppNavigation } from '../../navigation/routes';

export function FailedItemsNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: entries = [] } = useQueueEntries();
  const failedCount = entries.filter(entry => entry.status === 'failed').length;

  if (failedCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="red"
      icon="cloud-alert-outline"
      title={t('home.failedItems.title', { count: failedCount })}
      message={t('home.failedItems.message')}
      action={{
        label: t('home.failedItems.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Profile' }),
      }}
    />
  );
}
