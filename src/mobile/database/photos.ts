import type { Photo } from '@standfast/domain';
import { listQueueItems } from './queue';
import { OVERLAID_STATUSES } from './queue-item';
import type { LocalDatabase } from './tables';

export type PhotoSummary = Pick<
  Photo,
  'id' | 'ownerId' | 'width' | 'height' | 'takenAt'
>;

/** The queued and the replicated photos of the given records, oldest first. */
export async function listPhotos(
  database: LocalDatabase,
  ownerIds: string[],
): Promise<PhotoSummary[]> {
  const items = await listQueueItems(database, {
    kind: 'photo',
    statuses: OVERLAID_STATUSES,
  });
  const queuedPhotos = items
    .map(item => item.payload)
    .filter(photo => ownerIds.includes(photo.ownerId));
  const rows = await database
    .selectFrom('photos')
    .select('record')
    .where('owner_id', 'in', ownerIds)
    .where(
      'id',
      'not in',
      queuedPhotos.map(photo => photo.id),
    )
    .execute();
  return [
    ...rows.map(row => JSON.parse(row.record) as Photo),
    ...queuedPhotos,
  ].sort(
    (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
  );
}
