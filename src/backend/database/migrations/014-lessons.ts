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
  `.execute(database);
}
