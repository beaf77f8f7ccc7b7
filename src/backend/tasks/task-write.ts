import {
  correctDeviceTimestamp,
  type RequestTimes,
  type Task,
  type TaskUpdate,
  type User,
} from '@standfast/domain';
import { requireRecord } from '../api-error';
import type { Transaction } from '../database/transaction';
import { requireOwnRecord } from '../idempotency';
import {
  findTaskUpdate,
  insertTaskUpdate,
  type NewTaskUpdate,
  type TaskUpdateKey,
} from '../models/task-update.model';
import { lockTask } from '../models/task.model';

/** The context of a request that writes a `TaskUpdate`. */
export interface TaskWrite {
  transaction: Transaction;
  actor: User;
  requestTimes: RequestTimes;
}

/** `repeatedUpdate` is the stored update when the actor has sent this write before. */
export async function lockTaskForWrite(
  { transaction, actor }: TaskWrite,
  key: Omit<TaskUpdateKey, 'authorId'>,
  taskFieldName?: string,
): Promise<{ task: Task; repeatedUpdate: TaskUpdate | undefined }> {
  const task = requireRecord(
    await lockTask(transaction, key.taskId),
    taskFieldName,
  );
  const repeatedUpdate = await findTaskUpdate(transaction, {
    ...key,
    authorId: actor.id,
  });
  return { task, repeatedUpdate };
}

/** `update.createdAt` is a reading of the phone's clock. */
export async function storeTaskUpdate(
  { transaction, actor, requestTimes }: TaskWrite,
  update: NewTaskUpdate,
): Promise<TaskUpdate> {
  const { timestamp, isUncertain } = correctDeviceTimestamp(
    update.createdAt,
    requestTimes,
  );
  return requireOwnRecord(
    await insertTaskUpdate(transaction, {
      ...update,
      authorId: actor.id,
      createdAt: timestamp,
      deviceCreatedAt: update.createdAt,
      isTimeUncertain: isUncertain,
    }),
  );
}
