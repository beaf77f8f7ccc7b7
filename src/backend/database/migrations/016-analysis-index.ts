import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index assessments_event_id_idx;
    create index assessments_analysis on assessments (event_id, asset_id, captured_at)
      include (rating, is_time_uncertain, voided_at);
  `.execute(database);
}
