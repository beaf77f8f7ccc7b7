import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getButton,
  getTextbox,
  getVisibleText,
  pressButton,
} from '../support/browser/steps';
import { insertEvent } from '../support/records/core-records';

/** Starts on Home, and ends on the picked event's lessons. */
async function addLesson(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Analysis');
  await chooseOption(page, 'Lessons');
  await pressButton(page, 'Add lesson');
  await getTextbox(page, 'Lesson').fill(text);
  await getTextbox(page, 'Category').fill('Supplies');
  await pressButton(page, 'Save lesson');
  await expect(getButton(page, new RegExp(`^${text}`))).toBeVisible();
}

test.beforeEach(({ server }) => server.insertTestLogins());

test('an edit changes the text of a lesson', async ({
  server,
  openPhoneAs,
}) => {
  await insertEvent(server.dependencies.database);
  const { page } = await openPhoneAs('coordinator');
  await addLesson(page, 'Hold 100 tarpaulins.');

  await pressButton(page, /^Hold 100 tarpaulins/);
  await getTextbox(page, 'Lesson').fill('Hold 200 tarpaulins.');
  await pressButton(page, 'Save changes');

  await expect(getButton(page, /^Hold 200 tarpaulins/)).toBeVisible();
});

test('the event form shows a lesson only for the type of its event', async ({
  server,
  openPhoneAs,
}) => {
  await insertEvent(server.dependencies.database, { type: 'cyclone' });
  const { page } = await openPhoneAs('coordinator');
  await addLesson(page, 'Hold 200 tarpaulins.');
  await pressButton(page, 'Back');
  await pressButton(page, /^Events/);
  await pressButton(page, 'New event');

  await chooseOption(page, 'Cyclone');
  await expect(getVisibleText(page, 'Hold 200 tarpaulins.')).toBeVisible();

  await chooseOption(page, 'Flood');
  await expect(getVisibleText(page, 'Hold 200 tarpaulins.')).toBeHidden();
});
