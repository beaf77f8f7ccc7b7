import { randomUUID } from 'node:crypto';
import { buildActionTask, type Assessment } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { pullChangePage } from '../../../tests/support/api/requests';
import { changeStatus } from '../../../tests/support/api/task-requests';
import { it as baseIt } from '../../../tests/support/fixtures/task-fixtures';

const it = baseIt
  .extend('source', async ({ postAssessment }): Promise<Assessment> => {
    const response = await postAssessment({
      type: 'detailed',
      note: 'Confidential overall note',
      elements: [
        { element: 'roof', condition: 4, note: 'Confidential roof note' },
      ],
      estCost: 98765.43,
      recommendedActions: ['Tarp the roof', 'Replace the ceiling'],
    }).expect(201);
    return response.body;
  })
  .extend('postActionTask', ({ coordinator, source }) => {
    return (fields = {}, client = coordinator) =>
      client.post('/tasks').send({
        id: randomUUID(),
        ...buildActionTask(source, 0, '2025-03-10'),
        ...fields,
      });
  })
  .extend('postReview', ({ coordinator, source }) => {
    return (client = coordinator) =>
      client.post(`/assessments/${source.id}/review`);
  });

describe('POST /tasks for a recommended action', () => {
  it('stores a draft for each action', async ({ postActionTask }) => {
    await postActionTask({ sourceActionIndex: 0 }).expect(201);

    const response = await postActionTask({ sourceActionIndex: 1 });

    expect(response.body).toMatchObject({
      status: 'draft',
      sourceActionIndex: 1,
    });
  });

  it('returns 200 for a repeat', async ({ postActionTask }) => {
    const { body: task } = await postActionTask();

    await postActionTask({ id: task.id }).expect(200, task);
  });

  it('returns 422 for a second task, also after the first is cancelled', async ({
    postActionTask,
    coordinator,
  }) => {
    const { body: task } = await postActionTask();
    await changeStatus(coordinator, task, 'cancelled');

    expectError(await postActionTask(), 422, 'action_has_task', [
      'sourceActionIndex',
    ]);
  });

  it('creates one task when two users convert the action in parallel', async ({
    postActionTask,
    admin,
    coordinator,
  }) => {
    const responses = await Promise.all([
      postActionTask({}, admin),
      postActionTask({}, coordinator),
    ]);

    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(['action_has_task']);
  });

  it.for([-1, 0.5, 2, 40_000])(
    'returns 400 for sourceActionIndex %d',
    async (sourceActionIndex, { postActionTask }) => {
      expectError(
        await postActionTask({ sourceActionIndex }),
        400,
        'invalid_input',
        ['sourceActionIndex'],
      );
    },
  );

  it('returns 400 for an index without an assessment', async ({
    postActionTask,
  }) => {
    expectError(
      await postActionTask({ sourceAssessmentId: null }),
      400,
      'invalid_input',
      ['sourceAssessmentId'],
    );
  });

  it('returns 422 when the assessment is voided', async ({
    postActionTask,
    postVoid,
    source,
  }) => {
    await postVoid(source.id).expect(200);

    expectError(await postActionTask(), 422, 'assessment_voided', [
      'sourceAssessmentId',
    ]);
  });

  it('discloses neither the cost nor the notes to the firm', async ({
    postActionTask,
    coordinator,
    contractorLead,
  }) => {
    const { body: task } = await postActionTask();
    await changeStatus(coordinator, task, 'allocated', {
      contractorId: contractorLead.user.contractorId,
    });

    const feedText = JSON.stringify(await pullChangePage(contractorLead));

    expect(feedText).toContain('Tarp the roof');
    expect(feedText).not.toMatch(/Confidential|765\.43/);
  });
});

describe('POST /assessments/:id/review', () => {
  it("sets reviewedAt to the server's time", async ({
    postReview,
    admin,
    server,
  }) => {
    const now = new Date().toISOString();
    server.clock.setTime(now);

    const response = await postReview(admin);

    expect(response.body.reviewedAt).toBe(now);
  });

  it('changes nothing on a repeat', async ({ postReview }) => {
    const { body } = await postReview();

    await postReview().expect(200, body);
  });

  it('still allows an action to become a task', async ({
    postReview,
    postActionTask,
  }) => {
    await postReview().expect(200);

    await postActionTask().expect(201);
  });

  it('returns 422 when the assessment is voided', async ({
    postReview,
    postVoid,
    source,
  }) => {
    await postVoid(source.id).expect(200);

    expectError(await postReview(), 422, 'assessment_voided', ['id']);
  });
});
