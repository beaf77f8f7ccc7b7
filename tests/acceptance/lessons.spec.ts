import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getTextbox,
  getVisibleText,
  pressButton,
} from '../support/browser/steps';
import { insertEvent } from '../support/records';

test('an edited lesson shows when the next event of its type is created', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertTestLogins();
  await insertEvent(server.dependencies.database, { type: 'cyclone' });
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, 'Analysis');
  await chooseOption(page, 'Lessons');
  await pressButton(page, 'Add lesson');
  await getTextbox(page, 'Lesson').fill('Hold 100 tarpaulins.');
  await getTextbox(page, 'Category').fill('Supplies');
  await pressButton(page, 'Save lesson');
  await pressButton(page, /^Hold 100 tarpaulins/);
  await getTextbox(page, 'Lesson').fill('Hold 200 tarpaulins.');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Back');
  await pressButton(page, /^Events/);
  await pressButton(page, 'New event');

  await chooseOption(page, 'Cyclone');
  await expect(getVisibleText(page, 'Hold 200 tarpaulins.')).toBeVisible();

  await chooseOption(page, 'Flood');
  await expect(getVisibleText(page, 'Hold 200 tarpaulins.')).toBeHidden();
});
