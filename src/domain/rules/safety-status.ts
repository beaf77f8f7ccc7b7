import type { Assessment } from '../contracts/assessment';
import { RATINGS, type Rating, type SafetyStatus } from '../contracts/safety';
import { combineWarnings, subtractWarnings } from './warnings';

export type RatingEvidence = Pick<
  Assessment,
  | 'id'
  | 'rating'
  | 'hazards'
  | 'restrictions'
  | 'capturedAt'
  | 'isTimeUncertain'
> &
  Partial<Pick<Assessment, 'knownWarnings'>>;

const UNASSESSED_STATUS: SafetyStatus = {
  latestRating: null,
  ratedAt: null,
  hazards: [],
  restrictions: '',
};

/** No rating ranks with green, so only a trusted time can make an unassessed asset green. */
function getSeverity(rating: Rating | null): number {
  return RATINGS.indexOf(rating ?? 'green');
}

export function isSaferRating(
  rating: Rating,
  currentRating: Rating | null,
): boolean {
  return getSeverity(rating) < getSeverity(currentRating);
}

/** Keeps the more severe rating, and the hazards and restrictions of both. */
function mergeAssessment(
  status: SafetyStatus,
  assessment: RatingEvidence,
): SafetyStatus {
  const isMoreSevere =
    getSeverity(assessment.rating) > getSeverity(status.latestRating);
  return {
    latestRating: isMoreSevere ? assessment.rating : status.latestRating,
    ratedAt: isMoreSevere ? assessment.capturedAt : status.ratedAt,
    ...combineWarnings(status, assessment),
  };
}

/**
 * Applies an assessment that sorts after those behind `status`. It replaces the
 * status only when it is certain to be the later one: with an untrusted or equal
 * `capturedAt`, it can only raise the severity and add warnings. It never removes
 * a warning that its author was not shown.
 */
export function applyAssessment(
  status: SafetyStatus,
  assessment: RatingEvidence,
): SafetyStatus {
  if (assessment.isTimeUncertain || assessment.capturedAt === status.ratedAt) {
    return mergeAssessment(status, assessment);
  }
  const { hazards, restrictions } = assessment.knownWarnings
    ? combineWarnings(
        assessment,
        subtractWarnings(status, assessment.knownWarnings),
      )
    : assessment;
  return {
    latestRating: assessment.rating,
    ratedAt: assessment.capturedAt,
    hazards,
    restrictions,
  };
}

export function compareAssessments(
  first: RatingEvidence,
  second: RatingEvidence,
): number {
  if (first.capturedAt !== second.capturedAt) {
    return first.capturedAt < second.capturedAt ? -1 : 1;
  }
  return (
    Number(first.isTimeUncertain) - Number(second.isTimeUncertain) ||
    first.id.localeCompare(second.id)
  );
}

/** The result does not depend on the order of `assessments`. */
export function computeSafetyStatus(
  assessments: RatingEvidence[],
): SafetyStatus {
  return [...assessments]
    .sort(compareAssessments)
    .reduce(applyAssessment, UNASSESSED_STATUS);
}
