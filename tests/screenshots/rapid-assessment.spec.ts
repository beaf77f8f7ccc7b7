import { NEARBY_ASSET_NAME } from '../../dev/seed/asset-register';
import { closeEvent } from '../../src/backend/services/event.service';
import {
  fillRapidAssessment,
  saveAssessment,
} from '../support/browser/assessment-steps';
import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  addPhoto,
  chooseOption,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  pressSheetButton,
  scrollToEnd,
} from '../support/browser/steps';
import { insertEvent } from '../support/records/core-records';

test('rapid assessment offline, and the queue', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('assessor');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');

  await setDeviceSettings({ hasSignal: false });
  await openAsset(page, NEARBY_ASSET_NAME);
  await fillRapidAssessment(page, 'Restricted use');
  await getTextbox(page, 'What is restricted?').fill(
    'Keep out of the east wing.',
  );
  await chooseOption(page, 'Roof damage');
  await captureScreen(page, 'rapid-form');

  await addPhoto(page, 'Camera');
  await addPhoto(page, 'Gallery');
  await scrollToEnd(page);
  await captureScreen(page, 'rapid-form-end');

  await pressButton(page, 'Photo 1 of 2');
  await captureScreen(page, 'rapid-form-photo');

  await pressSheetButton(page, 'Keep photo');
  await pressButton(page, 'Discard draft');
  await captureScreen(page, 'rapid-form-discard');

  await pressSheetButton(page, 'Keep editing');
  await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Gallery'),
  ]);
  await pressButton(page, 'Close');
  await captureScreen(page, 'rapid-form-adding-photos');

  await page.goto('/');
  await expect(getVisibleText(page, 'Drafts to finish')).toBeVisible();
  await scrollToEnd(page);
  await captureScreen(page, 'home-assessor-draft');

  await pressButton(page, /Rapid assessment · today/);
  await saveAssessment(page);
  await captureScreen(page, 'asset-detail-queued');

  await fillRapidAssessment(page, 'Safe to use', '0 · None');
  await expect(getVisibleText(page, /Location captured/)).toBeVisible();
  await pressButton(page, 'Save assessment');
  await captureScreen(page, 'rapid-form-safer-rating');

  await page.goto('/');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-queue');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out');
});

test('an assessment that the server rejects', async ({
  server,
  openPhoneAs,
}) => {
  const { events } = await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('assessor');
  await setDeviceSettings({ hasSignal: false });
  await closeEvent(server.dependencies, events.cyclone.id);
  await insertEvent(server.dependencies.database, {
    startDate: events.cyclone.startDate,
  });
  await openAsset(page, NEARBY_ASSET_NAME);
  await fillRapidAssessment(page, 'Unsafe', '3 · Severe');
  await addPhoto(page, 'Camera');
  await expect(getVisibleText(page, /Location captured/)).toBeVisible();
  await pressButton(page, 'Save assessment');
  await captureScreen(page, 'rapid-form-saved');

  await setDeviceSettings({ hasSignal: true });
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'Assessment saved')).toBeHidden();
  await captureScreen(page, 'home-rejected-item');

  await pressButton(page, 'Review in Profile');
  await captureScreen(page, 'profile-rejected');

  await pressButton(page, /Rejected/);
  await captureScreen(page, 'profile-rejected-item');

  await pressButton(page, 'Discard');
  await captureScreen(page, 'profile-rejected-item-discard');
});
