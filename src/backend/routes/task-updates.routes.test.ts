import { taskUpdateSchema } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  fetchHistory,
  fetchTask,
  postAssignee,
  postTaskPhoto,
  postTaskUpdate,
} from '../../../tests/support/api/task-requests';
import { it } from '../../../tests/support/fixtures/task-fixtures';

describe('POST /task-updates', () => {
  it.for(['inProgress', 'verified', 'cancelled'] as const)(
    'stores progress on a task that is %s',
    async (status, { tradeStaff, insertFirmTask }) => {
      const task = await insertFirmTask(status);

      const response = await postTaskUpdate(tradeStaff, task, {
        kind: 'progress',
      });

      expect(response.status).toBe(201);
      expect(taskUpdateSchema.strict().parse(response.body)).toMatchObject({
        authorId: tradeStaff.user.id,
        contractorId: task.contractorId,
      });
    },
  );

  it('returns 403 for progress by a coordinator', async ({
    coordinator,
    draft,
  }) => {
    expectError(
      await postTaskUpdate(coordinator, draft, { kind: 'progress' }),
      403,
      'forbidden',
    );
  });

  it('stores a losing transition as a comment without changing the task', async ({
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('cancelled');
    const fields = {
      text: '',
      fromStatus: 'inProgress',
      toStatus: 'completed',
    };

    const response = await postTaskUpdate(tradeStaff, task, fields);

    expect(response.body).toMatchObject({ ...fields, kind: 'comment' });
    expect(await fetchTask(tradeStaff, task)).toEqual(task);
  });

  it('marks an implausible createdAt as uncertain', async ({
    assessor,
    draft,
  }) => {
    const response = await postTaskUpdate(assessor, draft, {
      createdAt: '2001-01-01T00:00:00Z',
    });

    expect(response.body.isTimeUncertain).toBe(true);
  });

  it('returns 200 with the stored update for a repeat', async ({
    assessor,
    draft,
  }) => {
    const { body } = await postTaskUpdate(assessor, draft);

    await postTaskUpdate(assessor, draft, {
      id: body.id,
      text: 'Edited',
    }).expect(200, body);
  });

  it('returns 404 to a firm that never held the task', async ({
    otherLead,
    insertFirmTask,
  }) => {
    const response = await postTaskUpdate(
      otherLead,
      await insertFirmTask('accepted'),
    );

    expectError(response, 404, 'not_found', ['taskId']);
  });
});

describe("a former holder's late work", () => {
  it('is visible to their firm while it holds the task', async ({
    contractorLead,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('inProgress');
    await postAssignee(contractorLead, task, null);

    const { body: comment } = await postTaskUpdate(tradeStaff, task).expect(
      201,
    );
    const { body: photo } = await postTaskPhoto(tradeStaff, task).expect(201);

    const assignment = { kind: 'assignment' };
    expect(await fetchHistory(contractorLead, task)).toMatchObject({
      taskUpdates: [assignment, comment],
      photos: [photo],
    });
  });

  it('is credited to the firm that they have since left', async ({
    admin,
    otherLead,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('inProgress');
    await admin
      .patch(`/users/${tradeStaff.user.id}`)
      .send({ contractorId: otherLead.user.contractorId })
      .expect(200);

    const response = await postTaskPhoto(tradeStaff, task);

    expect(response.body.authorContractorId).toBe(task.contractorId);
  });
});
