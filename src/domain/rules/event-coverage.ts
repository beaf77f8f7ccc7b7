import type { DisasterEvent } from '../contracts/event';
import type { Timestamp } from '../contracts/fields';
import type { Position } from '../contracts/geography';
import type { SafetyStatus } from '../contracts/safety';
import { getStartOfDate } from './calendar';
import { getDistanceMetres } from './distance';

export function isInEventArea(
  position: Position,
  { areaCircle }: Pick<DisasterEvent, 'areaCircle'>,
): boolean {
  return (
    areaCircle === null ||
    getDistanceMetres(areaCircle, position) <= areaCircle.radiusKm * 1000
  );
}

/** A green from before an event says nothing about its damage; a yellow or red still holds. */
export function isGreenOlderThanEvent(
  { latestRating, ratedAt }: Pick<SafetyStatus, 'latestRating' | 'ratedAt'>,
  event: Pick<DisasterEvent, 'startDate'>,
  utcOffsetMinutes: number,
): boolean {
  return (
    latestRating === 'green' &&
    ratedAt !== null &&
    ratedAt < getStartOfDate(event.startDate, utcOffsetMinutes)
  );
}

export function isCapturedAfterClosing(
  capturedAt: Timestamp,
  { closedAt }: Pick<DisasterEvent, 'closedAt'>,
): boolean {
  return closedAt !== null && capturedAt > closedAt;
}

interface CoveredAsset
  extends Position, Pick<SafetyStatus, 'latestRating' | 'ratedAt'> {
  /** These events cover the asset wherever it is. */
  workEventIds?: string[];
}

/** Returns an active event that covers the asset and started after its green rating. */
export function findEventSinceGreen(
  asset: CoveredAsset,
  events: DisasterEvent[],
  utcOffsetMinutes: number,
): DisasterEvent | undefined {
  return events.find(
    event =>
      event.status === 'active' &&
      (isInEventArea(asset, event) || asset.workEventIds?.includes(event.id)) &&
      isGreenOlderThanEvent(asset, event, utcOffsetMinutes),
  );
}
