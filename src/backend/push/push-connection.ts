import {
  PUSH_UNAUTHENTICATED_CLOSE_CODE,
  pushAuthenticationSchema,
  type PushMessage,
} from '@standfast/domain';
import type { WebSocket } from 'ws';
import { ApiError } from '../api-error';
import type { Dependencies } from '../dependencies';
import { getSessionByAccessToken } from '../services/sign-in.service';

const INTERNAL_ERROR_CLOSE_CODE = 1011;

export interface PushTimings {
  authenticationTimeoutMs: number;
  heartbeatIntervalMs: number;
}

export function sendPushMessage(socket: WebSocket, message: PushMessage): void {
  socket.send(JSON.stringify(message));
}

function parseAccessToken(message: Buffer): string {
  try {
    return pushAuthenticationSchema.parse(JSON.parse(message.toString()))
      .accessToken;
  } catch {
    throw new ApiError(
      'invalid_token',
      'message must be JSON with accessToken',
    );
  }
}

/** Calls `onHeartbeat` with each ping, and terminates a socket that has not answered the previous one. */
function startHeartbeat(
  socket: WebSocket,
  intervalMs: number,
  onHeartbeat: () => void,
): void {
  let isAwaitingPong = false;
  const heartbeatTimer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
    onHeartbeat();
  }, intervalMs);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('close', () => clearInterval(heartbeatTimer));
}

/** Authenticates `socket` by its first message, and closes it once that token is no longer valid. */
export function acceptPushConnection(
  dependencies: Dependencies,
  socket: WebSocket,
  timings: PushTimings,
  onAuthenticated: (userId: string) => void,
): void {
  const { logger } = dependencies;

  function closeWithError(error: unknown): void {
    if (error instanceof ApiError) {
      socket.close(PUSH_UNAUTHENTICATED_CLOSE_CODE);
      return;
    }
    logger.warn({ err: error }, 'push socket authentication failed');
    socket.close(INTERNAL_ERROR_CLOSE_CODE);
  }

  async function authenticateSocket(message: Buffer): Promise<void> {
    const accessToken = parseAccessToken(message);
    const { user } = await getSessionByAccessToken(dependencies, accessToken);
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    startHeartbeat(socket, timings.heartbeatIntervalMs, () => {
      getSessionByAccessToken(dependencies, accessToken).catch(closeWithError);
    });
    onAuthenticated(user.id);
    sendPushMessage(socket, { type: 'ready' });
  }

  const authenticationTimer = setTimeout(
    () => socket.close(PUSH_UNAUTHENTICATED_CLOSE_CODE),
    timings.authenticationTimeoutMs,
  );
  socket.once('message', (message: Buffer) => {
    clearTimeout(authenticationTimer);
    authenticateSocket(message).catch(closeWithError);
  });
  socket.on('close', () => clearTimeout(authenticationTimer));
  // An `error` event without a listener ends the process. ws closes the socket itself.
  socket.on('error', error =>
    logger.debug(`push socket failed: ${error.message}`),
  );
}
