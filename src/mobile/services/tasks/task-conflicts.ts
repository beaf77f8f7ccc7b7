import { deleteQueueItems, replaceQueuedWrite } from '../../database/queue';
import type { QueuedWrite, QueueItem } from '../../database/queue-item';
import {
  deleteTaskConflict,
  insertTaskConflict,
} from '../../database/task-conflicts';
import type { SessionResources } from '../session/session-resources';

/**
 * Lets the server's version of a task win, and records a notice for the user.
 * A transition becomes a comment, which is returned; an assignment is dropped.
 */
export async function resolveTaskConflict(
  session: SessionResources,
  item: QueueItem,
): Promise<QueuedWrite | null> {
  const comment: QueuedWrite | null =
    item.kind === 'transition'
      ? { kind: 'taskUpdate', payload: { ...item.payload, kind: 'comment' } }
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
