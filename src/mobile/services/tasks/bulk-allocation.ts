import {
  bulkAllocationResultSchema,
  type BulkAllocationInput,
  type BulkAllocationResult,
  type Task,
} from '@standfast/domain';
import { v5 as createNameBasedUuid } from 'uuid';
import { insertQueueItems, recordConfirmation } from '../../database/queue';
import { upsertRecords } from '../../database/replica';
import type { LocalDatabase } from '../../database/tables';
import type { UserSession } from '../session/user-session';
import { commitQueueChange } from '../sync/commit-queue-change';
import { getTaskReference } from './queue-task-writes';

export interface BulkAllocationRequest {
  tasks: Task[];
  contractorId: string;
}

/** Stores each allocation as a confirmed queue item, so that it is sent again after a restore. */
async function retainAllocations(
  transaction: LocalDatabase,
  { transitions, ...sharedFields }: BulkAllocationInput,
  allocatedTasks: Task[],
): Promise<void> {
  for (const transition of transitions) {
    const task = allocatedTasks.find(({ id }) => id === transition.taskId);
    if (!task) {
      continue;
    }
    await insertQueueItems(transaction, [
      {
        kind: 'transition',
        payload: {
          ...transition,
          ...sharedFields,
          toStatus: 'allocated',
          text: '',
        },
        assetId: task.assetId,
        task: getTaskReference(task),
        dependencyIds: [],
      },
    ]);
    await recordConfirmation(
      transaction,
      transition.id,
      new Date(task.updatedAt),
    );
  }
}

/** An online write, so that the server can send the firm one notification for all the tasks. */
export async function allocateTasks(
  session: UserSession,
  { tasks, contractorId }: BulkAllocationRequest,
): Promise<BulkAllocationResult> {
  const data: BulkAllocationInput = {
    contractorId,
    createdAt: session.device.clock.now().toISOString(),
    transitions: tasks.map(task => ({
      // Deterministic, so that trying again after a lost response is a repeat and not a conflict.
      id: createNameBasedUuid(
        `${session.userId} ${contractorId} ${task.revision}`,
        task.id,
      ),
      taskId: task.id,
      fromStatus: task.status,
      revision: task.revision,
    })),
  };
  const result = await session.apiClient.requestJson(
    { method: 'POST', url: '/tasks/allocations', data },
    bulkAllocationResultSchema,
  );
  await commitQueueChange(session, async transaction => {
    await upsertRecords(transaction, 'tasks', [
      ...result.allocatedTasks,
      ...result.conflictingTasks,
    ]);
    await retainAllocations(transaction, data, result.allocatedTasks);
  });
  return result;
}
