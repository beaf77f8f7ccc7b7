import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  countSchedules,
  listSchedules,
  type ListedSchedule,
  type ScheduleFilter,
} from '../database/schedules';
import { useTerritoryCalendar } from './account';
import { useLocalPages, useLocalQuery } from './local-queries';

export function useSchedulePages(
  filter: ScheduleFilter,
): UseInfiniteQueryResult<ListedSchedule[]> {
  const query = { filter, today: useTerritoryCalendar().today };
  return useLocalPages(['schedulePages', query], ({ database }, range) =>
    listSchedules(database, query, range),
  );
}

export function useScheduleCount(
  filter: ScheduleFilter,
): UseQueryResult<number> {
  return useLocalQuery(
    ['scheduleCount', filter],
    ({ database }) => countSchedules(database, filter),
    { placeholderData: keepPreviousData },
  );
}
