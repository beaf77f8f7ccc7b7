import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { RatingPill } from '../../components/ratings/RatingPill';
import { useTerritoryCalendar } from '../../hooks/account';
import { useMissingReference } from '../../hooks/failed-items';
import { useQueueEntry } from '../../hooks/sync';
import { describeErrorCode } from '../../locales/error-text';
import {
  capitaliseText,
  formatTimestamp,
  joinDetails,
} from '../../locales/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { QueueEntry } from '../../services/sync/queue-entries';
import { FailedItemActions } from './FailedItemActions';
import { FailedItemFindings } from './FailedItemFindings';
import { getEntryTitle } from './queue-entry-title';

function RejectionNotice({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const missingReference = useMissingReference(entry);
  if (entry.errorCode === null) {
    return null;
  }
  return (
    <Notice
      tone="red"
      icon="cloud-alert-outline"
      title={t('failedItem.title')}
      message={
        missingReference === null
          ? describeErrorCode(t, entry.errorCode)
          : t(`failedItem.missing.${missingReference}`)
      }
    />
  );
}

function EntryContent({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calendar = useTerritoryCalendar();
  switch (entry.kind) {
    case 'photo':
      return <PhotoThumbnail photoId={entry.id} />;
    case 'transition':
    case 'assignment':
    case 'taskUpdate':
      return (
        <ListCard>
          <ListRow
            title={joinDetails(entry.task?.code, entry.task?.title)}
            subtitle={'text' in entry.payload ? entry.payload.text : undefined}
            leading={<IconTile icon="clipboard-check-outline" tone="blue" />}
            onPress={() =>
              navigation.navigate('TaskDetail', {
                taskId: entry.payload.taskId,
              })
            }
          />
        </ListCard>
      );
    case 'assessment':
      if (entry.assetName === null) {
        return <FailedItemFindings payload={entry.payload} />;
      }
      return (
        <ListCard>
          <ListRow
            title={entry.assetName}
            subtitle={joinDetails(
              capitaliseText(
                formatTimestamp(t, entry.payload.capturedAt, calendar),
              ),
              t('photos.count', { count: entry.photoIds.length }),
            )}
            leading={<IconTile icon="clipboard-text-outline" tone="blue" />}
            onPress={() =>
              navigation.navigate('AssessmentDetail', {
                assetId: entry.assetId,
                assessmentId: entry.id,
              })
            }
          >
            <RatingPill rating={entry.payload.rating} />
          </ListRow>
        </ListCard>
      );
  }
}

export function FailedItemScreen({
  route,
}: ScreenProps<'FailedItem'>): ReactNode {
  const { t } = useTranslation();
  const entryQuery = useQueueEntry(route.params.itemId);
  return (
    <RecordLoader title={t('queue.title')} query={entryQuery}>
      {entry => (
        <Screen>
          <ScreenHeader
            title={getEntryTitle(t, entry)}
            subtitle={entry.assetName ?? undefined}
          />
          <ScrollBody>
            <RejectionNotice entry={entry} />
            <Section title={t('failedItem.keptOnPhone')}>
              <EntryContent entry={entry} />
            </Section>
          </ScrollBody>
          <FailedItemActions entry={entry} />
        </Screen>
      )}
    </RecordLoader>
  );
}
