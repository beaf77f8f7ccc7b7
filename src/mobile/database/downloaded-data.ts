import { sql } from 'kysely';
import type { LocalDatabase } from './tables';

/** Deletes everything except the queue and the cursor. */
export async function deleteDownloadedData(
  database: LocalDatabase,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const { rows } = await sql<{ name: string }>`
      select name from sqlite_schema
      where type = 'table' and name not in ('queue_items', 'feed_state', 'sqlite_sequence')
    `.execute(transaction);
    for (const { name } of rows) {
      await sql`delete from ${sql.table(name)}`.execute(transaction);
    }
    await transaction
      .updateTable('feed_state')
      .set({ territory: null, last_synced_at: null })
      .execute();
  });
  // Deleted rows stay in the file until it is rebuilt.
  await sql`vacuum`.execute(database);
}
