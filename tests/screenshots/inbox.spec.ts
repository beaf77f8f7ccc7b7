import { TASK_NOTIFICATION_KINDS } from '@standfast/domain';
import { formatNotification } from '../../src/backend/notifications/notification-text';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  getHeading,
  getVisibleText,
  pressButton,
  scrollToEnd,
} from '../support/browser/steps';
import { insertNotification } from '../support/records/notification-records';
import { HOUR_MS } from '../support/time';

const NOTIFICATION_INTERVAL_MS = 9 * HOUR_MS;

test('inbox with every kind of notification', async ({
  server,
  openPhoneAs,
}) => {
  const { coordinator } = await server.insertTestLogins();
  for (const [index, kind] of TASK_NOTIFICATION_KINDS.entries()) {
    const createdAt = new Date(
      Date.now() - index * NOTIFICATION_INTERVAL_MS,
    ).toISOString();
    await insertNotification(server.dependencies.database, coordinator, {
      ...formatNotification(kind, {
        task: { code: `T-031${index}`, title: 'Make roof safe' },
        taskCount: 1,
        assetName: 'Wurrumiyanga Clinic',
        contractorName: 'Top End Roofing',
        comment: kind === 'decline' ? 'No crew available' : '',
      }),
      kind,
      createdAt,
      readAt: index < 3 ? null : createdAt,
    });
  }
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, 'Inbox, 3 unread');
  await expect(getVisibleText(page, '3 unread')).toBeVisible();
  await captureScreen(page, 'inbox');

  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Mark all read');
  await expect(getVisibleText(page, 'Nothing unread')).toBeVisible();
  await captureScreen(page, 'inbox-offline');
  await scrollToEnd(page);
  await captureScreen(page, 'inbox-end');
});

test('empty inbox, and notifications denied', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('tradeStaff', {
    isNotificationGranted: false,
  });
  const notice = getVisibleText(page, 'Notifications are off');
  await pressButton(page, 'Inbox');
  await expect(notice).toBeVisible();
  await captureScreen(page, 'inbox-permission-denied');

  await pressButton(page, 'Open Settings');
  await expect(notice).toBeHidden();
  await expect(getHeading(page, 'No notifications yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('a notification banner, then the unread count', async ({
  server,
  openPhoneAs,
}) => {
  const { coordinator } = await server.insertTestLogins();
  const { page } = await openPhoneAs('coordinator');
  await page.goto('about:blank');
  await insertNotification(server.dependencies.database, coordinator);
  await page.goto(server.previewUrl);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'inbox-banner');

  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'inbox-button');
});
