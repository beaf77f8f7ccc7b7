import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { createQueryClient, LOCAL_QUERY_KEY } from '../config/query-client';
import type { UserSession } from '../services/session/user-session';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<UserSession | null>(null);

async function reloadLocalQueries(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [LOCAL_QUERY_KEY] };
  // Invalidation alone would keep a first read that started before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Each session has its own query cache, so nothing carries over to the next user. */
export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: UserSession }>): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      session.subscribeToDataChanges(
        () => void reloadLocalQueries(queryClient),
      ),
    [session, queryClient],
  );

  useEffect(() => {
    session.pushConnection.start();
    return session.pushConnection.stop;
  }, [session]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void session.syncEngine.forceSync();
        session.pushConnection.reconnect();
        // The date, the position and the permissions may all have changed.
        void queryClient.invalidateQueries();
      }
    });
    return () => subscription.remove();
  }, [session, queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
