import {
  computeServiceHistories,
  createRatingCounts,
  getReturnToServiceDays,
  isAwaitingAssessment,
  type AssetAnalysis,
  type CalendarDate,
  type DisasterEvent,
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

export async function analyseAssets(
  snapshot: Transaction,
  event: DisasterEvent,
  { timeZone, today }: { timeZone: string; today: CalendarDate },
): Promise<AssetAnalysis> {
  const unassessedAssets = await listUnassessedAssets(snapshot, event.id);
  const assessments = await listServiceEvidence(snapshot, event.id, timeZone);
  const histories = computeServiceHistories(assessments);

  const ratingDistribution = createRatingCounts({
    unassessed: unassessedAssets.filter(asset =>
      isAwaitingAssessment(asset, event),
    ).length,
  });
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
