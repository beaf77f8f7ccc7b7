import { describe, expect } from 'vitest';
import { pullNotifications } from '../../../tests/support/api/requests';
import {
  changeStatus,
  fetchTasks,
} from '../../../tests/support/api/task-requests';
import { it } from '../../../tests/support/fixtures/job-fixtures';
import { insertSchedule } from '../../../tests/support/records/maintenance-records';
import { createMaintenanceTasks } from './maintenance-tasks';

describe("a default firm's lead", () => {
  it.beforeEach(async ({ database, contractorLead }) => {
    const { contractorId } = contractorLead.user;
    await insertSchedule(database, { contractorId });
  });

  it('is sent a push that names a single task', async ({
    server,
    runJobs,
    contractorLead,
  }) => {
    await runJobs('2025-08-20');

    const [task] = await fetchTasks(contractorLead);
    expect(server.pushGateway.sends).toEqual([
      {
        userIds: [contractorLead.user.id],
        title: 'New job at Nightcliff Primary School',
        body: 'T-0001 “Clear gutters” is yours to accept or decline.',
        data: { kind: 'allocate', taskId: task.id },
      },
    ]);
  });

  it("gets one notification for all of the firm's tasks", async ({
    database,
    runJobs,
    contractorLead,
    otherLead,
  }) => {
    for (const { user } of [contractorLead, otherLead]) {
      await insertSchedule(database, { contractorId: user.contractorId });
    }

    await runJobs('2025-08-20');

    expect(await pullNotifications(contractorLead)).toMatchObject([
      { title: '2 new jobs', taskId: null },
    ]);
  });

  it('is not notified again by the next run', async ({
    runJobs,
    contractorLead,
  }) => {
    await runJobs('2025-08-20');

    await runJobs('2025-08-21');

    expect(await pullNotifications(contractorLead)).toHaveLength(1);
  });

  describe('after a run that failed once it had created the task', () => {
    it.beforeEach(async ({ server }) => {
      await createMaintenanceTasks(server.dependencies, '2025-08-20');
    });

    it('is notified by the next run', async ({ runJobs, contractorLead }) => {
      await runJobs('2025-08-20');

      expect(await pullNotifications(contractorLead)).toMatchObject([
        { kind: 'allocate' },
      ]);
    });

    it('is not offered a task that has been recalled', async ({
      runJobs,
      admin,
      contractorLead,
    }) => {
      const [task] = await fetchTasks(admin);
      await changeStatus(admin, task, 'draft', { text: 'Wrong firm' });

      await runJobs('2025-08-20');

      expect(await pullNotifications(contractorLead)).toMatchObject([
        { kind: 'recall' },
      ]);
    });
  });
});
