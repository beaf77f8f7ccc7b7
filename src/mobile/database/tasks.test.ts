import { isTaskOverdue, TASK_STATUSES } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { it as syncIt } from '../../../tests/support/fixtures/sync-fixtures';
import { performTaskAction } from '../../../tests/support/phone/task-steps';
import {
  insertAsset,
  insertContractor,
  insertEvent,
  insertTask,
} from '../../../tests/support/records/core-records';
import { listWorkEventIds } from './assets';
import {
  countOpenTasksByAsset,
  countTasks,
  getWorkloads,
  listTasks,
} from './tasks';

const TODAY = '2027-03-10';

const it = syncIt.extend(
  'listPhoneTasks',
  ({ coordinatorPhone }) =>
    async (filter = {}) => {
      await coordinatorPhone.syncFully();
      return listTasks(
        coordinatorPhone.session.database,
        { filter, today: TODAY },
        { offset: 0, limit: 50 },
      );
    },
);

describe('listTasks', () => {
  it('sorts by group, due date and priority', async ({
    database,
    listPhoneTasks,
  }) => {
    await insertTask(database, {
      title: 'Verified',
      status: 'verified',
      dueDate: '2027-01-01',
    });
    await insertTask(database, { title: 'Later', dueDate: '2027-03-18' });
    await insertTask(database, {
      title: 'Low',
      dueDate: '2027-03-17',
      priority: 'low',
    });
    await insertTask(database, {
      title: 'Urgent',
      dueDate: '2027-03-17',
      priority: 'urgent',
    });
    await insertTask(database, { title: 'Overdue', dueDate: '2027-03-09' });

    expect(
      (await listPhoneTasks()).map(task => [task.title, task.group]),
    ).toEqual([
      ['Overdue', 'overdue'],
      ['Urgent', 'dueSoon'],
      ['Low', 'dueSoon'],
      ['Later', 'later'],
      ['Verified', 'closed'],
    ]);
  });

  it('agrees with isTaskOverdue for every status', async ({
    database,
    listPhoneTasks,
  }) => {
    for (const status of TASK_STATUSES) {
      await insertTask(database, { status, dueDate: '2027-03-09' });
      await insertTask(database, { status, dueDate: TODAY });
    }
    const expectedTasks = (await listPhoneTasks()).filter(task =>
      isTaskOverdue(task, TODAY),
    );

    expect(await listPhoneTasks({ isOverdue: true })).toEqual(expectedTasks);
    expect(expectedTasks).toHaveLength(5);
  });

  it('keeps a task without an event under an event filter', async ({
    database,
    event,
    listPhoneTasks,
  }) => {
    await insertTask(database, { title: 'No event' });
    await insertTask(database, {
      title: 'Other event',
      eventId: (await insertEvent(database)).id,
    });

    expect(await listPhoneTasks({ eventId: event.id })).toMatchObject([
      { title: 'No event' },
    ]);
  });

  it('searches the title and the asset’s name together', async ({
    database,
    listPhoneTasks,
  }) => {
    const clinic = await insertAsset(database, { name: 'Karama Clinic' });
    const task = await insertTask(database, {
      title: 'Tarp roof',
      assetId: clinic.id,
    });
    await insertTask(database, { title: 'Tarp roof' });

    expect(await listPhoneTasks({ searchText: 'karama roof' })).toMatchObject([
      { id: task.id },
    ]);
  });

  it('searches the new name of a renamed asset', async ({
    database,
    coordinator,
    listPhoneTasks,
  }) => {
    const task = await insertTask(database);
    await listPhoneTasks();

    await coordinator
      .patch(`/assets/${task.assetId}`)
      .send({ name: 'Wagait Jetty' })
      .expect(200);

    expect(await listPhoneTasks({ searchText: 'wagait' })).toMatchObject([
      { id: task.id },
    ]);
  });

  it('sorts a task whose verification is queued first among the closed', async ({
    database,
    coordinatorPhone,
    listPhoneTasks,
  }) => {
    const verifiedTask = await insertTask(database, {
      status: 'verified',
      statusChangedAt: '2025-01-01T00:00:00.000Z',
    });
    const queuedTask = await insertTask(database, { status: 'completed' });
    const completedTask = await insertTask(database, { status: 'completed' });
    await coordinatorPhone.syncFully();
    coordinatorPhone.disconnect();

    await performTaskAction(coordinatorPhone, queuedTask.id, 'verify');

    expect(await listPhoneTasks()).toMatchObject([
      { id: completedTask.id },
      { id: queuedTask.id },
      { id: verifiedTask.id },
    ]);
  });

  it('filters by the firm of a queued allocation', async ({
    database,
    coordinatorPhone,
    listPhoneTasks,
  }) => {
    const task = await insertTask(database);
    const contractor = await insertContractor(database);
    await coordinatorPhone.syncFully();
    coordinatorPhone.disconnect();

    await performTaskAction(
      coordinatorPhone,
      task.id,
      'allocate',
      contractor.id,
    );

    expect(
      await listPhoneTasks({ contractorIds: [contractor.id] }),
    ).toMatchObject([{ status: 'allocated' }]);
  });
});

describe('countTasks', () => {
  it('counts once a task that has a queued change', async ({
    database,
    coordinatorPhone,
  }) => {
    const task = await insertTask(database);
    const contractor = await insertContractor(database);
    await coordinatorPhone.syncFully();
    coordinatorPhone.disconnect();

    await performTaskAction(
      coordinatorPhone,
      task.id,
      'allocate',
      contractor.id,
    );

    expect(
      await countTasks(coordinatorPhone.session.database, {
        filter: {},
        today: TODAY,
      }),
    ).toBe(1);
  });
});

describe('countOpenTasksByAsset', () => {
  it('omits a task whose verification is queued', async ({
    database,
    coordinatorPhone,
  }) => {
    const { id, assetId } = await insertTask(database, { status: 'completed' });
    await insertTask(database, { assetId, status: 'accepted' });
    await insertTask(database, { assetId, status: 'completed' });
    await coordinatorPhone.syncFully();
    coordinatorPhone.disconnect();

    await performTaskAction(coordinatorPhone, id, 'verify');

    expect(
      await countOpenTasksByAsset(coordinatorPhone.session.database, [assetId]),
    ).toEqual(new Map([[assetId, 2]]));
  });
});

describe('getWorkloads', () => {
  it('counts a firm’s open and overdue tasks', async ({
    database,
    coordinatorPhone,
  }) => {
    const { id: contractorId } = await insertContractor(database);
    await insertTask(database, {
      contractorId,
      status: 'accepted',
      dueDate: '2027-03-09',
    });
    await insertTask(database, {
      contractorId,
      status: 'completed',
      dueDate: '2027-03-09',
    });
    await insertTask(database, { contractorId, status: 'verified' });
    await coordinatorPhone.syncFully();

    const workloads = await getWorkloads(
      coordinatorPhone.session.database,
      'contractor_id',
      TODAY,
    );

    expect(workloads).toEqual({
      [contractorId]: { openCount: 2, overdueCount: 1 },
    });
  });
});

it("adds a task's event to the work events of its asset", async ({
  phone,
  target,
  database,
}) => {
  await insertTask(database, target);

  await phone.syncFully();

  expect(
    await listWorkEventIds(phone.session.database, target.assetId),
  ).toEqual([target.eventId]);
});
