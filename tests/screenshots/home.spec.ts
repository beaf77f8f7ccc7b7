import { ROLES } from '@standfast/domain';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  getButton,
  getVisibleText,
  pressButton,
  scrollToEnd,
} from '../support/browser/steps';

test('home for each role', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  for (const role of ROLES) {
    const { page } = await openPhoneAs(role);
    await expect(getButton(page, /Cyclone Ilka Active/)).toBeVisible();
    await captureScreen(page, `home-${role}`);
    await scrollToEnd(page);
    await captureScreen(page, `home-${role}-end`);
  }
});

test('home offline, and the event picker', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await setDeviceSettings({ hasSignal: false });
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'home-offline');

  await pressButton(page, /Cyclone Ilka Active/);
  await captureScreen(page, 'home-event-picker');
});

test('home with no data', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const admin = await openPhoneAs('admin');
  await captureScreen(admin.page, 'home-admin-empty');

  const assessor = await openPhoneAs('assessor');
  await expect(getVisibleText(assessor.page, 'No active event')).toBeVisible();
  await captureScreen(assessor.page, 'home-assessor-empty');
});
