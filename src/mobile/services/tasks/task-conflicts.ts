import { deleteQueueItems, replaceQueuedWrite } from '../../database/queue';
import type { QueueItem, TaskChangeItem } from '../../database/queue-item';
import {
  deleteTaskConflict,
  insertTaskConflict,
} from '../../database/task-conflicts';
import type { SessionResources } from '../session/session-resources';

/**
 * Keeps the server's version of the task, and records a notice for the user. A transition
 * is replaced in the queue by a comment, which is returned. An assignment is deleted.
 */
export async function resolveTaskConflict(
  session: SessionResources,
  item: TaskChangeItem,
): Promise<QueueItem | null> {
  const comment: QueueItem | null =
    item.kind === 'transition'
      ? {
          ...item,
          kind: 'taskUpdate',
          payload: { ...item.payload, kind: 'comment' },
        }
      : null;

  await session.database.transaction().execute(async transaction => {
    await (comment
      ? replaceQueuedWrite(transaction, comment)
      : deleteQueueItems(transaction, [item.id]));
    if (item.task) {
      await insertTaskConflict(transaction, item.task);
    }
  });
  session.notifyDataChange();
  return comment;
}

export async function dismissTaskConflict(
  session: SessionResources,
  taskId: string,
): Promise<void> {
  await deleteTaskConflict(session.database, taskId);
  session.notifyDataChange();
}
