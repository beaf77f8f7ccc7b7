import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table lessons (
      id uuid primary key,
      event_id uuid not null references events,
      author_id uuid not null references users,
      category text not null check (category <> ''),
      text text not null check (text <> ''),
      created_at timestamptz(3) not null
    );
    create index on lessons (event_id);
    call add_to_change_feed('lessons');

    -- The analysis reads these few rows of two large tables.
    create index assessments_estimates
      on assessments (event_id, asset_id, captured_at desc, est_cost desc)
      where est_cost is not null and voided_at is null;
    create index task_updates_rejections on task_updates (task_id)
      where to_status = 'declined' or (from_status = 'completed' and to_status = 'inProgress');
  `.execute(database);
}
