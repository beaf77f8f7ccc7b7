import {
  findNextSendableItem,
  recordConfirmation,
  recordFailure,
  type QueueChannel,
} from '../../database/queue';
import type { QueueItem } from '../../database/queue-item';
import {
  advancePreviousRatedAt,
  storeConfirmedCapturedAt,
} from '../../database/queued-assessments';
import type { SessionResources } from '../session/session-resources';
import { resolveTaskConflict } from '../tasks/task-conflicts';
import { getRemainingRetryDelayMs, getRetryDelayMs } from './retry-schedule';
import { sendItem, type Confirmation, type SendResult } from './send-item';

interface ProcessQueueOptions {
  channel: QueueChannel;
  signal: AbortSignal;
  /** By item id, the confirmations that a full disk kept out of the database. They prevent a resend. */
  unrecordedConfirmations: Map<string, Confirmation>;
  onSend?: (itemId: string) => void;
}

export interface ProcessQueueResult {
  confirmedCount: number;
  /** The time until the first retry is due; Infinity when there is none. */
  retryDelayMs: number;
}

async function confirmItem(
  { database, serverClock }: SessionResources,
  itemId: string,
  { assessment }: Confirmation,
): Promise<void> {
  if (assessment) {
    await storeConfirmedCapturedAt(database, assessment);
    await advancePreviousRatedAt(database, assessment);
  }
  await recordConfirmation(database, itemId, serverClock.now());
}

/** Sends `item`, records the result in the queue, and returns the item's new status. */
async function attemptItem(
  session: SessionResources,
  item: QueueItem,
  unrecordedConfirmations: Map<string, Confirmation>,
): Promise<SendResult['status'] | 'deleted'> {
  const { database, device } = session;
  const result =
    unrecordedConfirmations.get(item.id) ?? (await sendItem(session, item));

  if (result.status === 'confirmed') {
    unrecordedConfirmations.set(item.id, result);
    await confirmItem(session, item.id, result);
    unrecordedConfirmations.delete(item.id);
    return 'confirmed';
  }
  if (
    result.errorCode === 'task_conflict' &&
    (item.kind === 'transition' || item.kind === 'assignment')
  ) {
    const comment = await resolveTaskConflict(session, item);
    return comment
      ? attemptItem(session, comment, unrecordedConfirmations)
      : 'deleted';
  }
  await recordFailure(database, item.id, result, device.clock.now());
  return result.status;
}

/**
 * Makes one attempt, in queue order, for each item of `channel` that is due. A failure
 * to record an attempt is thrown at the end, so a full disk does not block later items.
 */
export async function processQueue(
  session: SessionResources,
  { channel, signal, unrecordedConfirmations, onSend }: ProcessQueueOptions,
): Promise<ProcessQueueResult> {
  const { database, device } = session;
  const storageErrors: unknown[] = [];
  let confirmedCount = 0;
  let retryDelayMs = Infinity;

  for (
    let item = await findNextSendableItem(database, channel, 0);
    item && !signal.aborted;
    item = await findNextSendableItem(database, channel, item.sequence)
  ) {
    const remainingDelayMs = getRemainingRetryDelayMs(item, device.clock.now());
    if (remainingDelayMs > 0) {
      retryDelayMs = Math.min(retryDelayMs, remainingDelayMs);
      continue;
    }

    onSend?.(item.id);
    try {
      const status = await attemptItem(session, item, unrecordedConfirmations);
      if (status === 'pending') {
        retryDelayMs = Math.min(
          retryDelayMs,
          getRetryDelayMs(item.attemptCount + 1),
        );
      } else {
        confirmedCount += status === 'confirmed' ? 1 : 0;
        session.notifyDataChange();
      }
    } catch (error) {
      storageErrors.push(error);
    }
  }
  if (storageErrors.length > 0) {
    throw storageErrors[0];
  }
  return { confirmedCount, retryDelayMs };
}
