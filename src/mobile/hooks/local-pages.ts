import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { LOCAL_QUERY_KEY } from '../config/query-client';
import { useSession } from '../contexts/SessionContext';
import type { UserSession } from '../services/auth/user-session';

const DEFAULT_PAGE_SIZE = 40;

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}

/** A `useLocalQuery` for a list that loads page by page. */
export function useLocalPages<Item>(
  key: unknown[],
  readPage: (
    session: UserSession,
    range: { offset: number; limit: number },
  ) => Promise<Item[]>,
  pageSize = DEFAULT_PAGE_SIZE,
): UseInfiniteQueryResult<Item[]> {
  const session = useSession();
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key, pageSize],
    queryFn: ({ pageParam }) =>
      readPage(session, { offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < pageSize ? null : pages.length * pageSize,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
