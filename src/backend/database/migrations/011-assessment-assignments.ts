import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table assessment_assignments (
      id uuid primary key default gen_random_uuid(),
      event_id uuid not null references events,
      asset_id uuid not null references assets,
      assessor_id uuid references users,
      assigned_by uuid not null references users,
      assigned_at timestamptz(3) not null,
      unique (event_id, asset_id)
    );
    create index on assessment_assignments (asset_id);
    call add_to_change_feed('assessment_assignments');

    create table assignment_requests (
      id uuid primary key,
      created_by uuid not null references users
    );
  `.execute(database);
}
