import { WebSocketServer, type WebSocket } from 'ws';
import type { Dependencies } from '../dependencies';
import type { UpgradeListener } from '../http-server';
import { subscribeToRecipients } from './push-channel';
import {
  acceptPushConnection,
  sendPushMessage,
  type PushTimings,
} from './push-connection';

const MAX_MESSAGE_BYTES = 2048;
const GOING_AWAY_CLOSE_CODE = 1001;

const DEFAULT_TIMINGS: PushTimings = {
  authenticationTimeoutMs: 10_000,
  // Shorter than the usual 60 s after which a proxy drops an idle connection.
  heartbeatIntervalMs: 30_000,
};

export interface PushServer {
  handleUpgrade: UpgradeListener;
  /** Idempotent. Call it before closing the HTTP server, which waits for open sockets. */
  close: () => Promise<void>;
}

/** Holds this process's WebSockets, and alerts those of the recipients that any process publishes. */
export async function startPushServer(
  dependencies: Dependencies,
  timings = DEFAULT_TIMINGS,
): Promise<PushServer> {
  const { config, logger } = dependencies;
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const userIdsBySocket = new Map<WebSocket, string>();

  function alertUsers(userIds: Iterable<string>): void {
    const recipientIds = new Set(userIds);
    for (const [socket, userId] of userIdsBySocket) {
      if (recipientIds.has(userId)) {
        sendPushMessage(socket, { type: 'notification' });
      }
    }
  }

  function addSocket(socket: WebSocket): void {
    socket.on('close', () => userIdsBySocket.delete(socket));
    acceptPushConnection(dependencies, socket, timings, userId =>
      userIdsBySocket.set(socket, userId),
    );
  }

  const unsubscribe = await subscribeToRecipients(config.databaseUrl, logger, {
    onRecipients: alertUsers,
    onConnect: () => alertUsers(userIdsBySocket.values()),
  });

  return {
    handleUpgrade: (request, stream, head) =>
      socketServer.handleUpgrade(request, stream, head, addSocket),
    close: () => {
      socketServer.close();
      for (const socket of socketServer.clients) {
        socket.close(GOING_AWAY_CLOSE_CODE);
        // A phone without signal would never complete the closing handshake.
        socket.terminate();
      }
      return unsubscribe();
    },
  };
}
