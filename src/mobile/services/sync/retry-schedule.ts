import type { QueueItem } from '../../database/queue-item';

const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const STEADY_RETRY_DELAY_MS = 600_000;

export function getRetryDelayMs(attemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? STEADY_RETRY_DELAY_MS;
}

/** The time until an item is due for its next attempt; 0 when it is due. */
export function getRemainingRetryDelayMs(
  {
    attemptCount,
    lastAttemptAt,
  }: Pick<QueueItem, 'attemptCount' | 'lastAttemptAt'>,
  now: Date,
): number {
  if (lastAttemptAt === null) {
    return 0;
  }
  const elapsedMs = now.getTime() - Date.parse(lastAttemptAt);
  // A negative value means that the clock was set back, by an unknown amount.
  return elapsedMs < 0
    ? 0
    : Math.max(0, getRetryDelayMs(attemptCount) - elapsedMs);
}
