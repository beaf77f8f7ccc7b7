import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

/** Returns false when the user already has a digest for that date. */
export async function insertOverdueDigest(
  database: Database,
  digest: Tables['overdueDigests'],
): Promise<boolean> {
  const row = await database
    .insertInto('overdueDigests')
    .values(digest)
    .onConflict(conflict => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  return row !== undefined;
}
