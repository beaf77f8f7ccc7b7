import { randomUUID } from 'node:crypto';
import {
  canAssignTask,
  canReadTask,
  isRevisionStale,
  type AssigneeInput,
  type RequestTimes,
  type Task,
  type TaskReceipt,
  type Timestamp,
  type User,
} from '@standfast/domain';
import { ApiError, TaskConflictError } from '../api-error';
import type { Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { recordAllocation } from '../models/task-allocation.model';
import { insertTaskUpdate } from '../models/task-update.model';
import { lockOpenAssignedTasks, updateTask } from '../models/task.model';
import { lockUserForShare } from '../models/user.model';
import { runWithNotifications } from '../notifications/notification-delivery';
import { composeTaskNotification } from '../notifications/task-notification';
import { assertTaskVisible } from '../tasks/task-access';
import { lockTaskForWrite, storeTaskUpdate } from '../tasks/task-write';

function assertValidAssignee(assignee: User | undefined, task: Task): void {
  if (!assignee?.active || assignee.contractorId !== task.contractorId) {
    throw ApiError.fromFields('invalid_assignee', {
      assigneeId: "must be an active user of the task's firm",
    });
  }
}

/** A null `assigneeId` unassigns the task. */
export function assignTask(
  dependencies: Dependencies,
  actor: User,
  taskId: string,
  { revision, ...input }: AssigneeInput,
  requestTimes: RequestTimes,
): Promise<Task | TaskReceipt> {
  const { assigneeId } = input;
  const update = { ...input, taskId, kind: 'assignment' } as const;

  return runWithNotifications(
    dependencies,
    async (transaction, notifyUsers) => {
      const write = { transaction, actor, requestTimes };
      // The user is locked before the task, as in `editUser`, to prevent a deadlock.
      const assignee =
        assigneeId === null
          ? null
          : await lockUserForShare(transaction, assigneeId);
      const { task, repeatedUpdate } = await lockTaskForWrite(write, update);
      if (repeatedUpdate) {
        return canReadTask(actor, task) ? task : { id: taskId };
      }

      await assertTaskVisible(transaction, actor, task);
      if (isRevisionStale(task, revision) || !canAssignTask(actor, task)) {
        throw new TaskConflictError(task);
      }
      if (assignee !== null) {
        assertValidAssignee(assignee, task);
      }

      await storeTaskUpdate(write, {
        ...update,
        contractorId: task.contractorId,
      });
      const updatedTask = await updateTask(transaction, taskId, {
        assigneeId,
        updatedAt: requestTimes.receivedAt,
      });
      if (assigneeId !== task.assigneeId) {
        await recordAllocation(transaction, updatedTask);
        await notifyUsers(
          await composeTaskNotification(transaction, {
            kind: 'assign',
            task: updatedTask,
            excludedUserId: actor.id,
          }),
        );
      }
      return updatedTask;
    },
  );
}

export async function unassignOpenTasks(
  transaction: Transaction,
  actor: User,
  assigneeId: string,
  now: Timestamp,
): Promise<void> {
  for (const task of await lockOpenAssignedTasks(transaction, assigneeId)) {
    await updateTask(transaction, task.id, {
      assigneeId: null,
      updatedAt: now,
    });
    await insertTaskUpdate(transaction, {
      id: randomUUID(),
      taskId: task.id,
      authorId: actor.id,
      kind: 'assignment',
      contractorId: task.contractorId,
      assigneeId: null,
      createdAt: now,
    });
  }
}
