import {
  isTransitionStale,
  type BulkAllocationInput,
  type BulkAllocationResult,
  type RequestTimes,
  type Task,
  type TransitionInput,
  type User,
} from '@standfast/domain';
import type { Dependencies } from '../dependencies';
import { runWithNotifications } from '../notifications/notification-delivery';
import { composeTaskNotification } from '../notifications/task-notification';
import { lockTaskForWrite, type TaskWrite } from '../tasks/task-write';
import {
  applyTransition,
  requirePermittedAction,
} from './task-transition.service';

type Outcome = 'allocated' | 'repeated' | 'conflicting';

async function allocateTask(
  write: TaskWrite,
  taskId: string,
  input: TransitionInput,
): Promise<{ outcome: Outcome; task: Task }> {
  const { task, repeatedUpdate } = await lockTaskForWrite(
    write,
    { id: input.id, taskId, kind: 'statusChange' },
    'transitions',
  );
  if (repeatedUpdate) {
    return { outcome: 'repeated', task };
  }
  const action = requirePermittedAction(write.actor, input);
  return isTransitionStale(task, input)
    ? { outcome: 'conflicting', task }
    : {
        outcome: 'allocated',
        task: await applyTransition(write, task, action, input),
      };
}

/** Skips and reports the tasks that have changed. Any other failure rolls back every allocation. */
export function allocateTasks(
  dependencies: Dependencies,
  actor: User,
  { transitions, ...sharedFields }: BulkAllocationInput,
  requestTimes: RequestTimes,
): Promise<BulkAllocationResult> {
  // Locking in id order prevents a deadlock between two bulk allocations.
  const sortedTransitions = transitions.toSorted((first, second) =>
    first.taskId.localeCompare(second.taskId),
  );

  return runWithNotifications(
    dependencies,
    async (transaction, notifyUsers) => {
      const write = { transaction, actor, requestTimes };
      const tasks: Record<Outcome, Task[]> = {
        allocated: [],
        repeated: [],
        conflicting: [],
      };
      for (const { taskId, ...transition } of sortedTransitions) {
        const { outcome, task } = await allocateTask(write, taskId, {
          ...transition,
          ...sharedFields,
          toStatus: 'allocated',
          text: '',
        });
        tasks[outcome].push(task);
      }

      const [firstTask] = tasks.allocated;
      if (firstTask) {
        await notifyUsers(
          await composeTaskNotification(transaction, {
            kind: 'allocate',
            task: firstTask,
            taskCount: tasks.allocated.length,
            excludedUserId: actor.id,
          }),
        );
      }
      return {
        allocatedTasks: [...tasks.repeated, ...tasks.allocated],
        conflictingTasks: tasks.conflicting,
      };
    },
  );
}
