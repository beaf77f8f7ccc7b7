import type { Timestamp } from '@standfast/domain';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { selectSignInId } from './refresh-token.model';

/** One login on one phone. Its access and refresh tokens are valid only while it exists. */
export type SignIn = Tables['signIns'];

export async function insertSignIn(
  database: Database,
  signIn: SignIn,
): Promise<void> {
  await database.insertInto('signIns').values(signIn).execute();
}

/** Locks and returns the token's sign-in, or undefined when it is unknown or expired. */
export function extendSignIn(
  transaction: Transaction,
  tokenHash: string,
  { now, expiresAt }: { now: Timestamp; expiresAt: Timestamp },
): Promise<SignIn | undefined> {
  return transaction
    .updateTable('signIns')
    .set({ expiresAt })
    .where('id', '=', selectSignInId(transaction, tokenHash))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteSignInByToken(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database
    .deleteFrom('signIns')
    .where('id', '=', selectSignInId(database, tokenHash))
    .execute();
}

export async function deleteUserSignIns(
  database: Database,
  userId: string,
): Promise<void> {
  await database.deleteFrom('signIns').where('userId', '=', userId).execute();
}

export async function deleteOtherSignIns(
  database: Database,
  userId: string,
  signInId: string,
): Promise<void> {
  await database
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('id', '<>', signInId)
    .execute();
}

export async function deleteExpiredSignIns(
  database: Database,
  userId: string,
  now: Timestamp,
): Promise<void> {
  await database
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', now)
    .execute();
}
