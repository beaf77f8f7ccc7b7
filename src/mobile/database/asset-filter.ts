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

// These expressions refer to `assets`, left-joined to `overlay`.

/** The SQL form of `getDistanceMetres`, in degrees and squared. */
export function buildSquaredDistance(origin: Position): RawBuilder<number> {
  const north = sql`(assets.lat - ${origin.lat})`;
  const east = sql`((assets.lng - ${origin.lng}) * ${getLongitudeScale(origin)})`;
  return sql`(${north} * ${north} + ${east} * ${east})`;
}

/** Under an event, applies the SQL form of `isGreenOlderThanEvent`. */
export function buildDisplayRating(
  event: AssetFilter['event'],
): RawBuilder<DisplayRating> {
  const rating = sql<DisplayRating>`coalesce(overlay.latest_rating, assets.latest_rating, 'unassessed')`;
  if (!event) {
    return rating;
  }
  return sql`case
    when ${rating} = 'green' and coalesce(overlay.rated_at, assets.rated_at) < ${event.startedAt}
    then 'unassessed' else ${rating} end`;
}

function buildEventCondition(
  eventId: string,
  areaCircle: AreaCircle,
): RawBuilder<boolean> {
  const radiusDegrees = (areaCircle.radiusKm * 1000) / METRES_PER_DEGREE;
  return sql`(
    ${buildSquaredDistance(areaCircle)} <= ${radiusDegrees ** 2}
    or exists (select 1 from assessments where event_id = ${eventId} and asset_id = assets.id and voided_at is null)
    or exists (select 1 from tasks where asset_id = assets.id and event_id = ${eventId})
    or exists (
      select 1 from assessment_assignments
      where asset_id = assets.id and event_id = ${eventId} and assessor_id is not null
    )
    or assets.id in (select asset_id from queue_items where payload ->> '$.eventId' = ${eventId})
  )`;
}

export function buildAssetCondition(filter: AssetFilter): RawBuilder<boolean> {
  const { searchText, event, categories, criticalities, ratings } = filter;
  const conditions = buildSearchConditions(sql`assets.search_text`, searchText);
  if (filter.isArchived || !filter.assetIds) {
    conditions.push(sql`assets.archived = ${filter.isArchived ? 1 : 0}`);
  }
  if (filter.assetIds) {
    conditions.push(
      sql`assets.id in (select value from json_each(${JSON.stringify(filter.assetIds)}))`,
    );
  }
  if (categories?.length) {
    conditions.push(sql`assets.category in (${sql.join(categories)})`);
  }
  if (criticalities?.length) {
    conditions.push(sql`assets.criticality in (${sql.join(criticalities)})`);
  }
  if (ratings?.length) {
    conditions.push(
      sql`${buildDisplayRating(event)} in (${sql.join(ratings)})`,
    );
  }
  if (filter.assessorId !== undefined) {
    conditions.push(
      sql`assets.id in (${buildOpenAssignmentSelect(event?.id, filter.assessorId)})`,
    );
  }
  if (filter.isUnassigned) {
    conditions.push(
      sql`not exists (select 1 from (${buildOpenAssignmentSelect(event?.id)}) where asset_id = assets.id)`,
    );
  }
  if (filter.recoveryStage) {
    conditions.push(buildRecoveryCondition(filter.recoveryStage));
  }
  if (event?.areaCircle) {
    conditions.push(buildEventCondition(event.id, event.areaCircle));
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}
