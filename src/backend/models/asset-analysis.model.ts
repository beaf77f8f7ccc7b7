import type {
  RepairEstimate,
  ServiceEvidence,
  UnassessedAsset,
} from '@standfast/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import { formatTimestamp } from '../database/prepared-query';
import type { Tables } from '../database/tables';
import { WORK_EVENT_IDS_SELECT } from './event-work';

function selectCountedAssessments(
  database: Database,
  eventId: string,
): SelectQueryBuilder<Tables, 'assessments', object> {
  return database
    .selectFrom('assessments')
    .where('eventId', '=', eventId)
    .where('voidedAt', 'is', null);
}

/** PostgreSQL formats the names and timestamps, which is slow in Node for 50,000 rows. */
export async function listServiceEvidence(
  database: Database,
  eventId: string,
  timeZone: string,
): Promise<ServiceEvidence[]> {
  const { rows } = await sql<ServiceEvidence>`
    select
      asset_id as "assetId",
      rating,
      ${formatTimestamp('captured_at')} as "capturedAt",
      is_time_uncertain as "isTimeUncertain",
      (captured_at at time zone ${timeZone})::date as date
    from assessments
    where event_id = ${eventId} and voided_at is null
    order by asset_id, captured_at
  `.execute(database.withoutPlugins());
  return rows;
}

export function listUnassessedAssets(
  database: Database,
  eventId: string,
): Promise<UnassessedAsset[]> {
  const hasEventWork = sql<boolean>`${eventId} in (${WORK_EVENT_IDS_SELECT})`;
  const assetAssessments = selectCountedAssessments(database, eventId)
    .select('assetId')
    .where('assetId', '=', sql.ref<string>('assets.id'));
  return database
    .selectFrom('assets')
    .select(['lat', 'lng', 'archived', hasEventWork.as('hasEventWork')])
    .where(builder => builder.not(builder.exists(assetAssessments)))
    .execute();
}

/** A later assessment without an estimate does not replace the earlier estimate. */
export function sumRepairEstimates(
  database: Database,
  eventId: string,
): Promise<RepairEstimate> {
  const latestEstimates = selectCountedAssessments(database, eventId)
    .distinctOn('assetId')
    .select('estCost')
    .where('estCost', 'is not', null)
    .orderBy('assetId')
    .orderBy('capturedAt', 'desc')
    .orderBy('estCost', 'desc');
  return database
    .selectFrom(latestEstimates.as('estimates'))
    .select([
      sql<number>`coalesce(sum(est_cost), 0)`.as('estimatedRepairCost'),
      database.fn.countAll<number>().as('estimatedAssetCount'),
    ])
    .executeTakeFirstOrThrow();
}
