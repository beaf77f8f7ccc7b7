import type { Locator } from '@playwright/test';
import { getDistanceMetres } from '@standfast/domain';
import { expectPin, openAsset } from '../support/browser/asset-steps';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getButton,
  getHeading,
  getTextbox,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/browser/steps';
import { insertAsset } from '../support/records/core-records';

async function getDistancePixels(
  first: Locator,
  second: Locator,
): Promise<number> {
  const [firstBox, secondBox] = await Promise.all([
    first.boundingBox(),
    second.boundingBox(),
  ]);
  return firstBox && secondBox
    ? Math.hypot(firstBox.x - secondBox.x, firstBox.y - secondBox.y)
    : Infinity;
}

test.beforeEach(({ server }) => server.insertTestLogins());

test('an asset added by map pick gets a grey pin at the picked position', async ({
  server,
  openPhoneAs,
}) => {
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await openTab(page, 'Assets');
  await pressButton(page, 'Add asset');
  await getTextbox(page, 'Name').fill('Parap Clinic');
  await page.getByRole('combobox', { name: 'Category' }).selectOption('Clinic');
  await chooseOption(page, 'High');

  await pressButton(page, /^Location/);
  await page
    .getByLabel('Map for placing the pin')
    .click({ position: { x: 120, y: 150 } });
  await expect(page.getByRole('img', { name: 'Pin' })).toBeVisible();
  const pickedPosition = {
    lat: Number(await getTextbox(page, 'Latitude').inputValue()),
    lng: Number(await getTextbox(page, 'Longitude').inputValue()),
  };
  await pressButton(page, 'Use this location');
  await pressButton(page, 'Save asset');
  await expect(getHeading(page, 'Parap Clinic')).toBeVisible();

  const storedPosition = await server.dependencies.database
    .selectFrom('assets')
    .select(['lat', 'lng'])
    .executeTakeFirstOrThrow();
  expect(getDistanceMetres(pickedPosition, storedPosition)).toBeLessThan(2);

  // With the phone at the picked position, its marker shows where the pin must be.
  await setDeviceSettings({ position: pickedPosition });
  await pressButton(page, 'Back');
  await openTab(page, 'Map');
  await expectPin(page, 'Parap Clinic', 'unassessed');
  const pin = getButton(page, /^Parap Clinic:/);
  const phoneMarker = page.getByRole('img', { name: 'Your location' });
  await expect.poll(() => getDistancePixels(pin, phoneMarker)).toBeLessThan(2);
});

test('an edit of an asset shows on another phone', async ({
  server,
  openPhoneAs,
}) => {
  const asset = await insertAsset(server.dependencies.database);
  const { page } = await openPhoneAs('coordinator');
  await openAsset(page, asset.name);

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Edit asset');
  await getTextbox(page, 'Name').fill('Nightcliff Middle School');
  await pressButton(page, 'Save changes');
  await expect(getHeading(page, 'Nightcliff Middle School')).toBeVisible();

  const { page: assessorPage } = await openPhoneAs('assessor');
  await openTab(assessorPage, 'Assets');
  await expect(
    getButton(assessorPage, /Nightcliff Middle School/),
  ).toBeVisible();
});

test('an archived asset is listed only under the Archived filter', async ({
  server,
  openPhoneAs,
}) => {
  const asset = await insertAsset(server.dependencies.database);
  const { page } = await openPhoneAs('coordinator');
  await openAsset(page, asset.name);

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Archive asset');
  await pressSheetButton(page, 'Archive asset');

  await pressButton(page, 'Back');
  await expect(getHeading(page, 'No assets match')).toBeVisible();
  await chooseOption(page, 'Archived');
  await expect(getButton(page, new RegExp(asset.name))).toBeVisible();
});
