import { TEST_LOGINS } from '../../dev/test-logins';
import { expect, test } from '../support/browser/fixtures';
import { fillUserForm } from '../support/browser/people-steps';
import {
  chooseOption,
  getTextbox,
  getVisibleText,
  pressButton,
} from '../support/browser/steps';
import { insertUser, TEST_PASSWORD } from '../support/records/core-records';

test('the user form selects the first firm once it is added', async ({
  server,
  openPhone,
}) => {
  const admin = await insertUser(server.dependencies.database, {
    role: 'admin',
  });
  const { page, signIn } = await openPhone();
  await signIn(admin.email, TEST_PASSWORD);
  await pressButton(page, /^Users/);
  await pressButton(page, 'Invite someone');
  await chooseOption(page, 'Contractor lead');

  await pressButton(page, 'Add firm');
  await getTextbox(page, 'Firm name').fill('Harbour Glass');
  await pressButton(page, 'Save firm');

  await expect(page.getByRole('option', { selected: true })).toHaveText(
    'Harbour Glass',
  );
});

test('a duplicate email shows beside the field until it is edited', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('admin');
  await pressButton(page, /^Users/);
  await pressButton(page, 'Invite someone');
  await fillUserForm(page, TEST_LOGINS.assessor);
  await chooseOption(page, 'Assessor');
  const fieldError = page
    .getByRole('alert')
    .filter({ hasText: 'Someone already has an account with that email.' });

  await pressButton(page, 'Create invite');
  await expect(fieldError).toBeVisible();
  await expect(getVisibleText(page, 'Not saved')).toBeHidden();

  await getTextbox(page, 'Email').fill('priya.n@example.org');
  await expect(fieldError).toBeHidden();
});
