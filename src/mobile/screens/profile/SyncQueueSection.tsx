import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useTerritoryCalendar } from '../../hooks/account';
import { useForceSync, useSyncFailure, useSyncState } from '../../hooks/sync';
import { formatTimestamp } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import type { QueueEntry } from '../../services/sync/queue-entries';
import { QueueEntryRow } from './QueueEntryRow';

/** A week without signal can queue thousands of photos. */
const MAX_ROW_COUNT = 30;

export function SyncQueueSection({
  entries,
}: {
  entries: QueueEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calendar = useTerritoryCalendar();
  const lastSyncedAt = useSyncState(state => state.lastSyncedAt);
  const syncFailure = useSyncFailure();
  const forceSync = useForceSync();
  const isEmpty = entries.length === 0;
  const visibleEntries = [
    ...entries.filter(entry => entry.status === 'failed'),
    ...entries.filter(entry => entry.status !== 'failed'),
  ].slice(0, MAX_ROW_COUNT);
  const actionLabel = t(isEmpty ? 'queue.syncNow' : 'queue.sendNow');

  function openEntry({ id, status, assetId }: QueueEntry): void {
    if (status === 'failed') {
      navigation.navigate('FailedItem', { itemId: id });
    } else {
      navigation.navigate('AssetDetail', { assetId });
    }
  }

  return (
    <Section
      title={
        isEmpty
          ? t('queue.title')
          : t('queue.titleWithCount', { itemCount: entries.length })
      }
      action={{
        label: forceSync.isPending ? t('queue.syncing') : actionLabel,
        onPress: forceSync.mutate,
      }}
    >
      <SyncNotice concern="lastSync" />
      <ListCard>
        {visibleEntries.map(entry => (
          <QueueEntryRow
            key={entry.id}
            entry={entry}
            onPress={() => openEntry(entry)}
          />
        ))}
        {isEmpty && (
          <ListRow
            title={t('queue.empty')}
            subtitle={
              lastSyncedAt && !syncFailure
                ? t('sync.concerns.lastSync', {
                    time: formatTimestamp(t, lastSyncedAt, calendar),
                  })
                : undefined
            }
            leading={<IconTile icon="cloud-check-outline" tone="blue" />}
          />
        )}
      </ListCard>
      {entries.length > MAX_ROW_COUNT && (
        <AppText variant="caption" isCentred>
          {t('queue.more', { itemCount: entries.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </Section>
  );
}
