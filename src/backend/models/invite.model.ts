import type { Timestamp } from '@standfast/domain';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

type Invite = Tables['invites'];

/** Replaces the user's earlier invite, if there is one. */
export async function upsertInvite(
  database: Database,
  invite: Invite,
): Promise<void> {
  await database
    .insertInto('invites')
    .values(invite)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(invite))
    .execute();
}

/** Returns the deleted invite. Of several parallel calls, only one receives it. */
export function deleteUnexpiredInvite(
  database: Database,
  codeHash: string,
  now: Timestamp,
): Promise<Invite | undefined> {
  return database
    .deleteFrom('invites')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}
