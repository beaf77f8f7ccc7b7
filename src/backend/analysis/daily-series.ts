import {
  addDays,
  countDaysBetween,
  type CalendarDate,
  type DailyCount,
  type DisasterEvent,
  type ServiceHistory,
} from '@standfast/domain';

const MAX_PADDED_DAY_COUNT = 366;

function countByDate(
  items: { date: CalendarDate }[],
): Map<CalendarDate, number> {
  const counts = new Map<CalendarDate, number>();
  for (const { date } of items) {
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return counts;
}

/** Every date from the earliest of `dates` to the latest. */
function listSpannedDates(dates: CalendarDate[]): CalendarDate[] {
  const [firstDate, ...laterDates] = dates.toSorted();
  if (firstDate === undefined) {
    return [];
  }
  const length =
    countDaysBetween(firstDate, laterDates.at(-1) ?? firstDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/**
 * Covers every assessment, and the event's own days up to `today`. The event's days
 * are omitted when there are over `MAX_PADDED_DAY_COUNT`, as with a mistyped year.
 * `correctDeviceTimestamp` already bounds the dates of assessments.
 */
export function countAssessmentsPerDay(
  assessments: { date: CalendarDate }[],
  { startDate, endDate }: Pick<DisasterEvent, 'startDate' | 'endDate'>,
  today: CalendarDate,
): DailyCount[] {
  const lastDate = endDate !== null && endDate < today ? endDate : today;
  const dayCount = countDaysBetween(startDate, lastDate) + 1;
  const eventDates =
    dayCount >= 1 && dayCount <= MAX_PADDED_DAY_COUNT
      ? [startDate, lastDate]
      : [];
  const counts = countByDate(assessments);
  return listSpannedDates([...eventDates, ...counts.keys()]).map(date => ({
    date,
    count: counts.get(date) ?? 0,
  }));
}

/** Counts `isOutOfServiceOn` as a running total. `dates` must span every assessment, in order. */
export function countOutOfServicePerDay(
  histories: ServiceHistory[],
  dates: CalendarDate[],
): DailyCount[] {
  const outages = histories.flatMap(history => history.outages);
  const startCounts = countByDate(outages.map(outage => outage.start));
  const endCounts = countByDate(outages.flatMap(outage => outage.end ?? []));
  let assetCount = 0;
  return dates.map(date => {
    assetCount += (startCounts.get(date) ?? 0) - (endCounts.get(date) ?? 0);
    return { date, count: assetCount };
  });
}
