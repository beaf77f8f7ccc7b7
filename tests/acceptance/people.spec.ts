import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../dev/test-logins';
import { postLogin } from '../support/api/requests';
import { expect, test } from '../support/browser/fixtures';
import {
  acceptInvite,
  fillUserForm,
  NEW_PASSWORD,
  openUser,
  readInviteCode,
  submitPasswordForm,
} from '../support/browser/people-steps';
import {
  getHeading,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/browser/steps';

test.beforeEach(({ server }) => server.insertTestLogins());

test('the invited lead of a new firm joins with the typed code', async ({
  openPhone,
  openPhoneAs,
}) => {
  const admin = await openPhoneAs('admin');
  await pressButton(admin.page, /^Contractors/);
  await pressButton(admin.page, 'Add firm');
  await getTextbox(admin.page, 'Firm name').fill('Harbour Glass');
  await pressButton(admin.page, 'Save firm');
  await pressButton(admin.page, 'Invite a lead');
  await fillUserForm(admin.page, {
    displayName: 'Kim Walker',
    email: 'kim.walker@example.org',
  });
  await pressButton(admin.page, 'Create invite');

  const lead = await openPhone();
  await acceptInvite(lead.page, await readInviteCode(admin.page));

  await openTab(lead.page, 'Profile');
  await expect(getVisibleText(lead.page, 'Contractor lead')).toBeVisible();
  await expect(getVisibleText(lead.page, 'Harbour Glass')).toBeVisible();
});

test('an invite link opens the form with its code', async ({ openPhone }) => {
  const { page } = await openPhone();

  await page.goto('/invite/K7QM-2XRD-9HTW');

  await expect(getTextbox(page, 'Invite code')).toHaveValue('K7QM-2XRD-9HTW');
});

test('a new invite resets a password', async ({
  server,
  openPhone,
  openPhoneAs,
}) => {
  const { displayName, email } = TEST_LOGINS.assessor;
  const admin = await openPhoneAs('admin');
  await openUser(admin.page, displayName);
  await pressButton(admin.page, 'Send a new invite');
  await pressSheetButton(admin.page, 'Create invite');

  const assessor = await openPhone();
  await acceptInvite(assessor.page, await readInviteCode(admin.page));

  await postLogin(server, email, NEW_PASSWORD).expect(200);
});

test('a user changes their password', async ({ server, openPhoneAs }) => {
  const { email } = TEST_LOGINS.assessor;
  const assessor = await openPhoneAs('assessor');
  await openTab(assessor.page, 'Profile');
  await pressButton(assessor.page, 'Change password');

  await submitPasswordForm(assessor.page, TEST_LOGIN_PASSWORD, NEW_PASSWORD);
  await expect(getVisibleText(assessor.page, 'Password changed')).toBeVisible();

  await postLogin(server, email, NEW_PASSWORD).expect(200);
});

test('a user changes their own name', async ({ openPhoneAs }) => {
  const { page } = await openPhoneAs('tradeStaff');
  await openTab(page, 'Profile');
  await pressButton(page, 'Name and phone');

  await getTextbox(page, 'Name').fill('Samuel Okafor');
  await pressButton(page, 'Save changes');

  await expect(getHeading(page, 'Samuel Okafor')).toBeVisible();
});

test('the last admin cannot be disabled', async ({ openPhoneAs }) => {
  const { page } = await openPhoneAs('admin');
  await openUser(page, TEST_LOGINS.admin.displayName);

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Disable account');
  await pressSheetButton(page, 'Disable account');

  await expect(getVisibleText(page, /only active administrator/)).toBeVisible();
  await expect(getVisibleText(page, 'Active')).toBeVisible();
});
