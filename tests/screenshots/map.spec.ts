import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/browser/steps';
import { insertAsset } from '../support/records/core-records';

test('map', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await openTab(page, 'Map');
  await expect(page.getByRole('img', { name: 'Your location' })).toBeVisible();
  await captureScreen(page, 'map');

  await pressButton(page, 'Event');
  await chooseOption(page, /Cyclone Ilka/);
  await setDeviceSettings({ hasSignal: false });
  await captureScreen(page, 'map-event-offline');

  await pressButton(page, 'Rating');
  await chooseOption(page, 'Unsafe');
  await captureScreen(page, 'map-rating-filter');
});

test('map with location denied', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('assessor', { isLocationGranted: false });
  await openTab(page, 'Map');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'map-location-denied');

  await pressButton(page, 'Hide this notice');
  await expect(getButton(page, 'Open Settings')).toBeHidden();
  await captureScreen(page, 'map-territory');
});

test('map with no assets', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('assessor');
  await openTab(page, 'Map');
  await expect(getVisibleText(page, 'No assets yet')).toBeVisible();
  await captureScreen(page, 'map-empty');
});

test('two assets at one position', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  await insertAsset(server.dependencies.database, {
    name: 'Nightcliff Primary School',
  });
  await insertAsset(server.dependencies.database, {
    name: 'Nightcliff Cyclone Shelter',
  });
  // Without a fix, the map stays on the territory and so shows the assets.
  const { page } = await openPhoneAs('assessor', { isLocationGranted: false });
  await openTab(page, 'Map');
  await pressButton(page, 'Hide this notice');
  await pressButton(page, /^2 assets/);
  await captureScreen(page, 'map-overlapping-assets');
});

test('a build without a map', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('coordinator', { isMapAvailable: false });
  await openTab(page, 'Map');
  await expect(getVisibleText(page, 'No map on this phone')).toBeVisible();
  await captureScreen(page, 'map-unavailable');

  await pressButton(page, 'Add asset');
  await pressButton(page, /^Location/);
  await captureScreen(page, 'map-unavailable-pin-picker');
});
