import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { CalendarDate, Timestamp } from '../contracts/fields';

dayjs.extend(utc);

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns a value for formatting only: its fields read as the territory's wall clock. */
export function convertToTerritoryTime(
  instant: Date | Timestamp,
  utcOffsetMinutes: number,
): Dayjs {
  return dayjs.utc(instant).add(utcOffsetMinutes, 'minute');
}

export function getTerritoryDate(
  instant: Date | Timestamp,
  utcOffsetMinutes: number,
): CalendarDate {
  return convertToTerritoryTime(instant, utcOffsetMinutes).format(
    CALENDAR_DATE_FORMAT,
  );
}

/** The instant at which `date` begins in the territory. */
export function getStartOfDate(
  date: CalendarDate,
  utcOffsetMinutes: number,
): Timestamp {
  return dayjs.utc(date).subtract(utcOffsetMinutes, 'minute').toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

export function getDayOfMonth(date: CalendarDate): number {
  return dayjs.utc(date).date();
}

/** The result falls on `dayOfMonth`, or on the last day of a month that is shorter. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
  dayOfMonth: number,
): CalendarDate {
  const month = dayjs.utc(date).add(monthCount, 'month');
  return month
    .date(Math.min(dayOfMonth, month.daysInMonth()))
    .format(CALENDAR_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}
