import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getButton,
  getTextbox,
  getVisibleText,
  pressButton,
  pressSheetButton,
} from '../support/browser/steps';

test('event list and detail', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, /^Events/);
  await captureScreen(page, 'event-list');

  await pressButton(page, /Cyclone Ilka/);
  await captureScreen(page, 'event-detail');

  await pressButton(page, 'Close event');
  await captureScreen(page, 'event-detail-close');

  await pressSheetButton(page, 'Close event');
  await expect(getButton(page, 'Reopen event')).toBeVisible();
  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Reopen event');
  await captureScreen(page, 'event-detail-closed-offline');
});

test('event form', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, /^Events/);
  await captureScreen(page, 'event-list-empty');

  await pressButton(page, 'Create the first event');
  await pressButton(page, 'Create event');
  await captureScreen(page, 'event-form-errors');

  await getTextbox(page, 'Name').fill('Daly River Flood');
  await chooseOption(page, 'Flood');
  await getTextbox(page, 'Area').fill('Daly River');
  await pressButton(page, /^Start date/);
  await captureScreen(page, 'event-form-date');

  await pressSheetButton(page, / 3 /);
  await pressButton(page, /^Extent/);
  await page.mouse.click(130, 230);
  await captureScreen(page, 'event-form-area');

  await pressButton(page, 'Use this area');
  await captureScreen(page, 'event-form');

  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Create event');
  await expect(getVisibleText(page, 'Not saved')).toBeVisible();
  await captureScreen(page, 'event-form-offline');

  await pressButton(page, 'Close');
  await captureScreen(page, 'event-form-discard');
});
