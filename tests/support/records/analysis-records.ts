import { randomUUID } from 'node:crypto';
import type {
  DisasterEvent,
  Task,
  TaskStatus,
  Timestamp,
} from '@standfast/domain';
import type { Insertable } from 'kysely';
import type { Database } from '../../../src/backend/database/database';
import type { Tables } from '../../../src/backend/database/tables';
import { TEST_POSITION } from '../position';
import { DAY_MS } from '../time';
import { insertTask } from './core-records';

type AssessmentRow = Insertable<Tables['assessments']>;
export type AssessmentFields = Pick<AssessmentRow, 'assetId'> &
  Partial<AssessmentRow>;

/** `dayOffset` can be fractional. A whole number gives 09:30 in Darwin. */
export function getEventTime(
  event: DisasterEvent,
  dayOffset: number,
): Timestamp {
  return new Date(
    Date.parse(event.startDate) + dayOffset * DAY_MS,
  ).toISOString();
}

export function createVoidFields(event: DisasterEvent): Partial<AssessmentRow> {
  return {
    voidedAt: new Date().toISOString(),
    voidedBy: event.createdBy,
    voidReason: 'Wrong building',
  };
}

/** Inserts the rows directly, so the assets' own ratings do not change. */
export async function insertEventAssessments(
  database: Database,
  event: DisasterEvent,
  assessments: AssessmentFields[],
): Promise<void> {
  const rows = assessments.map(
    ({ capturedAt = getEventTime(event, 0), ...fields }): AssessmentRow => ({
      id: randomUUID(),
      eventId: event.id,
      assessorId: event.createdBy,
      type: 'rapid',
      rating: 'yellow',
      damageLevel: 2,
      hazards: [],
      restrictions: '',
      note: '',
      ...TEST_POSITION,
      capturedAt,
      deviceCapturedAt: capturedAt,
      syncedAt: capturedAt,
      isTimeUncertain: false,
      arrivedAfterClosing: false,
      ...fields,
    }),
  );
  await database.insertInto('assessments').values(rows).execute();
}

/** `contractorId` defaults to the task's firm. */
export type StatusStep = [
  toStatus: TaskStatus,
  dayOffset: number,
  contractorId?: string,
];

export function createCompletionSteps(durationDays: number): StatusStep[] {
  return [
    ['allocated', 0],
    ['accepted', 0],
    ['inProgress', 0],
    ['completed', durationDays],
  ];
}

/** Completed after 2 days, and reopened a day later. */
export const REOPENED_STEPS: StatusStep[] = [
  ...createCompletionSteps(2),
  ['inProgress', 3],
];

/** Inserts a task of the firm, in the status of the last of `steps`, with an update for each. */
export async function insertTaskWithHistory(
  database: Database,
  event: DisasterEvent,
  contractorId: string,
  steps: StatusStep[],
): Promise<Task> {
  const task = await insertTask(database, {
    eventId: event.id,
    createdBy: event.createdBy,
    contractorId,
    status: steps.at(-1)?.[0],
  });
  const updates = steps.map(
    ([toStatus, dayOffset, stepContractorId], index) => ({
      id: randomUUID(),
      taskId: task.id,
      authorId: event.createdBy,
      kind: 'statusChange' as const,
      fromStatus: steps[index - 1]?.[0] ?? 'draft',
      toStatus,
      contractorId: stepContractorId ?? contractorId,
      createdAt: getEventTime(event, dayOffset),
    }),
  );
  await database.insertInto('taskUpdates').values(updates).execute();
  return task;
}
