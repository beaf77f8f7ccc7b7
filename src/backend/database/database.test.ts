import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { runInTransaction } from './transaction';

describe('the connection pool', () => {
  it('replaces a connection that fails while a transaction holds it', async ({
    database,
    anonymous,
    logLines,
  }) => {
    const result = runInTransaction(database, async transaction => {
      await sql`set local idle_in_transaction_session_timeout = 1`.execute(
        transaction,
      );
      await expect
        .poll(() => logLines.join())
        .toContain('database connection failed');
    });

    await expect(result).rejects.toThrow('not queryable');
    await anonymous.get('/health').expect(200);
  });
});

describe('column parsers', () => {
  it.for([
    ['UTC', '2025-03-10T15:04:05.000Z'],
    ['UTC', '2025-03-10T15:04:05.120Z'],
    ['UTC', '2025-03-10T15:04:05.007Z'],
    ['Australia/Darwin', '2025-03-10T15:04:05.120Z'],
  ])(
    'returns a timestamptz in time zone %s as %s',
    async ([timeZone, timestamp], { database }) => {
      const { rows } = await runInTransaction(database, async transaction => {
        await sql`select set_config('TimeZone', ${timeZone}, true)`.execute(
          transaction,
        );
        return sql`select ${timestamp}::timestamptz as value`.execute(
          transaction,
        );
      });

      expect(rows).toEqual([{ value: timestamp }]);
    },
  );
});
