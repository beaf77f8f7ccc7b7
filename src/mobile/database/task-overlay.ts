import {
  findTaskAction,
  getTransitionChanges,
  isTransitionStale,
  type Task,
} from '@standfast/domain';
import { listQueueItems } from './queue';
import type { TaskChangeItem } from './queue-item';
import { getRecordsById } from './replica';
import type { LocalDatabase } from './tables';

/** By task id, each task that has a queued change, with those changes applied. */
export type TaskOverlay = Partial<Record<string, Task>>;

/** A change that the replica already has, or has superseded, has no effect. */
function applyQueuedChange(task: Task, item: TaskChangeItem): Task {
  if (item.kind === 'assignment') {
    return item.payload.revision === task.revision
      ? { ...task, assigneeId: item.payload.assigneeId }
      : task;
  }
  const action = findTaskAction(item.payload.fromStatus, item.payload.toStatus);
  return action && !isTransitionStale(task, item.payload)
    ? { ...task, ...getTransitionChanges(task, action, item.payload) }
    : task;
}

export async function getTaskOverlay(
  database: LocalDatabase,
): Promise<TaskOverlay> {
  const items = await listQueueItems(database, {
    kinds: ['transition', 'assignment'],
    statuses: ['pending', 'confirmed'],
  });
  const tasksById = await getRecordsById(
    database,
    'tasks',
    items.map(item => item.payload.taskId),
  );

  const overlay: TaskOverlay = {};
  for (const item of items) {
    const { taskId } = item.payload;
    const task = overlay[taskId] ?? tasksById.get(taskId);
    if (task) {
      overlay[taskId] = applyQueuedChange(task, item);
    }
  }
  return overlay;
}
