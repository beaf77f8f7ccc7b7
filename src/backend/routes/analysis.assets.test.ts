import { createRatingCounts } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { it as analysisIt } from '../../../tests/support/fixtures/analysis-fixtures';
import { getEventTime } from '../../../tests/support/records/analysis-records';
import {
  insertAsset,
  insertAssets,
  insertAssignment,
  insertEvent,
  insertTask,
} from '../../../tests/support/records/core-records';

const KATHERINE = { lat: -14.465, lng: 132.264 };

const it = analysisIt
  /** An event whose area excludes `asset`. */
  .extend('flood', ({ database }) =>
    insertEvent(database, { areaCircle: { ...KATHERINE, radiusKm: 15 } }),
  )
  .extend('countUnassessedAssets', ({ flood, fetchAnalysis }) => async () => {
    const analysis = await fetchAnalysis({ eventId: flood.id });
    return analysis.ratingDistribution.unassessed;
  })
  .extend('assignAsset', ({ database, flood, asset }) => {
    return (assessorId: string | null) =>
      insertAssignment(database, {
        eventId: flood.id,
        assetId: asset.id,
        assessorId,
        assignedBy: flood.createdBy,
      });
  });

describe('ratingDistribution', () => {
  it('counts an asset once, by its latest capture', async ({
    event,
    insertAssessments,
    fetchAnalysis,
  }) => {
    await insertAssessments(
      { rating: 'green', capturedAt: getEventTime(event, 2) },
      {
        rating: 'red',
        capturedAt: getEventTime(event, 1),
        syncedAt: getEventTime(event, 3),
      },
    );

    const { ratingDistribution } = await fetchAnalysis();

    expect(ratingDistribution).toEqual(createRatingCounts({ green: 1 }));
  });

  it('keeps a red when the later green has an uncertain time', async ({
    event,
    insertAssessments,
    fetchAnalysis,
  }) => {
    await insertAssessments(
      { rating: 'red', capturedAt: getEventTime(event, 1) },
      {
        rating: 'green',
        capturedAt: getEventTime(event, 2),
        isTimeUncertain: true,
      },
    );

    const { ratingDistribution } = await fetchAnalysis();

    expect(ratingDistribution).toEqual(createRatingCounts({ red: 1 }));
  });

  it('counts an assessed asset that is outside the area and archived', async ({
    database,
    flood,
    insertAssessments,
    fetchAnalysis,
  }) => {
    const { id: assetId } = await insertAsset(database, { archived: true });
    await insertAssessments({ assetId, eventId: flood.id, rating: 'red' });

    const { ratingDistribution } = await fetchAnalysis({ eventId: flood.id });

    expect(ratingDistribution).toEqual(createRatingCounts({ red: 1 }));
  });
});

describe('ratingDistribution.unassessed', () => {
  it('counts only the assets inside the area', async ({
    database,
    countUnassessedAssets,
  }) => {
    await insertAsset(database, KATHERINE);
    await insertAssets(database, 2);

    expect(await countUnassessedAssets()).toBe(1);
  });

  it('omits an archived asset', async ({ database, countUnassessedAssets }) => {
    await insertAsset(database, { ...KATHERINE, archived: true });

    expect(await countUnassessedAssets()).toBe(0);
  });

  it('counts an outside asset with two tasks once', async ({
    database,
    flood,
    asset,
    countUnassessedAssets,
  }) => {
    await insertTask(database, { eventId: flood.id, assetId: asset.id });
    await insertTask(database, { eventId: flood.id, assetId: asset.id });

    expect(await countUnassessedAssets()).toBe(1);
  });

  it('counts an outside asset that is assigned', async ({
    assessor,
    assignAsset,
    countUnassessedAssets,
  }) => {
    await assignAsset(assessor.user.id);

    expect(await countUnassessedAssets()).toBe(1);
  });

  it('omits an outside asset whose assignment was withdrawn', async ({
    assignAsset,
    countUnassessedAssets,
  }) => {
    await assignAsset(null);

    expect(await countUnassessedAssets()).toBe(0);
  });
});

describe('service figures', () => {
  it('count the assets that are out of service at the end of each day', async ({
    database,
    event,
    insertAssessments,
    fetchAnalysis,
  }) => {
    const { id: assetId } = await insertAsset(database);
    await insertAssessments(
      { rating: 'red', capturedAt: getEventTime(event, 0) },
      { rating: 'yellow', capturedAt: getEventTime(event, 1) },
      { rating: 'green', capturedAt: getEventTime(event, 3) },
      { assetId, rating: 'yellow', capturedAt: getEventTime(event, 1) },
    );

    const { outOfServicePerDay } = await fetchAnalysis();

    expect(outOfServicePerDay.map(day => day.count)).toEqual([1, 2, 2, 1]);
  });

  it('take the median over the assets that have returned', async ({
    database,
    event,
    insertAssessments,
    fetchAnalysis,
  }) => {
    const assetIds = await insertAssets(database, 3);
    await insertAssessments(
      ...assetIds.map(assetId => ({ assetId, rating: 'red' as const })),
      {
        assetId: assetIds[0],
        rating: 'green',
        capturedAt: getEventTime(event, 1),
      },
      {
        assetId: assetIds[1],
        rating: 'green',
        capturedAt: getEventTime(event, 2),
      },
    );

    expect(await fetchAnalysis()).toMatchObject({
      returnedAssetCount: 2,
      medianReturnToServiceDays: 1.5,
    });
  });
});

describe('estimatedRepairCost', () => {
  it("sums each asset's latest estimate", async ({
    database,
    event,
    insertAssessments,
    fetchAnalysis,
  }) => {
    const { id: assetId } = await insertAsset(database);
    await insertAssessments(
      { estCost: 90_000, capturedAt: getEventTime(event, 0) },
      { estCost: 40_000, capturedAt: getEventTime(event, 1) },
      { estCost: null, capturedAt: getEventTime(event, 2) },
      { assetId, estCost: 2500.5 },
    );

    expect(await fetchAnalysis()).toMatchObject({
      estimatedRepairCost: 42_500.5,
      estimatedAssetCount: 2,
    });
  });
});
