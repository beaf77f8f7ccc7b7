import type { BuildingElement, Photo, Timestamp } from '@standfast/domain';
import { listQueueItems } from './queue';
import { OVERLAID_STATUSES, type QueueItemStatus } from './queue-item';
import type { LocalDatabase } from './tables';

/** A photo whose file is in the documents directory. */
export interface LocalPhoto {
  id: string;
  width: number;
  height: number;
  byteCount: number;
  takenAt: Timestamp;
  /** In a detailed assessment: the element that the photo shows. */
  element?: BuildingElement;
}

/** What it takes to display a photo. */
export type PhotoSummary = Pick<Photo, 'id' | 'width' | 'height' | 'takenAt'>;

export interface PhotoEntry extends Omit<Photo, 'changeSequence' | 'authorId'> {
  /** Null for a queued photo, whose author is the owner of the database. */
  authorId: string | null;
  syncStatus: QueueItemStatus;
}

/** The queued and the replicated photos of the given records, oldest first. */
export async function listPhotos(
  database: LocalDatabase,
  ownerIds: string[],
): Promise<PhotoEntry[]> {
  const items = await listQueueItems(database, {
    kinds: ['photo'],
    statuses: OVERLAID_STATUSES,
  });
  const rows = await database
    .selectFrom('photos')
    .select(['id', 'record'])
    .where('owner_id', 'in', ownerIds)
    .execute();

  const replicatedPhotos = rows.map((row): PhotoEntry => ({
    ...(JSON.parse(row.record) as Photo),
    syncStatus: 'replicated',
  }));
  const queuedPhotos = items
    .filter(
      item =>
        ownerIds.includes(item.payload.ownerId) &&
        !rows.some(row => row.id === item.id),
    )
    .map((item): PhotoEntry => ({
      ...item.payload,
      authorId: null,
      syncStatus: item.status,
    }));
  return [...replicatedPhotos, ...queuedPhotos].sort(
    (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
  );
}
