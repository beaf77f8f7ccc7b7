import { listPhotos } from '../../database/photos';
import { listQueueItems } from '../../database/queue';
import { UNSENT_STATUSES, type QueueItem } from '../../database/queue-item';
import { getRecordsById } from '../../database/replica';
import type { SessionResources } from '../auth/session-resources';

/** An unsent queue item, with what the user needs to recognise it. */
export type QueueEntry = QueueItem & {
  assetName: string | null;
  /** The photos of the item's assessment, in order, whether sent or not. */
  photoIds: string[];
  /** True when an item that this one depends on has failed. */
  isBlocked: boolean;
};

function getPhotoOwnerId(item: QueueItem): string {
  return item.kind === 'photo' ? item.payload.ownerId : item.id;
}

export async function listQueueEntries({
  database,
}: SessionResources): Promise<QueueEntry[]> {
  const items = await listQueueItems(database, { statuses: UNSENT_STATUSES });
  const assetsById = await getRecordsById(
    database,
    'assets',
    items.map(item => item.assetId),
  );
  const photos = await listPhotos(database, [
    ...new Set(items.map(getPhotoOwnerId)),
  ]);
  const failedIds = new Set(
    items.filter(item => item.status === 'failed').map(item => item.id),
  );

  return items.map(item => ({
    ...item,
    assetName: assetsById.get(item.assetId)?.name ?? null,
    photoIds: photos
      .filter(photo => photo.ownerId === getPhotoOwnerId(item))
      .map(photo => photo.id),
    isBlocked: item.dependencyIds.some(id => failedIds.has(id)),
  }));
}
