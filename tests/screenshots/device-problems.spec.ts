import { DEFAULT_PHONE_POSITION } from '../../dev/data/localities';
import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getVisibleText,
  openTab,
  pressButton,
  scrollToEnd,
} from '../support/browser/steps';
import { insertAsset, insertEvent } from '../support/records/core-records';

const ASSET_NAME = 'Malak Primary School';

test.beforeEach(async ({ server }) => {
  const { database } = server.dependencies;
  await server.insertTestLogins();
  await insertEvent(database);
  await insertAsset(database, { name: ASSET_NAME, ...DEFAULT_PHONE_POSITION });
});

test('location and camera denied', async ({ openPhoneAs }) => {
  const { page } = await openPhoneAs('assessor', {
    isLocationGranted: false,
    isCameraGranted: false,
  });
  await openTab(page, 'Assets');
  await chooseOption(page, 'Nearest');
  await expect(getVisibleText(page, 'Location access is off')).toBeVisible();
  await captureScreen(page, 'asset-list-location-denied');

  await openAsset(page, ASSET_NAME);
  await pressButton(page, 'Rapid assessment');
  await expect(getVisibleText(page, /^Location access is off\./)).toBeVisible();
  await captureScreen(page, 'rapid-form-location-denied');

  await pressButton(page, 'Save assessment');
  await captureScreen(page, 'rapid-form-errors');

  await pressButton(page, 'Place pin');
  await page.mouse.click(220, 260);
  await captureScreen(page, 'rapid-form-pin-picker');

  await pressButton(page, 'Use this location');
  await pressButton(page, 'Camera');
  await getVisibleText(page, 'Camera access is off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rapid-form-camera-denied');

  await pressButton(page, 'Update from GPS');
  await expect(getVisibleText(page, 'Location access is off')).toBeVisible();
  await scrollToEnd(page);
  await captureScreen(page, 'rapid-form-location-denied-end');
});

test('no GPS signal, poor accuracy, and far from the asset', async ({
  openPhoneAs,
}) => {
  const { page, setDeviceSettings } = await openPhoneAs('assessor', {
    gpsQuality: 'none',
  });
  await openAsset(page, ASSET_NAME);
  await pressButton(page, 'Rapid assessment');
  await expect(getVisibleText(page, /^No GPS signal/)).toBeVisible();
  await captureScreen(page, 'rapid-form-no-gps');

  await setDeviceSettings({ gpsQuality: 'poor' });
  await pressButton(page, 'Update from GPS');
  await expect(getVisibleText(page, /^Weak GPS/)).toBeVisible();
  await captureScreen(page, 'rapid-form-poor-accuracy');

  await setDeviceSettings({
    gpsQuality: 'good',
    position: { lat: -12.402, lng: 130.916 },
  });
  await pressButton(page, 'Update from GPS');
  await expect(getVisibleText(page, /Is it the right one/)).toBeVisible();
  await captureScreen(page, 'rapid-form-far-from-asset');
});
