import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createSignedInClient } from '../../../tests/support/api/requests';
import {
  changeStatus,
  postTaskPhoto,
} from '../../../tests/support/api/task-requests';
import { it } from '../../../tests/support/fixtures/analysis-fixtures';
import {
  createCompletionSteps,
  getEventTime,
  REOPENED_STEPS,
} from '../../../tests/support/records/analysis-records';
import { insertTaskUpdate } from '../models/task-update.model';

describe('medianCompletionDays', () => {
  it.for([
    { durations: [9, 2, 4], expectedDays: 4 },
    { durations: [9, 2, 4, 5], expectedDays: 4.5 },
    { durations: [0.25], expectedDays: 0.25 },
  ])(
    'is $expectedDays for tasks of $durations days',
    async (
      { durations, expectedDays },
      { insertRooferTask, fetchMedianDays },
    ) => {
      for (const durationDays of durations) {
        await insertRooferTask(createCompletionSteps(durationDays));
      }

      expect(await fetchMedianDays()).toBe(expectedDays);
    },
  );

  it('ends at completion for a verified task', async ({
    insertRooferTask,
    fetchMedianDays,
  }) => {
    await insertRooferTask([...createCompletionSteps(2), ['verified', 8]]);

    expect(await fetchMedianDays()).toBe(2);
  });

  it('ends at the last completion of a reopened task', async ({
    insertRooferTask,
    fetchMedianDays,
  }) => {
    await insertRooferTask([...REOPENED_STEPS, ['completed', 7]]);

    expect(await fetchMedianDays()).toBe(7);
  });

  it('omits a reopened task that is still in progress', async ({
    insertRooferTask,
    fetchMedianDays,
  }) => {
    await insertRooferTask(REOPENED_STEPS);

    expect(await fetchMedianDays()).toBeNull();
  });

  it('starts at the first allocation', async ({
    insertReallocatedTask,
    fetchMedianDays,
  }) => {
    await insertReallocatedTask();

    expect(await fetchMedianDays()).toBe(5);
  });

  it('uses the time of a completion that synced a week late', async ({
    server,
    event,
    roofer,
    insertRooferTask,
    fetchMedianDays,
  }) => {
    const task = await insertRooferTask([
      ['allocated', 0],
      ['accepted', 0],
      ['inProgress', 1],
    ]);
    server.clock.setTime(getEventTime(event, 9));
    const lead = await createSignedInClient(server, {
      role: 'contractorLead',
      contractorId: roofer.id,
    });
    await postTaskPhoto(lead, task).expect(201);

    await changeStatus(lead, task, 'completed', {
      createdAt: getEventTime(event, 2),
    });

    expect(await fetchMedianDays()).toBe(2);
  });

  it('ignores a completion that lost a conflict', async ({
    database,
    event,
    insertRooferTask,
    fetchMedianDays,
  }) => {
    const task = await insertRooferTask(createCompletionSteps(2));

    await insertTaskUpdate(database, {
      id: randomUUID(),
      taskId: task.id,
      kind: 'comment',
      fromStatus: 'inProgress',
      toStatus: 'completed',
      createdAt: getEventTime(event, 6),
    });

    expect(await fetchMedianDays()).toBe(2);
  });

  it('is 0 when clock error puts the completion before the allocation', async ({
    insertRooferTask,
    fetchMedianDays,
  }) => {
    await insertRooferTask(createCompletionSteps(-0.002));

    expect(await fetchMedianDays()).toBe(0);
  });
});
