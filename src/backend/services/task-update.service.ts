import {
  type RequestTimes,
  type TaskUpdate,
  type TaskUpdateInput,
  type User,
} from '@standfast/domain';
import { requireRecord } from '../api-error';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { resolveRepeat, type CreateResult } from '../idempotency';
import { assertPermission } from '../security/authorization';
import { findAttribution } from '../tasks/task-access';
import { lockTaskForWrite, storeTaskUpdate } from '../tasks/task-write';

/** Stores a comment or progress note whatever the task's status: field work is never refused. */
export function createTaskUpdate(
  { database }: Dependencies,
  actor: User,
  { revision, ...input }: TaskUpdateInput,
  requestTimes: RequestTimes,
): Promise<CreateResult<TaskUpdate>> {
  return runInTransaction(database, async transaction => {
    const write = { transaction, actor, requestTimes };
    const { task, repeatedUpdate } = await lockTaskForWrite(
      write,
      input,
      'taskId',
    );
    if (repeatedUpdate) {
      return resolveRepeat(repeatedUpdate);
    }

    const { contractorId, isGovernmentOnly } = requireRecord(
      await findAttribution(transaction, actor, task, revision),
      'taskId',
    );
    if (input.kind === 'progress') {
      assertPermission(actor, 'performTasks');
    }
    const record = await storeTaskUpdate(write, {
      ...input,
      contractorId,
      isGovernmentOnly,
    });
    return { record, isCreated: true };
  });
}
