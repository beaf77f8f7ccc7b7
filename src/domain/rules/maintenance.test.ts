import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, getDayOfMonth } from './calendar';
import { getAnchorDay, getFollowingDueDate, listDueDates } from './maintenance';

describe('getFollowingDueDate', () => {
  it.for([
    ['2025-01-31', 1, '2025-02-28'],
    ['2024-01-31', 1, '2024-02-29'],
    ['2025-08-31', 6, '2026-02-28'],
    ['2023-08-31', 6, '2024-02-29'],
    ['2099-08-31', 6, '2100-02-28'],
    ['2024-02-29', 60, '2029-02-28'],
  ] as const)(
    'advances %s by %i months to %s',
    ([nextDue, intervalMonths, expectedDate]) => {
      const anchorDay = getDayOfMonth(nextDue);

      expect(
        getFollowingDueDate({ nextDue, intervalMonths, anchorDay }, nextDue),
      ).toBe(expectedDate);
    },
  );

  it.for([
    ['2025-07-30', '2025-07-31'],
    ['2025-07-31', '2025-08-31'],
  ] as const)(
    'on %s, skips missed intervals to %s',
    ([today, expectedDate]) => {
      expect(
        getFollowingDueDate(
          { nextDue: '2025-01-31', intervalMonths: 1, anchorDay: 31 },
          today,
        ),
      ).toBe(expectedDate);
    },
  );
});

describe('listDueDates', () => {
  it('returns to the anchor day after a shorter month', () => {
    expect(
      listDueDates(
        { nextDue: '2025-08-31', intervalMonths: 6, anchorDay: 31 },
        '2025-08-20',
        3,
      ),
    ).toEqual(['2025-08-31', '2026-02-28', '2026-08-31']);
  });

  it('returns to 29 February in the next leap year', () => {
    expect(
      listDueDates(
        { nextDue: '2024-02-29', intervalMonths: 24, anchorDay: 29 },
        '2024-01-01',
        3,
      ),
    ).toEqual(['2024-02-29', '2026-02-28', '2028-02-29']);
  });

  it('puts every date on the anchor day or at the end of a shorter month', () => {
    const property = fc.property(
      fc.nat(4 * 366),
      fc.integer({ min: 1, max: 60 }),
      (dayOffset, intervalMonths) => {
        const nextDue = addDays('2023-01-01', dayOffset);
        const anchorDay = getDayOfMonth(nextDue);
        const recurrence = { nextDue, intervalMonths, anchorDay };
        return listDueDates(recurrence, nextDue, 12).every(
          date =>
            getDayOfMonth(date) === anchorDay ||
            (getDayOfMonth(date) < anchorDay &&
              addDays(date, 1).endsWith('-01')),
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('getAnchorDay', () => {
  const stored = { nextDue: '2026-02-28', intervalMonths: 6, anchorDay: 31 };

  it('keeps the stored day while nextDue is unchanged', () => {
    expect(getAnchorDay('2026-02-28', stored)).toBe(31);
  });

  it('takes the day of a changed nextDue', () => {
    expect(getAnchorDay('2026-03-28', stored)).toBe(28);
  });
});
