import type { Lesson } from '@standfast/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { listLessons } from '../database/lessons';
import { useLocalQuery } from './local-queries';

/** Oldest first. Without `eventIds`, lists the lessons of every event. */
export function useLessons(eventIds?: string[]): UseQueryResult<Lesson[]> {
  return useLocalQuery(['lessons', eventIds], ({ database }) =>
    listLessons(database, eventIds),
  );
}
