import type {
  Position,
  ServiceEvidence,
  UnassessedAsset,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { buildIndexHint } from './index-hint';
import type { LocalDatabase } from './tables';

// These queries ignore the queue, so that they read the same records as the server's analysis.

/** The FROM and WHERE clauses for the event's assessments that are not voided. */
function buildAssessmentClauses(eventId: string): RawBuilder<unknown> {
  return sql`
    from assessments ${buildIndexHint('assessments_list')}
    where event_id = ${eventId} and voided_at is null`;
}

export async function listServiceEvidence(
  database: LocalDatabase,
  eventId: string,
  utcOffsetMinutes: number,
): Promise<ServiceEvidence[]> {
  const { rows } = await sql<
    Omit<ServiceEvidence, 'isTimeUncertain'> & { isTimeUncertain: number }
  >`
    select
      asset_id as assetId, rating, captured_at as capturedAt, is_time_uncertain as isTimeUncertain,
      date(captured_at, ${`${utcOffsetMinutes} minutes`}) as date
    ${buildAssessmentClauses(eventId)}
  `.execute(database);
  return rows.map(row => ({
    ...row,
    isTimeUncertain: row.isTimeUncertain === 1,
  }));
}

export async function listUnassessedAssets(
  database: LocalDatabase,
  eventId: string,
): Promise<(UnassessedAsset & { id: string })[]> {
  const { rows } = await sql<
    Position & { id: string; archived: number; work_event_ids: string }
  >`
    select id, lat, lng, archived, work_event_ids from assets ${buildIndexHint('assets_list')}
    where id not in (select asset_id ${buildAssessmentClauses(eventId)})
  `.execute(database);
  return rows.map(({ archived, work_event_ids, ...row }) => ({
    ...row,
    archived: archived === 1,
    hasEventWork: (JSON.parse(work_event_ids) as string[]).includes(eventId),
  }));
}

export async function listEstimatedAssetIds(
  database: LocalDatabase,
  eventId: string,
): Promise<string[]> {
  const { rows } = await sql<{ asset_id: string }>`
    select distinct asset_id ${buildAssessmentClauses(eventId)} and est_cost is not null
  `.execute(database);
  return rows.map(row => row.asset_id);
}
