import type { CollectionName } from '@standfast/domain';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LOCAL_QUERY_KEY } from '../config/query-client';
import { useSession } from '../contexts/SessionContext';
import { findRecord, type ReplicaRecord } from '../database/replica';
import type { UserSession } from '../services/auth/user-session';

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
