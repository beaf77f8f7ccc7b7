import {
  canReadTask,
  findTaskAction,
  findUnmetRequirement,
  getTransitionChanges,
  isCompletionPhoto,
  isTransitionStale,
  MIN_DECLINE_REASON_LENGTH,
  TASK_NOTIFICATION_KINDS,
  TASK_TRANSITIONS,
  type FieldErrors,
  type RequestTimes,
  type Task,
  type TaskAction,
  type TaskTransition,
  type TransitionInput,
  type User,
} from '@standfast/domain';
import { ApiError, TaskConflictError } from '../api-error';
import type { Dependencies } from '../dependencies';
import { recordAllocation } from '../models/task-allocation.model';
import { listTaskPhotos } from '../models/task-history.model';
import { updateTask } from '../models/task.model';
import { runWithNotifications } from '../notifications/notification-delivery';
import { composeTaskNotification } from '../notifications/task-notification';
import { assertPermission } from '../security/authorization';
import { assertTaskVisible } from '../tasks/task-access';
import {
  lockTaskForWrite,
  storeTaskUpdate,
  type TaskWrite,
} from '../tasks/task-write';
import { lockActiveContractor } from './contractor.service';

type Requirement = NonNullable<TaskTransition['requirement']>;

const REQUIREMENT_MESSAGES: Record<Requirement, FieldErrors> = {
  contractor: { contractorId: 'is required for an allocation' },
  declineReason: {
    text: `must have at least ${MIN_DECLINE_REASON_LENGTH} characters`,
  },
  comment: { text: 'must not be empty' },
  photo: {
    toStatus: "requires a photo by the task's firm for the current revision",
  },
};

export function requirePermittedAction(
  actor: User,
  { fromStatus, toStatus }: TransitionInput,
): TaskAction {
  const action = findTaskAction(fromStatus, toStatus);
  if (action === undefined) {
    throw ApiError.fromFields('invalid_transition', {
      toStatus: `no transition leads from ${fromStatus} to ${toStatus}`,
    });
  }
  assertPermission(actor, TASK_TRANSITIONS[action].permission);
  return action;
}

async function assertRequirementMet(
  { transaction, actor }: TaskWrite,
  task: Task,
  action: TaskAction,
  input: TransitionInput,
): Promise<void> {
  const { requirement } = TASK_TRANSITIONS[action];
  if (requirement === undefined) {
    return;
  }
  const photos =
    requirement === 'photo'
      ? await listTaskPhotos(transaction, actor, task.id)
      : [];
  const errorCode = findUnmetRequirement(action, {
    ...input,
    hasCompletionPhoto: photos.some(photo => isCompletionPhoto(photo, task)),
  });
  if (errorCode !== null) {
    throw ApiError.fromFields(errorCode, REQUIREMENT_MESSAGES[requirement]);
  }
  if (requirement === 'contractor' && input.contractorId !== null) {
    await lockActiveContractor(transaction, input.contractorId);
  }
}

/** Applies a permitted, current transition to the locked `task`, and returns the new version. */
export async function applyTransition(
  write: TaskWrite,
  task: Task,
  action: TaskAction,
  input: TransitionInput,
): Promise<Task> {
  await assertRequirementMet(write, task, action, input);
  const { createdAt } = await storeTaskUpdate(write, {
    id: input.id,
    taskId: task.id,
    kind: 'statusChange',
    fromStatus: input.fromStatus,
    toStatus: input.toStatus,
    text: input.text,
    contractorId:
      action === 'allocate' ? input.contractorId : task.contractorId,
    createdAt: input.createdAt,
  });
  const updatedTask = await updateTask(write.transaction, task.id, {
    ...getTransitionChanges(task, action, { ...input, createdAt }),
    updatedAt: write.requestTimes.receivedAt,
  });
  if (updatedTask.revision !== task.revision) {
    await recordAllocation(write.transaction, updatedTask);
  }
  return updatedTask;
}

/** A repeat by a user who can no longer read the task returns only what they sent. */
export function transitionTask(
  dependencies: Dependencies,
  actor: User,
  taskId: string,
  input: TransitionInput,
  requestTimes: RequestTimes,
): Promise<Task | Pick<Task, 'id' | 'status'>> {
  return runWithNotifications(
    dependencies,
    async (transaction, notifyUsers) => {
      const write = { transaction, actor, requestTimes };
      const { task, repeatedUpdate } = await lockTaskForWrite(write, {
        id: input.id,
        taskId,
        kind: 'statusChange',
      });
      if (repeatedUpdate) {
        return canReadTask(actor, task)
          ? task
          : { id: taskId, status: input.toStatus };
      }

      await assertTaskVisible(transaction, actor, task);
      const action = requirePermittedAction(actor, input);
      if (isTransitionStale(task, input)) {
        throw new TaskConflictError(task);
      }
      const updatedTask = await applyTransition(write, task, action, input);

      const notificationKind = TASK_NOTIFICATION_KINDS.find(
        kind => kind === action,
      );
      if (notificationKind !== undefined) {
        await notifyUsers(
          await composeTaskNotification(transaction, {
            kind: notificationKind,
            task: TASK_TRANSITIONS[action].releasesTask ? task : updatedTask,
            comment: input.text,
            excludedUserId: actor.id,
          }),
        );
      }
      return updatedTask;
    },
  );
}
