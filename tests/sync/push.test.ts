import type { PushMessage } from '@standfast/domain';
import { expect, vi } from 'vitest';
import { FakeWebSocket } from '../support/device/fake-web-socket';
import { it } from '../support/fixtures/sync-fixtures';
import type { TestPhone } from '../support/phone/test-phone';
import { insertNotification } from '../support/records/notification-records';

async function openSocket(phone: TestPhone): Promise<FakeWebSocket> {
  const socket = new FakeWebSocket();
  vi.spyOn(phone.device, 'createWebSocket').mockReturnValue(
    socket as unknown as WebSocket,
  );
  phone.session.pushConnection.start();
  await phone.network.waitUntilIdle();
  socket.emitOpen();
  return socket;
}

async function receiveMessage(
  phone: TestPhone,
  type: PushMessage['type'],
): Promise<void> {
  const socket = await openSocket(phone);
  socket.emitMessage(JSON.stringify({ type }));
  await phone.network.waitUntilIdle();
}

it.for(['ready', 'notification'] as const)(
  'syncs on a %s message',
  async (type, { phone, assessor, database }) => {
    const id = await insertNotification(database, assessor.user);

    await receiveMessage(phone, type);

    expect(phone.device.systemNotifications.displayLog).toMatchObject([{ id }]);
  },
);

it("moves the installation's device token to the next user", async ({
  phone,
  coordinator,
  database,
}) => {
  await receiveMessage(phone, 'ready');
  const token = await phone.device.settingsStorage.getItem('installationId');
  await phone.signOut();
  await phone.signIn(coordinator.user);

  await receiveMessage(phone, 'ready');

  expect(
    await database.selectFrom('deviceTokens').selectAll().execute(),
  ).toMatchObject([
    { token, platform: 'android', userId: coordinator.user.id },
  ]);
});

it('closes the socket with the session', async ({ phone }) => {
  const socket = await openSocket(phone);

  await phone.signOut();

  expect(socket.isClosed).toBe(true);
});
