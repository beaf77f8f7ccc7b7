import { PUSH_UNAUTHENTICATED_CLOSE_CODE } from '@standfast/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { FakeConnectivity } from '../../../../tests/support/device/fake-connectivity';
import { FakeWebSocket } from '../../../../tests/support/device/fake-web-socket';
import { createPushConnection } from './push-connection';

const ABNORMAL_CLOSE_CODE = 1006;
const READY_MESSAGE = '{"type":"ready"}';

async function startConnection() {
  const sockets: FakeWebSocket[] = [];
  const connectivity = new FakeConnectivity();
  const onMessage = vi.fn();
  const tokenProvider = {
    getAccessToken: vi.fn(async () => 'token-1'),
    invalidateAccessToken: vi.fn(),
    waitUntilIdle: vi.fn(),
  };
  const connection = createPushConnection({
    device: {
      connectivity,
      createWebSocket() {
        const socket = new FakeWebSocket();
        sockets.push(socket);
        return socket as unknown as WebSocket;
      },
    },
    tokenProvider,
    onMessage,
  });
  connection.start();
  await vi.advanceTimersByTimeAsync(0);
  return { connection, connectivity, sockets, tokenProvider, onMessage };
}

async function measureReconnectDelayMs(socket: FakeWebSocket): Promise<number> {
  socket.close(ABNORMAL_CLOSE_CODE);
  await vi.advanceTimersByTimeAsync(0);
  const closedAtMs = Date.now();
  await vi.advanceTimersToNextTimerAsync();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  vi.useFakeTimers();
  // The upper bound of the jitter.
  vi.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  vi.useRealTimers();
});

it('sends the access token when the socket opens', async () => {
  const { sockets } = await startConnection();

  sockets[0].emitOpen();

  expect(sockets[0].sentMessages).toEqual([{ accessToken: 'token-1' }]);
});

it('reports only the messages that match the contract', async () => {
  const { sockets, onMessage } = await startConnection();

  sockets[0].emitMessage('<html>');
  sockets[0].emitMessage('{"type":"unknown"}');
  sockets[0].emitMessage(READY_MESSAGE);

  expect(onMessage.mock.calls).toEqual([[{ type: 'ready' }]]);
});

it('doubles the reconnect delay up to 60 s', async () => {
  const { sockets } = await startConnection();
  const delaysMs = [];

  for (let index = 0; index < 8; index++) {
    delaysMs.push(await measureReconnectDelayMs(sockets[index]));
  }

  expect(delaysMs).toEqual([
    1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000,
  ]);
});

it('resets the reconnect delay on a ready message', async () => {
  const { sockets } = await startConnection();
  await measureReconnectDelayMs(sockets[0]);

  sockets[1].emitMessage(READY_MESSAGE);

  expect(await measureReconnectDelayMs(sockets[1])).toBe(1000);
});

it('invalidates the access token and reconnects on close code 4401', async () => {
  const { sockets, tokenProvider } = await startConnection();

  sockets[0].close(PUSH_UNAUTHENTICATED_CLOSE_CODE);
  await vi.advanceTimersByTimeAsync(1000);

  expect(tokenProvider.invalidateAccessToken).toHaveBeenCalledWith('token-1');
  expect(sockets).toHaveLength(2);
});

it('retries after a failed token refresh', async () => {
  const { connection, sockets, tokenProvider } = await startConnection();
  tokenProvider.getAccessToken.mockRejectedValueOnce(new Error('No response'));

  connection.reconnect();
  await vi.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(2);
});

it('replaces a socket that is not ready within 45 s', async () => {
  const { sockets } = await startConnection();
  sockets[0].emitOpen();

  await vi.advanceTimersByTimeAsync(45_000);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it('keeps a ready socket open', async () => {
  const { sockets } = await startConnection();
  sockets[0].emitOpen();
  sockets[0].emitMessage(READY_MESSAGE);

  await vi.advanceTimersByTimeAsync(600_000);

  expect(sockets).toMatchObject([{ isClosed: false }]);
});

it('waits while disconnected, and connects as soon as the network returns', async () => {
  const { connectivity, sockets } = await startConnection();
  connectivity.setConnected(false);
  await vi.advanceTimersByTimeAsync(600_000);

  connectivity.setConnected(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(2);
});

it('opens no socket after stop', async () => {
  const { connection, connectivity, sockets } = await startConnection();

  connection.stop();
  connection.reconnect();
  connectivity.setConnected(false);
  connectivity.setConnected(true);
  await vi.advanceTimersByTimeAsync(600_000);

  expect(sockets).toHaveLength(1);
});

it('closes, without authenticating, a socket that opens after stop', async () => {
  const { connection, sockets } = await startConnection();

  connection.stop();
  sockets[0].emitOpen();

  expect(sockets[0]).toMatchObject({ isClosed: true, sentMessages: [] });
});
