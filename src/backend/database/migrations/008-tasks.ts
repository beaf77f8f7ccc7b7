import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain task_status as text check (
      value in (
        'draft', 'allocated', 'accepted', 'inProgress', 'completed', 'verified',
        'declined', 'cancelled'
      )
    );
    create sequence task_code_sequence;

    create table tasks (
      id uuid primary key,
      code text not null unique default format_short_code('T', nextval('task_code_sequence')),
      asset_id uuid not null references assets,
      event_id uuid references events,
      source_assessment_id uuid references assessments,
      title text not null check (title <> ''),
      description text not null,
      priority text not null check (priority in ('urgent', 'high', 'normal', 'low')),
      due_date date not null,
      attached_photo_ids uuid[] not null default '{}',
      status task_status not null default 'draft',
      status_changed_at timestamptz(3) not null,
      revision integer not null default 0 check (revision >= 0),
      contractor_id uuid references contractors,
      assignee_id uuid references users,
      decline_reason text,
      created_by uuid references users,
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      constraint tasks_contractor_matches_status check (
        status = 'cancelled' or (status in ('draft', 'declined')) = (contractor_id is null)
      ),
      constraint tasks_assignee_has_contractor check (
        assignee_id is null or contractor_id is not null
      ),
      constraint tasks_reason_matches_status check (
        (status = 'declined') = (decline_reason is not null)
      )
    );
    create index on tasks (asset_id);
    create index on tasks (event_id);
    create index on tasks (contractor_id);
    create index on tasks (assignee_id);
    call add_to_change_feed('tasks');

    create table task_allocations (
      task_id uuid references tasks,
      revision integer,
      contractor_id uuid not null references contractors,
      holder_ids uuid[] not null,
      primary key (task_id, revision)
    );

    create table task_updates (
      id uuid primary key,
      task_id uuid not null references tasks,
      author_id uuid references users,
      kind text not null check (kind in ('comment', 'statusChange', 'progress', 'assignment')),
      from_status task_status,
      to_status task_status,
      text text not null default '',
      contractor_id uuid references contractors,
      is_government_only boolean not null default false,
      assignee_id uuid references users,
      created_at timestamptz(3) not null,
      device_created_at timestamptz(3),
      is_time_uncertain boolean not null default false
    );
    create index on task_updates (task_id);
    call add_to_change_feed('task_updates');

    alter table photos
      drop constraint photos_owner_type_check,
      add check (owner_type in ('assessment', 'task')),
      add task_id uuid references tasks generated always as (
        case when owner_type = 'task' then owner_id end
      ) stored,
      add revision integer,
      -- Not a foreign key: a photo can arrive before its update.
      add task_update_id uuid,
      add author_contractor_id uuid references contractors,
      add contractor_id uuid references contractors,
      add is_government_only boolean not null default false,
      add constraint photos_revision_matches_owner check (
        (owner_type = 'task') = (revision is not null)
      );
  `.execute(database);
}
