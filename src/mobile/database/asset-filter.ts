import {
  getLongitudeScale,
  METRES_PER_DEGREE,
  type AreaCircle,
  type AssetCategory,
  type Criticality,
  type DisplayRating,
  type Position,
  type Timestamp,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { buildOpenAssignmentSelect } from './assessment-assignments';
import { joinConditions } from './conditions';
import { OVERLAID_STATUSES } from './queue-item';
import { buildRecoveryCondition, type RecoveryStage } from './recovery-stage';
import { buildSearchConditions } from './search-terms';

export interface EventScope {
  id: string;
  areaCircle: AreaCircle | null;
  startedAt: Timestamp;
}

/** An omitted field or an empty list matches every asset that is not archived. */
export interface AssetFilter {
  /** Also matches archived assets. Unlike the other lists, matches nothing when it is empty. */
  assetIds?: string[];
  searchText?: string;
  event?: EventScope | null;
  categories?: AssetCategory[];
  criticalities?: Criticality[];
  ratings?: DisplayRating[];
  /** Matches what this user has left to assess in `event`, or else in any active event. */
  assessorId?: string;
  /** Matches what nobody has left to assess in `event`, or else in any active event. */
  isUnassigned?: boolean;
  recoveryStage?: RecoveryStage;
  isArchived?: boolean;
}

// These expressions read the table alias `asset`.

/** The SQL form of `getDistanceMetres`, in degrees and squared. */
export function buildSquaredDistance(origin: Position): RawBuilder<number> {
  const north = sql`(asset.lat - ${origin.lat})`;
  const east = sql`((asset.lng - ${origin.lng}) * ${getLongitudeScale(origin)})`;
  return sql`(${north} * ${north} + ${east} * ${east})`;
}

/** The SQL form of `isGreenOlderThanEvent`. False without an event. */
export function buildOutdatedCondition(
  event: AssetFilter['event'],
): RawBuilder<boolean> {
  return event
    ? sql`asset.latest_rating = 'green' and asset.rated_at < ${event.startedAt}`
    : sql`false`;
}

export function buildDisplayRating(
  event: AssetFilter['event'],
): RawBuilder<DisplayRating> {
  return sql`iif(${buildOutdatedCondition(event)}, 'unassessed', coalesce(asset.latest_rating, 'unassessed'))`;
}

/** Matches an asset in `areaCircle`, or one with replicated or queued work under the event. */
function buildEventCondition(
  eventId: string,
  areaCircle: AreaCircle,
): RawBuilder<boolean> {
  const radiusDegrees = (areaCircle.radiusKm * 1000) / METRES_PER_DEGREE;
  return sql`(
    instr(asset.work_event_ids, ${JSON.stringify(eventId)})
    or ${buildSquaredDistance(areaCircle)} <= ${radiusDegrees ** 2}
    or asset.rowid in (
      select assets.rowid from queue_items cross join assets on assets.id = asset_id
      where status in (${sql.join(OVERLAID_STATUSES)}) and payload ->> '$.eventId' = ${eventId}
    )
  )`;
}

export function buildAssetCondition(filter: AssetFilter): RawBuilder<boolean> {
  const {
    assetIds,
    assessorId,
    event,
    categories,
    criticalities,
    ratings,
    isArchived = false,
  } = filter;
  return joinConditions([
    // `likely` stops SQLite from preferring this column's indexes to a list of ids.
    (isArchived || !assetIds) &&
      sql`likely(asset.archived = ${Number(isArchived)})`,
    assetIds &&
      sql`asset.id in (select value from json_each(${JSON.stringify(assetIds)}))`,
    categories?.length && sql`asset.category in (${sql.join(categories)})`,
    criticalities?.length &&
      sql`asset.criticality in (${sql.join(criticalities)})`,
    ratings?.length &&
      sql`${buildDisplayRating(event)} in (${sql.join(ratings)})`,
    ...buildSearchConditions(sql`asset.search_text`, filter.searchText),
    assessorId &&
      sql`asset.id in (${buildOpenAssignmentSelect(event?.id, assessorId)})`,
    filter.recoveryStage && buildRecoveryCondition(filter.recoveryStage),
    event?.areaCircle && buildEventCondition(event.id, event.areaCircle),
    filter.isUnassigned &&
      sql`not exists (select 1 from (${buildOpenAssignmentSelect(event?.id)}) where asset_id = asset.id)`,
  ]);
}
