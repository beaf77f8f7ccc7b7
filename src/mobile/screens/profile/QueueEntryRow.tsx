import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import { ListRow } from '../../components/ListRow';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Pill } from '../../components/Pill';
import { sizes } from '../../config/theme';
import { useSyncState } from '../../hooks/sync';
import { formatFileSize, joinDetails } from '../../locales/formatters';
import type { QueueEntry } from '../../services/sync/queue-entries';
import { getEntryTitle } from './queue-entry-title';

function EntryStatusPill({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const isUploading = useSyncState(
    state => state.uploadingPhotoId === entry.id,
  );
  if (entry.status === 'failed') {
    return <Pill tone="red" icon="alert-circle" label={t('queue.rejected')} />;
  }
  if (entry.isBlocked) {
    return (
      <Pill
        tone="yellow"
        icon="pause-circle-outline"
        label={t('queue.onHold')}
      />
    );
  }
  return isUploading ? (
    <Pill tone="blue" icon="cloud-upload-outline" label={t('queue.sending')} />
  ) : (
    <Pill tone="grey" icon="clock-outline" label={t('queue.waiting')} />
  );
}

export function QueueEntryRow({
  entry,
  onPress,
}: {
  entry: QueueEntry;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  // A trailing pill would replace the chevron, which shows that a failed entry can be opened.
  const isPillBelowTitle = useIsNarrowScreen() || entry.status === 'failed';
  const isPhoto = entry.kind === 'photo';
  const statusPill = <EntryStatusPill entry={entry} />;
  return (
    <ListRow
      title={getEntryTitle(t, entry)}
      subtitle={joinDetails(
        entry.task?.title ?? entry.assetName,
        isPhoto &&
          entry.payload.element &&
          t(`elements.${entry.payload.element}.label`),
        isPhoto && formatFileSize(entry.payload.byteCount),
      )}
      leading={
        isPhoto ? (
          <PhotoThumbnail photoId={entry.id} size={sizes.iconTile} />
        ) : (
          <IconTile icon="clipboard-text-outline" tone="blue" />
        )
      }
      trailing={isPillBelowTitle ? undefined : statusPill}
      onPress={onPress}
    >
      {isPillBelowTitle && statusPill}
    </ListRow>
  );
}
