import { randomUUID } from 'node:crypto';
import type {
  Credentials,
  InviteAcceptanceInput,
  Timestamp,
} from '@standfast/domain';
import { ApiError } from '../api-error';
import type { Database } from '../database/database';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { findAccountByEmail, findAccountById } from '../models/account.model';
import { deleteUnexpiredInvite, upsertInvite } from '../models/invite.model';
import { deleteUserSignIns } from '../models/sign-in.model';
import { insertUser, updateUser } from '../models/user.model';
import { limitFailures } from '../security/attempt-limits';
import { generateInviteCode, hashInviteCode } from '../security/invite-code';
import { hashPassword } from '../security/password';
import {
  createSignIn,
  issueCredentials,
  requireEnabledUser,
} from './sign-in.service';

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export interface Invite {
  code: string;
  expiresAt: Timestamp;
}

/** The code is the URL's fragment, which browsers do not send to servers or proxies. */
export function formatInviteUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/invite#${code}`;
}

/** Invalidates the user's earlier invite. Their password works until they accept this one. */
export async function createInvite(
  database: Database,
  userId: string,
  now: Date,
  code = generateInviteCode(),
): Promise<Invite> {
  const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_MS).toISOString();
  await upsertInvite(database, {
    userId,
    codeHash: hashInviteCode(code),
    expiresAt,
  });
  return { code, expiresAt };
}

/** Creates the admin unless `email` already belongs to one, whose password the invite then resets. */
export function inviteAdmin(
  database: Database,
  input: { email: string; displayName: string },
  now: Date,
): Promise<Invite> {
  return runInTransaction(database, async transaction => {
    const account = await findAccountByEmail(transaction, input.email);
    const user =
      account?.user ??
      (await insertUser(transaction, {
        ...input,
        id: randomUUID(),
        role: 'admin',
        createdAt: now.toISOString(),
      }));
    if (user.role !== 'admin' || !user.active) {
      throw new Error(
        `${input.email} belongs to a user who is not an active admin`,
      );
    }
    return createInvite(transaction, user.id, now);
  });
}

async function redeemInvite(
  dependencies: Dependencies,
  input: InviteAcceptanceInput,
): Promise<Credentials> {
  const passwordHash = await hashPassword(input.password);
  return issueCredentials(dependencies, async (transaction, now) => {
    const invite = await deleteUnexpiredInvite(
      transaction,
      hashInviteCode(input.token),
      now.toISOString(),
    );
    if (!invite) {
      throw ApiError.fromFields('invalid_invite', {
        token: 'is unknown, expired or already used',
      });
    }
    const { id } = requireEnabledUser(
      await findAccountById(transaction, invite.userId),
    );
    const user = await updateUser(transaction, id, { passwordHash });
    await deleteUserSignIns(transaction, id);
    return createSignIn(transaction, user, now);
  });
}

/** Sets the user's password and revokes their other sign-ins. */
export function acceptInvite(
  dependencies: Dependencies,
  clientAddress: string,
  input: InviteAcceptanceInput,
): Promise<Credentials> {
  return limitFailures(
    dependencies.attemptLimiters.address,
    clientAddress,
    () => redeemInvite(dependencies, input),
  );
}
