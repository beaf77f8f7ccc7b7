import {
  findNextSendableItem,
  recordAttempt,
  type QueueChannel,
} from '../../database/queue';
import type { SessionResources } from '../auth/session-resources';
import { getRemainingRetryDelayMs, getRetryDelayMs } from './retry-schedule';
import { sendItem } from './send-item';

interface ProcessQueueOptions {
  channel: QueueChannel;
  signal: AbortSignal;
  onSend?: (itemId: string) => void;
}

export interface ProcessQueueResult {
  confirmedCount: number;
  /** The time until the first retry is due; Infinity when there is none. */
  retryDelayMs: number;
}

/** Makes one attempt, in queue order, for each item of `channel` that is due. */
export async function processQueue(
  session: SessionResources,
  { channel, signal, onSend }: ProcessQueueOptions,
): Promise<ProcessQueueResult> {
  const { database, device } = session;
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
    const result = await sendItem(session, item);
    await recordAttempt(database, item.id, result, device.clock.now());
    if (result.status === 'pending') {
      retryDelayMs = Math.min(
        retryDelayMs,
        getRetryDelayMs(item.attemptCount + 1),
      );
    } else {
      confirmedCount += result.status === 'confirmed' ? 1 : 0;
      session.notifyDataChange();
    }
  }
  return { confirmedCount, retryDelayMs };
}
