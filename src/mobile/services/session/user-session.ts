import { Mutex } from 'async-mutex';
import { openUserDatabase } from '../../database/open-database';
import type { DeviceServices } from '../../device/device-services';
import { createApiClient } from '../api/api-client';
import type { StoredSignIn } from '../auth/stored-sign-in';
import {
  createTokenProvider,
  type RevocationCode,
} from '../auth/token-provider';
import { registerDeviceToken } from '../notifications/device-token';
import {
  createPushConnection,
  type PushConnection,
} from '../notifications/push-connection';
import { createSyncEngine, type SyncEngine } from '../sync/sync-engine';
import type { SessionResources } from './session-resources';

export interface UserSession extends SessionResources {
  syncEngine: SyncEngine;
  /** Not started by the session: a headless task ends too soon to need it. */
  pushConnection: PushConnection;
  /** Returns the function that unsubscribes. */
  subscribeToDataChanges: (listener: () => void) => () => void;
  /** Aborts all requests, closes the socket and waits for sync to stop. The database stays open. */
  stopNetworkActivity: () => Promise<void>;
}

export async function openUserSession(
  device: DeviceServices,
  { userId, refreshToken }: StoredSignIn,
  onRevocation: (code: RevocationCode) => void,
): Promise<UserSession> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const tokenProvider = createTokenProvider({
    device,
    initialRefreshToken: refreshToken,
    signal,
    onRevocation,
  });
  const listeners = new Set<() => void>();

  const resources: SessionResources = {
    userId,
    device,
    database: await openUserDatabase(device.sqlDriver, userId),
    apiClient: createApiClient({
      httpClient: device.httpClient,
      clock: device.clock,
      tokenProvider,
      signal,
    }),
    serverClock: {
      now: () => tokenProvider.findLastIssueTime() ?? device.clock.now(),
    },
    reminderMutex: new Mutex(),
    notifyDataChange: () => listeners.forEach(listener => listener()),
  };
  const syncEngine = await createSyncEngine(resources).catch(
    async (error: unknown) => {
      await resources.database.destroy();
      throw error;
    },
  );
  const pushConnection = createPushConnection({
    device,
    tokenProvider,
    onMessage({ type }) {
      // On `ready`, the sync collects whatever was sent while there was no socket.
      void syncEngine.requestSync();
      if (type === 'ready') {
        // After a failure, the next connection registers again.
        registerDeviceToken(resources).catch(() => undefined);
      }
    },
  });

  return {
    ...resources,
    syncEngine,
    pushConnection,
    subscribeToDataChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async stopNetworkActivity() {
      pushConnection.stop();
      abortController.abort();
      await syncEngine.stop();
      await tokenProvider.waitUntilIdle();
    },
  };
}
