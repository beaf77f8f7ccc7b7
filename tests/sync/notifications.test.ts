import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { updateGeneration } from '../../src/backend/models/generation.model';
import { updateUser } from '../../src/backend/models/user.model';
import { listUnreadIds } from '../../src/mobile/database/notifications';
import { markNotificationsRead } from '../../src/mobile/services/notifications/read-marks';
import { it } from '../support/fixtures/notification-fixtures';
import type { TestPhone } from '../support/phone/test-phone';
import { insertAsset } from '../support/records/core-records';
import { insertNotification } from '../support/records/notification-records';
import { DAY_MS, MINUTE_MS } from '../support/time';

function listDisplayedIds(phone: TestPhone): string[] {
  return phone.device.systemNotifications.displayLog.map(({ id }) => id);
}

describe('displaying', () => {
  it('displays a red rating with urgent priority', ({
    phone,
    notificationId,
  }) => {
    expect(phone.device.systemNotifications.displayLog).toEqual([
      {
        id: notificationId,
        title: 'Karama Health Clinic rated unsafe',
        body: 'Urgent task T-0001 is ready to allocate.',
        priority: 'urgent',
      },
    ]);
  });

  it('does not repeat a notification after a restart', async ({
    phone,
    notificationId,
  }) => {
    await phone.restartApp();

    expect(listDisplayedIds(phone)).toEqual([notificationId]);
  });

  it('puts the first download in the inbox without displaying it', async ({
    openPhone,
    coordinator,
    database,
  }) => {
    const id = await insertNotification(database, coordinator.user);

    const phone = await openPhone(coordinator.user);

    expect(await listUnreadIds(phone.session.database)).toEqual([id]);
    expect(listDisplayedIds(phone)).toEqual([]);
  });

  it('displays only the new notification of a repeated download', async ({
    phone,
    notificationId,
    assessor,
    database,
  }) => {
    const newId = await insertNotification(database, assessor.user);
    await updateGeneration(database, randomUUID());

    await phone.syncFully();

    expect(listDisplayedIds(phone)).toEqual([notificationId, newId]);
  });

  it("displays only the new notification of a contractor's snapshot", async ({
    openPhone,
    contractorLead,
    database,
  }) => {
    const phone = await openPhone(contractorLead.user);
    const firstId = await insertNotification(database, contractorLead.user);
    await phone.syncFully();
    const secondId = await insertNotification(database, contractorLead.user);

    await phone.syncFully();

    expect(listDisplayedIds(phone)).toEqual([firstId, secondId]);
  });

  it('displays a red rating first after a three-day outage', async ({
    phone,
    server,
    assessor,
    database,
  }) => {
    phone.disconnect();
    const completionId = await insertNotification(database, assessor.user, {
      kind: 'complete',
    });
    const redRatingId = await insertNotification(database, assessor.user);
    server.clock.advanceTime(3 * DAY_MS);

    await phone.reconnect();

    expect(listDisplayedIds(phone)).toEqual([redRatingId, completionId]);
  });

  it('skips a notification that was read on another phone', async ({
    phone,
    assessor,
    database,
  }) => {
    await insertNotification(database, assessor.user, {
      readAt: new Date().toISOString(),
    });

    await phone.syncFully();

    expect(listDisplayedIds(phone)).toEqual([]);
  });
});

describe('a notification that the system fails to display', () => {
  it.beforeEach(async ({ phone, assessor, database }) => {
    vi.spyOn(
      phone.device.systemNotifications,
      'displayNotification',
    ).mockRejectedValueOnce(new Error('injected fault'));
    await insertNotification(database, assessor.user);
    await phone.syncFully();
  });

  it('does not fail the sync', ({ phone }) => {
    expect(phone.session.syncEngine.store.getState().errorCode).toBeNull();
  });

  it('is displayed by the next sync', async ({ phone }) => {
    await phone.syncFully();

    expect(listDisplayedIds(phone)).toHaveLength(1);
  });
});

describe('the notification of a critical red that is sent a day late', () => {
  it.for([
    [
      'green',
      'Urgent task T-0001 is ready to allocate. A later assessment has since rated it green.',
    ],
    ['red', 'Urgent task T-0001 is ready to allocate.'],
  ] as const)(
    'after a later %s, reads "%s"',
    async (
      [rating, expectedBody],
      {
        phone,
        coordinatorPhone,
        saveAssessment,
        postAssessment,
        server,
        database,
      },
    ) => {
      const { id: assetId } = await insertAsset(database, {
        criticality: 'critical',
      });
      await phone.syncFully();
      phone.disconnect();
      await saveAssessment({ assetId, rating: 'red' });
      server.clock.advanceTime(MINUTE_MS);
      await postAssessment({
        assetId,
        rating,
        capturedAt: server.clock.now(),
      }).expect(201);
      server.clock.advanceTime(DAY_MS);

      await phone.reconnect();
      await coordinatorPhone.syncFully();

      const { displayLog } = coordinatorPhone.device.systemNotifications;
      expect(displayLog.at(-1)?.body).toBe(expectedBody);
    },
  );
});

describe('a displayed notification', () => {
  it('is removed when it is marked read', async ({ phone, notificationId }) => {
    await markNotificationsRead(phone.session, [notificationId]);

    expect(phone.device.systemNotifications.visibleIds).not.toContain(
      notificationId,
    );
  });

  it('is removed by signing out', async ({ phone, notificationId }) => {
    await phone.signOut();

    expect(phone.device.systemNotifications.visibleIds).not.toContain(
      notificationId,
    );
  });

  it('is removed when the account is disabled', async ({
    phone,
    notificationId,
    assessor,
    database,
  }) => {
    await updateUser(database, assessor.user.id, { active: false });

    await phone.restartApp();

    expect(phone.device.systemNotifications.visibleIds).not.toContain(
      notificationId,
    );
  });

  it('remains when the app closes', async ({ phone, notificationId }) => {
    await phone.sessionManager.suspendSession();

    expect(phone.device.systemNotifications.visibleIds).toContain(
      notificationId,
    );
  });
});
