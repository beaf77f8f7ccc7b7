import type { Page } from '@playwright/test';
import { openAsset } from '../support/browser/asset-steps';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getButton,
  getTextbox,
  getVisibleText,
  pressButton,
  pressSheetButton,
} from '../support/browser/steps';
import { insertAsset, insertEvent } from '../support/records/core-records';

async function fillFirstEvent(page: Page): Promise<void> {
  await pressButton(page, /^Create the first event/);
  await getTextbox(page, 'Name').fill('Flood March');
  await chooseOption(page, 'Flood');
  await getTextbox(page, 'Area').fill('Daly River');
}

// The other files disable animations, for speed.
test.use({ reducedMotion: 'no-preference' });

test.beforeEach(({ server }) => server.insertTestLogins());

test('the first event appears as active in the picker', async ({
  openPhoneAs,
}) => {
  const { page } = await openPhoneAs('admin');
  await fillFirstEvent(page);

  await pressButton(page, 'Create event');

  await pressButton(page, /^Flood March/);
  await expect(
    page.getByRole('radio', { name: /^Flood March Active/ }),
  ).toBeChecked();
});

test('the event form keeps its input offline, and saves it after reconnecting', async ({
  openPhoneAs,
}) => {
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await fillFirstEvent(page);
  await setDeviceSettings({ hasSignal: false });

  await pressButton(page, 'Create event');
  await expect(getVisibleText(page, 'Not saved')).toBeVisible();
  await expect(getTextbox(page, 'Name')).toHaveValue('Flood March');

  await setDeviceSettings({ hasSignal: true });
  await pressButton(page, 'Create event');
  await expect(getButton(page, /^Flood March Active/)).toBeVisible();
});

test('closing an event disables its assessment buttons', async ({
  server,
  openPhoneAs,
}) => {
  const event = await insertEvent(server.dependencies.database);
  const asset = await insertAsset(server.dependencies.database);
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, /^Events/);
  await pressButton(page, new RegExp(event.name));

  await pressButton(page, 'Close event');
  await pressSheetButton(page, 'Close event');
  await expect(getButton(page, 'Reopen event')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openAsset(page, asset.name);
  await expect(getButton(page, 'Rapid assessment')).toBeDisabled();
  await expect(getButton(page, 'Detailed assessment')).toBeDisabled();
  await expect(
    getVisibleText(page, new RegExp(`^${event.name} is closed`)),
  ).toBeVisible();
});
