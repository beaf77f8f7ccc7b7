import type { Asset } from '../contracts/asset';
import type { DisasterEvent } from '../contracts/event';
import type { CalendarDate } from '../contracts/fields';
import type { DisplayRating } from '../contracts/safety';
import { isInEventArea } from './event-coverage';
import {
  applyRating,
  compareCaptureTimes,
  isSaferRating,
  type RatingStatus,
  type TimedRating,
} from './safety-status';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** An assessment that has not been voided. */
export interface ServiceEvidence extends TimedRating {
  assetId: string;
  /** The territory's date at `capturedAt`. */
  date: CalendarDate;
}

/** A period in which an asset was yellow or red. `end` is the green that followed. */
interface Outage {
  start: ServiceEvidence;
  end: ServiceEvidence | null;
}

/** What one event's assessments say about one asset. */
export interface ServiceHistory {
  assetId: string;
  rating: DisplayRating;
  outages: Outage[];
}

/** An asset that has no assessment in a given event. */
export interface UnassessedAsset extends Pick<
  Asset,
  'lat' | 'lng' | 'archived'
> {
  /** True when it has an assignment or a task under the event. */
  hasEventWork: boolean;
}

/** True when the event's rating distribution counts `asset` as unassessed. */
export function isAwaitingAssessment(
  asset: UnassessedAsset,
  event: Pick<DisasterEvent, 'areaCircle'>,
): boolean {
  return asset.hasEventWork || (!asset.archived && isInEventArea(asset, event));
}

function computeServiceHistory(
  assetId: string,
  sortedAssessments: ServiceEvidence[],
): ServiceHistory {
  const outages: Outage[] = [];
  let status: RatingStatus = { latestRating: null, ratedAt: null };

  for (const [index, assessment] of sortedAssessments.entries()) {
    status = applyRating(status, assessment);
    // The rating is final only after the last assessment with this `capturedAt`.
    if (sortedAssessments[index + 1]?.capturedAt === assessment.capturedAt) {
      continue;
    }
    const isDamaged = isSaferRating('green', status.latestRating);
    const openOutage = outages.find(outage => outage.end === null);
    if (!isDamaged && openOutage) {
      openOutage.end = assessment;
    } else if (isDamaged && !openOutage) {
      outages.push({ start: assessment, end: null });
    }
  }
  return { assetId, rating: status.latestRating ?? 'unassessed', outages };
}

/** One history for each assessed asset. Its rating equals that of `computeSafetyStatus`. */
export function computeServiceHistories(
  assessments: ServiceEvidence[],
): ServiceHistory[] {
  const assessmentsByAssetId = new Map<string, ServiceEvidence[]>();
  for (const assessment of assessments) {
    const group = assessmentsByAssetId.get(assessment.assetId);
    if (group) {
      group.push(assessment);
    } else {
      assessmentsByAssetId.set(assessment.assetId, [assessment]);
    }
  }
  return Array.from(assessmentsByAssetId, ([assetId, group]) =>
    computeServiceHistory(assetId, group.sort(compareCaptureTimes)),
  );
}

/** True when the asset was yellow or red at the end of `date`. */
export function isOutOfServiceOn(
  { outages }: ServiceHistory,
  date: CalendarDate,
): boolean {
  return outages.some(
    ({ start, end }) => start.date <= date && (end === null || end.date > date),
  );
}

/** The total length of the asset's outages. Null when it had none, or one has not ended. */
export function getReturnToServiceDays({
  outages,
}: ServiceHistory): number | null {
  let totalMs = 0;
  for (const { start, end } of outages) {
    if (end === null) {
      return null;
    }
    totalMs += Date.parse(end.capturedAt) - Date.parse(start.capturedAt);
  }
  return outages.length === 0 ? null : totalMs / MS_PER_DAY;
}
