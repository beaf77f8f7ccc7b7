import type { CalendarDate } from '../contracts/fields';
import type { MaintenanceSchedule } from '../contracts/maintenance-schedule';
import { addMonths, getDayOfMonth } from './calendar';

/** A schedule's task is created this many days before it is due. */
export const MAINTENANCE_LEAD_TIME_DAYS = 14;

export type Recurrence = Pick<
  MaintenanceSchedule,
  'nextDue' | 'intervalMonths' | 'anchorDay'
>;

/** `stored` is null for a new schedule. Only a changed `nextDue` resets the anchor day. */
export function getAnchorDay(
  nextDue: CalendarDate,
  stored: Recurrence | null,
): number {
  return stored?.nextDue === nextDue
    ? stored.anchorDay
    : getDayOfMonth(nextDue);
}

/** The first due date after both `nextDue` and `today`, so missed intervals are skipped. */
export function getFollowingDueDate(
  { nextDue, intervalMonths, anchorDay }: Recurrence,
  today: CalendarDate,
): CalendarDate {
  let dueDate = nextDue;
  do {
    dueDate = addMonths(dueDate, intervalMonths, anchorDay);
  } while (dueDate <= today);
  return dueDate;
}

/** The due dates of the schedule's next `dateCount` tasks. */
export function listDueDates(
  recurrence: Recurrence,
  today: CalendarDate,
  dateCount: number,
): CalendarDate[] {
  const dueDates: CalendarDate[] = [];
  let { nextDue } = recurrence;
  while (dueDates.length < dateCount) {
    dueDates.push(nextDue);
    nextDue = getFollowingDueDate({ ...recurrence, nextDue }, today);
  }
  return dueDates;
}
