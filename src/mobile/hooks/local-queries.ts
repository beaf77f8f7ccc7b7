import type { CollectionName } from '@standfast/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { LOCAL_QUERY_KEY } from '../config/query-client';
import { useSession } from '../contexts/SessionContext';
import { findRecord, type ReplicaRecord } from '../database/replica';
import type { PageRange } from '../database/tables';
import type { UserSession } from '../services/session/user-session';

const DEFAULT_PAGE_SIZE = 40;

/** Reads the local database, and again whenever it changes. `key` must identify `readData`'s arguments. */
export function useLocalQuery<Data>(
  key: unknown[],
  readData: (session: UserSession) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'placeholderData'>,
): UseQueryResult<Data> {
  const session = useSession();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => readData(session),
    ...options,
  });
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}

/** Like `useLocalQuery`, for a list that is read one page at a time. */
export function useLocalPages<Item>(
  key: unknown[],
  readPage: (session: UserSession, range: PageRange) => Promise<Item[]>,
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
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
  });
}

/** Opens a form's draft editor once, and keeps it until the form closes. */
export function useEditorQuery<Editor>(
  key: unknown[],
  openEditor: (session: UserSession) => Promise<Editor>,
): UseQueryResult<Editor> {
  const session = useSession();
  // Autosaves do not reload other screens, so they learn of the draft when the form closes.
  useEffect(() => session.notifyDataChange, [session]);
  return useQuery({
    queryKey: ['editor', ...key],
    queryFn: () => openEditor(session),
    // A static query ignores invalidation, which would replace the open form.
    staleTime: 'static',
  });
}

/** The data is null when `id` is null or the replica has no such record. */
export function useRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string | null,
): UseQueryResult<ReplicaRecord<Name> | null> {
  return useLocalQuery(['record', collectionName, id], async ({ database }) =>
    id === null ? null : findRecord(database, collectionName, id),
  );
}

/** Empty while loading, and when `userId` is null. */
export function useUserName(userId: string | null): string {
  return useRecord('users', userId).data?.displayName ?? '';
}
