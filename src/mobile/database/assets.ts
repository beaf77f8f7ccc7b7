import {
  createRatingCounts,
  type Asset,
  type DisplayRating,
  type Position,
  type RatingCounts,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import {
  buildAssetCondition,
  buildDisplayRating,
  buildSquaredDistance,
  type AssetFilter,
} from './asset-filter';
import { findRecord } from './replica';
import { getSafetyOverlay, type SafetyOverlay } from './safety-overlay';
import type { LocalDatabase, PageRange } from './tables';
import { countOpenTasksByAsset } from './tasks';

/** Selects `columns` and `rating` from the matching assets, with the queue overlaid. */
function buildAssetSelect(
  overlay: SafetyOverlay,
  filter: AssetFilter,
  columns: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    with overlay as materialized (
      select
        cast(key as text) as asset_id,
        value ->> '$.latestRating' as latest_rating,
        value ->> '$.ratedAt' as rated_at
      from json_each(${JSON.stringify(overlay)})
    )
    select ${columns}, ${buildDisplayRating(filter.event)} as rating
    from assets left join overlay on overlay.asset_id = assets.id
    where ${buildAssetCondition(filter)}`;
}

export async function findAsset(
  database: LocalDatabase,
  assetId: string,
): Promise<Asset | null> {
  const overlay = await getSafetyOverlay(database);
  const asset = await findRecord(database, 'assets', assetId);
  return asset && { ...asset, ...overlay[assetId] };
}

export interface RatedAsset extends Asset {
  /** `latestRating` as it shows under the filter's event. */
  rating: DisplayRating;
  openTaskCount: number;
}

export interface AssetPageOptions extends PageRange {
  /** Sorts by distance from this position, or by name when it is null. */
  origin: Position | null;
}

/** An assessor's assigned assets list the critical ones first. */
export async function listAssets(
  database: LocalDatabase,
  filter: AssetFilter,
  { origin, offset, limit }: AssetPageOptions,
): Promise<RatedAsset[]> {
  const overlay = await getSafetyOverlay(database);
  const sortKeys = [
    ...(filter.assessorId === undefined
      ? []
      : [sql`assets.criticality = 'critical' desc`]),
    origin ? buildSquaredDistance(origin) : sql`assets.name`,
    sql`assets.id`,
  ];
  const { rows } = await sql<{
    id: string;
    record: string;
    rating: DisplayRating;
  }>`
    ${buildAssetSelect(overlay, filter, sql`assets.id, assets.record`)}
    order by ${sql.join(sortKeys)}
    limit ${limit} offset ${offset}
  `.execute(database);
  const taskCounts = await countOpenTasksByAsset(
    database,
    rows.map(row => row.id),
  );
  return rows.map(({ id, record, rating }) => ({
    ...(JSON.parse(record) as Asset),
    ...overlay[id],
    rating,
    openTaskCount: taskCounts.get(id) ?? 0,
  }));
}

export type AssetPin = Pick<
  RatedAsset,
  'id' | 'name' | 'lat' | 'lng' | 'rating'
>;

export async function listAssetPins(
  database: LocalDatabase,
  filter: AssetFilter,
): Promise<AssetPin[]> {
  const overlay = await getSafetyOverlay(database);
  const { rows } = await sql<AssetPin>`
    ${buildAssetSelect(overlay, filter, sql`assets.id, assets.name, assets.lat, assets.lng`)}
  `.execute(database);
  return rows;
}

export async function countAssetsByRating(
  database: LocalDatabase,
  filter: AssetFilter,
): Promise<RatingCounts> {
  const overlay = await getSafetyOverlay(database);
  const { rows } = await sql<{ rating: DisplayRating; asset_count: number }>`
    ${buildAssetSelect(overlay, filter, sql`count(*) as asset_count`)}
    group by rating
  `.execute(database);
  const counts = createRatingCounts();
  for (const row of rows) {
    counts[row.rating] = row.asset_count;
  }
  return counts;
}
