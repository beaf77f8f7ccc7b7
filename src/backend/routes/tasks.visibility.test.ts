import { canReadTask } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  pullChangePage,
  SMALL_JPEG,
} from '../../../tests/support/api/requests';
import {
  changeStatus,
  fetchHistory,
  fetchTasks,
  postTaskPhoto,
  postTaskUpdate,
} from '../../../tests/support/api/task-requests';
import { it } from '../../../tests/support/fixtures/task-fixtures';
import {
  insertAsset,
  insertTask,
} from '../../../tests/support/records/core-records';
import { DAY_MS } from '../../../tests/support/time';

describe('task visibility', () => {
  it('agrees with canReadTask in the list and in the feed', async ({
    database,
    assessor,
    contractorLead,
    tradeStaff,
    otherLead,
    draft,
    insertFirmTask,
  }) => {
    const tasks = [
      draft,
      await insertFirmTask('accepted'),
      await insertFirmTask('accepted', { assigneeId: null }),
      await insertTask(database, {
        status: 'allocated',
        contractorId: otherLead.user.contractorId,
      }),
    ];

    for (const client of [assessor, contractorLead, tradeStaff, otherLead]) {
      const expectedTasks = new Set(
        tasks.filter(task => canReadTask(client.user, task)),
      );
      const { changes } = await pullChangePage(client);

      expect(new Set(await fetchTasks(client))).toEqual(expectedTasks);
      expect(new Set(changes.tasks)).toEqual(expectedTasks);
    }
  });

  it.for(['', '/history'])(
    'returns 404 for /tasks/:id%s to another firm',
    async (suffix, { otherLead, insertFirmTask }) => {
      const task = await insertFirmTask('accepted');

      expectError(
        await otherLead.get(`/tasks/${task.id}${suffix}`),
        404,
        'not_found',
        ['id'],
      );
    },
  );

  it("includes the task's asset and no other", async ({
    database,
    tradeStaff,
    asset,
    insertFirmTask,
  }) => {
    await insertFirmTask('accepted');
    await insertAsset(database);

    await tradeStaff
      .get('/assets')
      .expect(200, { items: [asset], nextCursor: null });
    await tradeStaff.get(`/assets/${asset.id}`).expect(200, asset);
    expect((await pullChangePage(tradeStaff)).changes.assets).toEqual([asset]);
  });

  it('excludes the source assessment', async ({
    tradeStaff,
    assessment,
    insertFirmTask,
  }) => {
    await insertFirmTask('accepted', { sourceAssessmentId: assessment.id });

    await tradeStaff.get(`/assessments/${assessment.id}`).expect(404);
    expect((await pullChangePage(tradeStaff)).changes.assessments).toEqual([]);
  });

  it('includes only the attached photos of an assessment', async ({
    tradeStaff,
    uploadPhoto,
    insertFirmTask,
  }) => {
    const { body: attachedPhoto } = await uploadPhoto(SMALL_JPEG);
    const { body: otherPhoto } = await uploadPhoto(SMALL_JPEG);
    await insertFirmTask('accepted', { attachedPhotoIds: [attachedPhoto.id] });

    await tradeStaff.get(`/photos/${attachedPhoto.id}`).expect(200);
    await tradeStaff.get(`/photos/${otherPhoto.id}`).expect(404);
    expect((await pullChangePage(tradeStaff)).changes.photos).toEqual([
      attachedPhoto,
    ]);
  });
});

describe("a contractor user's snapshot", () => {
  it("is sent again when the asset's rating changes", async ({
    tradeStaff,
    postAssessment,
    insertFirmTask,
  }) => {
    await insertFirmTask('accepted');
    const { nextCursor } = await pullChangePage(tradeStaff);
    await postAssessment({ rating: 'red', hazards: ['liveWires'] });

    const { changes } = await pullChangePage(tradeStaff, nextCursor);

    expect(changes.assets).toMatchObject([
      { latestRating: 'red', hazards: ['liveWires'] },
    ]);
  });

  it('loses a recalled task with its asset and history', async ({
    admin,
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('accepted');
    await postTaskPhoto(tradeStaff, task).expect(201);
    const { nextCursor } = await pullChangePage(tradeStaff);
    await changeStatus(admin, task, 'draft', { text: 'Scope has changed' });

    expect(await pullChangePage(tradeStaff, nextCursor)).toMatchObject({
      isSnapshot: true,
      changes: { tasks: [], assets: [], taskUpdates: [], photos: [] },
    });
  });

  it.for([
    ['verified', 29, 1],
    ['verified', 31, 0],
    ['completed', 31, 1],
  ] as const)(
    'for a task %s %i days ago has %i update and photo',
    async (
      [status, dayCount, expectedCount],
      { tradeStaff, insertFirmTask },
    ) => {
      const statusChangedAt = new Date(
        Date.now() - dayCount * DAY_MS,
      ).toISOString();
      const task = await insertFirmTask(status, { statusChangedAt });
      await postTaskUpdate(tradeStaff, task);
      await postTaskPhoto(tradeStaff, task);

      const { changes } = await pullChangePage(tradeStaff);

      expect(changes.tasks).toEqual([task]);
      expect(changes.taskUpdates).toHaveLength(expectedCount);
      expect(changes.photos).toHaveLength(expectedCount);
    },
  );

  it('leaves older history available on demand', async ({
    tradeStaff,
    insertFirmTask,
  }) => {
    const task = await insertFirmTask('verified', {
      statusChangedAt: '2020-01-01T00:00:00.000Z',
    });
    const { body: photo } = await postTaskPhoto(tradeStaff, task);

    expect((await fetchHistory(tradeStaff, task)).photos).toEqual([photo]);
    await tradeStaff.get(`/photos/${photo.id}`).expect(200);
  });
});
