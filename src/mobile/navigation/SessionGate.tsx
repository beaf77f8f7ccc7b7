import type { ReactNode } from 'react';
import { SheetProvider } from '../components/sheets/SheetProvider';
import { AccountContext } from '../contexts/AccountContext';
import { SessionProvider } from '../contexts/SessionContext';
import { useSessionManager } from '../contexts/SessionManagerContext';
import { useAccountQuery } from '../hooks/account';
import { useSessionState } from '../hooks/authentication';
import { useSyncState } from '../hooks/sync';
import { FirstDownloadScreen } from '../screens/access/FirstDownloadScreen';
import { LaunchErrorScreen } from '../screens/access/LaunchErrorScreen';
import { LaunchScreen } from '../screens/access/LaunchScreen';
import { AccessNavigator } from './AccessNavigator';
import { MainNavigator } from './MainNavigator';
import { NotificationListener } from './NotificationListener';

function AccountGate(): ReactNode {
  const { data: account, isError, refetch } = useAccountQuery();
  if (!account) {
    return isError ? <LaunchErrorScreen onRetry={refetch} /> : <LaunchScreen />;
  }
  return (
    <AccountContext value={account}>
      <SheetProvider>
        <MainNavigator />
        <NotificationListener />
      </SheetProvider>
    </AccountContext>
  );
}

function DownloadGate(): ReactNode {
  const hasReplica = useSyncState(state => state.lastSyncedAt !== null);
  return hasReplica ? <AccountGate /> : <FirstDownloadScreen />;
}

/** Chooses what the app shows, from launch through sign-in and the first download to the tabs. */
export function SessionGate(): ReactNode {
  const { restoreSession } = useSessionManager();
  const state = useSessionState();
  switch (state.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'restoreFailed':
      return <LaunchErrorScreen onRetry={restoreSession} />;
    case 'signedOut':
      return <AccessNavigator />;
    case 'signedIn':
      return (
        <SessionProvider session={state.session}>
          <DownloadGate />
        </SessionProvider>
      );
  }
}
