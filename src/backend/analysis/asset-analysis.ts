import { setImmediate } from 'node:timers/promises';
import {
  computeServiceHistories,
  createRatingCounts,
  getReturnToServiceDays,
  isAwaitingAssessment,
  type AssetAnalysis,
  type CalendarDate,
  type DisasterEvent,
  type ServiceEvidence,
} from '@standfast/domain';
import type { Transaction } from '../database/transaction';
import {
  listServiceEvidence,
  listUnassessedAssets,
} from '../models/asset-analysis.model';
import {
  countAssessmentsPerDay,
  countOutOfServicePerDay,
} from './daily-series';

function computeMedian(values: number[]): number | null {
  const sortedValues = values.toSorted((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)];
  const upper = sortedValues[Math.ceil(middleIndex)];
  return lower === undefined || upper === undefined
    ? null
    : (lower + upper) / 2;
}

/** `ratingDistribution` leaves out the assets that have no assessment. */
function analyseAssessments(
  event: DisasterEvent,
  assessments: ServiceEvidence[],
  today: CalendarDate,
): AssetAnalysis {
  const histories = computeServiceHistories(assessments);

  const ratingDistribution = createRatingCounts();
  for (const { rating } of histories) {
    ratingDistribution[rating] += 1;
  }
  const assessmentsPerDay = countAssessmentsPerDay(assessments, event, today);
  const returnDurations = histories
    .map(getReturnToServiceDays)
    .filter(days => days !== null);

  return {
    assessmentsPerDay,
    ratingDistribution,
    outOfServicePerDay: countOutOfServicePerDay(
      histories,
      assessmentsPerDay.map(({ date }) => date),
    ),
    returnedAssetCount: returnDurations.length,
    medianReturnToServiceDays: computeMedian(returnDurations),
  };
}

export async function analyseAssets(
  snapshot: Transaction,
  event: DisasterEvent,
  today: CalendarDate,
  timeZone: string,
): Promise<AssetAnalysis> {
  const assessments = await listServiceEvidence(snapshot, event.id, timeZone);
  // `setImmediate` lets the query start, so that it runs while Node computes.
  const [unassessedAssets, analysis] = await Promise.all([
    listUnassessedAssets(snapshot, event.id),
    setImmediate().then(() => analyseAssessments(event, assessments, today)),
  ]);
  const awaitingAssets = unassessedAssets.filter(asset =>
    isAwaitingAssessment(asset, event),
  );
  analysis.ratingDistribution.unassessed += awaitingAssets.length;
  return analysis;
}
