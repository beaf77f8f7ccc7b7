import { describe, expect, it } from 'vitest';
import { getRemainingRetryDelayMs, getRetryDelayMs } from './retry-schedule';

describe('getRetryDelayMs', () => {
  it('is 5 s, 30 s, 2 min and then always 10 min', () => {
    expect([1, 2, 3, 4, 100].map(getRetryDelayMs)).toEqual([
      5_000, 30_000, 120_000, 600_000, 600_000,
    ]);
  });
});

describe('getRemainingRetryDelayMs', () => {
  const item = { attemptCount: 2, lastAttemptAt: '2025-03-02T10:00:00.000Z' };

  it('is 0 for an item with no attempt', () => {
    expect(
      getRemainingRetryDelayMs(
        { attemptCount: 0, lastAttemptAt: null },
        new Date(),
      ),
    ).toBe(0);
  });

  it('subtracts the time since the last attempt', () => {
    expect(
      getRemainingRetryDelayMs(item, new Date('2025-03-02T10:00:10Z')),
    ).toBe(20_000);
  });

  it('is 0 when the delay has elapsed', () => {
    expect(
      getRemainingRetryDelayMs(item, new Date('2025-03-02T11:00:00Z')),
    ).toBe(0);
  });

  it('is 0 when the clock was set back', () => {
    expect(
      getRemainingRetryDelayMs(item, new Date('2024-03-02T10:00:00Z')),
    ).toBe(0);
  });
});
