import type { MaintenanceSchedule } from '@standfast/domain';
import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  countSchedules,
  listSchedules,
  type ListedSchedule,
  type ScheduleFilter,
} from '../database/schedules';
import { sendOnlineWrite } from '../services/api/online-writes';
import { useTerritoryCalendar } from './account';
import { useAction } from './actions';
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

export function useSetScheduleActive(
  scheduleId: string,
): UseMutationResult<MaintenanceSchedule, Error, boolean> {
  return useAction((session, active: boolean) =>
    sendOnlineWrite(session, 'maintenanceSchedules', {
      method: 'PATCH',
      path: `/${scheduleId}`,
      data: { active },
    }),
  );
}
