import {
  deleteQueueItems,
  listQueueItems,
  replaceQueuedWrite,
} from '../../database/queue';
import {
  UNSENT_STATUSES,
  type QueuedWrite,
  type QueueItem,
} from '../../database/queue-item';
import { updateAssessmentAsset } from '../../database/queued-assessments';
import { deleteLocalPhotos } from '../photos/photo-files';
import type { SessionResources } from '../session/session-resources';
import type { UserSession } from '../session/user-session';
import { commitQueueChange } from './commit-queue-change';

const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;
/** `serverClock` can date a confirmation this much too early. */
const MAX_SERVER_CLOCK_LAG_MS = 15 * 60 * 1000;

async function deleteItemsWithFiles(
  session: SessionResources,
  items: QueueItem[],
): Promise<void> {
  await deleteQueueItems(
    session.database,
    items.map(item => item.id),
  );
  await deleteLocalPhotos(
    session,
    items.filter(item => item.kind === 'photo').map(item => item.id),
  );
}

/** Queues a failed item again, with `write` as its content. */
export async function retryFailedItem(
  session: UserSession,
  write: QueuedWrite,
): Promise<void> {
  await commitQueueChange(session, async transaction => {
    await replaceQueuedWrite(transaction, write);
    if (write.kind === 'assessment') {
      await updateAssessmentAsset(transaction, write.payload);
    }
  });
}

/** Deletes a failed item, and the photos that belong to it. */
export async function discardFailedItem(
  session: UserSession,
  itemId: string,
): Promise<void> {
  const unsentItems = await listQueueItems(session.database, {
    statuses: UNSENT_STATUSES,
  });
  await deleteItemsWithFiles(
    session,
    unsentItems.filter(
      item =>
        item.id === itemId ||
        (item.kind === 'photo' && item.payload.ownerId === itemId),
    ),
  );
  session.notifyDataChange();
}

/** Deletes the replicated items that the server confirmed over 7 days ago. */
export async function deleteExpiredItems(
  session: SessionResources,
): Promise<void> {
  const cutoff = new Date(
    session.serverClock.now().getTime() -
      RETENTION_MS -
      MAX_SERVER_CLOCK_LAG_MS,
  ).toISOString();
  const items = await listQueueItems(session.database, {
    statuses: ['replicated'],
    attemptedBefore: cutoff,
  });
  await deleteItemsWithFiles(session, items);
}
