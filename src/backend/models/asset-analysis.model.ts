import type {
  RepairEstimate,
  ServiceEvidence,
  UnassessedAsset,
} from '@standfast/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

function selectCountedAssessments(
  database: Database,
  eventId: string,
): SelectQueryBuilder<Tables, 'assessments', object> {
  return database
    .selectFrom('assessments')
    .where('eventId', '=', eventId)
    .where('voidedAt', 'is', null);
}

export function listServiceEvidence(
  database: Database,
  eventId: string,
  timeZone: string,
): Promise<ServiceEvidence[]> {
  return selectCountedAssessments(database, eventId)
    .select([
      'assetId',
      'rating',
      'capturedAt',
      'isTimeUncertain',
      sql<string>`(captured_at at time zone ${timeZone})::date`.as('date'),
    ])
    .execute();
}

export function listUnassessedAssets(
  database: Database,
  eventId: string,
): Promise<UnassessedAsset[]> {
  const hasEventWork = sql<boolean>`id in (
    select asset_id from tasks where event_id = ${eventId}
    union all
    select asset_id from assessment_assignments
    where event_id = ${eventId} and assessor_id is not null
  )`;
  const assetAssessments = selectCountedAssessments(database, eventId)
    .select('assetId')
    .where('assetId', '=', sql.ref<string>('assets.id'));
  return database
    .selectFrom('assets')
    .select(['lat', 'lng', 'archived', hasEventWork.as('hasEventWork')])
    .where(builder => builder.not(builder.exists(assetAssessments)))
    .execute();
}

/** A later assessment without an estimate leaves the earlier estimate in force. */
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
