import {
  convertToTerritoryTime,
  countDaysBetween,
  getCompassDirection,
  getDistanceMetres,
  getTerritoryDate,
  isTaskOverdue,
  type CalendarDate,
  type DisasterEvent,
  type Position,
  type Task,
  type Timestamp,
} from '@standfast/domain';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

/** Closer than this, GPS error makes a direction meaningless. */
const SAME_POSITION_METRES = 15;

/** Joins the parts of a subtitle, omitting the empty ones. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-AU');
}

export function formatDate(date: CalendarDate): string {
  return dayjs(date).format('D MMM YYYY');
}

export function formatDayAndMonth(date: CalendarDate): string {
  return dayjs(date).format('D MMM');
}

export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000
    ? `${kilobytes}\u00a0KB`
    : `${(kilobytes / 1024).toFixed(1)}\u00a0MB`;
}

export function formatDistance(metres: number): string {
  if (metres < 100) {
    return `${Math.round(metres)}\u00a0m`;
  }
  if (metres < 995) {
    return `${Math.round(metres / 10) * 10}\u00a0m`;
  }
  return metres < 9950
    ? `${(metres / 1000).toFixed(1)}\u00a0km`
    : `${formatCount(Math.round(metres / 1000))}\u00a0km`;
}

/** For example, "350 m north". */
export function formatOffset(
  t: TFunction,
  origin: Position,
  target: Position,
): string {
  const metres = getDistanceMetres(origin, target);
  return metres < SAME_POSITION_METRES
    ? t('position.here')
    : `${formatDistance(metres)} ${t(`directions.${getCompassDirection(origin, target)}`)}`;
}

export interface TerritoryCalendar {
  today: CalendarDate;
  utcOffsetMinutes: number;
}

/** In the territory's time and in lower case, for use within a sentence: "today 9:40 am". */
export function formatTimestamp(
  t: TFunction,
  timestamp: Timestamp,
  { today, utcOffsetMinutes }: TerritoryCalendar,
): string {
  const date = getTerritoryDate(timestamp, utcOffsetMinutes);
  const time = convertToTerritoryTime(timestamp, utcOffsetMinutes).format(
    'h:mm\u00a0a',
  );
  switch (countDaysBetween(date, today)) {
    case 0:
      return t('time.today', { time });
    case 1:
      return t('time.yesterday', { time });
    default:
      return t('time.onDate', { date: formatDate(date), time });
  }
}

export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** For example, "Active · day 6". */
export function formatEventStatus(
  t: TFunction,
  event: DisasterEvent,
  today: CalendarDate,
): string {
  if (event.endDate !== null) {
    return t('events.closedOn', { date: formatDate(event.endDate) });
  }
  const dayNumber = countDaysBetween(event.startDate, today) + 1;
  return dayNumber < 1
    ? t('events.activeFrom', { date: formatDate(event.startDate) })
    : t('events.activeDay', { dayNumber });
}

/** For example, "due tomorrow" or "2 days overdue". */
export function formatDueDate(
  t: TFunction,
  task: Pick<Task, 'status' | 'dueDate'>,
  today: CalendarDate,
): string {
  const remainingDayCount = countDaysBetween(today, task.dueDate);
  if (isTaskOverdue(task, today)) {
    return t('tasks.due.overdue', { count: -remainingDayCount });
  }
  if (remainingDayCount === 0 || remainingDayCount === 1) {
    return t(
      remainingDayCount === 0 ? 'tasks.due.today' : 'tasks.due.tomorrow',
    );
  }
  const dueDate = dayjs(task.dueDate);
  return t('tasks.due.onDate', {
    date: dueDate.isSame(today, 'year')
      ? dueDate.format('ddd D MMM')
      : formatDate(task.dueDate),
  });
}

/** For example, "$12,500" or "$12,500.50". */
export function formatCost(dollars: number): string {
  const fractionDigits = Number.isInteger(dollars) ? 0 : 2;
  const amount = dollars.toLocaleString('en-AU', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return `$${amount}`;
}
