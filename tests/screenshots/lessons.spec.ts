import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getTextbox,
  getVisibleText,
  pressButton,
} from '../support/browser/steps';

test('lessons', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, 'Analysis');
  await chooseOption(page, /^Lessons/);
  await captureScreen(page, 'lesson-list');

  await pressButton(page, 'Add lesson');
  await pressButton(page, 'Save lesson');
  await captureScreen(page, 'lesson-form-errors');

  await pressButton(page, 'Close');
  await pressButton(page, /^Mobile coverage/);
  await captureScreen(page, 'lesson-form');

  await setDeviceSettings({ hasSignal: false });
  await getTextbox(page, 'Category').fill('Radio and phones');
  await pressButton(page, 'Save changes');
  await expect(getVisibleText(page, 'Not saved')).toBeVisible();
  await captureScreen(page, 'lesson-form-offline');

  await setDeviceSettings({ hasSignal: true });
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Back');
  await pressButton(page, /^Events/);
  await pressButton(page, 'New event');
  await chooseOption(page, 'Flood');
  await captureScreen(page, 'lesson-earlier-events');
});
