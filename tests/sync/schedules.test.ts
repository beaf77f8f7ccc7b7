import { describe, expect } from 'vitest';
import {
  listSchedules,
  type ListedSchedule,
  type ScheduleFilter,
} from '../../src/mobile/database/schedules';
import { listTasks } from '../../src/mobile/database/tasks';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import { performTaskAction } from '../support/phone/task-steps';
import type { TestPhone } from '../support/phone/test-phone';
import { insertAsset, insertTask } from '../support/records/core-records';
import { insertSchedule } from '../support/records/maintenance-records';

const TODAY = '2025-08-20';
const FIRST_PAGE = { offset: 0, limit: 10 };

const it = syncIt
  /** The open task of a schedule that also has a verified one. */
  .extend('maintenanceTask', async ({ database }) => {
    const { id: scheduleId, assetId } = await insertSchedule(database);
    await insertTask(database, { scheduleId, assetId, status: 'verified' });
    return insertTask(database, { scheduleId, assetId });
  });

function listPhoneSchedules(
  phone: TestPhone,
  filter: ScheduleFilter = {},
): Promise<ListedSchedule[]> {
  return listSchedules(
    phone.session.database,
    { filter, today: TODAY },
    FIRST_PAGE,
  );
}

describe('the schedule list', () => {
  it.for([
    [{}, ['Test generator', 'Clear gutters', 'Repaint']],
    [{ active: false }, ['Repaint']],
    [{ searchText: 'GUTTER' }, ['Clear gutters']],
    [{ searchText: 'karama test' }, ['Test generator']],
    [{ searchText: '%' }, []],
  ] as const)(
    'with filter %j, shows %j',
    async ([filter, expectedTitles], { database, openPhone, admin }) => {
      const clinic = await insertAsset(database, { name: 'Karama Clinic' });
      for (const fields of [
        { title: 'Repaint', nextDue: '2025-01-01', active: false },
        { title: 'Clear gutters', nextDue: '2025-03-01' },
        { title: 'Test generator', nextDue: '2025-02-01', assetId: clinic.id },
      ]) {
        await insertSchedule(database, fields);
      }

      const schedules = await listPhoneSchedules(
        await openPhone(admin.user),
        filter,
      );

      expect(schedules.map(({ title }) => title)).toEqual(expectedTitles);
    },
  );

  it('orders the groups from work under way to archived assets', async ({
    database,
    openPhone,
    admin,
    maintenanceTask,
  }) => {
    const archivedAsset = await insertAsset(database, { archived: true });
    await insertSchedule(database, { assetId: archivedAsset.id });
    await insertSchedule(database, { active: false });
    await insertSchedule(database, { nextDue: '2025-09-20' });
    await insertSchedule(database, { nextDue: '2025-09-19' });

    expect(await listPhoneSchedules(await openPhone(admin.user))).toMatchObject(
      [
        { group: 'hasOpenTask', id: maintenanceTask.scheduleId },
        { group: 'dueSoon', nextDue: '2025-09-19' },
        { group: 'later', nextDue: '2025-09-20' },
        { group: 'paused' },
        { group: 'archived' },
      ],
    );
  });

  it("includes a schedule's open task", async ({
    openPhone,
    admin,
    maintenanceTask,
  }) => {
    const phone = await openPhone(admin.user);

    expect(await listPhoneSchedules(phone)).toMatchObject([
      { openTask: maintenanceTask },
    ]);
  });

  it('omits a task whose cancellation is in the queue', async ({
    openPhone,
    admin,
    maintenanceTask,
  }) => {
    const phone = await openPhone(admin.user);
    phone.disconnect();

    await performTaskAction(phone, maintenanceTask.id, 'cancel');

    expect(await listPhoneSchedules(phone)).toMatchObject([{ openTask: null }]);
  });
});

it('lists a maintenance task under an event filter', async ({
  openPhone,
  coordinator,
  event,
  maintenanceTask,
}) => {
  const { session } = await openPhone(coordinator.user);

  const tasks = await listTasks(
    session.database,
    { filter: { eventId: event.id }, today: TODAY },
    FIRST_PAGE,
  );

  expect(tasks.map(({ id }) => id)).toContain(maintenanceTask.id);
});
