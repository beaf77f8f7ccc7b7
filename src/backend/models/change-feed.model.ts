import {
  COLLECTION_NAMES,
  type Changes,
  type CollectionName,
} from '@standfast/domain';
import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { ASSIGNMENT_COLUMNS } from './assessment-assignment.model';
import { ASSESSMENT_COLUMNS } from './assessment.model';
import { ASSET_COLUMNS } from './asset.model';
import { CONTRACTOR_COLUMNS } from './contractor.model';
import { EVENT_COLUMNS } from './event.model';
import { LESSON_COLUMNS } from './lesson.model';
import { SCHEDULE_COLUMNS } from './maintenance-schedule.model';
import { selectVisibleNotifications } from './notification.model';
import { PHOTO_COLUMNS } from './photo.model';
import { TASK_UPDATE_COLUMNS } from './task-update.model';
import { TASK_COLUMNS } from './task.model';
import { USER_COLUMNS } from './user.model';
import { matchVisibleNotifications, type Reader } from './visibility';

/**
 * Waits for the writers in progress, and returns a value at or below which no more
 * rows can commit. Call it outside a transaction: its lock blocks every writer.
 */
export async function getMaxCommittedSequence(
  database: Database,
): Promise<number> {
  const { maxSequence } = await database
    .selectNoFrom(sql<number>`get_max_committed_sequence()`.as('maxSequence'))
    .executeTakeFirstOrThrow();
  return maxSequence;
}

/** The rows with `afterSequence < changeSequence <= endSequence`. */
interface SequenceRange {
  afterSequence: number;
  /** Omit it for no upper bound. */
  endSequence?: number;
}

interface SequenceRow {
  name: CollectionName;
  changeSequence: number;
}

function selectAllSequences(
  reader: Reader,
): AliasedRawBuilder<SequenceRow, 'changes'> {
  const selects = COLLECTION_NAMES.map(name => {
    const select = sql`select ${sql.lit(name)}::text as name, change_sequence from ${sql.table(name)}`;
    return name === 'notifications'
      ? sql`${select} where ${matchVisibleNotifications(reader)}`
      : select;
  });
  const union = sql.join(selects, sql` union all `);
  return sql<SequenceRow>`(${union})`.as('changes');
}

/** Returns the sequence of the first change that does not fit in the page after `afterSequence`. */
export async function findNextPageStart(
  database: Database,
  reader: Reader,
  afterSequence: number,
  pageSize: number,
): Promise<number | undefined> {
  const row = await database
    .selectFrom(selectAllSequences(reader))
    .select('changeSequence')
    .where('changeSequence', '>', afterSequence)
    .orderBy('changeSequence')
    .offset(pageSize)
    .limit(1)
    .executeTakeFirst();
  return row?.changeSequence;
}

export async function countLaterChanges(
  database: Database,
  reader: Reader,
  afterSequence: number,
): Promise<number> {
  const { changeCount } = await database
    .selectFrom(selectAllSequences(reader))
    .select(database.fn.countAll<number>().as('changeCount'))
    .where('changeSequence', '>', afterSequence)
    .executeTakeFirstOrThrow();
  return changeCount;
}

/** Counts a government user's rows in the range. A collection without any has no entry. */
export async function countChangesByCollection(
  database: Database,
  reader: Reader,
  { afterSequence, endSequence = Number.MAX_SAFE_INTEGER }: SequenceRange,
): Promise<Partial<Record<CollectionName, number>>> {
  const rows = await database
    .selectFrom(selectAllSequences(reader))
    .select(['name', database.fn.countAll<number>().as('changeCount')])
    .where('changeSequence', '>', afterSequence)
    .where('changeSequence', '<=', endSequence)
    .groupBy('name')
    .orderBy('name')
    .execute();
  return Object.fromEntries(rows.map(row => [row.name, row.changeCount]));
}

/** Lists a government user's rows in the range. */
export async function listChanges(
  snapshot: Transaction,
  reader: Reader,
  { afterSequence, endSequence = Number.MAX_SAFE_INTEGER }: SequenceRange,
): Promise<Changes> {
  const sequence = sql.ref<number>('changeSequence');
  // Most pages concern a few tables, and skipping the others saves a round trip each.
  const changeCounts = await countChangesByCollection(snapshot, reader, {
    afterSequence,
    endSequence,
  });

  async function listRows<Name extends CollectionName, Row>(
    name: Name,
    query: SelectQueryBuilder<Tables, Name, Row>,
  ): Promise<Row[]> {
    if (!changeCounts[name]) {
      return [];
    }
    return query
      .where(sequence, '>', afterSequence)
      .where(sequence, '<=', endSequence)
      .orderBy(sequence)
      .execute();
  }

  return {
    users: await listRows(
      'users',
      snapshot.selectFrom('users').select(USER_COLUMNS),
    ),
    contractors: await listRows(
      'contractors',
      snapshot.selectFrom('contractors').select(CONTRACTOR_COLUMNS),
    ),
    events: await listRows(
      'events',
      snapshot.selectFrom('events').select(EVENT_COLUMNS),
    ),
    assets: await listRows(
      'assets',
      snapshot.selectFrom('assets').select(ASSET_COLUMNS),
    ),
    assessmentAssignments: await listRows(
      'assessmentAssignments',
      snapshot.selectFrom('assessmentAssignments').select(ASSIGNMENT_COLUMNS),
    ),
    assessments: await listRows(
      'assessments',
      snapshot.selectFrom('assessments').select(ASSESSMENT_COLUMNS),
    ),
    tasks: await listRows(
      'tasks',
      snapshot.selectFrom('tasks').select(TASK_COLUMNS),
    ),
    taskUpdates: await listRows(
      'taskUpdates',
      snapshot.selectFrom('taskUpdates').select(TASK_UPDATE_COLUMNS),
    ),
    photos: await listRows(
      'photos',
      snapshot.selectFrom('photos').select(PHOTO_COLUMNS),
    ),
    maintenanceSchedules: await listRows(
      'maintenanceSchedules',
      snapshot.selectFrom('maintenanceSchedules').select(SCHEDULE_COLUMNS),
    ),
    lessons: await listRows(
      'lessons',
      snapshot.selectFrom('lessons').select(LESSON_COLUMNS),
    ),
    notifications: await listRows(
      'notifications',
      selectVisibleNotifications(snapshot, reader),
    ),
  };
}
