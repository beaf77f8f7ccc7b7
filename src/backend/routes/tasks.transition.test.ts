import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  changeStatus,
  fetchHistory,
  fetchTask,
  postTaskUpdate,
  postTransition,
} from '../../../tests/support/api/task-requests';
import { it } from '../../../tests/support/fixtures/task-fixtures';

const REASON = { text: 'No crew available' };

describe('POST /tasks/:id/transition', () => {
  it('returns the declined task, without its firm, to the lead', async ({
    contractorLead,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('allocated');

    expect(
      await changeStatus(contractorLead, task, 'declined', REASON),
    ).toMatchObject({
      status: 'declined',
      contractorId: null,
      assigneeId: null,
      declineReason: REASON.text,
    });
  });

  it('returns 422 when the decline reason is shorter than 10 characters', async ({
    contractorLead,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('allocated');

    const response = await postTransition(contractorLead, task, 'declined', {
      text: 'Too busy',
    });

    expectError(response, 422, 'decline_reason_too_short', ['text']);
  });

  it.for([
    ['draft', 'allocated', 'contractor_required', 'contractorId'],
    ['completed', 'inProgress', 'comment_required', 'text'],
    ['accepted', 'draft', 'comment_required', 'text'],
  ] as const)(
    'returns 422 from %s to %s with %s',
    async (
      [fromStatus, toStatus, code, fieldName],
      { admin, insertFirmTask },
    ) => {
      const task = await insertFirmTask(fromStatus);

      expectError(await postTransition(admin, task, toStatus), 422, code, [
        fieldName,
      ]);
    },
  );

  it("corrects createdAt for the phone's clock and keeps the raw value", async ({
    server,
    database,
    admin,
    draft,
  }) => {
    server.clock.setTime('2025-03-10T12:00:00Z');

    const response = await postTransition(admin, draft, 'cancelled', {
      createdAt: '2025-03-10T08:00:00Z',
    }).set('X-Device-Time', '2025-03-10T09:00:00Z');

    expect(response.body.statusChangedAt).toBe('2025-03-10T11:00:00.000Z');
    expect(
      await database.selectFrom('taskUpdates').selectAll().execute(),
    ).toMatchObject([
      {
        createdAt: '2025-03-10T11:00:00.000Z',
        deviceCreatedAt: '2025-03-10T08:00:00.000Z',
      },
    ]);
  });
});

describe('a conflicting transition', () => {
  it('gives one 200 and one 409 to two simultaneous requests', async ({
    admin,
    contractorLead,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('allocated');

    const responses = await Promise.all([
      postTransition(contractorLead, task, 'accepted'),
      postTransition(admin, task, 'cancelled'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("returns the server's version, before any unmet requirement", async ({
    admin,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('inProgress');
    const cancelledTask = await changeStatus(admin, task, 'cancelled');

    const response = await postTransition(tradeStaff, task, 'completed');

    expectError(response, 409, 'task_conflict');
    expect(response.body.task).toEqual(cancelledTask);
  });

  it('returns 409 for the same status at an earlier revision', async ({
    contractorLead,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('allocated', { revision: 3 });

    await postTransition(contractorLead, task, 'accepted', {
      revision: 1,
    }).expect(409);
  });

  it('omits the task for a lead and an assignee who lost it', async ({
    admin,
    contractorLead,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted');
    await changeStatus(admin, task, 'draft', REASON);

    for (const client of [contractorLead, tradeStaff]) {
      const response = await postTransition(client, task, 'inProgress');

      expectError(response, 409, 'task_conflict');
      expect(response.body).not.toHaveProperty('task');
    }
  });

  it('returns 404 to staff of the firm who never held the task', async ({
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted', { assigneeId: null });

    expectError(
      await postTransition(tradeStaff, task, 'inProgress'),
      404,
      'not_found',
      ['id'],
    );
  });
});

describe('a repeated transition', () => {
  it('returns 200 and has one effect, also in parallel', async ({
    server,
    admin,
    contractorLead,
    draft,
  }) => {
    const fields = {
      id: randomUUID(),
      contractorId: contractorLead.user.contractorId,
    };

    await Promise.all(
      Array.from({ length: 4 }, () =>
        postTransition(admin, draft, 'allocated', fields).expect(200),
      ),
    );

    expect((await fetchHistory(admin, draft)).taskUpdates).toHaveLength(1);
    expect(server.pushGateway.sends).toHaveLength(1);
  });

  it('returns only the id and toStatus once the task is invisible', async ({
    admin,
    contractorLead,
    otherLead,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('allocated');
    const fields = { ...REASON, id: randomUUID() };
    const declinedTask = await changeStatus(
      contractorLead,
      task,
      'declined',
      fields,
    );
    await changeStatus(admin, declinedTask, 'allocated', {
      contractorId: otherLead.user.contractorId,
    });

    await postTransition(contractorLead, task, 'declined', fields).expect(200, {
      id: task.id,
      status: 'declined',
    });
  });

  it("returns 422 and changes nothing for another user's id", async ({
    admin,
    assessor,
    draft,
  }) => {
    const { body: comment } = await postTaskUpdate(assessor, draft);

    const response = await postTransition(admin, draft, 'cancelled', {
      id: comment.id,
    });

    expectError(response, 422, 'id_in_use', ['id']);
    expect(await fetchTask(admin, draft)).toEqual(draft);
  });
});
