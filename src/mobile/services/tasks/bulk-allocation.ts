import {
  bulkAllocationResultSchema,
  type BulkAllocationInput,
  type BulkAllocationResult,
  type Task,
} from '@standfast/domain';
import { v5 as createNameBasedUuid } from 'uuid';
import { upsertRecords } from '../../database/replica';
import type { UserSession } from '../auth/user-session';

export interface BulkAllocationRequest {
  tasks: Task[];
  contractorId: string;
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
  await upsertRecords(session.database, 'tasks', [
    ...result.allocatedTasks,
    ...result.conflictingTasks,
  ]);
  session.notifyDataChange();
  void session.syncEngine.requestSync();
  return result;
}
