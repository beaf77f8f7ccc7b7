import { listOfflinePhotoIds } from '../../database/offline-photos';
import { hasSendableItem } from '../../database/queue';
import type { SessionResources } from '../session/session-resources';
import { getPhotoUri } from './photo-files';

const MAX_THUMBNAIL_COUNT = 500;

/**
 * Returns a task that caches the thumbnails needed offline, one at a time. It
 * stops at a failed download, and as soon as the queue has an item to send.
 */
export function createThumbnailPrefetch(
  session: SessionResources,
): (signal: AbortSignal) => Promise<void> {
  const { database, userId } = session;
  const cachedIds = new Set<string>();
  const failureCounts = new Map<string, number>();

  function getFailureCount(photoId: string): number {
    return failureCounts.get(photoId) ?? 0;
  }

  return async signal => {
    const photoIds = await listOfflinePhotoIds(
      database,
      userId,
      MAX_THUMBNAIL_COUNT,
    );
    // A photo that the server cannot read must not block those after it.
    const uncachedIds = photoIds
      .filter(photoId => !cachedIds.has(photoId))
      .sort(
        (first, second) => getFailureCount(first) - getFailureCount(second),
      );

    for (const photoId of uncachedIds) {
      if (signal.aborted || (await hasSendableItem(database))) {
        return;
      }
      try {
        await getPhotoUri(session, photoId, 'thumbnail');
        cachedIds.add(photoId);
      } catch {
        failureCounts.set(photoId, getFailureCount(photoId) + 1);
        return;
      }
    }
  };
}
