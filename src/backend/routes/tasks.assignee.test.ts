import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  fetchHistory,
  postAssignee,
  postTransition,
} from '../../../tests/support/api/task-requests';
import {
  openTransaction,
  runUntilBlocked,
} from '../../../tests/support/database/locks';
import { it } from '../../../tests/support/fixtures/task-fixtures';
import { updateUser } from '../models/user.model';

describe('POST /tasks/:id/assignee', () => {
  it('assigns the task and records an update', async ({
    contractorLead,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted', { assigneeId: null });
    const assigneeId = tradeStaff.user.id;

    const response = await postAssignee(contractorLead, task, assigneeId);

    expect(response.body).toMatchObject({ status: 'accepted', assigneeId });
    expect((await fetchHistory(tradeStaff, task)).taskUpdates).toMatchObject([
      { kind: 'assignment', assigneeId },
    ]);
  });

  it('unassigns the task for a null assigneeId', async ({
    contractorLead,
    insertFirmTask,
  }) => {
    const response = await postAssignee(
      contractorLead,
      await insertFirmTask('accepted'),
      null,
    );

    expect(response.body.assigneeId).toBeNull();
  });

  it('does not undo a later assignment on a repeat', async ({
    contractorLead,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted');
    const id = randomUUID();
    await postAssignee(contractorLead, task, null, { id });
    await postAssignee(contractorLead, task, contractorLead.user.id);

    const response = await postAssignee(contractorLead, task, null, { id });

    expect(response.body.assigneeId).toBe(contractorLead.user.id);
  });

  it('makes the replaced assignee a former holder', async ({
    contractorLead,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted', { assigneeId: null });
    await postAssignee(contractorLead, task, tradeStaff.user.id);
    await postAssignee(contractorLead, task, contractorLead.user.id);

    await postTransition(tradeStaff, task, 'inProgress').expect(409);
  });

  it("returns the same 422 for an unknown user and another firm's", async ({
    contractorLead,
    otherLead,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted');

    for (const assigneeId of [randomUUID(), otherLead.user.id]) {
      expectError(
        await postAssignee(contractorLead, task, assigneeId),
        422,
        'invalid_assignee',
        ['assigneeId'],
      );
    }
  });

  it('returns 422 for a user who is disabled concurrently', async ({
    database,
    contractorLead,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted', { assigneeId: null });
    const transaction = await openTransaction(database);
    await updateUser(transaction, tradeStaff.user.id, { active: false });

    const request = await runUntilBlocked(
      database,
      postAssignee(contractorLead, task, tradeStaff.user.id),
    );
    await transaction.commit().execute();

    expectError(await request.result, 422, 'invalid_assignee', ['assigneeId']);
  });

  it.for([
    { status: 'completed', revision: 1 },
    { status: 'accepted', revision: 0 },
  ] as const)(
    'returns 409 with the task for %j',
    async ({ status, revision }, { contractorLead, insertFirmTask }) => {
      const task = await insertFirmTask(status);

      const response = await postAssignee(contractorLead, task, null, {
        revision,
      });

      expectError(response, 409, 'task_conflict');
      expect(response.body.task).toEqual(task);
    },
  );

  it("returns 404 to another firm's lead", async ({
    otherLead,
    insertFirmTask,
  }) => {
    await postAssignee(
      otherLead,
      await insertFirmTask('accepted'),
      null,
    ).expect(404);
  });
});
