import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table assets
      add register_name text check (register_name <> ''),
      -- An import from the command line has no author.
      alter created_by drop not null;

    create unique index assets_one_per_register_id on assets (register_name, external_id)
      where register_name is not null;
  `.execute(database);
}
