import { sql, type ControlledTransaction } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import type { Database } from '../../../src/backend/database/database';
import type { Tables } from '../../../src/backend/database/tables';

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

export async function waitForBlockedConnections(
  database: Database,
  expectedCount: number,
): Promise<void> {
  await expect
    .poll(() => listBlockedConnections(database))
    .toHaveLength(expectedCount);
}

/** Starts `request` and waits until it has finished, or `blockedCount` connections wait for a lock. */
export async function runUntilBlocked<Result>(
  database: Database,
  request: PromiseLike<Result>,
  blockedCount = 1,
): Promise<{ result: Promise<Result> }> {
  let isSettled = false;
  const result = Promise.resolve(request).finally(() => {
    isSettled = true;
  });
  await expect
    .poll(
      async () =>
        isSettled ||
        (await listBlockedConnections(database)).length >= blockedCount,
      { interval: 10 },
    )
    .toBe(true);
  return { result };
}

/** Makes the commit of an assessment or task update wait for its author's advisory lock. */
export async function installCommitLock(database: Database): Promise<void> {
  await sql`
    create function wait_for_commit_lock() returns trigger language plpgsql as $$
    begin
      perform pg_advisory_xact_lock_shared(hashtext(to_jsonb(new) ->> tg_argv[0]));
      return null;
    end $$;
    create constraint trigger wait_for_commit_lock after insert on assessments
      initially deferred for each row execute function wait_for_commit_lock('assessor_id');
    create constraint trigger wait_for_commit_lock after insert on task_updates
      initially deferred for each row execute function wait_for_commit_lock('author_id');
  `.execute(database);
}

/** Delays the commits of `authorId` until `callback` has finished. Requires `installCommitLock`. */
export function holdCommits<Result>(
  database: Database,
  authorId: string,
  callback: () => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext(${authorId}))`.execute(
      transaction,
    );
    return callback();
  });
}
