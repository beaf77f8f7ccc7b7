import {
  isTaskOpen,
  type ListPage,
  type Task,
  type TaskHistory,
  type TaskInput,
  type TaskPatch,
  type User,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import {
  runInSnapshot,
  runInTransaction,
  type Transaction,
} from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  requireOwnRecord,
  resolveRepeat,
  type CreateResult,
} from '../idempotency';
import { lockAsset } from '../models/asset.model';
import { findEvent } from '../models/event.model';
import { listAssessmentPhotoIds } from '../models/photo.model';
import { readTaskHistory } from '../models/task-history.model';
import {
  findTaskByAuthor,
  findVisibleTask,
  insertDraftTask,
  lockTask,
  readTaskPage,
  updateTask,
} from '../models/task.model';
import { assertValidTaskSource } from '../tasks/task-source';

export function listTasks(
  { database }: Dependencies,
  actor: User,
  cursor: string | undefined,
): Promise<ListPage<Task>> {
  return readTaskPage(database, actor, cursor);
}

export async function getTask(
  { database }: Dependencies,
  actor: User,
  id: string,
): Promise<Task> {
  return requireRecord(await findVisibleTask(database, actor, id));
}

export function getTaskHistory(
  { database }: Dependencies,
  actor: User,
  id: string,
): Promise<TaskHistory> {
  return runInSnapshot(database, async snapshot => {
    requireRecord(await findVisibleTask(snapshot, actor, id));
    return readTaskHistory(snapshot, actor, id);
  });
}

/**
 * Returns `photoIds` without duplicates. Attaching a photo discloses it to the task's firm.
 * One of `alreadyAttachedIds` stays valid after its assessment is voided.
 */
async function validateAttachedPhotos(
  transaction: Transaction,
  assetId: string,
  photoIds: string[],
  alreadyAttachedIds: string[] = [],
): Promise<string[]> {
  const attachableIds = [
    ...alreadyAttachedIds,
    ...(await listAssessmentPhotoIds(transaction, assetId)),
  ];
  const invalidId = photoIds.find(id => !attachableIds.includes(id));
  if (invalidId !== undefined) {
    throw ApiError.fromFields('invalid_input', {
      attachedPhotoIds: `must be photos of the asset's assessments that are not voided, received ${invalidId}`,
    });
  }
  return [...new Set(photoIds)];
}

export function createTask(
  { database, clock }: Dependencies,
  actor: User,
  input: TaskInput,
): Promise<CreateResult<Task>> {
  return runInTransaction(database, async transaction => {
    // The lock serialises parallel repeats, so that none advances the task code sequence.
    requireRecord(await lockAsset(transaction, input.assetId), 'assetId');
    const stored = await findTaskByAuthor(transaction, input.id, actor.id);
    if (stored) {
      return resolveRepeat(stored);
    }

    if (input.eventId !== null) {
      requireRecord(await findEvent(transaction, input.eventId), 'eventId');
    }
    await assertValidTaskSource(transaction, input);
    const record = await insertDraftTask(transaction, {
      ...input,
      attachedPhotoIds: await validateAttachedPhotos(
        transaction,
        input.assetId,
        input.attachedPhotoIds,
      ),
      createdBy: actor.id,
      createdAt: clock.now().toISOString(),
    });
    return { record: requireOwnRecord(record), isCreated: true };
  });
}

export function editTask(
  { database, clock }: Dependencies,
  id: string,
  patch: TaskPatch,
): Promise<Task> {
  return runInTransaction(database, async transaction => {
    const task = requireRecord(await lockTask(transaction, id));
    if (!isTaskOpen(task)) {
      throw new ApiError(
        'task_closed',
        `a task with status ${task.status} cannot be edited`,
      );
    }
    const attachedPhotoIds = await validateAttachedPhotos(
      transaction,
      task.assetId,
      patch.attachedPhotoIds ?? task.attachedPhotoIds,
      task.attachedPhotoIds,
    );
    return updateTask(transaction, id, {
      ...patch,
      attachedPhotoIds,
      updatedAt: clock.now().toISOString(),
    });
  });
}
