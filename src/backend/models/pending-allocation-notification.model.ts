import type { Task } from '@standfast/domain';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { TASK_COLUMNS } from './task.model';

export async function insertPendingNotification(
  database: Database,
  notification: Tables['pendingAllocationNotifications'],
): Promise<void> {
  await database
    .insertInto('pendingAllocationNotifications')
    .values(notification)
    .execute();
}

export async function listPendingContractorIds(
  database: Database,
): Promise<string[]> {
  const rows = await database
    .selectFrom('pendingAllocationNotifications')
    .select('contractorId')
    .distinct()
    .execute();
  return rows.map(row => row.contractorId);
}

/** Deletes the firm's rows, and returns those of their tasks that it has yet to accept or decline. */
export function dequeuePendingNotifications(
  transaction: Transaction,
  contractorId: string,
): Promise<Task[]> {
  return transaction
    .with('dequeued', query =>
      query
        .deleteFrom('pendingAllocationNotifications')
        .where('contractorId', '=', contractorId)
        .returning('taskId'),
    )
    .selectFrom('tasks')
    .innerJoin('dequeued', 'taskId', 'id')
    .select(TASK_COLUMNS)
    .where('contractorId', '=', contractorId)
    .where('status', '=', 'allocated')
    .orderBy('code')
    .execute();
}
