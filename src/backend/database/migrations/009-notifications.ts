import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      kind text not null check (
        kind in (
          'redRating', 'allocate', 'assign', 'decline', 'complete', 'reopen', 'recall', 'cancel',
          'assignAssets', 'overdue'
        )
      ),
      title text not null,
      body text not null,
      task_id uuid references tasks,
      contractor_id uuid references contractors,
      created_at timestamptz(3) not null,
      read_at timestamptz(3)
    );
    call add_to_change_feed('notifications');
    create index on notifications (user_id, change_sequence);

    create table device_tokens (
      token text primary key,
      user_id uuid not null references users,
      platform text not null check (platform in ('android', 'ios'))
    );
  `.execute(database);
}
