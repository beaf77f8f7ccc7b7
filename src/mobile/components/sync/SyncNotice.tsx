import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerritoryCalendar } from '../../hooks/account';
import { useSyncFailure, useSyncState } from '../../hooks/sync';
import { formatTimestamp } from '../../locales/formatters';
import { Notice } from '../Notice';

interface SyncNoticeProps {
  /** Which consequence of being out of sync matters on this screen. */
  concern: 'queuedWork' | 'staleRatings' | 'lastSync' | 'onlineWrite';
}

/** Renders nothing while sync is working. */
export function SyncNotice({ concern }: SyncNoticeProps): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const failure = useSyncFailure();
  const lastSyncedAt = useSyncState(state => state.lastSyncedAt);

  if (failure === null || lastSyncedAt === null) {
    return null;
  }
  if (failure === 'storage') {
    return (
      <Notice
        tone="red"
        icon="harddisk-remove"
        title={t('sync.errors.storage')}
        message={t('errors.device_error')}
      />
    );
  }
  return (
    <Notice
      tone="yellow"
      icon="cloud-off-outline"
      title={t(`sync.errors.${failure}`)}
      message={t(`sync.concerns.${concern}`, {
        time: formatTimestamp(t, lastSyncedAt, calendar),
      })}
    />
  );
}
