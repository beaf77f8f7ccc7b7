import { sql } from 'kysely';
import pg from 'pg';
import type { AppConfig } from '../../src/backend/config/config';
import { createDependencies } from '../../src/backend/create-dependencies';
import type { Database } from '../../src/backend/database/database';
import type { Dependencies } from '../../src/backend/dependencies';
import { createLogger } from '../../src/backend/logger';
import { queryDatabaseServer } from './database-server';
import { getDatabaseName } from './database-url';

type InsertData = (dependencies: Dependencies) => Promise<unknown>;

/** Exists only during seeding, which spans many transactions. */
const MARKER_TABLE = 'seed_in_progress';

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await queryDatabaseServer(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await queryDatabaseServer(
      databaseUrl,
      `create database ${pg.escapeIdentifier(databaseName)}`,
    );
  }
}

async function deleteInterruptedSeed(database: Database): Promise<void> {
  const { rows } =
    await sql`select from pg_tables where tablename = ${MARKER_TABLE}`.execute(
      database,
    );
  if (rows.length > 0) {
    // Every seeded table references contractors or users.
    await sql`
      truncate contractors, users cascade;
      alter sequence asset_code_sequence restart;
      alter sequence task_code_sequence restart;
    `.execute(database);
  }
}

/** Calls `insertData` if there are no users, after deleting the rows of an interrupted call. */
export async function seedIfEmpty(
  dependencies: Dependencies,
  insertData: InsertData,
): Promise<void> {
  const { database } = dependencies;
  await deleteInterruptedSeed(database);
  const user = await database
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (user !== undefined) {
    return;
  }

  await database.schema.createTable(MARKER_TABLE).ifNotExists().execute();
  await insertData(dependencies);
  await database.schema.dropTable(MARKER_TABLE).execute();
}

/** Creates, migrates and seeds the database, skipping the steps that are already done. */
export async function prepareDatabase(
  config: AppConfig,
  insertData: InsertData,
): Promise<void> {
  await createDatabaseIfMissing(config.databaseUrl);
  const dependencies = await createDependencies(config, {
    // At 'info', every seeded account's sign-in would be printed.
    logger: createLogger().child({}, { level: 'warn' }),
  });
  try {
    await seedIfEmpty(dependencies, insertData);
  } finally {
    await dependencies.database.destroy();
  }
}
