import {
  CRITICALITIES,
  RATINGS,
  sumRatingCounts,
  TASK_PRIORITIES,
  TASK_STATUSES,
} from '@standfast/domain';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import type { AssetFilter } from '../../src/mobile/database/asset-filter';
import {
  countAssetsByRating,
  listAssetPins,
  listAssets,
} from '../../src/mobile/database/assets';
import type { TaskFilter } from '../../src/mobile/database/task-filter';
import { countTasks, listTasks } from '../../src/mobile/database/tasks';
import { TEST_GPS_FIX } from '../support/device/fake-geolocation';
import { it as syncIt } from '../support/fixtures/task-sync-fixtures';
import { performTaskAction } from '../support/phone/task-steps';
import {
  insertAsset,
  insertAssignment,
  insertTask,
} from '../support/records/core-records';

// Each filter can change the index that a list reads, so every combination runs here.

const TODAY = '2025-03-10';
const FIRST_PAGE = { offset: 0, limit: 100 };
const SAMPLE_OPTIONS = { seed: 1, numRuns: 24 };

function listSubsets<Item>(items: Item[]): Item[][] {
  return items.reduce<Item[][]>(
    (subsets, item) => [
      ...subsets,
      ...subsets.map(subset => [...subset, item]),
    ],
    [[]],
  );
}

function mergeFilters<Filter extends object>(filters: Filter[]): Filter {
  return Object.assign({}, ...filters);
}

/** Expects each combination of `filters` to match the records that all of its members match. */
async function expectIntersections<Filter extends object>(
  filters: Filter[],
  listMatches: (filter: Filter) => Promise<{ id: string }[]>,
): Promise<void> {
  async function listIds(subset: Filter[]): Promise<string[]> {
    const records = await listMatches(mergeFilters(subset));
    return records.map(({ id }) => id).sort();
  }

  const allIds = await listIds([]);
  const idsByFilter = new Map<Filter, string[]>();
  for (const filter of filters) {
    idsByFilter.set(filter, await listIds([filter]));
    expect(idsByFilter.get(filter), JSON.stringify(filter)).not.toEqual([]);
  }
  for (const subset of listSubsets(filters)) {
    const expectedIds = allIds.filter(id =>
      subset.every(filter => idsByFilter.get(filter)?.includes(id)),
    );
    expect(await listIds(subset), JSON.stringify(subset)).toEqual(expectedIds);
  }
}

const it = syncIt
  /** Gives `phone` varied assets, of which one has a queued assessment. */
  .extend(
    'assetFilters',
    async ({
      phone,
      saveAssessment,
      database,
      target,
      assessor,
    }): Promise<AssetFilter[]> => {
      const userId = assessor.user.id;
      const assetArbitrary = fc.record({
        name: fc.constantFrom('Nightcliff Pool', 'Karama Clinic'),
        category: fc.constantFrom('school', 'clinic'),
        criticality: fc.constantFrom(...CRITICALITIES),
        lat: fc.constantFrom(TEST_GPS_FIX.lat, -23.7),
        latestRating: fc.constantFrom(...RATINGS),
        ratedAt: fc.constantFrom(
          '2024-03-02T00:00:00Z',
          '2025-03-02T00:00:00Z',
        ),
      });
      const assetIds = [target.assetId];
      for (const fields of fc.sample(assetArbitrary, SAMPLE_OPTIONS)) {
        const { id } = await insertAsset(database, {
          ...fields,
          createdBy: userId,
        });
        assetIds.push(id);
      }
      for (const assetId of assetIds.slice(0, 8)) {
        await insertAssignment(database, {
          ...target,
          assetId,
          assessorId: userId,
          assignedBy: userId,
        });
      }
      await phone.syncFully();
      phone.disconnect();
      await saveAssessment({ rating: 'red' });

      const event = {
        id: target.eventId,
        areaCircle: { ...TEST_GPS_FIX, radiusKm: 50 },
        startedAt: '2025-03-01T00:00:00.000Z',
      };
      // `event` changes what `ratings` matches only for green and unassessed assets.
      return [
        { event },
        { ratings: ['yellow', 'red'] },
        { assetIds: assetIds.slice(0, 16) },
        { searchText: 'nightcliff' },
        { categories: ['school'] },
        { criticalities: ['critical', 'normal'] },
        { assessorId: userId },
        { isUnassigned: true },
        { recoveryStage: 'needsTask' },
      ];
    },
  )
  /** Gives `coordinatorPhone` varied tasks, of which one has a queued allocation. */
  .extend(
    'taskFilters',
    async ({
      coordinatorPhone,
      database,
      target,
      lead,
      coordinator,
    }): Promise<TaskFilter[]> => {
      const otherAsset = await insertAsset(database, { name: 'Karama Clinic' });
      const taskArbitrary = fc.record({
        assetId: fc.constantFrom(target.assetId, otherAsset.id),
        eventId: fc.constantFrom(target.eventId, null),
        status: fc.constantFrom(...TASK_STATUSES),
        priority: fc.constantFrom(...TASK_PRIORITIES),
        dueDate: fc.constantFrom('2025-03-09', TODAY),
      });
      for (const fields of fc.sample(taskArbitrary, SAMPLE_OPTIONS)) {
        await insertTask(database, {
          ...fields,
          createdBy: coordinator.user.id,
        });
      }
      const { id: assigneeId, contractorId } = lead;
      const overdueFields = { ...target, dueDate: '2025-03-09' };
      await insertTask(database, {
        ...overdueFields,
        status: 'accepted',
        contractorId,
        assigneeId,
      });
      const draftTask = await insertTask(database, overdueFields);
      await coordinatorPhone.syncFully();
      coordinatorPhone.disconnect();
      await performTaskAction(
        coordinatorPhone,
        draftTask.id,
        'allocate',
        contractorId,
      );

      return [
        { searchText: 'nightcliff roof' },
        { statuses: ['allocated', 'accepted', 'verified'] },
        { priorities: ['urgent', 'normal'] },
        { eventId: target.eventId, isEventRequired: true },
        { assetId: target.assetId },
        { contractorIds: [contractorId] },
        { assigneeId },
        { isUnassigned: true },
        { isOverdue: true },
      ];
    },
  );

describe('every combination of asset filters', () => {
  it.for([
    ['name', null],
    ['distance', TEST_GPS_FIX],
  ] as const)(
    'gives their intersection in the list by %s',
    async ([, origin], { phone, assetFilters }) => {
      await expectIntersections(assetFilters, filter =>
        listAssets(phone.session.database, filter, { ...FIRST_PAGE, origin }),
      );
    },
  );

  it('gives their intersection on the map', async ({ phone, assetFilters }) => {
    await expectIntersections(assetFilters, filter =>
      listAssetPins(phone.session.database, filter),
    );
  });

  it('counts the assets that it lists', async ({ phone, assetFilters }) => {
    const { database } = phone.session;

    for (const filter of listSubsets(assetFilters).map(mergeFilters)) {
      const counts = await countAssetsByRating(database, filter);

      expect(await listAssetPins(database, filter)).toHaveLength(
        sumRatingCounts(counts),
      );
    }
  });
});

describe('every combination of task filters', () => {
  it('gives their intersection', async ({ coordinatorPhone, taskFilters }) => {
    const { database } = coordinatorPhone.session;

    await expectIntersections(taskFilters, filter =>
      listTasks(database, { filter, today: TODAY }, FIRST_PAGE),
    );
  });

  it('counts the tasks that it lists', async ({
    coordinatorPhone,
    taskFilters,
  }) => {
    const { database } = coordinatorPhone.session;

    for (const filter of listSubsets(taskFilters).map(mergeFilters)) {
      const query = { filter, today: TODAY };

      expect(await listTasks(database, query, FIRST_PAGE)).toHaveLength(
        await countTasks(database, query),
      );
    }
  });
});
