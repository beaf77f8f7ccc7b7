import type { Timestamp } from '../contracts/fields';

/** The header that carries the phone's clock reading, as an ISO 8601 instant. */
export const DEVICE_TIME_HEADER = 'X-Device-Time';

const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;
const MAX_TIMESTAMP_AGE_MS = 365 * 24 * 60 * 60 * 1000;

export interface Clock {
  now: () => Date;
}

/** The readings of both clocks for one request. */
export interface RequestTimes {
  /** The phone's clock when it sent the request; null when the header is absent. */
  sentAt: Timestamp | null;
  receivedAt: Timestamp;
}

export interface CorrectedTimestamp {
  timestamp: Timestamp;
  isUncertain: boolean;
}

function getClockCorrectionMs({ sentAt, receivedAt }: RequestTimes): number {
  const differenceMs =
    Date.parse(receivedAt) - Date.parse(sentAt ?? receivedAt);
  return Math.abs(differenceMs) > CLOCK_TOLERANCE_MS ? differenceMs : 0;
}

/**
 * Converts a timestamp from a phone's clock to the server's.
 *
 * `precedingTimestamp` is a server time known to precede the action. A result
 * before it means that the phone's clock changed between the action and the request.
 */
export function correctDeviceTimestamp(
  deviceTimestamp: Timestamp,
  requestTimes: RequestTimes,
  precedingTimestamp: Timestamp | null = null,
): CorrectedTimestamp {
  const receivedMs = Date.parse(requestTimes.receivedAt);
  const correctedMs =
    Date.parse(deviceTimestamp) + getClockCorrectionMs(requestTimes);
  const latestMs = receivedMs + CLOCK_TOLERANCE_MS;
  const precedingMs =
    precedingTimestamp === null
      ? -Infinity
      : Math.min(Date.parse(precedingTimestamp), latestMs);
  const earliestMs = Math.max(receivedMs - MAX_TIMESTAMP_AGE_MS, precedingMs);

  const isUncertain = correctedMs < earliestMs || correctedMs > latestMs;
  // A clock that is fast within the tolerance must not date an action after its receipt.
  const maxTrustedMs =
    requestTimes.sentAt === null
      ? latestMs
      : Math.max(receivedMs, precedingMs + 1);
  const timestampMs = isUncertain
    ? Math.max(receivedMs, precedingMs)
    : Math.min(correctedMs, maxTrustedMs);
  return { timestamp: new Date(timestampMs).toISOString(), isUncertain };
}
