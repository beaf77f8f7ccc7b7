import { OPEN_TASK_STATUSES } from '@standfast/domain';
import { describe, expect } from 'vitest';
import {
  changeStatus,
  fetchHistory,
  fetchTasks,
} from '../../../tests/support/api/task-requests';
import {
  openTransaction,
  runUntilBlocked,
} from '../../../tests/support/database/locks';
import { it } from '../../../tests/support/fixtures/job-fixtures';
import {
  insertAsset,
  insertContractor,
  insertTask,
} from '../../../tests/support/records/core-records';
import { insertSchedule } from '../../../tests/support/records/maintenance-records';
import {
  findSchedule,
  updateSchedule,
} from '../models/maintenance-schedule.model';
import { findAllocation } from '../models/task-allocation.model';

describe('a schedule due on 31 August', () => {
  it('gets a draft task with no event', async ({
    database,
    runJobs,
    admin,
  }) => {
    const { id: scheduleId, assetId } = await insertSchedule(database);

    await runJobs('2025-08-20');

    expect(await fetchTasks(admin)).toMatchObject([
      {
        scheduleId,
        assetId,
        eventId: null,
        title: 'Clear gutters',
        dueDate: '2025-08-31',
        status: 'draft',
        createdBy: null,
      },
    ]);
  });

  it.for([
    ['2025-08-16', 0],
    ['2025-08-17', 1],
  ] as const)(
    'on %s, gets %i tasks',
    async ([today, createdTaskCount], { database, runJobs }) => {
      await insertSchedule(database);

      expect(await runJobs(today)).toMatchObject({ createdTaskCount });
    },
  );

  it('gets no task while it is paused', async ({
    database,
    runJobs,
    admin,
  }) => {
    await insertSchedule(database, { active: false });

    await runJobs('2025-08-20');

    expect(await fetchTasks(admin)).toEqual([]);
  });

  it('gets no task when it is paused during the run', async ({
    database,
    runJobs,
    admin,
  }) => {
    const { id } = await insertSchedule(database);
    const edit = await openTransaction(database);
    await updateSchedule(edit, id, { active: false });
    const run = await runUntilBlocked(database, runJobs('2025-08-20'));

    await edit.commit().execute();
    await run.result;

    expect(await fetchTasks(admin)).toEqual([]);
  });

  it('gets no task while its asset is archived', async ({
    database,
    runJobs,
    admin,
  }) => {
    const asset = await insertAsset(database, { archived: true });
    await insertSchedule(database, { assetId: asset.id });

    await runJobs('2025-08-20');

    expect(await fetchTasks(admin)).toEqual([]);
  });

  it.for(OPEN_TASK_STATUSES)(
    'does not advance while its last task is %s',
    async (status, { database, runJobs }) => {
      const schedule = await insertSchedule(database);
      await insertTask(database, { scheduleId: schedule.id, status });

      await runJobs('2025-08-20');

      expect(await findSchedule(database, schedule.id)).toEqual(schedule);
    },
  );

  it.for(['verified', 'cancelled'] as const)(
    'gets a task once its last task is %s',
    async (status, { database, runJobs }) => {
      const schedule = await insertSchedule(database);
      await insertTask(database, { scheduleId: schedule.id, status });

      expect(await runJobs('2025-08-20')).toMatchObject({
        createdTaskCount: 1,
      });
    },
  );
});

it('keeps the anchor day through a leap year and a common year', async ({
  database,
  runJobs,
  admin,
}) => {
  await insertSchedule(database, { nextDue: '2023-08-31', intervalMonths: 6 });

  for (const month of ['2023-08', '2024-02', '2024-08', '2025-02', '2025-08']) {
    await runJobs(`${month}-20`);
    await database.updateTable('tasks').set({ status: 'cancelled' }).execute();
  }

  const tasks = await fetchTasks(admin);
  expect(tasks.map(task => task.dueDate).sort()).toEqual([
    '2023-08-31',
    '2024-02-29',
    '2024-08-31',
    '2025-02-28',
    '2025-08-31',
  ]);
});

describe('a monthly schedule that has missed seven intervals', () => {
  const fields = { nextDue: '2025-01-31', intervalMonths: 1 };

  it('gets one task from repeated runs', async ({
    database,
    runJobs,
    admin,
  }) => {
    await insertSchedule(database, fields);

    await runJobs('2025-08-20');
    await runJobs('2025-08-20');

    expect(await fetchTasks(admin)).toMatchObject([{ dueDate: '2025-01-31' }]);
  });

  it('advances past today', async ({ database, runJobs }) => {
    const { id } = await insertSchedule(database, fields);

    await runJobs('2025-08-20');

    expect(await findSchedule(database, id)).toMatchObject({
      nextDue: '2025-08-31',
    });
  });
});

describe('the task of a schedule with a default firm', () => {
  it.beforeEach(async ({ database, runJobs, contractorLead }) => {
    const { contractorId } = contractorLead.user;
    await insertSchedule(database, { contractorId });
    await runJobs('2025-08-20');
  });

  it('is allocated to the firm', async ({ contractorLead }) => {
    expect(await fetchTasks(contractorLead)).toMatchObject([
      { status: 'allocated', revision: 1 },
    ]);
  });

  it('has a status change with no author', async ({ contractorLead }) => {
    const [task] = await fetchTasks(contractorLead);

    const { taskUpdates } = await fetchHistory(contractorLead, task);

    expect(taskUpdates).toMatchObject([
      {
        kind: 'statusChange',
        fromStatus: 'draft',
        toStatus: 'allocated',
        authorId: null,
        contractorId: contractorLead.user.contractorId,
      },
    ]);
  });

  it('has a row in task_allocations', async ({ database, contractorLead }) => {
    const [task] = await fetchTasks(contractorLead);

    expect(await findAllocation(database, task.id, 1)).toMatchObject({
      contractorId: contractorLead.user.contractorId,
    });
  });
});

describe('the task of a schedule whose firm is disabled', () => {
  it.beforeEach(async ({ database }) => {
    const contractor = await insertContractor(database, { active: false });
    await insertSchedule(database, { contractorId: contractor.id });
  });

  it('is a draft', async ({ runJobs, admin }) => {
    await runJobs('2025-08-20');

    expect(await fetchTasks(admin)).toMatchObject([
      { status: 'draft', contractorId: null },
    ]);
  });

  it('has a comment that only government users can read', async ({
    runJobs,
    admin,
    contractorLead,
  }) => {
    await runJobs('2025-08-20');
    const [task] = await fetchTasks(admin);
    const { contractorId } = contractorLead.user;

    await changeStatus(admin, task, 'allocated', { contractorId });

    const comment = expect.objectContaining({
      text: expect.stringContaining('default contractor is disabled'),
    });
    const adminHistory = await fetchHistory(admin, task);
    const leadHistory = await fetchHistory(contractorLead, task);
    expect(adminHistory.taskUpdates).toContainEqual(comment);
    expect(leadHistory.taskUpdates).not.toContainEqual(comment);
  });
});
