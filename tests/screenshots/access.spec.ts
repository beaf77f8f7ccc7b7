import { TEST_LOGINS } from '../../dev/test-logins';
import { updateUser } from '../../src/backend/models/user.model';
import { MAX_FAILURES_PER_ACCOUNT } from '../../src/backend/security/attempt-limits';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  getTextbox,
  getVisibleText,
  pressButton,
  resumeApp,
} from '../support/browser/steps';
import { insertAssets } from '../support/records/core-records';

test('sign in', async ({ server, openPhone }) => {
  const users = await server.insertTestLogins();
  const { page, signIn, setDeviceSettings } = await openPhone();
  await captureScreen(page, 'sign-in');

  await pressButton(page, 'Sign in');
  await expect(getVisibleText(page, 'Enter your email.')).toBeVisible();
  await captureScreen(page, 'sign-in-empty');

  await signIn(TEST_LOGINS.coordinator.email, 'wrong-password');
  await expect(
    getVisibleText(page, 'That email or password isn’t right.'),
  ).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-password');

  await updateUser(server.dependencies.database, users.coordinator.id, {
    active: false,
  });
  await signIn(TEST_LOGINS.coordinator.email);
  await expect(getVisibleText(page, 'Your account is disabled')).toBeVisible();
  await captureScreen(page, 'sign-in-disabled');

  await setDeviceSettings({ hasSignal: false });
  await signIn(TEST_LOGINS.assessor.email);
  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
});

test('too many sign-in attempts', async ({ server, request, openPhone }) => {
  await server.insertTestLogins();
  const { email } = TEST_LOGINS.coordinator;
  for (let index = 0; index < MAX_FAILURES_PER_ACCOUNT; index += 1) {
    await request.post(`${server.url}/auth/login`, {
      data: { email, password: 'wrong-password' },
    });
  }
  const { page, signIn } = await openPhone();
  await signIn(email);
  await expect(getVisibleText(page, 'Too many attempts')).toBeVisible();
  await captureScreen(page, 'sign-in-too-many-attempts');
});

test('expired sign-in', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('assessor');
  await server.dependencies.database.deleteFrom('signIns').execute();
  await resumeApp(page);
  await expect(getVisibleText(page, 'Your sign-in has expired')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('password help and invite', async ({ openPhone }) => {
  const { page } = await openPhone();
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'password-help');

  await pressButton(page, 'Enter an invite code');
  await captureScreen(page, 'invite');

  await getTextbox(page, 'Invite code').fill('ABCD-EFGH-JKMN');
  await getTextbox(page, 'New password').fill('a long new password');
  await pressButton(page, 'Accept and sign in');
  await expect(getVisibleText(page, /That code is wrong/)).toBeVisible();
  await captureScreen(page, 'invite-wrong-code');
});

test('first download', async ({ server, openPhone }) => {
  await server.insertTestLogins();
  await insertAssets(server.dependencies.database, 4000);
  const { page, signIn } = await openPhone();
  // A handler that does not respond leaves the second page loading.
  await page.route('**/sync/changes?since=*', () => undefined);
  await signIn(TEST_LOGINS.assessor.email);
  await expect(getVisibleText(page, /2,500 of/)).toBeVisible();
  await captureScreen(page, 'first-download');

  await page.route('**/sync/changes?since=*', route => route.abort());
  await page.reload();
  await expect(getVisibleText(page, 'Download paused')).toBeVisible();
  await captureScreen(page, 'first-download-paused');
});
