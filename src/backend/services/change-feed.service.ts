import {
  TASK_HISTORY_RETENTION_DAYS,
  type ChangePage,
  type Changes,
  type User,
} from '@standfast/domain';
import dayjs from 'dayjs';
import { ApiError } from '../api-error';
import type { Database } from '../database/database';
import { runInSnapshot } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  countChanges,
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

interface FeedPage {
  changes: Changes;
  nextCursor: ChangeCursor;
  isSnapshot?: boolean;
  remainingCount?: number;
}

async function readDeltaPage(
  database: Database,
  reader: User,
  cursor: ChangeCursor,
): Promise<FeedPage> {
  // The snapshot must open after this call to contain every row up to `maxSequence`.
  const maxSequence = await getMaxCommittedSequence(database);
  if (cursor.sequence === maxSequence) {
    return { changes: EMPTY_CHANGES, nextCursor: cursor };
  }
  if (cursor.sequence > maxSequence) {
    throw ApiError.fromFields('cursor_generation_changed', {
      since: 'is ahead of the database, which was restored from a backup',
    });
  }

  return runInSnapshot(database, async snapshot => {
    const nextPageStart = await findNextPageStart(
      snapshot,
      reader,
      cursor.sequence,
      FEED_PAGE_SIZE,
    );
    if (nextPageStart === undefined) {
      // The last page has no upper bound. An asset written again after `maxSequence`
      // would otherwise be left out while its assessment is sent. The next pull
      // repeats the rows above `maxSequence`.
      return {
        changes: await listChanges(snapshot, reader, cursor.sequence),
        nextCursor: { ...cursor, sequence: maxSequence },
      };
    }

    const endSequence = Math.min(nextPageStart - 1, maxSequence);
    return {
      changes: await listChanges(
        snapshot,
        reader,
        cursor.sequence,
        endSequence,
      ),
      nextCursor: { ...cursor, sequence: endSequence },
      remainingCount: await countChanges(snapshot, reader, endSequence),
    };
  });
}

/** A contractor user's visible set also shrinks, which a delta cannot express. */
async function readContractorSnapshot(
  { database, clock }: Dependencies,
  reader: User,
  cursor: ChangeCursor,
): Promise<FeedPage> {
  const historyStart = dayjs(clock.now())
    .subtract(TASK_HISTORY_RETENTION_DAYS, 'day')
    .toISOString();
  const scope = { reader, historyStart };

  return runInSnapshot(database, async snapshot => {
    const fingerprint = await getSnapshotFingerprint(snapshot, scope);
    if (fingerprint === cursor.fingerprint) {
      return { changes: EMPTY_CHANGES, nextCursor: cursor };
    }
    return {
      changes: {
        ...EMPTY_CHANGES,
        ...(await listSnapshotRecords(snapshot, scope)),
      },
      nextCursor: { ...cursor, fingerprint },
      isSnapshot: true,
    };
  });
}

export async function getChangePage(
  dependencies: Dependencies,
  actor: User,
  since: string | undefined,
): Promise<ChangePage> {
  const { database } = dependencies;
  const cursor = resolveCursor(since, actor, await getGeneration(database));
  const page =
    actor.contractorId === null
      ? await readDeltaPage(database, actor, cursor)
      : await readContractorSnapshot(dependencies, actor, cursor);

  const { changes, nextCursor, isSnapshot = false, remainingCount = 0 } = page;
  return {
    changes,
    isSnapshot,
    territory: getTerritory(dependencies),
    nextCursor: encodeCursor(nextCursor),
    hasMore: remainingCount > 0,
    remainingCount,
  };
}
