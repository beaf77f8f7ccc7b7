import { DEFAULT_PHONE_POSITION } from '../../dev/data/localities';
import { expectPin } from '../support/browser/asset-steps';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/browser/steps';
import { insertAsset, insertEvent } from '../support/records/core-records';

test.describe('map filters', () => {
  const { lat, lng } = DEFAULT_PHONE_POSITION;

  test.beforeEach(async ({ server }) => {
    const { database } = server.dependencies;
    await server.insertTestLogins();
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

  test('Event hides the pins outside its area', async ({ openPhoneAs }) => {
    const { page } = await openPhoneAs('assessor');
    await openTab(page, 'Map');
    await expectPin(page, 'Bridge', 'unassessed');

    await pressButton(page, 'Event');
    await chooseOption(page, /^Cyclone Marcus/);

    await expect(getVisibleText(page, '2 assets')).toBeVisible();
    await expect(getButton(page, /^Bridge:/)).toBeHidden();
  });

  test('Event turns an older green grey, but not an older red', async ({
    openPhoneAs,
  }) => {
    const { page } = await openPhoneAs('assessor');
    await openTab(page, 'Map');
    await expectPin(page, 'School', 'green');

    await pressButton(page, 'Event');
    await chooseOption(page, /^Cyclone Marcus/);

    await expectPin(page, 'School', 'unassessed');
    await expectPin(page, 'Clinic', 'red');
  });
});
