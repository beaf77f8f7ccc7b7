import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { openTransaction } from '../../../tests/support/database/locks';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { getMaxCommittedSequence } from '../models/change-feed.model';
import { runInTransaction } from './transaction';

describe('runInTransaction', () => {
  it("holds the feed's shared lock before its first statement", async ({
    database,
  }) => {
    const { rows } = await runInTransaction(database, transaction =>
      sql`select mode from pg_locks where locktype = 'advisory' and pid = pg_backend_pid()`.execute(
        transaction,
      ),
    );

    expect(rows).toEqual([{ mode: 'ShareLock' }]);
  });

  it("leaves its connection usable when the feed's lock times out", async ({
    database,
  }) => {
    const feedReader = await openTransaction(database);
    await getMaxCommittedSequence(feedReader);

    await database.connection().execute(async connection => {
      await sql`set lock_timeout = 1`.execute(connection);
      await expect(
        runInTransaction(connection, () => Promise.resolve()),
      ).rejects.toThrow('lock timeout');

      await expect(
        sql`reset lock_timeout`.execute(connection),
      ).resolves.toBeDefined();
    });
  });
});
