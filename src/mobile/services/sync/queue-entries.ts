import type { Photo } from '@standfast/domain';
import { listPhotos } from '../../database/photos';
import { listQueueItems } from '../../database/queue';
import { UNSENT_STATUSES, type QueueItem } from '../../database/queue-item';
import { getRecordsById } from '../../database/replica';
import type { SessionResources } from '../session/session-resources';

/** An unsent queue item, with what the user needs to recognise it. */
export type QueueEntry = QueueItem & {
  assetName: string | null;
  /** The photos that were saved with the item, in order, whether sent or not. */
  photoIds: string[];
  /** True when an item that this one depends on, directly or not, has failed. */
  isBlocked: boolean;
};

/** The id of the assessment or task update that a photo was saved with. */
function getParentId(photo: Pick<Photo, 'ownerId' | 'taskUpdateId'>): string {
  return photo.taskUpdateId ?? photo.ownerId;
}

/** `items` is in queue order, so each item follows its dependencies. */
function findBlockedIds(items: QueueItem[]): Set<string> {
  const failedIds = new Set(
    items.filter(item => item.status === 'failed').map(item => item.id),
  );
  const blockedIds = new Set<string>();
  for (const item of items) {
    if (
      item.dependencyIds.some(id => failedIds.has(id) || blockedIds.has(id))
    ) {
      blockedIds.add(item.id);
    }
  }
  return blockedIds;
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
    ...new Set(
      items.flatMap(item =>
        item.kind === 'photo' ? item.payload.ownerId : [],
      ),
    ),
  ]);
  const blockedIds = findBlockedIds(items);

  return items.map(item => ({
    ...item,
    assetName: assetsById.get(item.assetId)?.name ?? null,
    photoIds: photos
      .filter(
        photo =>
          getParentId(photo) ===
          (item.kind === 'photo' ? getParentId(item.payload) : item.id),
      )
      .map(photo => photo.id),
    isBlocked: blockedIds.has(item.id),
  }));
}
