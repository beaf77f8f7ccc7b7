import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createCompletionSteps,
  getEventTime,
  insertTaskWithHistory,
  type StatusStep,
} from '../../../tests/support/analysis-records';
import { it as analysisIt } from '../../../tests/support/api-analysis-fixtures';
import { createSignedInClient } from '../../../tests/support/api-requests';
import {
  changeStatus,
  postTaskPhoto,
} from '../../../tests/support/api-task-fixtures';
import {
  insertContractor,
  insertEvent,
  insertTask,
} from '../../../tests/support/records';
import { insertTaskUpdate } from '../models/task-update.model';

const REOPENED_STEPS: StatusStep[] = [
  ...createCompletionSteps(2),
  ['inProgress', 3],
];

const it = analysisIt
  .extend('roofer', ({ database }) => insertContractor(database))
  .extend('electrician', ({ database }) =>
    insertContractor(database, { name: 'Arafura Electrical' }),
  )
  .extend('insertRooferTask', ({ database, event, roofer }) => {
    return (steps: StatusStep[]) =>
      insertTaskWithHistory(database, event, roofer.id, steps);
  })
  .extend('fetchMedianDays', ({ event, fetchAnalysis }) => async () => {
    const analysis = await fetchAnalysis({ time: getEventTime(event, 30) });
    return analysis.medianCompletionDays;
  })
  /** The electrician has the task for 3 days and declines; the roofer then takes 2 days. */
  .extend('insertReallocatedTask', ({ insertRooferTask, electrician }) => {
    return () =>
      insertRooferTask([
        ['allocated', 0, electrician.id],
        ['declined', 3, electrician.id],
        ['allocated', 3],
        ['accepted', 3],
        ['inProgress', 4],
        ['completed', 5],
      ]);
  });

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

describe('task counts', () => {
  it('have an entry for every status', async ({
    database,
    event,
    fetchAnalysis,
  }) => {
    for (const status of ['draft', 'inProgress', 'inProgress'] as const) {
      await insertTask(database, { eventId: event.id, status });
    }

    const { tasksByStatus } = await fetchAnalysis();

    expect(tasksByStatus).toEqual({
      draft: 1,
      allocated: 0,
      accepted: 0,
      inProgress: 2,
      completed: 0,
      verified: 0,
      declined: 0,
      cancelled: 0,
    });
  });

  it('omit the tasks of another event or of none', async ({
    database,
    roofer,
    fetchAnalysis,
  }) => {
    await insertTask(database, { status: 'completed' });
    await insertTaskWithHistory(
      database,
      await insertEvent(database),
      roofer.id,
      [...REOPENED_STEPS, ['completed', 7]],
    );

    expect(await fetchAnalysis()).toMatchObject({
      tasksByStatus: { completed: 0 },
      medianCompletionDays: null,
      contractorPerformance: [],
    });
  });
});

describe('overdueByContractor', () => {
  it('counts unfinished tasks, with the most overdue firm first', async ({
    database,
    event,
    roofer,
    electrician,
    fetchAnalysis,
  }) => {
    for (const [contractorId, status] of [
      [roofer.id, 'allocated'],
      [roofer.id, 'inProgress'],
      [electrician.id, 'accepted'],
      [electrician.id, 'completed'],
      [electrician.id, 'cancelled'],
    ] as const) {
      await insertTask(database, {
        eventId: event.id,
        dueDate: '2025-03-03',
        contractorId,
        status,
      });
    }

    const { overdueByContractor } = await fetchAnalysis();

    expect(overdueByContractor).toEqual([
      { contractorId: roofer.id, name: roofer.name, count: 2 },
      { contractorId: electrician.id, name: electrician.name, count: 1 },
    ]);
  });

  it('starts to count a task at midnight in Darwin', async ({
    database,
    event,
    fetchAnalysis,
  }) => {
    await insertTask(database, {
      eventId: event.id,
      dueDate: '2025-03-03',
      status: 'allocated',
    });

    const before = await fetchAnalysis({ time: '2025-03-03T14:29:00Z' });
    const after = await fetchAnalysis({ time: '2025-03-03T14:30:00Z' });

    expect(before.overdueByContractor).toEqual([]);
    expect(after.overdueByContractor).toMatchObject([{ count: 1 }]);
  });

  it('leaves a task without a firm to unallocatedOverdueCount', async ({
    database,
    event,
    fetchAnalysis,
  }) => {
    await insertTask(database, { eventId: event.id, dueDate: '2025-03-03' });

    expect(await fetchAnalysis()).toMatchObject({
      overdueByContractor: [],
      unallocatedOverdueCount: 1,
    });
  });
});

describe('contractorPerformance', () => {
  it('does not charge a decline, or the days before it, to the next firm', async ({
    roofer,
    electrician,
    insertReallocatedTask,
    fetchAnalysis,
  }) => {
    await insertReallocatedTask();

    const { contractorPerformance } = await fetchAnalysis();

    expect(contractorPerformance).toMatchObject([
      {
        contractorId: electrician.id,
        declineCount: 1,
        medianCompletionDays: null,
      },
      { contractorId: roofer.id, declineCount: 0, medianCompletionDays: 2 },
    ]);
  });

  it('counts a reopening but not the first start', async ({
    insertRooferTask,
    fetchAnalysis,
  }) => {
    await insertRooferTask(REOPENED_STEPS);

    const { contractorPerformance } = await fetchAnalysis();

    expect(contractorPerformance).toMatchObject([{ reopenCount: 1 }]);
  });

  it("omits a cancelled task from the firm's total", async ({
    insertRooferTask,
    fetchAnalysis,
  }) => {
    await insertRooferTask(createCompletionSteps(1));
    await insertRooferTask([['allocated', 0]]);
    await insertRooferTask([
      ['allocated', 0],
      ['cancelled', 1],
    ]);

    const { contractorPerformance } = await fetchAnalysis();

    expect(contractorPerformance).toMatchObject([
      { taskCount: 2, completedCount: 1 },
    ]);
  });
});
