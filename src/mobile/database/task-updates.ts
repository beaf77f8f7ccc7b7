import type { TaskUpdate } from '@standfast/domain';
import { listQueueItems } from './queue';
import { OVERLAID_STATUSES, type QueueItemStatus } from './queue-item';
import type { LocalDatabase } from './tables';

export interface TaskUpdateEntry extends Omit<TaskUpdate, 'changeSequence'> {
  syncStatus: QueueItemStatus;
}

/**
 * A task's replicated updates, then its queued ones. `userId` is the owner of the
 * database, and so the author of queued items.
 */
export async function listTaskUpdates(
  database: LocalDatabase,
  taskId: string,
  userId: string,
): Promise<TaskUpdateEntry[]> {
  const items = await listQueueItems(database, {
    kinds: ['transition', 'assignment', 'taskUpdate'],
    statuses: OVERLAID_STATUSES,
    taskId,
  });
  const rows = await database
    .selectFrom('task_updates')
    .select(['id', 'record'])
    .where('task_id', '=', taskId)
    .orderBy('change_sequence')
    .execute();

  const replicatedUpdates = rows.map((row): TaskUpdateEntry => ({
    ...(JSON.parse(row.record) as TaskUpdate),
    syncStatus: 'replicated',
  }));
  const queuedUpdates = items
    .filter(item => !rows.some(row => row.id === item.id))
    .map((item): TaskUpdateEntry => ({
      kind: item.kind === 'assignment' ? 'assignment' : 'statusChange',
      fromStatus: null,
      toStatus: null,
      text: '',
      contractorId: null,
      assigneeId: null,
      ...item.payload,
      authorId: userId,
      isTimeUncertain: false,
      syncStatus: item.status,
    }));
  return [...replicatedUpdates, ...queuedUpdates];
}
