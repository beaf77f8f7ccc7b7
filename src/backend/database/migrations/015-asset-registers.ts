import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table assets add register_name text check (register_name <> '');
  `.execute(database);
}
