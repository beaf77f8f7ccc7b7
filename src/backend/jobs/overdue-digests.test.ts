import { describe, expect } from 'vitest';
import { pullNotifications } from '../../../tests/support/api/requests';
import { it } from '../../../tests/support/fixtures/job-fixtures';
import { insertUser } from '../../../tests/support/records/core-records';
import { updateUser } from '../models/user.model';

const DUE_ON_19_AUGUST = { dueDate: '2025-08-19' };

describe('the overdue digest', () => {
  it("reaches the assignee, the firm's lead and coordinators", async ({
    insertFirmTask,
    runJobs,
    tradeStaff,
    contractorLead,
    coordinator,
  }) => {
    const task = await insertFirmTask('inProgress', DUE_ON_19_AUGUST);

    await runJobs('2025-08-20');

    for (const client of [tradeStaff, contractorLead, coordinator]) {
      expect(await pullNotifications(client)).toMatchObject([
        {
          kind: 'overdue',
          title: 'Task overdue at Nightcliff Primary School',
          body: 'T-0001 “Replace roof sheets” is 1 day overdue.',
          taskId: task.id,
        },
      ]);
    }
  });

  it.for(['admin', 'assessor', 'contractorLead'] as const)(
    'does not reach an unrelated %s',
    async (role, { server, database, insertFirmTask, runJobs }) => {
      const user = await insertUser(database, { role });
      await insertFirmTask('inProgress', DUE_ON_19_AUGUST);

      await runJobs('2025-08-20');

      const userIds = server.pushGateway.sends.flatMap(send => send.userIds);
      expect(userIds).not.toContain(user.id);
    },
  );

  it('does not reach trade staff who are not the assignee', async ({
    insertFirmTask,
    runJobs,
    tradeStaff,
  }) => {
    await insertFirmTask('accepted', { ...DUE_ON_19_AUGUST, assigneeId: null });

    await runJobs('2025-08-20');

    expect(await pullNotifications(tradeStaff)).toEqual([]);
  });

  it('is pushed only to the recipients who are active', async ({
    server,
    database,
    insertFirmTask,
    runJobs,
    contractorLead,
    tradeStaff,
  }) => {
    await insertFirmTask('inProgress', DUE_ON_19_AUGUST);
    await updateUser(database, contractorLead.user.id, { active: false });

    await runJobs('2025-08-20');

    const userIds = server.pushGateway.sends.flatMap(send => send.userIds);
    expect(userIds).toContain(tradeStaff.user.id);
    expect(userIds).not.toContain(contractorLead.user.id);
  });

  it('has no taskId when it covers several tasks', async ({
    insertFirmTask,
    runJobs,
    coordinator,
  }) => {
    await insertFirmTask('inProgress', DUE_ON_19_AUGUST);
    await insertFirmTask('draft', { dueDate: '2025-08-15' });

    await runJobs('2025-08-20');

    expect(await pullNotifications(coordinator)).toMatchObject([
      {
        title: '2 tasks overdue',
        body: 'The oldest is T-0002 at Nightcliff Primary School, 5 days overdue.',
        taskId: null,
      },
    ]);
  });

  it("counts only the tasks of a lead's own firm", async ({
    insertFirmTask,
    runJobs,
    contractorLead,
    otherLead,
  }) => {
    const task = await insertFirmTask('inProgress', DUE_ON_19_AUGUST);
    await insertFirmTask('allocated', {
      dueDate: '2025-08-01',
      contractorId: otherLead.user.contractorId,
      assigneeId: null,
    });

    await runJobs('2025-08-20');

    expect(await pullNotifications(contractorLead)).toMatchObject([
      { taskId: task.id },
    ]);
  });

  it('omits a task that is due today', async ({ insertFirmTask, runJobs }) => {
    await insertFirmTask('inProgress', { dueDate: '2025-08-20' });

    expect(await runJobs('2025-08-20')).toMatchObject({ sentDigestCount: 0 });
  });

  it.for(['completed', 'verified', 'cancelled'] as const)(
    'omits a %s task',
    async (status, { insertFirmTask, runJobs }) => {
      await insertFirmTask(status, DUE_ON_19_AUGUST);

      expect(await runJobs('2025-08-20')).toMatchObject({ sentDigestCount: 0 });
    },
  );

  it('is sent once on each day', async ({
    insertFirmTask,
    runJobs,
    coordinator,
  }) => {
    await insertFirmTask('inProgress', DUE_ON_19_AUGUST);

    for (const today of ['2025-08-20', '2025-08-20', '2025-08-21']) {
      await runJobs(today);
    }

    expect(await pullNotifications(coordinator)).toMatchObject([
      { body: expect.stringContaining('1 day overdue') },
      { body: expect.stringContaining('2 days overdue') },
    ]);
  });
});
