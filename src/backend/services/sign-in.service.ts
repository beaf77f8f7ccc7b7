import { randomBytes, randomUUID } from 'node:crypto';
import type {
  Credentials,
  LoginInput,
  Timestamp,
  User,
} from '@standfast/domain';
import { ApiError } from '../api-error';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  findAccountByEmail,
  findAccountById,
  findAccountBySignIn,
  type Account,
} from '../models/account.model';
import {
  deleteSupersededTokens,
  hasRefreshToken,
  insertRefreshToken,
} from '../models/refresh-token.model';
import {
  deleteExpiredSignIns,
  deleteSignInByToken,
  extendSignIn,
  insertSignIn,
} from '../models/sign-in.model';
import { limitFailures } from '../security/attempt-limits';
import { computeDigest } from '../security/digest';
import { verifyPassword } from '../security/password';

const SIGN_IN_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
const REFRESH_TOKEN_BYTES = 32;

/** A user, and the sign-in through which they act. */
export interface Session {
  user: User;
  signInId: string;
}

/** What a transaction has stored for a sign-in. The access token is signed after it commits. */
interface Grant extends Session {
  refreshToken: string;
}

function getSignInExpiry(now: Date): Timestamp {
  return new Date(now.getTime() + SIGN_IN_IDLE_TIMEOUT_MS).toISOString();
}

async function createRefreshToken(
  transaction: Transaction,
  signInId: string,
  predecessorHash: string | null,
): Promise<string> {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await insertRefreshToken(transaction, {
    tokenHash: computeDigest(refreshToken),
    signInId,
    predecessorHash,
  });
  return refreshToken;
}

export function requireEnabledUser(account: Account | undefined): User {
  if (!account?.isEnabled) {
    throw new ApiError(
      'account_disabled',
      'the user or their firm is disabled',
    );
  }
  return account.user;
}

export async function createSignIn(
  transaction: Transaction,
  user: User,
  now: Date,
): Promise<Grant> {
  const signInId = randomUUID();
  await deleteExpiredSignIns(transaction, user.id, now.toISOString());
  await insertSignIn(transaction, {
    id: signInId,
    userId: user.id,
    expiresAt: getSignInExpiry(now),
  });
  const refreshToken = await createRefreshToken(transaction, signInId, null);
  return { user, signInId, refreshToken };
}

/** Runs `createGrant` in a transaction and adds an access token to its result. */
export async function issueCredentials(
  { database, accessTokenCodec, clock, logger }: Dependencies,
  createGrant: (transaction: Transaction, now: Date) => Promise<Grant>,
): Promise<Credentials> {
  const now = clock.now();
  const { user, signInId, refreshToken } = await runInTransaction(
    database,
    transaction => createGrant(transaction, now),
  );
  const accessToken = await accessTokenCodec.signToken(
    { id: signInId, userId: user.id },
    now,
  );
  // After a restore, this is the server's only record of the id of an account newer than the backup.
  logger.info({ userId: user.id, email: user.email }, 'credentials issued');
  return { accessToken, refreshToken, user };
}

async function verifyLogin(
  { database }: Dependencies,
  { email, password }: LoginInput,
): Promise<User> {
  const account = await findAccountByEmail(database, email);
  if (!(await verifyPassword(account?.passwordHash ?? null, password))) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  return requireEnabledUser(account);
}

export async function signInWithPassword(
  dependencies: Dependencies,
  clientAddress: string,
  input: LoginInput,
): Promise<Credentials> {
  const limiters = dependencies.attemptLimiters;
  const user = await limitFailures(limiters.address, clientAddress, () =>
    limitFailures(limiters.account, `${clientAddress} ${input.email}`, () =>
      verifyLogin(dependencies, input),
    ),
  );
  return issueCredentials(dependencies, (transaction, now) =>
    createSignIn(transaction, user, now),
  );
}

/** `refreshToken` stays valid until a successor is used, so a lost response signs nobody out. */
export function refreshCredentials(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<Credentials> {
  const tokenHash = computeDigest(refreshToken);
  return issueCredentials(dependencies, async (transaction, now) => {
    const signIn = await extendSignIn(transaction, tokenHash, {
      now: now.toISOString(),
      expiresAt: getSignInExpiry(now),
    });
    // A parallel refresh can supersede the token while this one waits for the row lock.
    if (!signIn || !(await hasRefreshToken(transaction, tokenHash))) {
      throw new ApiError(
        'invalid_token',
        'refreshToken is unknown, expired or revoked',
      );
    }
    const user = requireEnabledUser(
      await findAccountById(transaction, signIn.userId),
    );
    await deleteSupersededTokens(transaction, signIn.id, tokenHash);
    return {
      user,
      signInId: signIn.id,
      refreshToken: await createRefreshToken(transaction, signIn.id, tokenHash),
    };
  });
}

/** Invalidates every token of the sign-in. Does nothing for an unknown `refreshToken`. */
export function revokeSignIn(
  { database }: Dependencies,
  refreshToken: string,
): Promise<void> {
  return deleteSignInByToken(database, computeDigest(refreshToken));
}

/** Reads the user on every call, so that a change of role or status applies at once. */
export async function getSessionByAccessToken(
  { database, accessTokenCodec, clock }: Dependencies,
  accessToken: string,
): Promise<Session> {
  const { signInId } = await accessTokenCodec.verifyToken(
    accessToken,
    clock.now(),
  );
  const account = await findAccountBySignIn(database, signInId);
  if (!account?.isEnabled) {
    throw new ApiError('invalid_token', 'access token is revoked');
  }
  return { user: account.user, signInId };
}
