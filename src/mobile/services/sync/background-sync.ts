import type { DeviceServices } from '../../device/device-services';
import { countUnsentWork } from '../session/local-data';
import {
  createSessionManager,
  type SessionManager,
} from '../session/session-manager';
import type { UserSession } from '../session/user-session';

function waitUntilAborted(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    signal.addEventListener('abort', () => resolve());
  });
}

/** Records and photos wait for each other, so they alternate until a round sends nothing. */
async function syncUntilIdle(session: UserSession): Promise<void> {
  const { forceSync, requestSync, requestUploads } = session.syncEngine;
  await forceSync();

  let previousCount = Infinity;
  let unsentCount = await countUnsentWork(session);
  while (unsentCount > 0 && unsentCount < previousCount) {
    await requestUploads();
    await requestSync();
    previousCount = unsentCount;
    unsentCount = await countUnsentWork(session);
  }
}

/** Resolves when the signed-in user, if any, has nothing left that can be sent, or when `signal` aborts. */
export async function runBackgroundSync(
  sessionManager: SessionManager,
  signal: AbortSignal,
): Promise<void> {
  await sessionManager.restoreSession();
  const state = sessionManager.store.getState();
  if (state.status === 'signedIn' && !signal.aborted) {
    await Promise.race([
      syncUntilIdle(state.session),
      waitUntilAborted(signal),
    ]);
  }
}

/** Syncs in a session of its own. Does nothing while a mounted `App` holds `sessionMutex`. */
export async function runHeadlessSync(
  device: DeviceServices,
  signal: AbortSignal,
): Promise<void> {
  if (device.sessionMutex.isLocked()) {
    return;
  }
  const sessionManager = createSessionManager(device);
  try {
    await runBackgroundSync(sessionManager, signal);
  } finally {
    await sessionManager.suspendSession();
  }
}
