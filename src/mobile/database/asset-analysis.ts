import type { ServiceEvidence, UnassessedAsset } from '@standfast/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { LocalDatabase, Tables } from './tables';

// These queries ignore the queue, so that they read the same records as the server's analysis.

function selectCountedAssessments(
  database: LocalDatabase,
  eventId: string,
): SelectQueryBuilder<Tables, 'assessments', { assetId: string }> {
  return database
    .selectFrom('assessments')
    .select('asset_id as assetId')
    .where('event_id', '=', eventId)
    .where('voided_at', 'is', null);
}

export async function listServiceEvidence(
  database: LocalDatabase,
  eventId: string,
  utcOffsetMinutes: number,
): Promise<ServiceEvidence[]> {
  const offsetModifier = `${utcOffsetMinutes} minutes`;
  const rows = await selectCountedAssessments(database, eventId)
    .select([
      'rating',
      'captured_at as capturedAt',
      sql<number>`record ->> '$.isTimeUncertain'`.as('isTimeUncertain'),
      sql<string>`date(captured_at, ${offsetModifier})`.as('date'),
    ])
    .execute();
  return rows.map(row => ({
    ...row,
    isTimeUncertain: row.isTimeUncertain === 1,
  }));
}

export async function listUnassessedAssets(
  database: LocalDatabase,
  eventId: string,
): Promise<(UnassessedAsset & { id: string })[]> {
  const hasEventWork = sql<number>`id in (
    select asset_id from tasks where event_id = ${eventId}
    union all
    select asset_id from assessment_assignments
    where event_id = ${eventId} and assessor_id is not null
  )`;
  const rows = await database
    .selectFrom('assets')
    .select(['id', 'lat', 'lng', 'archived', hasEventWork.as('hasEventWork')])
    .where('id', 'not in', selectCountedAssessments(database, eventId))
    .execute();
  return rows.map(row => ({
    ...row,
    archived: row.archived === 1,
    hasEventWork: row.hasEventWork === 1,
  }));
}

export async function listEstimatedAssetIds(
  database: LocalDatabase,
  eventId: string,
): Promise<string[]> {
  const rows = await selectCountedAssessments(database, eventId)
    .distinct()
    .where(sql`record ->> '$.estCost'`, 'is not', null)
    .execute();
  return rows.map(row => row.assetId);
}
