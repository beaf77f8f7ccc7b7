import { sql } from 'kysely';
import type { Database } from '../database/database';

const JOB_LOCK_KEY = 7100;

/** Replaces the pool's `lock_timeout`, which is shorter than a large run. */
const JOB_LOCK_TIMEOUT = '5min';

/**
 * Runs `callback` once no other process is running the jobs. The advisory lock belongs
 * to a connection, so no transaction stays open, and PostgreSQL releases it after a crash.
 */
export function runWithJobLock<Result>(
  database: Database,
  callback: () => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async connection => {
    await connection.transaction().execute(async transaction => {
      await sql`set local lock_timeout = ${sql.lit(JOB_LOCK_TIMEOUT)}`.execute(
        transaction,
      );
      await sql`select pg_advisory_lock(${JOB_LOCK_KEY})`.execute(transaction);
    });
    try {
      return await callback();
    } finally {
      await sql`select pg_advisory_unlock(${JOB_LOCK_KEY})`.execute(connection);
    }
  });
}
