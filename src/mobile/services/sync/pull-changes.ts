import { changePageSchema, type ChangePage } from '@standfast/domain';
import {
  getFeedState,
  storeChangePage,
  type FeedState,
} from '../../database/feed-state';
import { listQueueItems } from '../../database/queue';
import {
  markItemsReplicated,
  markItemsUnverified,
  requeueLostItems,
} from '../../database/retained-items';
import { ServerError } from '../api/request-errors';
import type { SessionResources } from '../session/session-resources';

/** Enough for a full page on a 2G connection. */
const PAGE_TIMEOUT_MS = 120_000;

export interface DownloadProgress {
  receivedCount: number;
  totalCount: number;
}

function requestPage(
  { apiClient }: SessionResources,
  cursor: string | null,
): Promise<ChangePage> {
  return apiClient.requestJson(
    {
      url: '/sync/changes',
      params: { since: cursor },
      timeout: PAGE_TIMEOUT_MS,
    },
    changePageSchema,
  );
}

/** A full download, which replaces the replica. */
async function requestFeedStart(
  session: SessionResources,
): Promise<ChangePage> {
  return { ...(await requestPage(session, null)), isSnapshot: true };
}

/** Starts again when the server rejects `cursor`, which stays stored until its replacement is. */
async function requestNextPage(
  session: SessionResources,
  cursor: string | null,
): Promise<ChangePage> {
  try {
    return await requestPage(session, cursor);
  } catch (error) {
    if (!(error instanceof ServerError && 'since' in error.fields)) {
      throw error;
    }
    if (error.code !== 'cursor_scope_changed') {
      await markItemsUnverified(session.database);
    }
    return requestFeedStart(session);
  }
}

/** Sends the cursor even after the replica was deleted: only its rejection reveals a restore. */
async function requestFirstPage(
  session: SessionResources,
  { cursor, territory }: FeedState,
): Promise<ChangePage> {
  const page = await requestNextPage(session, cursor);
  const isReplicaDeleted = cursor !== null && territory === null;
  return isReplicaDeleted && !page.isSnapshot
    ? requestFeedStart(session)
    : page;
}

/**
 * Stores pages of the change feed until the replica is up to date. `requeuedCount`
 * is the number of confirmed items that the server lost in a restore.
 */
export async function pullChanges(
  session: SessionResources,
  onProgress: (progress: DownloadProgress) => void,
): Promise<{ requeuedCount: number }> {
  const { database, device } = session;
  // An item that is confirmed during this pull may be missing from its pages.
  const confirmedItems = await listQueueItems(database, {
    statuses: ['confirmed'],
  });
  const initialState = await getFeedState(database);

  let receivedCount = 0;
  let page: ChangePage;
  let pageRequest = requestFirstPage(session, initialState);
  do {
    page = await pageRequest;
    if (page.hasMore) {
      // The next page downloads while this one is stored. The next iteration throws its error.
      pageRequest = requestNextPage(session, page.nextCursor);
      pageRequest.catch(() => undefined);
    }
    await storeChangePage(database, page, device.clock.now());
    const recordCount = Object.values(page.changes).reduce(
      (sum, records) => sum + records.length,
      0,
    );
    receivedCount += recordCount;
    onProgress({
      receivedCount,
      totalCount: receivedCount + page.remainingCount,
    });
    if (recordCount > 0) {
      session.notifyDataChange();
    }
  } while (page.hasMore);

  const requeuedCount = await requeueLostItems(database);
  const replicatedCount = await markItemsReplicated(
    database,
    confirmedItems.map(item => item.id),
  );
  const hasTerritoryChanged =
    JSON.stringify(page.territory) !== JSON.stringify(initialState.territory);
  if (requeuedCount + replicatedCount > 0 || hasTerritoryChanged) {
    session.notifyDataChange();
  }
  return { requeuedCount };
}
