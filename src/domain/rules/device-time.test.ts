import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { correctDeviceTimestamp } from './device-time';

const RECEIVED_AT = '2025-03-10T12:00:00.000Z';
const MINUTES_PER_YEAR = 365 * 24 * 60;

/** Returns the instant `offsetMinutes` after RECEIVED_AT. */
function createTimestamp(offsetMinutes: number): string {
  return new Date(
    Date.parse(RECEIVED_AT) + offsetMinutes * 60_000,
  ).toISOString();
}

function createRequestTimes(clockErrorMinutes: number) {
  return {
    sentAt: createTimestamp(clockErrorMinutes),
    receivedAt: RECEIVED_AT,
  };
}

describe('correctDeviceTimestamp', () => {
  it.for([-5, 0, 5])('ignores a clock error of %i minutes', errorMinutes => {
    const timestamp = createTimestamp(-60);

    expect(
      correctDeviceTimestamp(timestamp, createRequestTimes(errorMinutes)),
    ).toEqual({ timestamp, isUncertain: false });
  });

  it('removes any clock error over 5 minutes', () => {
    const errorArbitrary = fc
      .integer({ min: -50 * MINUTES_PER_YEAR, max: 50 * MINUTES_PER_YEAR })
      .filter(errorMinutes => Math.abs(errorMinutes) > 5);
    const property = fc.property(errorArbitrary, errorMinutes => {
      const result = correctDeviceTimestamp(
        createTimestamp(errorMinutes - 60),
        createRequestTimes(errorMinutes),
      );

      expect(result).toEqual({
        timestamp: createTimestamp(-60),
        isUncertain: false,
      });
    });

    fc.assert(property, { seed: 1, examples: [[6], [-6]] });
  });

  it('makes no correction without sentAt', () => {
    const result = correctDeviceTimestamp(createTimestamp(-60), {
      sentAt: null,
      receivedAt: RECEIVED_AT,
    });

    expect(result.timestamp).toBe(createTimestamp(-60));
  });

  it.for([
    ['over 5 minutes in the future', 6, null],
    ['over a year old', -MINUTES_PER_YEAR - 1, null],
    ['before precedingTimestamp', -60, createTimestamp(-30)],
  ] as const)(
    'replaces a timestamp %s with the time of receipt',
    ([, offsetMinutes, precedingTimestamp]) => {
      const result = correctDeviceTimestamp(
        createTimestamp(offsetMinutes),
        createRequestTimes(0),
        precedingTimestamp,
      );

      expect(result).toEqual({ timestamp: RECEIVED_AT, isUncertain: true });
    },
  );

  it.for([
    [3, 3],
    [600, 5],
  ] as const)(
    'follows a precedingTimestamp %i minutes ahead by %i minutes',
    ([precedingMinutes, expectedMinutes]) => {
      const { timestamp } = correctDeviceTimestamp(
        RECEIVED_AT,
        createRequestTimes(0),
        createTimestamp(precedingMinutes),
      );

      expect(timestamp).toBe(createTimestamp(expectedMinutes));
    },
  );
});
