import { canReadTask, type Task, type TaskActor } from '@standfast/domain';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

type TaskAllocation = Tables['taskAllocations'];

/** Records the firm and assignee of the task's current revision, if it has a firm. */
export async function recordAllocation(
  database: Database,
  { id: taskId, revision, contractorId, assigneeId }: Task,
): Promise<void> {
  if (contractorId === null) {
    return;
  }
  const holderIds = assigneeId === null ? [] : [assigneeId];
  await database
    .insertInto('taskAllocations')
    .values({ taskId, revision, contractorId, holderIds })
    .onConflict(conflict =>
      conflict.columns(['taskId', 'revision']).doUpdateSet({
        holderIds: sql`task_allocations.holder_ids || excluded.holder_ids`,
      }),
    )
    .execute();
}

/** Lets a user who is no longer the firm's lead still send the work that they queued as one. */
export async function recordFormerLead(
  database: Database,
  { id, contractorId }: TaskActor,
): Promise<void> {
  await database
    .updateTable('taskAllocations')
    .set({ holderIds: sql`array_append(holder_ids, ${id})` })
    .where('contractorId', '=', contractorId)
    .execute();
}

export function findAllocation(
  database: Database,
  taskId: string,
  revision: number,
): Promise<TaskAllocation | undefined> {
  return database
    .selectFrom('taskAllocations')
    .selectAll()
    .where(builder => builder.and({ taskId, revision }))
    .executeTakeFirst();
}

/** Returns the latest allocation of the task to `user`, or to the firm that they lead. */
export async function findHeldAllocation(
  database: Database,
  taskId: string,
  user: TaskActor,
): Promise<TaskAllocation | undefined> {
  const allocations = await database
    .selectFrom('taskAllocations')
    .selectAll()
    .where('taskId', '=', taskId)
    .orderBy('revision', 'desc')
    .execute();
  return allocations.find(
    ({ contractorId, holderIds }) =>
      holderIds.includes(user.id) ||
      canReadTask(user, { contractorId, assigneeId: null }),
  );
}
