import { describe, expect, it } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getStartOfDate,
  getTerritoryDate,
} from './calendar';

const DARWIN_OFFSET_MINUTES = 570;

describe('getTerritoryDate', () => {
  it.for([
    ['2025-03-10T14:29:59.999Z', '2025-03-10'],
    ['2025-03-10T14:30:00.000Z', '2025-03-11'],
  ] as const)('converts %s to %s in Darwin', ([instant, expectedDate]) => {
    expect(getTerritoryDate(instant, DARWIN_OFFSET_MINUTES)).toBe(expectedDate);
  });
});

describe('getStartOfDate', () => {
  it("returns the territory's midnight", () => {
    expect(getStartOfDate('2025-03-11', DARWIN_OFFSET_MINUTES)).toBe(
      '2025-03-10T14:30:00.000Z',
    );
  });
});

describe('addDays', () => {
  it('counts a leap day', () => {
    expect(addDays('2024-02-28', 2)).toBe('2024-03-01');
  });
});

describe('countDaysBetween', () => {
  it('is negative when endDate is before startDate', () => {
    expect(countDaysBetween('2025-01-02', '2024-12-30')).toBe(-3);
  });
});
