import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

export function selectSignInId(
  database: Database,
  tokenHash: string,
): SelectQueryBuilder<Tables, 'refreshTokens', { signInId: string }> {
  return database
    .selectFrom('refreshTokens')
    .select('signInId')
    .where('tokenHash', '=', tokenHash);
}

export async function hasRefreshToken(
  database: Database,
  tokenHash: string,
): Promise<boolean> {
  const row = await selectSignInId(database, tokenHash).executeTakeFirst();
  return row !== undefined;
}

export async function insertRefreshToken(
  database: Database,
  token: Tables['refreshTokens'],
): Promise<void> {
  await database.insertInto('refreshTokens').values(token).execute();
}

/** Deletes every token of the sign-in except `tokenHash` and its successors. */
export async function deleteSupersededTokens(
  database: Database,
  signInId: string,
  tokenHash: string,
): Promise<void> {
  await database
    .deleteFrom('refreshTokens')
    .where('signInId', '=', signInId)
    .where('tokenHash', '<>', tokenHash)
    .where('predecessorHash', 'is distinct from', tokenHash)
    .execute();
}
