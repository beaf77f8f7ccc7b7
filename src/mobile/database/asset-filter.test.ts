import {
  getStartOfDate,
  isGreenOlderThanEvent,
  isInEventArea,
} from '@standfast/domain';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { it as offlineIt } from '../../../tests/support/fixtures/offline-fixtures';
import {
  createAssessmentRecord,
  createEventRecord,
  TEST_TERRITORY,
} from '../../../tests/support/phone/replica-records';
import type { AssetFilter } from './asset-filter';
import { listAssetPins } from './assets';
import { recordConfirmation } from './queue';
import { upsertRecords } from './replica';
import { markItemsReplicated } from './retained-items';

const it = offlineIt.extend('listNames', ({ database }) => {
  return async (filter: AssetFilter) => {
    const pins = await listAssetPins(database, filter);
    return pins.map(pin => pin.name).sort();
  };
});

describe('searchText', () => {
  it.for([
    ['PARAP', ['Parap Clinic']],
    ['  clinic   par ', ['Parap Clinic']],
    ['parap school', []],
    ['A-0142', ['Parap Clinic']],
    ['a0142', ['Parap Clinic']],
    ['ntg-77', ['St Mary’s School']],
    ['lindsay', ['St Mary’s School']],
    ["mary's", ['St Mary’s School']],
    ['%', ['100% Solar Farm']],
    ['_', ['Bore_7']],
    ["x' or 1=1 --", []],
  ] as const)(
    '%j matches %j',
    async ([searchText, expectedNames], { storeAsset, listNames }) => {
      await storeAsset({ name: 'Parap Clinic', code: 'A-0142' });
      await storeAsset({
        name: 'St Mary’s School',
        externalId: 'NTG-77',
        addressText: 'Lindsay Street',
      });
      await storeAsset({ name: '100% Solar Farm' });
      await storeAsset({ name: 'Bore_7' });

      expect(await listNames({ searchText })).toEqual(expectedNames);
    },
  );
});

describe('field filters', () => {
  it.for<[AssetFilter, string[]]>([
    [
      { categories: [], criticalities: [], ratings: [] },
      ['Bridge', 'Clinic', 'School'],
    ],
    [{ categories: ['clinic', 'bridge'] }, ['Bridge', 'Clinic']],
    [{ criticalities: ['critical'] }, ['Clinic']],
    [{ ratings: ['red'] }, ['Bridge']],
    [{ ratings: ['unassessed'] }, ['Clinic', 'School']],
    [{ categories: ['clinic'], ratings: ['red'] }, []],
    [{ isArchived: true }, ['Old depot']],
  ])(
    '%j matches %j',
    async ([filter, expectedNames], { storeAsset, listNames }) => {
      await storeAsset({ name: 'School', category: 'school' });
      await storeAsset({
        name: 'Clinic',
        category: 'clinic',
        criticality: 'critical',
      });
      await storeAsset({
        name: 'Bridge',
        category: 'bridge',
        latestRating: 'red',
      });
      await storeAsset({ name: 'Old depot', archived: true });

      expect(await listNames(filter)).toEqual(expectedNames);
    },
  );
});

describe('an event filter', () => {
  const { utcOffsetMinutes } = TEST_TERRITORY;
  const eventRecord = createEventRecord({
    startDate: '2025-03-01',
    areaCircle: { lat: -12.4, lng: 130.9, radiusKm: 50 },
  });
  const event = {
    ...eventRecord,
    startedAt: getStartOfDate(eventRecord.startDate, utcOffsetMinutes),
  };
  const outsidePosition = { lat: -23.7, lng: 133.9 };

  it('matches the same assets as isInEventArea', async ({
    storeAsset,
    listNames,
  }) => {
    const offset = fc
      .noBias(fc.integer({ min: -500, max: 500 }))
      .map(value => value / 1000);
    const offsets = fc.sample(fc.tuple(offset, offset), {
      seed: 1,
      numRuns: 500,
    });
    const assets = await Promise.all(
      offsets.map(([north, east], index) =>
        storeAsset({
          name: `Asset ${index}`,
          lat: -12.4 + north,
          lng: 130.9 + east,
        }),
      ),
    );
    const expectedNames = assets
      .filter(asset => isInEventArea(asset, event))
      .map(asset => asset.name);

    expect(await listNames({ event })).toEqual(expectedNames.sort());
  });

  it('matches every asset when the event has no circle', async ({
    storeAsset,
    listNames,
  }) => {
    const { name } = await storeAsset(outsidePosition);

    expect(await listNames({ event: { ...event, areaCircle: null } })).toEqual([
      name,
    ]);
  });

  it('matches an asset outside the circle only if it was assessed under this event', async ({
    database,
    storeAsset,
    listNames,
  }) => {
    const assessedAsset = await storeAsset({
      ...outsidePosition,
      name: 'Assessed',
    });
    const otherAsset = await storeAsset({ ...outsidePosition, name: 'Other' });
    await upsertRecords(database, 'assessments', [
      createAssessmentRecord({ assetId: assessedAsset.id, eventId: event.id }),
      createAssessmentRecord({
        assetId: otherAsset.id,
        eventId: createEventRecord().id,
      }),
    ]);

    expect(await listNames({ event })).toEqual(['Assessed']);
  });

  it('matches an asset outside the circle whose assessment is queued', async ({
    phone,
    storeAsset,
    listNames,
  }) => {
    const { id, name } = await storeAsset(outsidePosition);

    await phone.saveAssessment({ assetId: id, eventId: event.id });

    expect(await listNames({ event })).toEqual([name]);
  });

  it('omits an asset outside the circle whose retained assessment was voided', async ({
    phone,
    database,
    storeAsset,
    listNames,
  }) => {
    const { id: assetId } = await storeAsset(outsidePosition);
    const target = { assetId, eventId: event.id };
    const { id } = await phone.saveAssessment(target);
    await recordConfirmation(database, id, new Date());
    await markItemsReplicated(database, [id]);

    await upsertRecords(database, 'assessments', [
      createAssessmentRecord({
        ...target,
        id,
        voidedAt: '2025-03-05T00:00:00.000Z',
      }),
    ]);

    expect(await listNames({ event })).toEqual([]);
  });

  // The event starts at 2025-02-28T14:30Z, which is midnight in the territory.
  it.for([
    ['green', '2025-02-28T14:29:59.999Z', 'unassessed'],
    ['green', '2025-02-28T14:30:00.000Z', 'green'],
    ['yellow', '2024-01-01T00:00:00.000Z', 'yellow'],
    ['red', '2024-01-01T00:00:00.000Z', 'red'],
  ] as const)(
    'shows a %s from %s as %s, in agreement with isGreenOlderThanEvent',
    async (
      [latestRating, ratedAt, expectedRating],
      { database, storeAsset },
    ) => {
      const asset = await storeAsset({ latestRating, ratedAt });

      expect(await listAssetPins(database, { event })).toMatchObject([
        { rating: expectedRating },
      ]);
      expect(isGreenOlderThanEvent(asset, event, utcOffsetMinutes)).toBe(
        expectedRating === 'unassessed',
      );
    },
  );

  it('shows a queued green that follows a green from before the event', async ({
    phone,
    database,
    storeAsset,
  }) => {
    const { id } = await storeAsset({
      latestRating: 'green',
      ratedAt: '2024-01-01T00:00:00.000Z',
    });

    await phone.saveAssessment({
      assetId: id,
      eventId: event.id,
      rating: 'green',
    });

    expect(await listAssetPins(database, { event })).toMatchObject([
      { rating: 'green' },
    ]);
  });
});
