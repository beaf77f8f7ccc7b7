import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table events (
      id uuid primary key,
      name text not null check (name <> ''),
      type text not null check (type in ('cyclone', 'flood', 'fire', 'storm', 'other')),
      start_date date not null,
      end_date date,
      area_name text not null check (area_name <> ''),
      area_circle jsonb check (
        area_circle is null or (
          (area_circle -> 'lat')::numeric between -90 and 90
          and (area_circle -> 'lng')::numeric between -180 and 180
          and (area_circle -> 'radiusKm')::numeric > 0
        ) is true
      ),
      status text not null default 'active' check (status in ('active', 'closed')),
      closed_at timestamptz(3),
      created_by uuid not null references users,
      constraint events_start_not_after_end check (start_date <= end_date),
      constraint events_closing_matches_status check (
        (status = 'closed') = (closed_at is not null)
        and (status = 'closed') = (end_date is not null)
      )
    );
    call add_to_change_feed('events');
  `.execute(database);
}
