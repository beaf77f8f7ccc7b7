import { randomUUID } from 'node:crypto';
import type { TaskStatus } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { parseCsv } from '../../../tests/support/csv';
import { it as apiIt } from '../../../tests/support/fixtures/api-fixtures';
import {
  insertEvent,
  insertTask,
} from '../../../tests/support/records/core-records';
import { insertTaskUpdate } from '../models/task-update.model';

const it = apiIt
  .extend('exportRows', ({ coordinator, event }) => {
    return async (fileName: string) => {
      const path = `/events/${event.id}/exports/${fileName}`;
      return parseCsv((await coordinator.get(path).expect(200)).text);
    };
  })
  /** Inserts a task of `event` that reached each of `statuses` on successive days from 1 March. */
  .extend('insertTaskHistory', ({ database, event }) => {
    return async (statuses: TaskStatus[]) => {
      const task = await insertTask(database, {
        eventId: event.id,
        status: statuses.at(-1),
      });
      for (const [index, toStatus] of statuses.entries()) {
        await insertTaskUpdate(database, {
          id: randomUUID(),
          taskId: task.id,
          kind: 'statusChange',
          toStatus,
          createdAt: `2025-03-0${index + 1}T00:00:00Z`,
        });
      }
    };
  });

describe('assessments.csv', () => {
  it('has the findings of a detailed assessment', async ({
    exportRows,
    postAssessment,
    asset,
  }) => {
    await postAssessment({
      type: 'detailed',
      rating: 'red',
      damageLevel: 3,
      hazards: ['liveWires', 'asbestos'],
      elements: [{ element: 'roof', condition: 5, note: '- sheets lost' }],
      estCost: 12_500.5,
    }).expect(201);

    expect(await exportRows('assessments.csv')).toMatchObject([
      {
        'Asset code': asset.code,
        Assessor: 'Alex Nguyen',
        Voided: 'No',
        Rating: 'Red (unsafe)',
        Damage: '3 Severe',
        Hazards: 'Live wires, Asbestos',
        'Roof condition': '5 Very poor',
        'Roof note': "'- sheets lost",
        'Walls condition': '',
        'Estimated cost (AUD)': '12500.5',
      },
    ]);
  });

  it('marks a voided assessment', async ({
    exportRows,
    postVoid,
    assessment,
  }) => {
    await postVoid(assessment.id).expect(200);

    expect(await exportRows('assessments.csv')).toMatchObject([
      { Voided: 'Yes', 'Void reason': 'Wrong building' },
    ]);
  });

  it("omits another event's assessments", async ({
    exportRows,
    postAssessment,
    database,
  }) => {
    const otherEvent = await insertEvent(database);
    await postAssessment({ eventId: otherEvent.id }).expect(201);

    expect(await exportRows('assessments.csv')).toEqual([]);
  });

  it('filters by rating', async ({ exportRows, postAssessment }) => {
    await postAssessment({ rating: 'green' }).expect(201);
    await postAssessment({ rating: 'red' }).expect(201);

    expect(await exportRows('assessments.csv?rating=red')).toMatchObject([
      { Rating: 'Red (unsafe)' },
    ]);
  });
});

describe('tasks.csv', () => {
  it('has the first allocation and the last completion', async ({
    exportRows,
    insertTaskHistory,
  }) => {
    await insertTaskHistory([
      'allocated',
      'allocated',
      'completed',
      'completed',
    ]);

    expect(await exportRows('tasks.csv')).toMatchObject([
      {
        Contractor: 'Top End Roofing',
        'First allocated at (Australia/Darwin)': '2025-03-01 09:30',
        'Completed at (Australia/Darwin)': '2025-03-04 09:30',
      },
    ]);
  });

  it('has no completion time for a reopened task', async ({
    exportRows,
    insertTaskHistory,
  }) => {
    await insertTaskHistory(['completed', 'inProgress']);

    expect(await exportRows('tasks.csv')).toMatchObject([
      { Status: 'In progress', 'Completed at (Australia/Darwin)': '' },
    ]);
  });

  it('omits a task without an event', async ({ exportRows, database }) => {
    await insertTask(database);

    expect(await exportRows('tasks.csv')).toEqual([]);
  });

  it('filters by status', async ({ exportRows, insertTaskHistory }) => {
    await insertTaskHistory(['allocated']);
    await insertTaskHistory(['verified']);

    expect(await exportRows('tasks.csv?status=verified')).toMatchObject([
      { Status: 'Verified' },
    ]);
  });
});

describe('lessons.csv', () => {
  it('has each lesson with its author', async ({
    exportRows,
    database,
    event,
    coordinator,
  }) => {
    await database
      .insertInto('lessons')
      .values({
        id: randomUUID(),
        eventId: event.id,
        authorId: coordinator.user.id,
        category: 'Logistics',
        text: 'Store tarps on the islands,\n"before" the wet.',
        createdAt: '2025-03-20T00:00:00Z',
      })
      .execute();

    expect(await exportRows('lessons.csv')).toEqual([
      {
        Category: 'Logistics',
        Lesson: 'Store tarps on the islands,\n"before" the wet.',
        'Recorded by': 'Alex Nguyen',
        'Recorded at (Australia/Darwin)': '2025-03-20 09:30',
      },
    ]);
  });
});
