import {
  DISPLAY_RATINGS,
  RATINGS,
  sumRatingCounts,
  type DisasterEvent,
} from '@standfast/domain';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import type { Database } from '../../src/backend/database/database';
import { findAnalysis } from '../../src/mobile/database/analyses';
import { countAssetsByRating } from '../../src/mobile/database/assets';
import { countTasks } from '../../src/mobile/database/tasks';
import {
  listGroupAssetIds,
  type AssetGroup,
} from '../../src/mobile/services/analysis/asset-groups';
import { downloadAnalysis } from '../../src/mobile/services/analysis/download-analysis';
import { NetworkError } from '../../src/mobile/services/api/request-errors';
import { respondAsCaptivePortal } from '../support/device/network-faults';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import { TEST_TERRITORY } from '../support/phone/replica-records';
import {
  createVoidFields,
  getEventTime,
  insertEventAssessments,
} from '../support/records/analysis-records';
import {
  insertAsset,
  insertAssets,
  insertEvent,
  insertTask,
} from '../support/records/core-records';

const KATHERINE = { lat: -14.465, lng: 132.264 };
const HOURS_PER_DAY = 24;

/** Has unassessed assets of each kind, and voided and uncertain assessments at all hours. */
async function insertMixedEvent(database: Database): Promise<DisasterEvent> {
  const event = await insertEvent(database, {
    areaCircle: { ...KATHERINE, radiusKm: 15 },
  });
  await insertAsset(database);
  await insertAsset(database, KATHERINE);
  await insertAsset(database, { ...KATHERINE, archived: true });
  await insertTask(database, { eventId: event.id });

  const assessmentArbitrary = fc.record({
    assetId: fc.constantFrom(...(await insertAssets(database, 40))),
    rating: fc.constantFrom(...RATINGS),
    estCost: fc.constantFrom(null, null, 0, 5000),
    isTimeUncertain: fc.constantFrom(false, false, false, true),
    capturedAt: fc
      .nat(4 * HOURS_PER_DAY)
      .map(hour => getEventTime(event, hour / HOURS_PER_DAY)),
  });
  const assessments = fc
    .sample(assessmentArbitrary, { seed: 1, numRuns: 120 })
    .map((fields, index) =>
      index % 5 === 0 ? { ...fields, ...createVoidFields(event) } : fields,
    );
  const archivedAsset = await insertAsset(database, { archived: true });
  await insertEventAssessments(database, event, [
    ...assessments,
    { assetId: archivedAsset.id, rating: 'red' },
  ]);
  return event;
}

const it = syncIt
  .extend('mixedEvent', ({ database }) => insertMixedEvent(database))
  .extend('analysis', async ({ coordinatorPhone, mixedEvent }) => {
    await coordinatorPhone.syncFully();
    return downloadAnalysis(coordinatorPhone.session, mixedEvent.id);
  })
  .extend('expectGroupSize', ({ coordinatorPhone, mixedEvent: event }) => {
    const { database } = coordinatorPhone.session;
    const { utcOffsetMinutes } = TEST_TERRITORY;
    return async (group: AssetGroup, expectedCount: number) => {
      const assetIds = await listGroupAssetIds(
        { database, event, utcOffsetMinutes },
        group,
      );
      const listCounts = await countAssetsByRating(database, {
        assetIds,
        event: { ...event, startedAt: getEventTime(event, 0) },
      });
      expect(expectedCount).toBeGreaterThan(0);
      expect(sumRatingCounts(listCounts)).toBe(expectedCount);
    };
  });

describe('a downloaded analysis', () => {
  it('is readable offline after a restart', async ({
    coordinatorPhone,
    analysis,
  }) => {
    coordinatorPhone.disconnect();
    await coordinatorPhone.restartApp();

    expect(
      await findAnalysis(coordinatorPhone.session.database, analysis.eventId),
    ).toEqual(analysis);
  });

  it('is replaced by the next download', async ({
    database,
    coordinatorPhone,
    event,
  }) => {
    const { session } = coordinatorPhone;
    await downloadAnalysis(session, event.id);
    await insertTask(database, { eventId: event.id });

    await downloadAnalysis(session, event.id);

    expect(await findAnalysis(session.database, event.id)).toMatchObject({
      tasksByStatus: { draft: 1 },
    });
  });

  it("is not replaced by a captive portal's response", async ({
    coordinatorPhone,
    analysis,
  }) => {
    const { session, network } = coordinatorPhone;
    network.injectFault(respondAsCaptivePortal(200));

    await expect(downloadAnalysis(session, analysis.eventId)).rejects.toThrow(
      NetworkError,
    );

    expect(await findAnalysis(session.database, analysis.eventId)).toEqual(
      analysis,
    );
  });

  it('reads as absent when its format is outdated', async ({
    coordinatorPhone,
    analysis,
  }) => {
    const { database } = coordinatorPhone.session;

    await database.updateTable('analyses').set({ content: '{}' }).execute();

    expect(await findAnalysis(database, analysis.eventId)).toBeNull();
  });
});

describe("the phone's list has the server's count", () => {
  it('for each rating', async ({ analysis, expectGroupSize }) => {
    for (const rating of DISPLAY_RATINGS) {
      await expectGroupSize(
        { kind: 'rating', rating },
        analysis.ratingDistribution[rating],
      );
    }
  });

  it('for the assets out of service on each day', async ({
    analysis,
    expectGroupSize,
  }) => {
    expect(analysis.outOfServicePerDay).toHaveLength(5);
    for (const { date, count } of analysis.outOfServicePerDay) {
      await expectGroupSize({ kind: 'outOfService', date }, count);
    }
  });

  it('for the assets back in service', async ({
    analysis,
    expectGroupSize,
  }) => {
    await expectGroupSize({ kind: 'returned' }, analysis.returnedAssetCount);
  });

  it('for the assets with an estimate', async ({
    analysis,
    expectGroupSize,
  }) => {
    await expectGroupSize({ kind: 'estimated' }, analysis.estimatedAssetCount);
  });

  it('for a task status, although a task without an event shares it', async ({
    database,
    coordinatorPhone,
    analysis,
  }) => {
    await insertTask(database);
    await coordinatorPhone.syncFully();

    const taskCount = await countTasks(coordinatorPhone.session.database, {
      filter: {
        eventId: analysis.eventId,
        isEventRequired: true,
        statuses: ['draft'],
      },
      today: '2025-03-04',
    });

    expect([taskCount, analysis.tasksByStatus.draft]).toEqual([1, 1]);
  });
});
