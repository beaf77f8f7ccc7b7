import { sql } from 'kysely';
import type { LocalDatabase } from './tables';

/** The events under which the asset has been assigned, assessed or given a task. */
export async function listWorkEventIds(
  database: LocalDatabase,
  assetId: string,
): Promise<string[]> {
  const { rows } = await sql<{ event_id: string }>`
    select event_id from tasks where asset_id = ${assetId} and event_id is not null
    union select event_id from assessments where asset_id = ${assetId} and voided_at is null
    union select event_id from assessment_assignments
      where asset_id = ${assetId} and assessor_id is not null
  `.execute(database);
  return rows.map(row => row.event_id);
}
