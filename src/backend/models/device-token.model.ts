import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

export async function upsertDeviceToken(
  database: Database,
  deviceToken: Tables['deviceTokens'],
): Promise<void> {
  await database
    .insertInto('deviceTokens')
    .values(deviceToken)
    .onConflict(conflict => conflict.column('token').doUpdateSet(deviceToken))
    .execute();
}
