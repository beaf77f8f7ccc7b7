import {
  computeServiceHistories,
  createRatingCounts,
  getReturnToServiceDays,
  isAwaitingAssessment,
  type AssetAnalysis,
  type CalendarDate,
  type DisasterEvent,
  type ServiceEvidence,
  type UnassessedAsset,
} from '@standfast/domain';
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

export function analyseAssets(
  event: DisasterEvent,
  assessments: ServiceEvidence[],
  unassessedAssets: UnassessedAsset[],
  today: CalendarDate,
): AssetAnalysis {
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
