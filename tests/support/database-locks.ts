import { sql, type ControlledTransaction } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import type { Database } from '../../src/backend/database/database';
import type { Tables } from '../../src/backend/database/tables';

/** The transaction stays open until the test commits it or finishes. */
export async function openTransaction(
  database: Database,
): Promise<ControlledTransaction<Tables>> {
  const transaction = await database.startTransaction().execute();
  onTestFinished(async () => {
    if (!transaction.isCommitted) {
      await transaction.rollback().execute();
    }
  });
  return transaction;
}

/** Returns the process IDs of the connections to `database` that wait for a lock. */
export async function listBlockedConnections(
  database: Database,
): Promise<number[]> {
  const { rows } = await sql<{ pid: number }>`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.map(row => row.pid);
}

/** Starts `request` and waits until it has either blocked on a database lock or finished. */
export async function runUntilBlocked<Result>(
  database: Database,
  request: PromiseLike<Result>,
): Promise<{ result: Promise<Result> }> {
  let isSettled = false;
  const result = Promise.resolve(request).finally(() => {
    isSettled = true;
  });
  await expect
    .poll(
      async () =>
        isSettled || (await listBlockedConnections(database)).length > 0,
    )
    .toBe(true);
  return { result };
}
