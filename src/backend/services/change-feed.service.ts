import {
  TASK_HISTORY_RETENTION_DAYS,
  type ChangePage,
  type Changes,
  type User,
} from '@standfast/domain';
import dayjs from 'dayjs';
import { ApiError } from '../api-error';
import { runInSnapshot } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  countChangesByCollection,
  findNextPageStart,
  getMaxCommittedSequence,
  listChanges,
} from '../models/change-feed.model';
import {
  getSnapshotFingerprint,
  listSnapshotRecords,
} from '../models/contractor-snapshot.model';
import { getGeneration } from '../models/generation.model';
import {
  encodeCursor,
  resolveCursor,
  type ChangeCursor,
} from './change-cursor';
import { getTerritory } from './territory.service';

const FEED_PAGE_SIZE = 2500;

const EMPTY_CHANGES: Changes = {
  users: [],
  contractors: [],
  events: [],
  assets: [],
  assessmentAssignments: [],
  assessments: [],
  tasks: [],
  taskUpdates: [],
  photos: [],
  maintenanceSchedules: [],
  lessons: [],
  notifications: [],
};

export interface PagePlan {
  /** Plans with the same key have interchangeable pages. Null when the page cannot be shared. */
  cacheKey: string | null;
  readPage: () => Promise<ChangePage>;
}

function createPage(
  dependencies: Dependencies,
  changes: Partial<Changes>,
  nextCursor: ChangeCursor,
): ChangePage {
  return {
    changes: { ...EMPTY_CHANGES, ...changes },
    isSnapshot: false,
    territory: getTerritory(dependencies),
    nextCursor: encodeCursor(nextCursor),
    hasMore: false,
    remainingCount: 0,
  };
}

/**
 * No row can enter a committed range of sequences, and a row leaves it when it changes.
 * The same counts therefore mean the same records.
 */
async function planBoundedPage(
  dependencies: Dependencies,
  reader: User,
  cursor: ChangeCursor,
  endSequence: number,
): Promise<PagePlan> {
  const { database } = dependencies;
  const counts = await countChangesByCollection(
    database,
    reader,
    cursor.sequence,
    endSequence,
  );

  async function readPage(): Promise<ChangePage> {
    const changes = await runInSnapshot(database, snapshot =>
      listChanges(snapshot, reader, cursor.sequence, endSequence),
    );
    const remainingCounts = await countChangesByCollection(
      database,
      reader,
      endSequence,
    );
    return {
      ...createPage(dependencies, changes, {
        ...cursor,
        sequence: endSequence,
      }),
      hasMore: true,
      remainingCount: Object.values(remainingCounts).reduce(
        (sum, count) => sum + count,
        0,
      ),
    };
  }

  return {
    cacheKey: JSON.stringify({
      cursor,
      endSequence,
      counts,
      recipientId: counts.notifications ? reader.id : null,
      utcOffsetMinutes: getTerritory(dependencies).utcOffsetMinutes,
    }),
    readPage,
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
          listChanges(snapshot, reader, cursor.sequence),
        );
  return createPage(dependencies, changes, {
    ...cursor,
    sequence: maxSequence,
  });
}

async function planDeltaPage(
  dependencies: Dependencies,
  reader: User,
  cursor: ChangeCursor,
): Promise<PagePlan> {
  const { database } = dependencies;
  // Only a query that starts after this call sees every row up to `maxSequence`.
  const maxSequence = await getMaxCommittedSequence(database);
  if (cursor.sequence > maxSequence) {
    throw ApiError.fromFields('cursor_generation_changed', {
      since: 'is ahead of the database, which was restored from a backup',
    });
  }

  const nextPageStart =
    maxSequence - cursor.sequence > FEED_PAGE_SIZE
      ? await findNextPageStart(
          database,
          reader,
          cursor.sequence,
          FEED_PAGE_SIZE,
        )
      : undefined;
  if (nextPageStart === undefined) {
    return {
      cacheKey: null,
      readPage: () => readLastPage(dependencies, reader, cursor, maxSequence),
    };
  }

  // Ending on a multiple of the page size makes phones with different cursors share the next page.
  const lastSequence = Math.min(nextPageStart - 1, maxSequence);
  const endSequence = lastSequence - (lastSequence % FEED_PAGE_SIZE);
  return planBoundedPage(dependencies, reader, cursor, endSequence);
}

/** A contractor user's visible set also shrinks, which a delta cannot express. */
async function readContractorSnapshot(
  dependencies: Dependencies,
  reader: User,
  cursor: ChangeCursor,
): Promise<ChangePage> {
  const historyStart = dayjs(dependencies.clock.now())
    .subtract(TASK_HISTORY_RETENTION_DAYS, 'day')
    .toISOString();
  const scope = { reader, historyStart };

  return runInSnapshot(dependencies.database, async snapshot => {
    const fingerprint = await getSnapshotFingerprint(snapshot, scope);
    if (fingerprint === cursor.fingerprint) {
      return createPage(dependencies, {}, cursor);
    }
    const records = await listSnapshotRecords(snapshot, scope);
    return {
      ...createPage(dependencies, records, { ...cursor, fingerprint }),
      isSnapshot: true,
    };
  });
}

export async function planChangePage(
  dependencies: Dependencies,
  actor: User,
  since: string | undefined,
): Promise<PagePlan> {
  const generation = await getGeneration(dependencies.database);
  const cursor = resolveCursor(since, actor, generation);
  if (actor.contractorId === null) {
    return planDeltaPage(dependencies, actor, cursor);
  }
  return {
    cacheKey: null,
    readPage: () => readContractorSnapshot(dependencies, actor, cursor),
  };
}
