import {
  PUSH_SOCKET_PATH,
  PUSH_UNAUTHENTICATED_CLOSE_CODE,
  type PushMessage,
} from '@standfast/domain';
import type { DeviceServices } from '../../device/device-services';
import type { TokenProvider } from '../auth/token-provider';
import { runPushSocket } from './push-socket';

const READY_TIMEOUT_MS = 45_000;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export interface PushConnection {
  /** Keeps one socket open while the phone has a network connection. */
  start: () => void;
  /** Replaces the socket, which can be dead without having closed. Does nothing unless started. */
  reconnect: () => void;
  stop: () => void;
}

interface PushConnectionOptions {
  device: Pick<DeviceServices, 'connectivity' | 'createWebSocket'>;
  tokenProvider: TokenProvider;
  onMessage: (message: PushMessage) => void;
}

/** The jitter spreads out the phones that a server restart disconnects together. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}

export function createPushConnection({
  device,
  tokenProvider,
  onMessage,
}: PushConnectionOptions): PushConnection {
  let unsubscribeFromConnectivity: (() => void) | undefined;
  let isEnabled = false;
  let abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReconnect(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(reconnect, delayMs);
  }

  async function runSocket(signal: AbortSignal): Promise<void> {
    const accessToken = await tokenProvider.getAccessToken();
    if (signal.aborted) {
      return;
    }
    const socket = device.createWebSocket(PUSH_SOCKET_PATH);
    const closeCode = await runPushSocket(socket, {
      accessToken,
      signal,
      onMessage(message) {
        clearTimeout(timer);
        failureCount = 0;
        onMessage(message);
      },
    });
    if (closeCode === PUSH_UNAUTHENTICATED_CLOSE_CODE) {
      tokenProvider.invalidateAccessToken(accessToken);
    }
  }

  async function attemptConnection(signal: AbortSignal): Promise<void> {
    scheduleReconnect(READY_TIMEOUT_MS);
    // A failed token refresh is retried like a closed socket.
    await Promise.allSettled([runSocket(signal)]);
    if (!signal.aborted) {
      scheduleReconnect(getReconnectDelayMs(failureCount));
      failureCount += 1;
    }
  }

  function reconnect(): void {
    clearTimeout(timer);
    abortController.abort();
    if (isEnabled) {
      abortController = new AbortController();
      void attemptConnection(abortController.signal);
    }
  }

  function setEnabled(value: boolean): void {
    isEnabled = value;
    reconnect();
  }

  return {
    start() {
      unsubscribeFromConnectivity = device.connectivity.subscribe(setEnabled);
    },
    reconnect,
    stop() {
      unsubscribeFromConnectivity?.();
      setEnabled(false);
    },
  };
}
