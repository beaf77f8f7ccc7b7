import { randomUUID } from 'node:crypto';
import { photoSchema, type Task } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  postPhoto,
  SMALL_JPEG,
  type SignedInClient,
} from '../../../tests/support/api/requests';
import {
  changeStatus,
  postTaskPhoto,
  postTransition,
} from '../../../tests/support/api/task-requests';
import { it as baseIt } from '../../../tests/support/fixtures/task-fixtures';
import { listPhotoFiles } from '../../../tests/support/server-data';

const it = baseIt.extend('startedTask', ({ insertFirmTask }) =>
  insertFirmTask('inProgress'),
);

async function expectPhotoRequired(client: SignedInClient, task: Task) {
  const response = await postTransition(client, task, 'completed');
  expectError(response, 422, 'photo_required', ['toStatus']);
}

describe('POST /photos for a task', () => {
  it("stores the current revision, the update's id and the author's firm", async ({
    tradeStaff,
    startedTask,
  }) => {
    const taskUpdateId = randomUUID();

    const response = await postPhoto(tradeStaff, SMALL_JPEG, {
      ownerType: 'task',
      ownerId: startedTask.id,
      taskUpdateId,
    });

    expect(photoSchema.strict().parse(response.body)).toMatchObject({
      revision: 1,
      taskUpdateId,
      authorContractorId: startedTask.contractorId,
    });
  });

  it('replaces a future revision with the current one', async ({
    tradeStaff,
    startedTask,
  }) => {
    const response = await postTaskPhoto(tradeStaff, startedTask, {
      revision: 2,
    });

    expect(response.body.revision).toBe(1);
  });

  it('stores a photo of a cancelled task', async ({
    admin,
    tradeStaff,
    startedTask,
  }) => {
    await changeStatus(admin, startedTask, 'cancelled');

    await postTaskPhoto(tradeStaff, startedTask).expect(201);
  });

  it('returns 404 and keeps no file for another firm', async ({
    server,
    otherLead,
    startedTask,
  }) => {
    expectError(await postTaskPhoto(otherLead, startedTask), 404, 'not_found', [
      'ownerId',
    ]);
    expect(await listPhotoFiles(server)).toEqual([]);
  });

  it('returns 422 for photo 201', async ({ tradeStaff, startedTask }) => {
    await Promise.all(
      Array.from({ length: 200 }, () =>
        postTaskPhoto(tradeStaff, startedTask).expect(201),
      ),
    );

    expectError(
      await postTaskPhoto(tradeStaff, startedTask),
      422,
      'photo_limit_reached',
      ['ownerId'],
    );
  });
});

describe('completing a task', () => {
  it('returns 422 without a photo', async ({ tradeStaff, startedTask }) => {
    await expectPhotoRequired(tradeStaff, startedTask);
  });

  it('succeeds with a photo by anyone in the firm', async ({
    contractorLead,
    tradeStaff,
    startedTask,
  }) => {
    await postTaskPhoto(contractorLead, startedTask);

    await postTransition(tradeStaff, startedTask, 'completed').expect(200);
  });

  it("does not count a coordinator's photo", async ({
    coordinator,
    tradeStaff,
    startedTask,
  }) => {
    await postTaskPhoto(coordinator, startedTask).expect(201);

    await expectPhotoRequired(tradeStaff, startedTask);
  });

  it('does not count a photo taken before a reopening, even if it arrives later', async ({
    coordinator,
    tradeStaff,
    startedTask,
  }) => {
    await postTaskPhoto(tradeStaff, startedTask);
    const completedTask = await changeStatus(
      tradeStaff,
      startedTask,
      'completed',
    );
    const reopenedTask = await changeStatus(
      coordinator,
      completedTask,
      'inProgress',
      { text: 'Still leaks' },
    );
    await postTaskPhoto(tradeStaff, startedTask).expect(201);

    await expectPhotoRequired(tradeStaff, reopenedTask);
  });
});
