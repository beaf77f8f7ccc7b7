import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import { LONG_NAMES } from '../support/browser/long-names';
import {
  chooseOption,
  getHeading,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  pressFirstButton,
  pressSheetButton,
  scrollToEnd,
} from '../support/browser/steps';

test('asset list', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await openTab(page, 'Assets');
  await captureScreen(page, 'asset-list');

  await chooseOption(page, 'Nearest');
  await setDeviceSettings({ hasSignal: false });
  await captureScreen(page, 'asset-list-nearest-offline');

  await pressButton(page, 'Category');
  await chooseOption(page, 'Clinic');
  await captureScreen(page, 'asset-list-category-filter');

  await pressSheetButton(page, 'Done');
  await getTextbox(page, 'Search by name or ID').fill('lighthouse');
  await expect(getHeading(page, 'No assets match')).toBeVisible();
  await captureScreen(page, 'asset-list-no-matches');
});

test('asset detail, assessment and photos', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('coordinator');
  for (const [rating, label] of [
    ['green', 'Safe'],
    ['yellow', 'Restricted'],
    ['red', 'Unsafe'],
  ]) {
    await page.goto('/');
    await pressButton(page, new RegExp(`^\\d+ ${label}$`));
    await pressFirstButton(page, /A-\d{4}/);
    await captureScreen(page, `asset-detail-${rating}`);
  }
  await scrollToEnd(page);
  await captureScreen(page, 'asset-detail-red-end');

  await pressFirstButton(page, /^Rapid ·/);
  await captureScreen(page, 'assessment-detail');

  await pressButton(page, /^Photo 1 of/);
  await captureScreen(page, 'assessment-photo-viewer');

  await pressButton(page, 'Close');
  await pressButton(page, /from the asset/);
  await expect(page.getByRole('img', { name: 'Pin' })).toBeVisible();
  await captureScreen(page, 'assessment-location');
});

test('photos that are not downloaded', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, /^\d+ Unsafe$/);
  await pressFirstButton(page, /A-\d{4}/);
  await captureScreen(page, 'asset-detail-offline');

  await pressFirstButton(page, /^Rapid ·/);
  await pressButton(page, /^Photo 1 of/);
  await expect(
    getVisibleText(page, /isn’t on this phone yet/).first(),
  ).toBeVisible();
  await captureScreen(page, 'assessment-photo-viewer-offline');
});

test('asset form and archiving', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('coordinator', { gpsQuality: 'poor' });
  await openTab(page, 'Assets');
  await captureScreen(page, 'asset-list-empty');

  await pressButton(page, 'Add asset');
  await pressButton(page, 'Save asset');
  await captureScreen(page, 'asset-form-errors');

  await getTextbox(page, 'Name').fill(LONG_NAMES.asset);
  await page.getByRole('combobox', { name: 'Category' }).selectOption('Clinic');
  await chooseOption(page, 'Critical');
  await pressButton(page, 'Use my location');
  await expect(getVisibleText(page, 'Weak GPS signal')).toBeVisible();
  await captureScreen(page, 'asset-form');

  await pressButton(page, /^Location/);
  await captureScreen(page, 'asset-form-pin-picker');

  await pressButton(page, 'Use this location');
  await pressButton(page, 'Save asset');
  await pressButton(page, 'Back');
  await openAsset(page, LONG_NAMES.asset);
  await captureScreen(page, 'asset-detail-unassessed');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'asset-detail-menu');

  await pressSheetButton(page, 'Archive asset');
  await captureScreen(page, 'asset-detail-archive');

  await pressSheetButton(page, 'Archive asset');
  await captureScreen(page, 'asset-detail-archived');
});
