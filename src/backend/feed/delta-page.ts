import type { ChangePage, User } from '@standfast/domain';
import { ApiError } from '../api-error';
import { runInSnapshot } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  countChangesByCollection,
  countLaterChanges,
  findNextPageStart,
  getMaxCommittedSequence,
  listChanges,
} from '../models/change-feed.model';
import { getTerritory } from '../territory';
import type { ChangeCursor } from './change-cursor';
import { createPage, type PagePlan } from './change-page';

const PAGE_SIZE = 2500;

/**
 * Returns the sequence at which the page after `cursor` ends, or undefined for the last page.
 * It is a multiple of `PAGE_SIZE`, so that phones with different cursors share the next page.
 */
async function findPageEnd(
  { database }: Dependencies,
  reader: User,
  cursor: ChangeCursor,
  maxSequence: number,
): Promise<number | undefined> {
  if (maxSequence - cursor.sequence <= PAGE_SIZE) {
    return undefined;
  }
  const nextPageStart = await findNextPageStart(
    database,
    reader,
    cursor.sequence,
    PAGE_SIZE,
  );
  if (nextPageStart === undefined) {
    return undefined;
  }
  // This is at least `PAGE_SIZE` above the cursor, so the page advances after rounding down.
  const lastSequence = Math.min(nextPageStart - 1, maxSequence);
  return lastSequence - (lastSequence % PAGE_SIZE);
}

/**
 * No row can enter a committed range of sequences, and a row leaves it when it changes.
 * The same counts therefore mean the same records.
 */
async function getCacheKey(
  dependencies: Dependencies,
  reader: User,
  cursor: ChangeCursor,
  endSequence: number,
): Promise<string> {
  const changeCounts = await countChangesByCollection(
    dependencies.database,
    reader,
    {
      afterSequence: cursor.sequence,
      endSequence,
    },
  );
  return JSON.stringify({
    cursor,
    endSequence,
    changeCounts,
    // Notifications are the only records that differ between government users.
    recipientId: changeCounts.notifications ? reader.id : null,
    utcOffsetMinutes: getTerritory(dependencies).utcOffsetMinutes,
  });
}

async function readBoundedPage(
  dependencies: Dependencies,
  reader: User,
  cursor: ChangeCursor,
  endSequence: number,
): Promise<ChangePage> {
  const { database } = dependencies;
  const range = { afterSequence: cursor.sequence, endSequence };
  const [changes, remainingCount] = await Promise.all([
    runInSnapshot(database, snapshot => listChanges(snapshot, reader, range)),
    countLaterChanges(database, reader, endSequence),
  ]);
  return {
    ...createPage(dependencies, changes, { ...cursor, sequence: endSequence }),
    hasMore: true,
    remainingCount,
  };
}

/**
 * The last page has no upper bound. An asset written again after `maxSequence` would
 * otherwise be left out while its assessment is sent. The next pull repeats the rows
 * above `maxSequence`.
 */
async function readLastPage(
  dependencies: Dependencies,
  reader: User,
  cursor: ChangeCursor,
  maxSequence: number,
): Promise<ChangePage> {
  const changes =
    cursor.sequence === maxSequence
      ? {}
      : await runInSnapshot(dependencies.database, snapshot =>
          listChanges(snapshot, reader, { afterSequence: cursor.sequence }),
        );
  return createPage(dependencies, changes, {
    ...cursor,
    sequence: maxSequence,
  });
}

export async function planDeltaPage(
  dependencies: Dependencies,
  reader: User,
  cursor: ChangeCursor,
): Promise<PagePlan> {
  // Only a query that starts after this call sees every row up to `maxSequence`.
  const maxSequence = await getMaxCommittedSequence(dependencies.database);
  if (cursor.sequence > maxSequence) {
    throw ApiError.fromFields('cursor_generation_changed', {
      since: 'is ahead of the database, which was restored from a backup',
    });
  }

  const endSequence = await findPageEnd(
    dependencies,
    reader,
    cursor,
    maxSequence,
  );
  if (endSequence === undefined) {
    return {
      cacheKey: null,
      readPage: () => readLastPage(dependencies, reader, cursor, maxSequence),
    };
  }
  return {
    cacheKey: await getCacheKey(dependencies, reader, cursor, endSequence),
    readPage: () => readBoundedPage(dependencies, reader, cursor, endSequence),
  };
}
