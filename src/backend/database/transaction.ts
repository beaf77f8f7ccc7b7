import type { Transaction as KyselyTransaction } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

export type Transaction = KyselyTransaction<Tables>;

/**
 * Runs a write. The feed's shared lock precedes every row lock; in the opposite
 * order, two writers and a waiting feed reader would block one another.
 * Feed readers wait for `callback`, so it must do no hashing or file I/O.
 */
export function runInTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  // For this access mode, the driver in postgres-dialect.ts takes the feed's lock.
  return database.transaction().setAccessMode('read write').execute(callback);
}

/** Runs several reads against one snapshot of the database. */
export function runInSnapshot<Result>(
  database: Database,
  callback: (snapshot: Transaction) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(callback);
}
