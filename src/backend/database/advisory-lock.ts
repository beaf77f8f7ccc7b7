import { sql } from 'kysely';
import type { Database } from './database';

/** Each `timeout` replaces the pool's, and is longer than the largest run of that work. */
const ADVISORY_LOCKS = {
  assetImport: { key: 7015, timeout: '2min' },
  dailyJobs: { key: 7100, timeout: '5min' },
};

/**
 * Serialises `callback` across server processes. The lock belongs to `connection`, so no
 * transaction stays open to block the change feed, and PostgreSQL releases it after a crash.
 */
export function runWithAdvisoryLock<Result>(
  database: Database,
  lockName: keyof typeof ADVISORY_LOCKS,
  callback: (connection: Database) => Promise<Result>,
): Promise<Result> {
  const { key, timeout } = ADVISORY_LOCKS[lockName];
  return database.connection().execute(async connection => {
    await connection.transaction().execute(async transaction => {
      await sql`set local lock_timeout = ${sql.lit(timeout)}`.execute(
        transaction,
      );
      await sql`select pg_advisory_lock(${key})`.execute(transaction);
    });
    try {
      return await callback(connection);
    } finally {
      await sql`select pg_advisory_unlock(${key})`.execute(connection);
    }
  });
}
