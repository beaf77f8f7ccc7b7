import type { ErrorCode } from '../contracts/error';
import type { Photo } from '../contracts/photo';
import type { Task, TaskStatus } from '../contracts/task';
import type { TransitionInput } from '../contracts/task-update';
import { hasPermission, type Permission } from './permissions';
import {
  canReadTask,
  CONTRACTOR_HELD_STATUSES,
  OPEN_TASK_STATUSES,
  type TaskActor,
} from './task-status';

export const MIN_DECLINE_REASON_LENGTH = 10;

export const TASK_ACTIONS = [
  'allocate',
  'accept',
  'decline',
  'start',
  'complete',
  'verify',
  'reopen',
  'recall',
  'cancel',
] as const;
export type TaskAction = (typeof TASK_ACTIONS)[number];

export interface TaskTransition {
  fromStatuses: TaskStatus[];
  toStatus: TaskStatus;
  permission: Permission;
  requirement?: 'contractor' | 'declineReason' | 'comment' | 'photo';
  incrementsRevision?: true;
  /** Removes the task from its firm and assignee. */
  releasesTask?: true;
}

/** The phone offers, and the server allows, exactly these transitions. */
export const TASK_TRANSITIONS: Record<TaskAction, TaskTransition> = {
  allocate: {
    fromStatuses: ['draft', 'declined'],
    toStatus: 'allocated',
    permission: 'manageTasks',
    requirement: 'contractor',
    incrementsRevision: true,
  },
  accept: {
    fromStatuses: ['allocated'],
    toStatus: 'accepted',
    permission: 'dispatchTasks',
  },
  decline: {
    fromStatuses: ['allocated'],
    toStatus: 'declined',
    permission: 'dispatchTasks',
    requirement: 'declineReason',
    releasesTask: true,
  },
  start: {
    fromStatuses: ['accepted'],
    toStatus: 'inProgress',
    permission: 'performTasks',
  },
  complete: {
    fromStatuses: ['inProgress'],
    toStatus: 'completed',
    permission: 'performTasks',
    requirement: 'photo',
  },
  verify: {
    fromStatuses: ['completed'],
    toStatus: 'verified',
    permission: 'manageTasks',
  },
  reopen: {
    fromStatuses: ['completed'],
    toStatus: 'inProgress',
    permission: 'manageTasks',
    requirement: 'comment',
    incrementsRevision: true,
  },
  recall: {
    fromStatuses: CONTRACTOR_HELD_STATUSES,
    toStatus: 'draft',
    permission: 'manageTasks',
    requirement: 'comment',
    incrementsRevision: true,
    releasesTask: true,
  },
  cancel: {
    fromStatuses: OPEN_TASK_STATUSES,
    toStatus: 'cancelled',
    permission: 'manageTasks',
  },
};

export function findTaskAction(
  fromStatus: TaskStatus,
  toStatus: TaskStatus,
): TaskAction | undefined {
  return TASK_ACTIONS.find(action => {
    const transition = TASK_TRANSITIONS[action];
    return (
      transition.toStatus === toStatus &&
      transition.fromStatuses.includes(fromStatus)
    );
  });
}

export function listAvailableActions(
  user: TaskActor,
  task: Task,
): TaskAction[] {
  return TASK_ACTIONS.filter(action => {
    const { fromStatuses, permission } = TASK_TRANSITIONS[action];
    return (
      fromStatuses.includes(task.status) &&
      hasPermission(user.role, permission) &&
      canReadTask(user, task)
    );
  });
}

/** A null `revision` means the current one. */
export function isRevisionStale(task: Task, revision: number | null): boolean {
  return revision !== null && revision !== task.revision;
}

/** True when the task has changed since the user saw it. */
export function isTransitionStale(
  task: Task,
  { fromStatus, revision }: Pick<TransitionInput, 'fromStatus' | 'revision'>,
): boolean {
  return fromStatus !== task.status || isRevisionStale(task, revision);
}

/** True for a photo that the task's firm took for the current revision. */
export function isCompletionPhoto(
  photo: Pick<Photo, 'authorContractorId' | 'revision'>,
  task: Task,
): boolean {
  return (
    task.contractorId !== null &&
    photo.authorContractorId === task.contractorId &&
    photo.revision === task.revision
  );
}

export interface TransitionEvidence extends Pick<
  TransitionInput,
  'contractorId' | 'text'
> {
  hasCompletionPhoto: boolean;
}

export function findUnmetRequirement(
  action: TaskAction,
  { contractorId, text, hasCompletionPhoto }: TransitionEvidence,
): ErrorCode | null {
  switch (TASK_TRANSITIONS[action].requirement) {
    case 'contractor':
      return contractorId === null ? 'contractor_required' : null;
    case 'declineReason':
      return text.trim().length < MIN_DECLINE_REASON_LENGTH
        ? 'decline_reason_too_short'
        : null;
    case 'comment':
      return text.trim() === '' ? 'comment_required' : null;
    case 'photo':
      return hasCompletionPhoto ? null : 'photo_required';
    case undefined:
      return null;
  }
}

export type TransitionChanges = Pick<
  Task,
  | 'status'
  | 'statusChangedAt'
  | 'revision'
  | 'contractorId'
  | 'assigneeId'
  | 'declineReason'
>;

export function getTransitionChanges(
  task: Task,
  action: TaskAction,
  input: Pick<TransitionInput, 'contractorId' | 'text' | 'createdAt'>,
): TransitionChanges {
  const { toStatus, incrementsRevision, releasesTask } =
    TASK_TRANSITIONS[action];
  const contractorId =
    action === 'allocate' ? input.contractorId : task.contractorId;
  return {
    status: toStatus,
    statusChangedAt: input.createdAt,
    revision: incrementsRevision ? task.revision + 1 : task.revision,
    contractorId: releasesTask ? null : contractorId,
    assigneeId: releasesTask ? null : task.assigneeId,
    declineReason: action === 'decline' ? input.text : null,
  };
}
