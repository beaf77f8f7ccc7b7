import { Kysely, sql } from 'kysely';
import type { SqlDriver } from '../device/sql-driver';
import { REPLICA_AND_QUEUE_STATEMENTS } from './migrations/001-replica-and-queue';
import { TASK_STATEMENTS } from './migrations/002-tasks';
import { NOTIFICATION_STATEMENTS } from './migrations/003-notifications';
import { ASSIGNMENT_STATEMENTS } from './migrations/004-assessment-assignments';
import { MAINTENANCE_STATEMENTS } from './migrations/005-maintenance';
import { ANALYSIS_STATEMENTS } from './migrations/006-analysis';
import { createSqliteDialect } from './sqlite-dialect';
import type { LocalDatabase, Tables } from './tables';

const TUNING_STATEMENTS = [
  // Up to 32 MB, which holds the list indexes of 20,000 assets. The default is 2 MB.
  'pragma cache_size = -32768',
  // Each page of a download rewrites most index pages. The default checkpoints after every one.
  'pragma wal_autocheckpoint = 16384',
  // Shrinks the write-ahead log to 4 MB after a checkpoint.
  'pragma journal_size_limit = 4194304',
];

/** Append only. SQLite's `user_version` is the number of migrations applied. */
const MIGRATIONS = [
  REPLICA_AND_QUEUE_STATEMENTS,
  TASK_STATEMENTS,
  NOTIFICATION_STATEMENTS,
  ASSIGNMENT_STATEMENTS,
  MAINTENANCE_STATEMENTS,
  ANALYSIS_STATEMENTS,
];

// Kysely's Migrator uses no transaction on SQLite, so an app that is killed during
// a migration could not open its database again.
async function migrateDatabase(database: LocalDatabase): Promise<void> {
  await database.transaction().execute(async transaction => {
    const { rows } = await sql<{
      user_version: number;
    }>`pragma user_version`.execute(transaction);
    const pendingMigrations = MIGRATIONS.slice(rows[0]?.user_version);
    if (pendingMigrations.length === 0) {
      return;
    }
    for (const statement of pendingMigrations.flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(
      transaction,
    );
  });
}

export function getDatabaseFileName(userId: string): string {
  return `standfast-${userId}.sqlite`;
}

export async function openUserDatabase(
  sqlDriver: SqlDriver,
  userId: string,
): Promise<LocalDatabase> {
  const connection = await sqlDriver.openDatabase(getDatabaseFileName(userId));
  const database = new Kysely<Tables>({
    dialect: createSqliteDialect(connection),
  });
  try {
    for (const statement of TUNING_STATEMENTS) {
      await sql.raw(statement).execute(database);
    }
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return database;
}
