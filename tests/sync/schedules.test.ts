import { describe, expect } from 'vitest';
import {
  listSchedules,
  type ListedSchedule,
  type ScheduleFilter,
} from '../../src/mobile/database/schedules';
import { listTasks } from '../../src/mobile/database/tasks';
import { insertSchedule } from '../support/maintenance-records';
import { it as syncIt } from '../support/phone/sync-fixtures';
import { performTaskAction } from '../support/phone/task-steps';
import type { TestPhone } from '../support/phone/test-phone';
import { insertAsset, insertTask } from '../support/records';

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
  return listSchedules(phone.session.database, filter, FIRST_PAGE);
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
    { filter: { eventId: event.id }, today: '2025-08-20' },
    FIRST_PAGE,
  );

  expect(tasks.map(({ id }) => id)).toContain(maintenanceTask.id);
});
