import type { Locator } from '@playwright/test';
import { getDistanceMetres } from '@standfast/domain';
import { DEFAULT_PHONE_POSITION } from '../../dev/data/localities';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  expectPin,
  getButton,
  getHeading,
  getTextbox,
  getVisibleText,
  openAsset,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/browser/steps';
import { insertAsset, insertEvent } from '../support/records';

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

test.describe('map filters', () => {
  const { lat, lng } = DEFAULT_PHONE_POSITION;

  test.beforeEach(async ({ server }) => {
    const { database } = server.dependencies;
    await insertEvent(database, {
      name: 'Cyclone Marcus',
      startDate: '2025-03-01',
      areaCircle: { lat, lng, radiusKm: 3 },
    });
    const ratedAt = '2025-01-01T00:00:00.000Z';
    // The clinic is 2.7 km from the centre of the event's area, and the bridge is 3.3 km.
    for (const asset of [
      {
        name: 'School',
        category: 'school',
        lng,
        latestRating: 'green',
        ratedAt,
      },
      {
        name: 'Clinic',
        category: 'clinic',
        lng: lng + 0.025,
        latestRating: 'red',
        ratedAt,
      },
      { name: 'Bridge', category: 'bridge', lng: lng - 0.03 },
    ] as const) {
      await insertAsset(database, { ...asset, lat });
    }
  });

  for (const { filterName, optionName } of [
    { filterName: 'Category', optionName: 'Clinic' },
    { filterName: 'Rating', optionName: 'Unsafe' },
  ]) {
    test(`${filterName} hides the pins that do not match`, async ({
      openPhoneAs,
    }) => {
      const { page } = await openPhoneAs('assessor');
      const pins = getButton(page, /^(School|Clinic|Bridge):/);
      await openTab(page, 'Map');
      await expect(pins).toHaveCount(3);

      await pressButton(page, filterName);
      await chooseOption(page, optionName);
      await pressSheetButton(page, 'Done');

      await expect(pins).toHaveCount(1);
      await expectPin(page, 'Clinic', 'red');
    });
  }

  test('Event hides the pins outside its area, and shows an older green as grey', async ({
    openPhoneAs,
  }) => {
    const { page } = await openPhoneAs('assessor');
    await openTab(page, 'Map');
    await expectPin(page, 'School', 'green');

    await pressButton(page, 'Event');
    await chooseOption(page, /^Cyclone Marcus/);

    await expectPin(page, 'School', 'unassessed');
    await expectPin(page, 'Clinic', 'red');
    await expect(getVisibleText(page, '2 assets')).toBeVisible();
    await expect(getButton(page, /^Bridge:/)).toBeHidden();
  });
});
