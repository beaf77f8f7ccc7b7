import {
  OPEN_TASK_STATUSES,
  UNFINISHED_TASK_STATUSES,
  type CalendarDate,
  type ListPage,
  type Task,
} from '@standfast/domain';
import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { readListPage } from './list-page';
import { matchVisibleTasks, type Reader } from './visibility';

export type NewTask = Insertable<Tables['tasks']>;
type TaskQuery = SelectQueryBuilder<Tables, 'tasks', Task>;

export const TASK_COLUMNS = [
  'id',
  'changeSequence',
  'code',
  'assetId',
  'eventId',
  'scheduleId',
  'sourceAssessmentId',
  'sourceActionIndex',
  'title',
  'description',
  'priority',
  'dueDate',
  'attachedPhotoIds',
  'status',
  'statusChangedAt',
  'revision',
  'contractorId',
  'assigneeId',
  'declineReason',
  'createdBy',
  'createdAt',
  'updatedAt',
] as const;

function selectTasks(database: Database): TaskQuery {
  return database.selectFrom('tasks').select(TASK_COLUMNS);
}

export function selectVisibleTasks(
  database: Database,
  reader: Reader,
): TaskQuery {
  return selectTasks(database).where(matchVisibleTasks(reader));
}

export function findVisibleTask(
  database: Database,
  reader: Reader,
  id: string,
): Promise<Task | undefined> {
  return selectVisibleTasks(database, reader)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findTaskByAuthor(
  database: Database,
  id: string,
  createdBy: string,
): Promise<Task | undefined> {
  return selectTasks(database)
    .where(builder => builder.and({ id, createdBy }))
    .executeTakeFirst();
}

/** Returns the task that was made from a recommended action. */
export function findActionTask(
  database: Database,
  sourceAssessmentId: string,
  sourceActionIndex: number,
): Promise<Pick<Task, 'code'> | undefined> {
  return database
    .selectFrom('tasks')
    .select('code')
    .where(builder => builder.and({ sourceAssessmentId, sourceActionIndex }))
    .executeTakeFirst();
}

export function readTaskPage(
  database: Database,
  reader: Reader,
  cursor: string | undefined,
): Promise<ListPage<Task>> {
  return readListPage(selectVisibleTasks(database, reader), cursor);
}

export function listOpenContractorTasks(
  database: Database,
  contractorId: string,
): Promise<Task[]> {
  return selectTasks(database)
    .where('contractorId', '=', contractorId)
    .where('status', 'in', OPEN_TASK_STATUSES)
    .orderBy('code')
    .execute();
}

/**
 * Applies `isTaskOverdue` to the tasks that `reader` can see. `overdueCount` is the
 * number of matches.
 */
export function findOldestOverdueTask(
  database: Database,
  reader: Reader,
  today: CalendarDate,
): Promise<(Task & { overdueCount: number }) | undefined> {
  return selectVisibleTasks(database, reader)
    .select(builder => builder.fn.countAll<number>().over().as('overdueCount'))
    .where('dueDate', '<', today)
    .where('status', 'in', UNFINISHED_TASK_STATUSES)
    .orderBy('dueDate')
    .orderBy('code')
    .limit(1)
    .executeTakeFirst();
}

/** Serialises the writers of one task. */
export function lockTask(
  transaction: Transaction,
  id: string,
): Promise<Task | undefined> {
  return selectTasks(transaction)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function lockOpenAssignedTasks(
  transaction: Transaction,
  assigneeId: string,
): Promise<Task[]> {
  return selectTasks(transaction)
    .where('assigneeId', '=', assigneeId)
    .where('status', 'in', OPEN_TASK_STATUSES)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Returns the newest draft that the server created for a red rating of the asset in the event. */
export function lockRedRatingDraft(
  transaction: Transaction,
  { assetId, eventId }: Pick<Task, 'assetId' | 'eventId'>,
): Promise<Task | undefined> {
  return selectTasks(transaction)
    .where(builder => builder.and({ assetId, eventId, status: 'draft' }))
    .where('createdBy', 'is', null)
    .where('sourceAssessmentId', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns undefined when the id exists. */
export function insertDraftTask(
  database: Database,
  task: Omit<NewTask, 'status' | 'statusChangedAt' | 'updatedAt'>,
): Promise<Task | undefined> {
  return database
    .insertInto('tasks')
    .values({
      ...task,
      statusChangedAt: task.createdAt,
      updatedAt: task.createdAt,
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(TASK_COLUMNS)
    .executeTakeFirst();
}

export function updateTask(
  database: Database,
  id: string,
  changes: Updateable<Tables['tasks']> & Pick<Task, 'updatedAt'>,
): Promise<Task> {
  return database
    .updateTable('tasks')
    .set(changes)
    .where('id', '=', id)
    .returning(TASK_COLUMNS)
    .executeTakeFirstOrThrow();
}
