import {
  createRatingCounts,
  type Asset,
  type DisplayRating,
  type Position,
  type Rating,
  type RatingCounts,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import {
  buildAssetCondition,
  buildDisplayRating,
  buildOutdatedCondition,
  buildSquaredDistance,
  type AssetFilter,
} from './asset-filter';
import { buildIndexHint, type AssetIndexName } from './index-hint';
import { findRecord } from './replica';
import { getSafetyOverlay, type SafetyOverlay } from './safety-overlay';
import type { LocalDatabase, PageRange } from './tables';
import { countOpenTasksByAsset } from './tasks';

interface AssetSelection {
  columns: RawBuilder<unknown>;
  /** The narrowest index that holds `columns`. */
  indexName: AssetIndexName;
  groupByClause?: RawBuilder<unknown>;
}

function buildAssetIndexHint(
  { assetIds, assessorId, searchText, isUnassigned }: AssetFilter,
  indexName: AssetIndexName,
): RawBuilder<unknown> {
  // These filters look assets up by their primary key.
  if (assetIds || assessorId) {
    return sql``;
  }
  // Only `assets_list` holds `search_text`, and the `id` that `isUnassigned` reads.
  return buildIndexHint(searchText || isUnassigned ? 'assets_list' : indexName);
}

/**
 * Selects from the matching assets, with the queue overlaid. The overlaid assets
 * are selected and grouped apart, so that the others are read in index order.
 */
function buildAssetSelect(
  overlay: SafetyOverlay,
  filter: AssetFilter,
  { columns, indexName, groupByClause = sql`` }: AssetSelection,
): RawBuilder<unknown> {
  const overlaidAssets = sql`json_each(${JSON.stringify(overlay)}) cross join assets on assets.id = key`;
  const condition = buildAssetCondition(filter);
  return sql`
    select ${columns} from assets as asset ${buildAssetIndexHint(filter, indexName)}
    where ${condition} and asset.rowid not in (select assets.rowid from ${overlaidAssets})
    ${groupByClause}
    union all
    select ${columns} from (
      select
        assets.rowid as rowid, assets.id, name, category, criticality, lat, lng, archived, search_text,
        work_event_ids, has_open_repair, has_open_event_task, repair_verified_at,
        value ->> '$.latestRating' as latest_rating,
        value ->> '$.ratedAt' as rated_at
      from ${overlaidAssets}
    ) as asset
    where ${condition}
    ${groupByClause}`;
}

/** The events under which the asset has been assigned, assessed or given a task. */
export async function listWorkEventIds(
  database: LocalDatabase,
  assetId: string,
): Promise<string[]> {
  const row = await database
    .selectFrom('assets')
    .select('work_event_ids')
    .where('id', '=', assetId)
    .executeTakeFirst();
  return row ? (JSON.parse(row.work_event_ids) as string[]) : [];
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
  workEventIds: string[];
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
  const select = buildAssetSelect(overlay, filter, {
    columns: sql`
      asset.rowid as asset_rowid,
      asset.criticality = 'critical' as is_critical,
      ${origin ? buildSquaredDistance(origin) : sql`asset.name`} as sort_key,
      ${buildDisplayRating(filter.event)} as rating`,
    indexName: origin ? 'assets_rating' : 'assets_list',
  });
  const sortKeys = filter.assessorId
    ? sql`is_critical desc, sort_key, asset_rowid`
    : sql`sort_key, asset_rowid`;
  const { rows } = await sql<{
    id: string;
    record: string;
    rating: DisplayRating;
    work_event_ids: string;
  }>`
    select id, record, rating, work_event_ids
    from (${select} order by ${sortKeys} limit ${limit} offset ${offset})
    join assets on assets.rowid = asset_rowid
    order by ${sortKeys}
  `.execute(database);
  const taskCounts = await countOpenTasksByAsset(
    database,
    rows.map(row => row.id),
  );
  return rows.map(({ id, record, rating, work_event_ids }) => ({
    ...(JSON.parse(record) as Asset),
    ...overlay[id],
    rating,
    workEventIds: JSON.parse(work_event_ids) as string[],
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
  const select = buildAssetSelect(overlay, filter, {
    columns: sql`id, name, lat, lng, ${buildDisplayRating(filter.event)} as rating`,
    indexName: 'assets_list',
  });
  const { rows } = await select.$castTo<AssetPin>().execute(database);
  return rows;
}

export async function countAssetsByRating(
  database: LocalDatabase,
  filter: AssetFilter,
): Promise<RatingCounts> {
  const overlay = await getSafetyOverlay(database);
  const select = buildAssetSelect(overlay, filter, {
    columns: sql`
      latest_rating as rating, count(*) as assetCount,
      count(*) filter (where ${buildOutdatedCondition(filter.event)}) as outdatedCount`,
    indexName: 'assets_rating',
    // Grouping by the display rating would need a sort, which the index's order avoids.
    groupByClause: sql`group by latest_rating`,
  });
  const { rows } = await select
    .$castTo<{
      rating: Rating | null;
      assetCount: number;
      outdatedCount: number;
    }>()
    .execute(database);

  const counts = createRatingCounts();
  for (const { rating, assetCount, outdatedCount } of rows) {
    counts[rating ?? 'unassessed'] += assetCount - outdatedCount;
    counts.unassessed += outdatedCount;
  }
  return counts;
}
