import { QueryClient } from '@tanstack/react-query';

/** The first element of the key of every query that reads the local database. */
export const LOCAL_QUERY_KEY = 'local';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // An unmounted query is not reloaded on a change. Keeping its result would
      // let a screen open with a rating that has since been replaced.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
