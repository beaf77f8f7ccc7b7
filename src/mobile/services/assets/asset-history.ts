import {
  computeServiceHistories,
  countDaysBetween,
  getTerritoryDate,
  type Task,
  type Timestamp,
} from '@standfast/domain';
import type { AssessmentEntry } from '../../database/assessments';

export type HistoryEntry = { id: string; time: Timestamp } & (
  | { kind: 'assessment'; assessment: AssessmentEntry }
  | { kind: 'repair'; task: Task }
  | { kind: 'returnToService'; dayCount: number }
);

function listReturnsToService(
  assessments: AssessmentEntry[],
  utcOffsetMinutes: number,
): HistoryEntry[] {
  // Only the server can place a queued assessment after the others.
  const evidence = assessments
    .filter(
      ({ voidedAt, syncStatus }) =>
        voidedAt === null && syncStatus === 'replicated',
    )
    .map(assessment => ({
      ...assessment,
      date: getTerritoryDate(assessment.capturedAt, utcOffsetMinutes),
    }));
  const outages = computeServiceHistories(evidence)[0]?.outages ?? [];
  return outages.flatMap(({ start, end }) =>
    end === null
      ? []
      : {
          kind: 'returnToService',
          id: end.capturedAt,
          time: end.capturedAt,
          dayCount: countDaysBetween(start.date, end.date),
        },
  );
}

function isQueued(entry: HistoryEntry): boolean {
  return (
    entry.kind === 'assessment' && entry.assessment.syncStatus !== 'replicated'
  );
}

/** Queued assessments first, then newest first. A return to service precedes the green that caused it. */
export function buildAssetHistory(
  assessments: AssessmentEntry[],
  verifiedTasks: Task[],
  utcOffsetMinutes: number,
): HistoryEntry[] {
  return [
    ...listReturnsToService(assessments, utcOffsetMinutes),
    ...assessments.map((assessment): HistoryEntry => ({
      kind: 'assessment',
      id: assessment.id,
      time: assessment.capturedAt,
      assessment,
    })),
    ...verifiedTasks.map((task): HistoryEntry => ({
      kind: 'repair',
      id: task.id,
      time: task.statusChangedAt,
      task,
    })),
  ].sort(
    (first, second) =>
      Number(isQueued(second)) - Number(isQueued(first)) ||
      Date.parse(second.time) - Date.parse(first.time),
  );
}
