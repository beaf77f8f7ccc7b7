import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add has_joined boolean not null generated always as (password_hash is not null) stored,
      add created_by uuid references users;

    alter table contractors add created_by uuid references users;
  `.execute(database);
}
