import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  changeStatus,
  fetchHistory,
  postAssignee,
  postTaskPhoto,
  postTaskUpdate,
  postTransition,
} from '../../../tests/support/api/task-requests';
import { it as baseIt } from '../../../tests/support/fixtures/task-fixtures';

const PRIVATE_TEXT = 'Only for firm A and government staff';

describe.for(['declined', 'draft'] as const)(
  'firm B, after firm A loses a task to status %s',
  releasedStatus => {
    /** Firm A is that of `contractorLead`, and firm B that of `otherLead`. */
    const it = baseIt.extend(
      'reallocation',
      async ({ coordinator, contractorLead, tradeStaff, otherLead, draft }) => {
        const { contractorId } = contractorLead.user;
        const fields = { text: PRIVATE_TEXT };
        const firstTask = await changeStatus(coordinator, draft, 'allocated', {
          ...fields,
          contractorId,
        });
        await postAssignee(
          contractorLead,
          firstTask,
          tradeStaff.user.id,
        ).expect(200);

        async function addHistory() {
          for (const client of [coordinator, contractorLead, tradeStaff]) {
            await postTaskUpdate(client, firstTask, fields).expect(201);
            await postTaskPhoto(client, firstTask).expect(201);
          }
        }

        await addHistory();
        const releaser =
          releasedStatus === 'declined' ? contractorLead : coordinator;
        const releasedTask = await changeStatus(
          releaser,
          firstTask,
          releasedStatus,
          fields,
        );
        const task = await changeStatus(
          coordinator,
          releasedTask,
          'allocated',
          { contractorId: otherLead.user.contractorId },
        );
        // Queued offline while firm A held the task.
        await addHistory();

        const { photos, taskUpdates } = await fetchHistory(coordinator, task);
        const photoIds = photos.map(photo => photo.id);
        const privateValues = [
          PRIVATE_TEXT,
          contractorId,
          contractorLead.user.id,
          tradeStaff.user.id,
          ...photoIds,
        ];
        return {
          task,
          photoIds,
          taskUpdates,
          privatePattern: new RegExp(privateValues.join('|')),
        };
      },
    );

    it('finds nothing of firm A in any list, record or history', async ({
      otherLead,
      reallocation,
    }) => {
      const taskPath = `/tasks/${reallocation.task.id}`;

      for (const path of [
        '/sync/changes',
        '/users',
        '/contractors',
        '/tasks',
        taskPath,
        `${taskPath}/history`,
      ]) {
        const response = await otherLead.get(path).expect(200);

        expect(response.text, path).not.toMatch(reallocation.privatePattern);
      }
    });

    it("gets 404 for firm A, its users and the task's earlier photos", async ({
      otherLead,
      tradeStaff,
      reallocation,
    }) => {
      await otherLead
        .get(`/contractors/${tradeStaff.user.contractorId}`)
        .expect(404);
      await otherLead.get(`/users/${tradeStaff.user.id}`).expect(404);
      for (const photoId of reallocation.photoIds) {
        await otherLead.get(`/photos/${photoId}`).expect(404);
      }
    });

    it('finds nothing of firm A in a 409', async ({
      otherLead,
      reallocation,
    }) => {
      const response = await postTransition(
        otherLead,
        reallocation.task,
        'accepted',
        { revision: 1 },
      ).expect(409);

      expect(response.text).not.toMatch(reallocation.privatePattern);
    });

    it("gets 422 for a repeat of an earlier update's id", async ({
      otherLead,
      reallocation,
    }) => {
      for (const { id } of reallocation.taskUpdates) {
        const response = await postTaskUpdate(otherLead, reallocation.task, {
          id,
        });

        expectError(response, 422, 'id_in_use', ['id']);
      }
    });

    it('sees its own allocation and later government comments', async ({
      coordinator,
      otherLead,
      reallocation,
    }) => {
      const { body: comment } = await postTaskUpdate(
        coordinator,
        reallocation.task,
        { revision: null },
      );

      const { taskUpdates } = await fetchHistory(otherLead, reallocation.task);

      expect(taskUpdates).toMatchObject([{ toStatus: 'allocated' }, comment]);
    });
  },
);

baseIt(
  'shows the next firm a government comment written after a decline',
  async ({ coordinator, contractorLead, otherLead, insertFirmTask }) => {
    const declinedTask = await changeStatus(
      contractorLead,
      await insertFirmTask('allocated'),
      'declined',
      { text: PRIVATE_TEXT },
    );
    await postTaskUpdate(coordinator, declinedTask, {
      text: 'Asbestos in the roof',
    });

    const task = await changeStatus(coordinator, declinedTask, 'allocated', {
      contractorId: otherLead.user.contractorId,
    });

    const { taskUpdates } = await fetchHistory(otherLead, task);
    expect(taskUpdates.map(({ text }) => text)).toContain(
      'Asbestos in the roof',
    );
  },
);
