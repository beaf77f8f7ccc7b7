import type { Assessment } from '../contracts/assessment';
import {
  RATINGS,
  type Rating,
  type SafetyStatus,
  type Warnings,
} from '../contracts/safety';
import { combineWarnings, subtractWarnings } from './warnings';

export type TimedRating = Pick<
  Assessment,
  'rating' | 'capturedAt' | 'isTimeUncertain'
>;

export type RatingEvidence = TimedRating &
  Pick<Assessment, 'id' | 'hazards' | 'restrictions'> &
  Partial<Pick<Assessment, 'knownWarnings'>>;

export type RatingStatus = Pick<SafetyStatus, 'latestRating' | 'ratedAt'>;

const UNASSESSED_STATUS: SafetyStatus = {
  latestRating: null,
  ratedAt: null,
  hazards: [],
  restrictions: '',
};

/** A null rating has the severity of green, so only a trusted time can make an unassessed asset green. */
function getSeverity(rating: Rating | null): number {
  return RATINGS.indexOf(rating ?? 'green');
}

export function isSaferRating(
  rating: Rating,
  currentRating: Rating | null,
): boolean {
  return getSeverity(rating) < getSeverity(currentRating);
}

function isCertainlyLater(
  assessment: TimedRating,
  status: RatingStatus,
): boolean {
  return (
    !assessment.isTimeUncertain && assessment.capturedAt !== status.ratedAt
  );
}

/** The rating part of `applyAssessment`. */
export function applyRating(
  status: RatingStatus,
  assessment: TimedRating,
): RatingStatus {
  const isMoreSevere =
    getSeverity(assessment.rating) > getSeverity(status.latestRating);
  return isMoreSevere || isCertainlyLater(assessment, status)
    ? { latestRating: assessment.rating, ratedAt: assessment.capturedAt }
    : status;
}

function applyWarnings(
  status: SafetyStatus,
  assessment: RatingEvidence,
): Warnings {
  if (!isCertainlyLater(assessment, status)) {
    return combineWarnings(status, assessment);
  }
  return assessment.knownWarnings
    ? combineWarnings(
        assessment,
        subtractWarnings(status, assessment.knownWarnings),
      )
    : assessment;
}

/**
 * Applies an assessment that sorts after those that produced `status`. It replaces the
 * status only when it is certain to be the later one: with an untrusted or equal
 * `capturedAt`, it can only raise the severity and add warnings. It never removes
 * a warning that its author was not shown.
 */
export function applyAssessment(
  status: SafetyStatus,
  assessment: RatingEvidence,
): SafetyStatus {
  const { latestRating, ratedAt } = applyRating(status, assessment);
  const { hazards, restrictions } = applyWarnings(status, assessment);
  return { latestRating, ratedAt, hazards, restrictions };
}

/** At one `capturedAt`, a trusted time sorts first. */
export function compareCaptureTimes(
  first: TimedRating,
  second: TimedRating,
): number {
  if (first.capturedAt !== second.capturedAt) {
    return first.capturedAt < second.capturedAt ? -1 : 1;
  }
  return Number(first.isTimeUncertain) - Number(second.isTimeUncertain);
}

function compareAssessments(
  first: RatingEvidence,
  second: RatingEvidence,
): number {
  return (
    compareCaptureTimes(first, second) || first.id.localeCompare(second.id)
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
