import {
  findNextSendableItem,
  recordAttempt,
  type QueueChannel,
} from '../../database/queue';
import type { QueueItem } from '../../database/queue-item';
import {
  advancePreviousRatedAt,
  storeConfirmedCapturedAt,
} from '../../database/queued-assessments';
import type { SessionResources } from '../session/session-resources';
import { getRemainingRetryDelayMs, getRetryDelayMs } from './retry-schedule';
import { sendItem, type SendResult } from './send-item';

interface ProcessQueueOptions {
  channel: QueueChannel;
  signal: AbortSignal;
  /** By item id, the confirmations that a full disk kept out of the database. They prevent a resend. */
  unrecordedResults: Map<string, SendResult>;
  onSend?: (itemId: string) => void;
}

export interface ProcessQueueResult {
  confirmedCount: number;
  /** The time until the first retry is due; Infinity when there is none. */
  retryDelayMs: number;
}

async function attemptItem(
  session: SessionResources,
  item: QueueItem,
  unrecordedResults: Map<string, SendResult>,
): Promise<SendResult> {
  const { database, device, serverClock } = session;
  const result =
    unrecordedResults.get(item.id) ?? (await sendItem(session, item));
  if (result.status !== 'confirmed') {
    await recordAttempt(database, item.id, result, device.clock.now());
    return result;
  }

  unrecordedResults.set(item.id, result);
  if (result.assessment) {
    await storeConfirmedCapturedAt(database, result.assessment);
    await advancePreviousRatedAt(database, result.assessment);
  }
  await recordAttempt(database, item.id, result, serverClock.now());
  unrecordedResults.delete(item.id);
  return result;
}

/**
 * Makes one attempt, in queue order, for each item of `channel` that is due. A failure
 * to record an attempt is thrown at the end, so a full disk does not block later items.
 */
export async function processQueue(
  session: SessionResources,
  { channel, signal, unrecordedResults, onSend }: ProcessQueueOptions,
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
      const { status } = await attemptItem(session, item, unrecordedResults);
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
