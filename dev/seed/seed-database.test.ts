import {
  hasActiveLead,
  isGreenOlderThanEvent,
  isInEventArea,
  isTaskOpen,
  isTaskOverdue,
  TASK_STATUSES,
  type Assessment,
  type Asset,
  type Task,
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
  let users: SeedResult['users'];
  let tasks: Task[];
  let assets: Asset[];
  let assessments: Assessment[];

  beforeAll(async () => {
    server = await createTestServer();
    server.clock.setTime(NOW);
    ({ events, users } = await seedDatabase(server.dependencies));
    const { database } = server.dependencies;
    tasks = await database.selectFrom('tasks').selectAll().execute();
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

  it('gives the cyclone tasks in every status', () => {
    const statuses = tasks
      .filter(task => task.eventId === events.cyclone.id)
      .map(task => task.status);

    expect(new Set(statuses)).toEqual(new Set(TASK_STATUSES));
  });

  it('leaves open tasks only in the cyclone and in maintenance', () => {
    const eventIds = tasks.filter(isTaskOpen).map(task => task.eventId);

    expect(new Set(eventIds)).toEqual(new Set([events.cyclone.id, null]));
  });

  it('leaves some tasks overdue', () => {
    const overdueTasks = tasks.filter(task =>
      isTaskOverdue(task, '2027-01-02'),
    );

    expect(overdueTasks.length).toBeGreaterThan(1);
  });

  it('changes no task in the future', () => {
    expect(tasks.filter(({ updatedAt }) => updatedAt > NOW)).toEqual([]);
  });

  it.each(['accepted', 'inProgress'])(
    'assigns several %s tasks to the trade staff login',
    status => {
      const ownTasks = tasks.filter(
        task =>
          task.assigneeId === users.tradeStaff.id && task.status === status,
      );

      expect(ownTasks.length).toBeGreaterThan(1);
    },
  );

  it('leaves one firm without an active lead', async () => {
    const { database } = server.dependencies;
    const allUsers = await database.selectFrom('users').selectAll().execute();
    const contractors = await database
      .selectFrom('contractors')
      .selectAll()
      .execute();

    expect(
      contractors.filter(({ id }) => !hasActiveLead(id, allUsers)),
    ).toHaveLength(1);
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
