import {
  COLLECTION_NAMES,
  type ChangePage,
  type Territory,
  type Timestamp,
} from '@standfast/domain';
import { deleteStaleRecords, markRecordsStale, upsertRecords } from './replica';
import type { LocalDatabase } from './tables';

export interface FeedState {
  cursor: string | null;
  territory: Territory | null;
  /** The phone's time at the end of the last complete pull; null before the first. */
  lastSyncedAt: Timestamp | null;
  isReplicaStale: boolean;
}

export async function getFeedState(
  database: LocalDatabase,
): Promise<FeedState> {
  const row = await database
    .selectFrom('feed_state')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    cursor: row.cursor,
    territory:
      row.territory === null ? null : (JSON.parse(row.territory) as Territory),
    lastSyncedAt: row.last_synced_at,
    isReplicaStale: row.is_replica_stale === 1,
  };
}

/**
 * The old records stay readable until the download that replaces them is
 * complete, so losing signal halfway does not leave the user without assets.
 */
async function markReplicaStale(transaction: LocalDatabase): Promise<void> {
  await markRecordsStale(transaction);
  await transaction
    .updateTable('feed_state')
    .set({ is_replica_stale: 1 })
    .execute();
}

/** Stores a page of the change feed and its cursor in one transaction. */
export async function storeChangePage(
  database: LocalDatabase,
  page: ChangePage,
  now: Date,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    if (page.isSnapshot) {
      await markReplicaStale(transaction);
    }
    for (const collectionName of COLLECTION_NAMES) {
      await upsertRecords(
        transaction,
        collectionName,
        page.changes[collectionName],
      );
    }
    if (!page.hasMore && (await getFeedState(transaction)).isReplicaStale) {
      await deleteStaleRecords(transaction);
    }
    await transaction
      .updateTable('feed_state')
      .set({
        cursor: page.nextCursor,
        territory: JSON.stringify(page.territory),
      })
      .$if(!page.hasMore, query =>
        query.set({ last_synced_at: now.toISOString(), is_replica_stale: 0 }),
      )
      .execute();
  });
}
