import { describe, expect, it } from 'vitest';
import {
  isCapturedAfterClosing,
  isGreenOlderThanEvent,
  isInEventArea,
} from './event-coverage';

const DARWIN_OFFSET_MINUTES = 570;

describe('isInEventArea', () => {
  it('includes every position when the event has no circle', () => {
    expect(isInEventArea({ lat: -23, lng: 133 }, { areaCircle: null })).toBe(
      true,
    );
  });

  it('includes only positions within radiusKm', () => {
    const event = { areaCircle: { lat: -12, lng: 131, radiusKm: 50 } };

    expect(isInEventArea({ lat: -12.44, lng: 131 }, event)).toBe(true);
    expect(isInEventArea({ lat: -12.46, lng: 131 }, event)).toBe(false);
  });
});

describe('isGreenOlderThanEvent for an event that starts on 11 March in Darwin', () => {
  it.for([
    ['green', '2025-03-10T14:29:00.000Z', true],
    ['green', '2025-03-10T14:30:00.000Z', false],
    ['yellow', '2025-01-01T00:00:00.000Z', false],
    ['red', '2025-01-01T00:00:00.000Z', false],
    [null, null, false],
  ] as const)(
    'for %s at %s returns %s',
    ([latestRating, ratedAt, expected]) => {
      expect(
        isGreenOlderThanEvent(
          { latestRating, ratedAt },
          { startDate: '2025-03-11' },
          DARWIN_OFFSET_MINUTES,
        ),
      ).toBe(expected);
    },
  );
});

describe('isCapturedAfterClosing', () => {
  const closedAt = '2025-03-10T02:00:00.000Z';

  it('is false for an active event', () => {
    expect(isCapturedAfterClosing(closedAt, { closedAt: null })).toBe(false);
  });

  it('is true from one millisecond after closedAt', () => {
    expect(isCapturedAfterClosing(closedAt, { closedAt })).toBe(false);
    expect(
      isCapturedAfterClosing('2025-03-10T02:00:00.001Z', { closedAt }),
    ).toBe(true);
  });
});
