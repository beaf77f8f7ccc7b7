import {
  TASK_TRANSITIONS,
  type Task,
  type TaskAction,
  type TransitionInput,
} from '@standfast/domain';
import { v4 as createUuid } from 'uuid';
import { insertQueueItems, listQueueItems } from '../../database/queue';
import type { QueuedWrite, TaskReference } from '../../database/queue-item';
import { deleteTaskDraft } from '../../database/task-drafts';
import type { UserSession } from '../session/user-session';
import { commitQueueChange } from '../sync/commit-queue-change';

export function getTaskReference({
  id,
  assetId,
  code,
  title,
  revision,
}: TaskReference): TaskReference {
  return { id, assetId, code, title, revision };
}

function isCompletion(write: QueuedWrite): boolean {
  return write.kind === 'transition' && write.payload.toStatus === 'completed';
}

/**
 * A task's writes keep their order, with two exceptions. Only a completion depends on a photo.
 * A photo never depends on a completion, which may have been rejected for the lack of one.
 */
function dependsOnWrite(
  write: QueuedWrite,
  earlierWrite: QueuedWrite,
): boolean {
  if (earlierWrite.kind === 'photo') {
    return isCompletion(write);
  }
  return !(write.kind === 'photo' && isCompletion(earlierWrite));
}

/** Queues `writes` in one transaction, which also deletes the draft that they came from. */
export async function queueTaskWrites(
  session: UserSession,
  task: TaskReference,
  writes: QueuedWrite[],
  draftId?: string,
): Promise<void> {
  await commitQueueChange(session, async transaction => {
    for (const write of writes) {
      const earlierItems = await listQueueItems(transaction, {
        taskId: task.id,
      });
      const dependencyIds = earlierItems
        .filter(item => dependsOnWrite(write, item))
        .map(item => item.id);
      await insertQueueItems(transaction, [
        {
          ...write,
          assetId: task.assetId,
          task: getTaskReference(task),
          dependencyIds,
        },
      ]);
    }
    if (draftId !== undefined) {
      await deleteTaskDraft(transaction, draftId);
    }
  });
}

export interface TransitionRequest extends Partial<
  Pick<TransitionInput, 'id' | 'contractorId' | 'text'>
> {
  /** As the user saw it when they acted. */
  task: Task;
  action: TaskAction;
}

export function createTransitionWrite(
  {
    task,
    action,
    id = createUuid(),
    contractorId = null,
    text = '',
  }: TransitionRequest,
  now: Date,
): QueuedWrite {
  return {
    kind: 'transition',
    payload: {
      id,
      taskId: task.id,
      fromStatus: task.status,
      toStatus: TASK_TRANSITIONS[action].toStatus,
      revision: task.revision,
      contractorId,
      text,
      createdAt: now.toISOString(),
    },
  };
}

export function queueTransition(
  session: UserSession,
  request: TransitionRequest,
): Promise<void> {
  return queueTaskWrites(session, request.task, [
    createTransitionWrite(request, session.device.clock.now()),
  ]);
}

export interface AssigneeRequest {
  id?: string;
  task: Task;
  assigneeId: string | null;
}

export function queueAssignment(
  session: UserSession,
  { id = createUuid(), task, assigneeId }: AssigneeRequest,
): Promise<void> {
  const payload = {
    id,
    taskId: task.id,
    revision: task.revision,
    assigneeId,
    createdAt: session.device.clock.now().toISOString(),
  };
  return queueTaskWrites(session, task, [{ kind: 'assignment', payload }]);
}
