import type { ChangePage, Changes, User } from '@standfast/domain';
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
import { getContractor } from '../models/contractor.model';
import { listAllEvents } from '../models/event.model';
import { getGeneration } from '../models/generation.model';
import { listContractorContacts } from '../models/user.model';
import { computeDigest } from '../security/digest';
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
  assessments: [],
  photos: [],
};

interface FeedPage {
  changes: Changes;
  nextCursor: ChangeCursor;
  isSnapshot?: boolean;
  remainingCount?: number;
}

async function readDeltaPage(
  database: Database,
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
      cursor.sequence,
      FEED_PAGE_SIZE,
    );
    if (nextPageStart === undefined) {
      // The last page has no upper bound. An asset written again after `maxSequence`
      // would otherwise be left out while its assessment is sent. The next pull
      // repeats the rows above `maxSequence`.
      return {
        changes: await listChanges(snapshot, cursor.sequence),
        nextCursor: { ...cursor, sequence: maxSequence },
      };
    }

    const endSequence = Math.min(nextPageStart - 1, maxSequence);
    return {
      changes: await listChanges(snapshot, cursor.sequence, endSequence),
      nextCursor: { ...cursor, sequence: endSequence },
      remainingCount: await countChanges(snapshot, endSequence),
    };
  });
}

/** A contractor user's visible set also shrinks, which a delta cannot express. */
async function readContractorSnapshot(
  database: Database,
  cursor: ChangeCursor,
  userId: string,
  contractorId: string,
): Promise<FeedPage> {
  const changes = await runInSnapshot(database, async snapshot => {
    const contacts = await listContractorContacts(snapshot, contractorId);
    return {
      ...EMPTY_CHANGES,
      users: contacts.map(user =>
        user.id === userId ? user : { ...user, email: null },
      ),
      contractors: [await getContractor(snapshot, contractorId)],
      events: await listAllEvents(snapshot),
    };
  });

  const fingerprint = computeDigest(JSON.stringify(changes));
  return fingerprint === cursor.fingerprint
    ? { changes: EMPTY_CHANGES, nextCursor: cursor }
    : { changes, nextCursor: { ...cursor, fingerprint }, isSnapshot: true };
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
      ? await readDeltaPage(database, cursor)
      : await readContractorSnapshot(
          database,
          cursor,
          actor.id,
          actor.contractorId,
        );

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
