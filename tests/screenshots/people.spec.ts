import { TEST_LOGINS } from '../../dev/test-logins';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import { LONG_NAMES } from '../support/browser/long-names';
import {
  fillUserForm,
  openUser,
  submitPasswordForm,
} from '../support/browser/people-steps';
import {
  chooseOption,
  getButton,
  getHeading,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  pressSheetButton,
  scrollToEnd,
} from '../support/browser/steps';
import { insertUser, TEST_PASSWORD } from '../support/records/core-records';

test('contractor list and detail', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, /^Contractors/);
  await captureScreen(page, 'contractor-list');

  await pressButton(page, /^Top End Roofing/);
  await captureScreen(page, 'contractor-detail');

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Disable firm');
  await expect(getHeading(page, 'Can’t disable this firm yet')).toBeVisible();
  await captureScreen(page, 'contractor-detail-open-tasks');

  await getButton(page, 'Dismiss').click({ position: { x: 8, y: 8 } });
  await pressButton(page, 'Back');
  await setDeviceSettings({ hasSignal: false });
  await getTextbox(page, 'Search by name or trade').fill('Thatching');
  await expect(getVisibleText(page, 'No firms match')).toBeVisible();
  await captureScreen(page, 'contractor-list-no-match-offline');
});

test('contractor form', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('admin');
  await pressButton(page, /^Contractors/);
  await pressButton(page, 'Add firm');
  await getTextbox(page, 'Phone').fill('0855');
  await pressButton(page, 'Save firm');
  await captureScreen(page, 'contractor-form-errors');

  await getTextbox(page, 'Firm name').fill(LONG_NAMES.contractor);
  await getTextbox(page, 'Phone').fill('08 5550 0177');
  await chooseOption(page, 'Civil works');
  await getTextbox(page, 'Another trade').fill('Scaffolding');
  await pressButton(page, 'Add trade');
  await getTextbox(page, 'Another trade').fill('Welding');
  await captureScreen(page, 'contractor-form');

  await pressButton(page, 'Save firm');
  await expect(getVisibleText(page, 'Welding')).toBeVisible();
  await captureScreen(page, 'contractor-detail-no-lead');

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Disable firm');
  await captureScreen(page, 'contractor-detail-disable');

  await pressSheetButton(page, 'Disable firm');
  await expect(getButton(page, 'Enable firm')).toBeVisible();
  await captureScreen(page, 'contractor-detail-disabled');
});

test('no firms', async ({ server, openPhone }) => {
  const admin = await insertUser(server.dependencies.database, {
    role: 'admin',
  });
  const { page, signIn } = await openPhone();
  await signIn(admin.email, TEST_PASSWORD);
  await pressButton(page, /^Contractors/);
  await captureScreen(page, 'contractor-list-empty');

  await pressButton(page, 'Back');
  await pressButton(page, /^Users/);
  await pressButton(page, 'Invite someone');
  await chooseOption(page, 'Contractor lead');
  await scrollToEnd(page);
  await captureScreen(page, 'user-form-no-firms');
});

test('user list', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('admin');
  await pressButton(page, /^Users/);
  await captureScreen(page, 'user-list');

  await pressButton(page, 'Role');
  await chooseOption(page, 'Administrator');
  await captureScreen(page, 'user-list-role-filter');

  await pressSheetButton(page, 'Done');
  await chooseOption(page, 'Disabled');
  await expect(getHeading(page, 'Nobody matches')).toBeVisible();
  await captureScreen(page, 'user-list-no-match');
});

test('user detail', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('admin');
  await openUser(page, TEST_LOGINS.tradeStaff.displayName);
  await captureScreen(page, 'user-detail');

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Edit user');
  await chooseOption(page, 'Assessor');
  await captureScreen(page, 'user-form-edit');

  await pressButton(page, 'Save changes');
  await pressButton(page, 'Send a new invite');
  await captureScreen(page, 'user-detail-new-invite');

  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Disable account');
  await captureScreen(page, 'user-detail-disable');

  await pressSheetButton(page, 'Disable account');
  await expect(getButton(page, 'Enable account')).toBeVisible();
  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Enable account');
  await captureScreen(page, 'user-detail-disabled-offline');
});

test('user form and invite', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page, setDeviceSettings } = await openPhoneAs('admin');
  await pressButton(page, /^Users/);
  await pressButton(page, 'Invite someone');
  await chooseOption(page, 'Trade staff');
  await pressButton(page, 'Create invite');
  await expect(getVisibleText(page, 'Choose a firm.')).toBeVisible();
  await captureScreen(page, 'user-form-errors');

  await fillUserForm(page, {
    displayName: 'Kim Walker',
    email: TEST_LOGINS.tradeStaff.email,
  });
  await page.getByRole('combobox').selectOption('Top End Roofing');
  await scrollToEnd(page);
  await captureScreen(page, 'user-form');

  await pressButton(page, 'Create invite');
  await expect(getVisibleText(page, /already has an account/)).toBeInViewport();
  await captureScreen(page, 'user-form-email-in-use');

  await getTextbox(page, 'Email').fill('kim.walker@example.org');
  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Create invite');
  await expect(getVisibleText(page, 'Not saved')).toBeVisible();
  await captureScreen(page, 'user-form-offline');

  await pressButton(page, 'Close');
  await captureScreen(page, 'user-form-discard');

  await pressSheetButton(page, 'Keep editing');
  await setDeviceSettings({ hasSignal: true });
  await pressButton(page, 'Create invite');
  await expect(getHeading(page, 'Send the invite')).toBeVisible();
  await captureScreen(page, 'user-invite');

  await pressButton(page, 'Close');
  await pressButton(page, /^Kim Walker/);
  await captureScreen(page, 'user-detail-invited');
});

test('own details and password', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('contractorLead');
  await openTab(page, 'Profile');
  await scrollToEnd(page);
  await captureScreen(page, 'profile-account');

  await pressButton(page, 'Name and phone');
  await captureScreen(page, 'profile-form');

  await pressButton(page, 'Close');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'profile-password');

  await submitPasswordForm(page, 'wrong-password', 'a long new password');
  await expect(
    getVisibleText(page, 'That isn’t your current password.'),
  ).toBeVisible();
  await captureScreen(page, 'profile-password-wrong');
});
