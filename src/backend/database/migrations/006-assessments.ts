import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table assessments (
      id uuid primary key,
      asset_id uuid not null references assets,
      event_id uuid not null references events,
      type text not null check (type in ('rapid', 'detailed')),
      assessor_id uuid not null references users,
      rating rating not null,
      damage_level smallint not null check (damage_level between 0 and 4),
      hazards hazard_list not null,
      restrictions text not null,
      known_warnings jsonb,
      note text not null,
      lat latitude not null,
      lng longitude not null,
      accuracy_metres double precision check (accuracy_metres >= 0),
      captured_at timestamptz(3) not null,
      device_captured_at timestamptz(3) not null,
      is_time_uncertain boolean not null,
      arrived_after_closing boolean not null,
      synced_at timestamptz(3) not null
    );
    create index on assessments (asset_id);
    create index on assessments (event_id);
    call add_to_change_feed('assessments');
  `.execute(database);
}
