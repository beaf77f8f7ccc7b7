import { describe, expect } from 'vitest';
import { it } from '../../../tests/support/fixtures/analysis-fixtures';
import {
  createCompletionSteps,
  insertTaskWithHistory,
  REOPENED_STEPS,
} from '../../../tests/support/records/analysis-records';
import {
  insertEvent,
  insertTask,
} from '../../../tests/support/records/core-records';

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
