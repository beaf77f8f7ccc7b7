import { describe, expect } from 'vitest';
import {
  findUnopenedNotification,
  listInboxEntries,
  listUnreadIds,
} from '../../src/mobile/database/notifications';
import { markNotificationsRead } from '../../src/mobile/services/notifications/read-marks';
import { countUnsentWork } from '../../src/mobile/services/session/local-data';
import { respondWithError } from '../support/device/network-faults';
import { it } from '../support/fixtures/notification-fixtures';
import { insertNotification } from '../support/records/notification-records';

const READ_ROUTE = 'POST /notifications/read';

describe('findUnopenedNotification', () => {
  it('returns an unread notification', async ({ phone, notificationId }) => {
    expect(
      await findUnopenedNotification(phone.session.database, notificationId),
    ).toMatchObject({ id: notificationId });
  });

  it('returns null once it is read on this phone', async ({
    phone,
    notificationId,
  }) => {
    await markNotificationsRead(phone.session, [notificationId]);

    expect(
      await findUnopenedNotification(phone.session.database, notificationId),
    ).toBeNull();
  });
});

describe('a read mark made offline', () => {
  it.beforeEach(async ({ phone, notificationId }) => {
    phone.disconnect();
    await markNotificationsRead(phone.session, [notificationId]);
    await phone.restartApp();
  });

  it('shows in the inbox', async ({ phone }) => {
    expect(
      await listInboxEntries(phone.session.database, { offset: 0, limit: 10 }),
    ).toMatchObject([{ isRead: true, readAt: null }]);
  });

  it('does not count as unsent work', async ({ phone }) => {
    expect(await countUnsentWork(phone.session)).toBe(0);
  });

  it("reaches the user's other phone after a reconnection", async ({
    phone,
    openPhone,
    assessor,
  }) => {
    const otherPhone = await openPhone(assessor.user);

    await phone.reconnect();
    await otherPhone.syncFully();

    expect(await listUnreadIds(otherPhone.session.database)).toEqual([]);
  });

  it('does not fail the sync when its request fails', async ({ phone }) => {
    phone.network.injectFault(respondWithError(500, 'internal_error'), {
      route: READ_ROUTE,
    });

    await phone.reconnect();

    expect(phone.session.syncEngine.store.getState().errorCode).toBeNull();
  });

  it('is sent until the server confirms it', async ({ phone }) => {
    phone.network.injectFault(respondWithError(500, 'internal_error'), {
      route: READ_ROUTE,
      count: 1,
    });

    await phone.reconnect();
    await phone.syncFully();
    await phone.syncFully();

    expect(phone.network.countRequests(READ_ROUTE)).toBe(2);
  });
});

it('pages the inbox from the newest notification', async ({
  phone,
  assessor,
  database,
}) => {
  for (const day of ['01', '03', '02']) {
    await insertNotification(database, assessor.user, {
      title: day,
      createdAt: `2099-03-${day}T00:00:00.000Z`,
    });
  }
  await phone.syncFully();

  expect(
    await listInboxEntries(phone.session.database, { offset: 1, limit: 2 }),
  ).toMatchObject([{ title: '02' }, { title: '01' }]);
});
