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

/** The first page of a download that replaces the replica. */
async function requestFeedStart(
  session: SessionResources,
): Promise<ChangePage> {
  return { ...(await requestPage(session, null)), isSnapshot: true };
}

/**
 * Restarts the feed when `error` is a rejection of the cursor, and throws any other.
 * The rejected cursor stays stored, so an interrupted restart is repeated by the next pull.
 */
async function recoverFromRejectedCursor(
  session: SessionResources,
  error: unknown,
): Promise<ChangePage> {
  if (!(error instanceof ServerError && 'since' in error.fields)) {
    throw error;
  }
  // Every other cause may be a restore from a backup.
  if (error.code !== 'cursor_scope_changed') {
    await markItemsUnverified(session.database);
  }
  return requestFeedStart(session);
}

/** Sends `cursor` even after signing out deleted the replica: only its rejection reveals a restore. */
async function requestFirstPage(
  session: SessionResources,
  { cursor, territory }: FeedState,
): Promise<ChangePage> {
  const page = await requestPage(session, cursor).catch((error: unknown) =>
    recoverFromRejectedCursor(session, error),
  );
  const isReplicaDeleted = cursor !== null && territory === null;
  return isReplicaDeleted && !page.isSnapshot
    ? requestFeedStart(session)
    : page;
}

/** Calls `storePage` with each page in order, while the next one downloads. */
async function downloadPages(
  session: SessionResources,
  feedState: FeedState,
  storePage: (page: ChangePage) => Promise<void>,
): Promise<void> {
  let page = await requestFirstPage(session, feedState);
  while (page.hasMore) {
    const nextPageRequest = requestPage(session, page.nextCursor);
    // Prevents an unhandled rejection while `storePage` runs, or after it throws.
    nextPageRequest.catch(() => undefined);
    await storePage(page);
    page = await nextPageRequest.catch((error: unknown) =>
      recoverFromRejectedCursor(session, error),
    );
  }
  await storePage(page);
}

function countRecords({ changes }: ChangePage): number {
  return Object.values(changes).reduce(
    (sum, records) => sum + records.length,
    0,
  );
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
  await downloadPages(session, initialState, async page => {
    await storeChangePage(database, page, device.clock.now());
    const recordCount = countRecords(page);
    receivedCount += recordCount;
    onProgress({
      receivedCount,
      totalCount: receivedCount + page.remainingCount,
    });
    const hasTerritoryChanged =
      JSON.stringify(page.territory) !== JSON.stringify(initialState.territory);
    if (recordCount > 0 || hasTerritoryChanged) {
      session.notifyDataChange();
    }
  });

  const requeuedCount = await requeueLostItems(database);
  const replicatedCount = await markItemsReplicated(
    database,
    confirmedItems.map(item => item.id),
  );
  if (requeuedCount + replicatedCount > 0) {
    session.notifyDataChange();
  }
  return { requeuedCount };
}
