import { describe, expect, vi } from 'vitest';
import {
  runBackgroundSync,
  runHeadlessSync,
} from '../../src/mobile/services/sync/background-sync';
import { dropRequest } from '../support/device/network-faults';
import { it } from '../support/fixtures/sync-fixtures';
import { insertNotification } from '../support/records/notification-records';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';

const UPLOAD_ROUTE = 'POST /photos';

let abortController: AbortController;

// The phone starts with an assessment and two photos that are waiting for a retry.
it.beforeEach(async ({ phone, saveAssessment }) => {
  abortController = new AbortController();
  phone.network.injectFault(dropRequest);
  await saveAssessment({ photoCount: 2 });
  phone.network.clearFaults();
});

describe('with the app mounted', () => {
  it('resolves when the records and photos are sent', async ({ phone }) => {
    await runBackgroundSync(phone.sessionManager, abortController.signal);

    expect(await phone.listQueue()).toEqual([]);
  });

  it('resolves, and keeps the queue, when the server is unreachable', async ({
    phone,
  }) => {
    phone.network.injectFault(dropRequest);

    await runBackgroundSync(phone.sessionManager, abortController.signal);

    expect(await phone.listQueue()).toHaveLength(3);
  });

  it('opens no second session for a headless task', async ({ phone }) => {
    const openDatabase = vi.spyOn(phone.device.sqlDriver, 'openDatabase');

    await runHeadlessSync(phone.device, abortController.signal);

    expect(openDatabase).not.toHaveBeenCalled();
  });
});

describe('with the app closed', () => {
  it.beforeEach(({ phone }) => phone.sessionManager.suspendSession());

  it('sends the records and photos', async ({ phone, database }) => {
    await runHeadlessSync(phone.device, abortController.signal);

    expect(await listServerAssessments(database)).toHaveLength(1);
    expect(await listServerPhotos(database)).toHaveLength(2);
  });

  it('displays a new notification', async ({ phone, assessor, database }) => {
    const id = await insertNotification(database, assessor.user);

    await runHeadlessSync(phone.device, abortController.signal);

    expect(phone.device.systemNotifications.visibleIds).toContain(id);
  });

  it('keeps the photos that a timeout interrupts', async ({ phone }) => {
    const upload = phone.network.holdNextRequest(UPLOAD_ROUTE);
    const task = runHeadlessSync(phone.device, abortController.signal);
    await upload.waitUntilHeld();

    abortController.abort();
    await task;

    phone.disconnect();
    await phone.restartApp();
    expect(await phone.listQueue()).toMatchObject([
      { kind: 'photo', status: 'pending' },
      { kind: 'photo', status: 'pending' },
    ]);
  });

  it("opens a launching app's session only after the headless one has closed", async ({
    phone,
  }) => {
    const upload = phone.network.holdNextRequest(UPLOAD_ROUTE);
    const task = runHeadlessSync(phone.device, abortController.signal);
    await upload.waitUntilHeld();
    const launch = phone.sessionManager.restoreSession();
    await phone.network.waitUntilIdle();
    expect(phone.sessionState.status).toBe('restoring');

    abortController.abort();
    await Promise.all([task, launch]);
    await phone.network.waitUntilIdle();

    expect(await phone.listQueue()).toEqual([]);
  });
});

it('sends nothing for a user who has signed out', async ({
  phone,
  database,
}) => {
  await phone.signOut();
  await phone.sessionManager.suspendSession();

  await runHeadlessSync(phone.device, abortController.signal);

  expect(await listServerAssessments(database)).toEqual([]);
});
