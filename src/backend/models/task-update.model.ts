import type { TaskUpdate } from '@standfast/domain';
import type { Insertable } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

export type NewTaskUpdate = Insertable<Tables['taskUpdates']>;

/** A write repeats a stored update when all of these fields match. */
export type TaskUpdateKey = Pick<
  TaskUpdate,
  'id' | 'taskId' | 'kind' | 'authorId'
>;

export const TASK_UPDATE_COLUMNS = [
  'id',
  'changeSequence',
  'taskId',
  'authorId',
  'kind',
  'fromStatus',
  'toStatus',
  'text',
  'contractorId',
  'assigneeId',
  'createdAt',
  'isTimeUncertain',
] as const;

export function findTaskUpdate(
  database: Database,
  { id, taskId, kind, authorId }: TaskUpdateKey,
): Promise<TaskUpdate | undefined> {
  return database
    .selectFrom('taskUpdates')
    .select(TASK_UPDATE_COLUMNS)
    .where(builder => builder.and({ id, taskId, kind, authorId }))
    .executeTakeFirst();
}

/** Returns undefined when the id exists. */
export function insertTaskUpdate(
  database: Database,
  update: NewTaskUpdate,
): Promise<TaskUpdate | undefined> {
  return database
    .insertInto('taskUpdates')
    .values(update)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(TASK_UPDATE_COLUMNS)
    .executeTakeFirst();
}
