import { pushMessageSchema, type PushMessage } from '@standfast/domain';

interface PushSocketOptions {
  accessToken: string;
  /** Closes the socket, and stops calls to `onMessage`. */
  signal: AbortSignal;
  onMessage: (message: PushMessage) => void;
}

/** Null for anything outside the contract, such as a message type of a newer server. */
function parseMessage(data: unknown): PushMessage | null {
  try {
    return pushMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** Authenticates on a new `socket` and reports its messages. Resolves with its close code. */
export function runPushSocket(
  socket: WebSocket,
  { accessToken, signal, onMessage }: PushSocketOptions,
): Promise<number | undefined> {
  // Android ignores `close` on a socket that is still connecting, so an abort waits for `onopen`.
  socket.onopen = () => {
    if (signal.aborted) {
      socket.close();
    } else {
      signal.addEventListener('abort', () => socket.close());
      socket.send(JSON.stringify({ accessToken }));
    }
  };
  socket.onmessage = event => {
    const message = parseMessage(event.data);
    if (message && !signal.aborted) {
      onMessage(message);
    }
  };
  // A close event follows every error event.
  return new Promise(resolve => {
    socket.onclose = event => resolve(event.code);
  });
}
