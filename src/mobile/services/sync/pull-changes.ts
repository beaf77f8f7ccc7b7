import { changePageSchema, type ChangePage } from '@standfast/domain';
import { getFeedState, storeChangePage } from '../../database/feed-state';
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

/**
 * Continues from the stored cursor, or starts a full download that replaces the replica.
 * A cursor is never discarded before its replacement is stored, and is sent even after
 * the replica was deleted: only its rejection reveals that the server was restored.
 */
async function requestNextPage(session: SessionResources): Promise<ChangePage> {
  const { cursor, territory } = await getFeedState(session.database);
  const isReplicaDeleted = cursor !== null && territory === null;
  try {
    const page = await requestPage(session, cursor);
    if (!isReplicaDeleted) {
      return page;
    }
  } catch (error) {
    if (!(error instanceof ServerError && 'since' in error.fields)) {
      throw error;
    }
    if (error.code !== 'cursor_scope_changed') {
      await markItemsUnverified(session.database);
    }
  }
  return { ...(await requestPage(session, null)), isSnapshot: true };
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
  do {
    page = await requestNextPage(session);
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
