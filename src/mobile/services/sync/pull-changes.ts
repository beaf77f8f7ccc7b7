import { changePageSchema, type ChangePage } from '@standfast/domain';
import {
  getFeedState,
  resetCursor,
  storeChangePage,
} from '../../database/feed-state';
import {
  listQueueItems,
  markItemsReplicated,
  requeueItems,
} from '../../database/queue';
import { ServerError } from '../api/request-errors';
import type { SessionResources } from '../auth/session-resources';

/** Enough for a full page on a 2G connection. */
const PAGE_TIMEOUT_MS = 120_000;

export interface DownloadProgress {
  receivedCount: number;
  totalCount: number;
}

async function requestPage(
  session: SessionResources,
  cursor: string | null,
): Promise<ChangePage> {
  try {
    return await session.apiClient.requestJson(
      {
        url: '/sync/changes',
        params: { since: cursor },
        timeout: PAGE_TIMEOUT_MS,
      },
      changePageSchema,
    );
  } catch (error) {
    if (!(
      error instanceof ServerError &&
      error.status === 410 &&
      cursor !== null
    )) {
      throw error;
    }
    if (error.code === 'cursor_generation_changed') {
      // The server was restored from a backup, which may predate these writes.
      await requeueItems(session.database, ['confirmed', 'replicated']);
    }
    await resetCursor(session.database);
    return requestPage(session, null);
  }
}

/** Stores pages of the change feed until the replica is up to date. */
export async function pullChanges(
  session: SessionResources,
  onProgress: (progress: DownloadProgress) => void,
): Promise<void> {
  const { database, device } = session;
  // An item that is confirmed during this pull may be missing from its pages.
  const confirmedItems = await listQueueItems(database, {
    statuses: ['confirmed'],
  });
  const initialState = await getFeedState(database);

  let { cursor } = initialState;
  let receivedCount = 0;
  let page: ChangePage;
  do {
    page = await requestPage(session, cursor);
    await storeChangePage(database, page, device.clock.now());
    const recordCount = Object.values(page.changes).reduce(
      (sum, records) => sum + records.length,
      0,
    );
    receivedCount += recordCount;
    cursor = page.nextCursor;
    onProgress({
      receivedCount,
      totalCount: receivedCount + page.remainingCount,
    });
    if (recordCount > 0) {
      session.notifyDataChange();
    }
  } while (page.hasMore);

  await markItemsReplicated(
    database,
    confirmedItems.map(item => item.id),
  );
  const hasTerritoryChanged =
    JSON.stringify(page.territory) !== JSON.stringify(initialState.territory);
  if (confirmedItems.length > 0 || hasTerritoryChanged) {
    session.notifyDataChange();
  }
}
