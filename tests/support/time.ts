import type { CalendarDate } from '@standfast/domain';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `time` is HH:mm in the test server's territory. */
export function getDarwinTime(date: CalendarDate, time: string): Date {
  return new Date(`${date}T${time}:00+09:30`);
}
