import type { Assessment } from '../contracts/assessment';
import { RATINGS, type Rating, type SafetyStatus } from '../contracts/safety';

export type RatingEvidence = Pick<
  Assessment,
  | 'id'
  | 'rating'
  | 'hazards'
  | 'restrictions'
  | 'capturedAt'
  | 'isTimeUncertain'
>;

const UNASSESSED_STATUS: SafetyStatus = {
  latestRating: null,
  ratedAt: null,
  hazards: [],
  restrictions: '',
};

function getSeverity(rating: Rating | null): number {
  return rating === null ? -1 : RATINGS.indexOf(rating);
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
  const restrictionLines = [status.restrictions, assessment.restrictions]
    .flatMap(text => text.split('\n'))
    .filter(line => line !== '');
  return {
    latestRating: isMoreSevere ? assessment.rating : status.latestRating,
    ratedAt: isMoreSevere ? assessment.capturedAt : status.ratedAt,
    hazards: [...new Set([...status.hazards, ...assessment.hazards])],
    restrictions: [...new Set(restrictionLines)].join('\n'),
  };
}

/**
 * Applies an assessment that sorts after those behind `status`. It replaces the
 * status only when it is certain to be the later one: with an untrusted or equal
 * `capturedAt`, it can add to the danger but not remove any.
 */
export function applyAssessment(
  status: SafetyStatus,
  assessment: RatingEvidence,
): SafetyStatus {
  if (assessment.isTimeUncertain || assessment.capturedAt === status.ratedAt) {
    return mergeAssessment(status, assessment);
  }
  return {
    latestRating: assessment.rating,
    ratedAt: assessment.capturedAt,
    hazards: assessment.hazards,
    restrictions: assessment.restrictions,
  };
}

export function compareAssessments(
  first: RatingEvidence,
  second: RatingEvidence,
): number {
  return (
    Date.parse(first.capturedAt) - Date.parse(second.capturedAt) ||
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
