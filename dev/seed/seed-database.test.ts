import {
  isGreenOlderThanEvent,
  isInEventArea,
  type Assessment,
  type Asset,
} from '@standfast/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createTestServer,
  type TestServer,
} from '../../tests/support/test-server';
import { NEARBY_ASSET_NAME } from './asset-register';
import { seedDatabase, type SeedResult } from './seed-database';

/** 08:00 on 2 January in Darwin, when the UTC date is still 1 January. */
const NOW = '2027-01-01T22:30:00.000Z';
const UTC_OFFSET_MINUTES = 570;

describe('seedDatabase', () => {
  let server: TestServer;
  let events: SeedResult['events'];
  let assets: Asset[];
  let assessments: Assessment[];

  beforeAll(async () => {
    server = await createTestServer();
    server.clock.setTime(NOW);
    ({ events } = await seedDatabase(server.dependencies));
    const { database } = server.dependencies;
    assets = await database.selectFrom('assets').selectAll().execute();
    assessments = await database
      .selectFrom('assessments')
      .selectAll()
      .execute();
  });

  afterAll(() => server.close());

  it('starts the cyclone five days before the territory date', () => {
    expect(events.cyclone.startDate).toBe('2026-12-28');
  });

  it('captures no assessment in the future', () => {
    expect(assessments.filter(({ capturedAt }) => capturedAt > NOW)).toEqual(
      [],
    );
  });

  it('leaves the asset near the default phone position unassessed', () => {
    const asset = assets.find(({ name }) => name === NEARBY_ASSET_NAME);

    expect(asset).toMatchObject({ latestRating: null, archived: false });
  });

  it('leaves green ratings in the cyclone area that predate the cyclone', () => {
    const uncheckedAssets = assets.filter(
      asset =>
        isInEventArea(asset, events.cyclone) &&
        isGreenOlderThanEvent(asset, events.cyclone, UTC_OFFSET_MINUTES),
    );

    expect(uncheckedAssets.length).toBeGreaterThan(1);
  });

  it.each(['arrivedAfterClosing', 'isTimeUncertain'] as const)(
    'stores one assessment with %s',
    flagName => {
      expect(
        assessments.filter(assessment => assessment[flagName]),
      ).toHaveLength(1);
    },
  );
});
