import type { InviteAcceptanceInput, LoginInput } from '@standfast/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../../device/device-services';
import { requestCredentials, revokeRefreshToken } from '../auth/auth-requests';
import {
  deleteStoredSignIn,
  findStoredSignIn,
  storeSignIn,
  type StoredSignIn,
} from '../auth/stored-sign-in';
import type { RevocationCode } from '../auth/token-provider';
import { pruneLocalData } from './local-data';
import { openUserSession, type UserSession } from './user-session';

/** The server's reason for ending a sign-in, and whose it was. */
export interface Revocation {
  code: RevocationCode;
  email: string;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restoreFailed' }
  | { status: 'signedOut'; revocation: Revocation | null }
  | { status: 'signedIn'; session: UserSession };

export interface SessionManager {
  store: StoreApi<SessionState>;
  /**
   * Waits for `device.sessionMutex`, then resumes the stored sign-in, if any,
   * without using the network. Does nothing when that is already done.
   */
  restoreSession: () => Promise<void>;
  /** Closes the session, releases `device.sessionMutex` and keeps the sign-in for `restoreSession`. */
  suspendSession: () => Promise<void>;
  signIn: (input: LoginInput) => Promise<void>;
  acceptInvite: (input: InviteAcceptanceInput) => Promise<void>;
  /** Deletes the user's local data, except what `pruneLocalData` keeps. */
  signOut: () => Promise<void>;
}

export function createSessionManager(device: DeviceServices): SessionManager {
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  // Serialises state changes, so that a session is fully closed before the next opens.
  const mutex = new Mutex();
  let releaseSessionMutex: (() => void) | null = null;

  function setState(state: SessionState): void {
    store.setState(state, true);
  }

  function findSession(): UserSession | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.session : null;
  }

  async function closeSession(nextState: SessionState): Promise<void> {
    const session = findSession();
    await session?.stopNetworkActivity();
    if (nextState.status === 'signedOut') {
      // The next user of this phone must not see them. A failure must not leave the stopped session open.
      await Promise.allSettled([
        device.systemNotifications.cancelNotifications(),
      ]);
    }
    setState(nextState);
    await session?.database.destroy();
  }

  async function suspendSession(): Promise<void> {
    try {
      await closeSession({ status: 'restoring' });
    } finally {
      releaseSessionMutex?.();
      releaseSessionMutex = null;
    }
  }

  async function revokeSession(
    session: UserSession,
    revocation: Revocation,
  ): Promise<void> {
    if (findSession() === session) {
      await closeSession({ status: 'signedOut', revocation });
      await deleteStoredSignIn(device.secureStorage);
    }
  }

  async function startSession(signIn: StoredSignIn): Promise<void> {
    const session: UserSession = await openUserSession(device, signIn, code => {
      void mutex.runExclusive(() =>
        revokeSession(session, { code, email: signIn.email }),
      );
    });
    setState({ status: 'signedIn', session });
    session.syncEngine.start();
  }

  async function restoreSession(): Promise<void> {
    const { status } = store.getState();
    if (status === 'signedIn' || status === 'signedOut') {
      return;
    }
    // The previous holder can rotate the refresh token, so it is read only after this.
    releaseSessionMutex ??= await device.sessionMutex.acquire();
    try {
      const signIn = await findStoredSignIn(device.secureStorage);
      if (signIn) {
        await startSession(signIn);
      } else {
        setState({ status: 'signedOut', revocation: null });
      }
    } catch {
      setState({ status: 'restoreFailed' });
    }
  }

  async function authenticateUser(url: string, data: object): Promise<void> {
    // A second tap on the sign-in button waits for the first, which may have succeeded.
    if (store.getState().status !== 'signedOut') {
      return;
    }
    const credentials = await requestCredentials(device.httpClient, {
      url,
      data,
    });
    await startSession(await storeSignIn(device.secureStorage, credentials));
  }

  async function endSession(session: UserSession): Promise<void> {
    // A token refresh stores the sign-in again, so requests stop before it is deleted.
    await session.stopNetworkActivity();
    const signIn = await findStoredSignIn(device.secureStorage);
    await deleteStoredSignIn(device.secureStorage);
    await closeSession({ status: 'signedOut', revocation: null });
    if (signIn) {
      void revokeRefreshToken(device.httpClient, signIn.refreshToken);
    }
    await pruneLocalData(session);
  }

  async function signOut(): Promise<void> {
    const session = findSession();
    if (!session) {
      return;
    }
    try {
      await endSession(session);
    } catch (error) {
      // A stopped session cannot sync again, so a user who is still signed in gets a new one.
      if (findSession()) {
        await closeSession({ status: 'restoring' }).finally(restoreSession);
      }
      throw error;
    }
  }

  return {
    store,
    restoreSession: () => mutex.runExclusive(restoreSession),
    suspendSession: () => mutex.runExclusive(suspendSession),
    signIn: input =>
      mutex.runExclusive(() => authenticateUser('/auth/login', input)),
    acceptInvite: input =>
      mutex.runExclusive(() => authenticateUser('/auth/invite/accept', input)),
    signOut: () => mutex.runExclusive(signOut),
  };
}
