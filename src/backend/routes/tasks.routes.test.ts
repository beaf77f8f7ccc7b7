import { randomUUID } from 'node:crypto';
import { taskSchema } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { SMALL_JPEG } from '../../../tests/support/api/requests';
import { postTaskPhoto } from '../../../tests/support/api/task-requests';
import { it as baseIt } from '../../../tests/support/fixtures/task-fixtures';
import { insertAsset } from '../../../tests/support/records/core-records';

const it = baseIt.extend('postTask', ({ coordinator, asset }) => {
  return (fields = {}, client = coordinator) =>
    client.post('/tasks').send({
      id: randomUUID(),
      assetId: asset.id,
      title: 'Replace roof sheets',
      priority: 'high',
      dueDate: '2025-03-14',
      ...fields,
    });
});

describe('POST /tasks', () => {
  it('stores a draft with a code and its author', async ({
    postTask,
    coordinator,
  }) => {
    const response = await postTask({ status: 'verified' });

    expect(response.status).toBe(201);
    expect(taskSchema.strict().parse(response.body)).toMatchObject({
      code: 'T-0001',
      status: 'draft',
      revision: 0,
      dueDate: '2025-03-14',
      createdBy: coordinator.user.id,
    });
  });

  it('uses one code for parallel repeats', async ({ postTask }) => {
    const id = randomUUID();

    const responses = await Promise.all([postTask({ id }), postTask({ id })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect((await postTask()).body.code).toBe('T-0002');
  });

  it.for(['assetId', 'eventId'])(
    'returns 404 for an unknown %s',
    async (fieldName, { postTask }) => {
      const response = await postTask({ [fieldName]: randomUUID() });

      expectError(response, 404, 'not_found', [fieldName]);
    },
  );

  it('accepts an assessment and a photo of its asset', async ({
    postTask,
    uploadPhoto,
  }) => {
    const { body: photo } = await uploadPhoto(SMALL_JPEG);
    const fields = {
      sourceAssessmentId: photo.ownerId,
      attachedPhotoIds: [photo.id],
    };

    expect((await postTask(fields)).body).toMatchObject(fields);
  });

  it("returns 400 for another asset's assessment", async ({
    database,
    postTask,
    assessment,
  }) => {
    const { id: assetId } = await insertAsset(database);

    const response = await postTask({
      assetId,
      sourceAssessmentId: assessment.id,
    });

    expectError(response, 400, 'invalid_input', ['sourceAssessmentId']);
  });

  it("returns 400 for another asset's photo", async ({
    database,
    postTask,
    uploadPhoto,
  }) => {
    const { id: assetId } = await insertAsset(database);
    const { body: photo } = await uploadPhoto(SMALL_JPEG);

    const response = await postTask({ assetId, attachedPhotoIds: [photo.id] });

    expectError(response, 400, 'invalid_input', ['attachedPhotoIds']);
  });
});

describe('PATCH /tasks/:id', () => {
  it('changes only the given editable fields', async ({ admin, draft }) => {
    const response = await admin
      .patch(`/tasks/${draft.id}`)
      .send({ priority: 'urgent', status: 'verified' });

    expect(response.body).toMatchObject({
      priority: 'urgent',
      status: 'draft',
      description: draft.description,
    });
  });

  it("returns 400 for attaching a firm's photo", async ({
    admin,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('inProgress');
    const { body: photo } = await postTaskPhoto(tradeStaff, task);

    const response = await admin
      .patch(`/tasks/${task.id}`)
      .send({ attachedPhotoIds: [photo.id] });

    expectError(response, 400, 'invalid_input', ['attachedPhotoIds']);
  });

  it.for(['verified', 'cancelled'] as const)(
    'returns 422 for a %s task',
    async (status, { admin, insertFirmTask }) => {
      const task = await insertFirmTask(status);

      const response = await admin
        .patch(`/tasks/${task.id}`)
        .send({ title: 'Repaint' });

      expectError(response, 422, 'task_closed');
    },
  );
});
