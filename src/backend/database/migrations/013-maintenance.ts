import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table maintenance_schedules (
      id uuid primary key,
      asset_id uuid not null references assets,
      title text not null check (title <> ''),
      interval_months smallint not null check (interval_months between 1 and 60),
      next_due date not null,
      anchor_day smallint not null check (anchor_day between 1 and 31),
      contractor_id uuid references contractors,
      active boolean not null,
      created_by uuid not null references users
    );
    call add_to_change_feed('maintenance_schedules');

    alter table tasks add schedule_id uuid references maintenance_schedules;
    create unique index tasks_one_open_per_schedule on tasks (schedule_id)
      where schedule_id is not null and status not in ('verified', 'cancelled');

    create table pending_allocation_notifications (
      task_id uuid primary key references tasks,
      contractor_id uuid not null references contractors
    );

    create table overdue_digests (
      user_id uuid references users,
      digest_date date,
      primary key (user_id, digest_date)
    );
  `.execute(database);
}
