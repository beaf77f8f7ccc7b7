import { sql, type Expression } from 'kysely';
import type { Database } from './database';
import { runInSnapshot } from './transaction';

const BATCH_SIZE = 500;

/**
 * Returns the result of `convertBatch` for each batch of `query`'s rows. Only one
 * batch is in memory at a time, and the process serves other requests between them.
 */
export function mapBatches<Row, Result>(
  database: Database,
  query: Expression<Row>,
  convertBatch: (rows: Row[]) => Result,
): Promise<Result[]> {
  return runInSnapshot(database, async snapshot => {
    await sql`declare batches no scroll cursor for ${query}`.execute(snapshot);
    const fetchQuery = sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from batches`;

    const results: Result[] = [];
    let batch = await fetchQuery.execute(snapshot);
    while (batch.rows.length > 0) {
      results.push(convertBatch(batch.rows));
      batch = await fetchQuery.execute(snapshot);
    }
    return results;
  });
}
