import {
  isContractorRole,
  type Invitation,
  type ListPage,
  type User,
  type UserInput,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { resolveRepeat, type CreateResult } from '../idempotency';
import {
  findUserByAuthor,
  findVisibleUser,
  insertUserIfAbsent,
  readUserPage,
} from '../models/user.model';
import { deriveInviteCode } from '../security/invite-code';
import { lockActiveContractor } from './contractor.service';
import { createInvite, formatInviteUrl } from './invite.service';

export function createEmailInUseError(): ApiError {
  return ApiError.fromFields('email_in_use', {
    email: 'belongs to another user',
  });
}

export function assertContractorMatchesRole({
  role,
  contractorId,
}: Pick<User, 'role' | 'contractorId'>): void {
  const needsContractor = isContractorRole(role);
  if (needsContractor !== (contractorId !== null)) {
    throw ApiError.fromFields('invalid_input', {
      contractorId: `must be ${needsContractor ? 'set' : 'null'} for role ${role}`,
    });
  }
}

export function listUsers(
  { database }: Dependencies,
  actor: User,
  cursor: string | undefined,
): Promise<ListPage<User>> {
  return readUserPage(database, actor, cursor);
}

export async function getUser(
  { database }: Dependencies,
  actor: User,
  id: string,
): Promise<User> {
  return requireRecord(await findVisibleUser(database, actor, id));
}

function storeInvitedUser(
  { database, clock }: Dependencies,
  actor: User,
  input: UserInput,
  inviteCode: string,
): Promise<CreateResult<User>> {
  const now = clock.now();
  return runInTransaction(database, async transaction => {
    const stored = await findUserByAuthor(transaction, input.id, actor.id);
    if (stored) {
      return resolveRepeat(stored);
    }

    if (input.contractorId !== null) {
      await lockActiveContractor(transaction, input.contractorId);
    }
    const record = await insertUserIfAbsent(transaction, {
      ...input,
      createdBy: actor.id,
      createdAt: now.toISOString(),
    });
    if (record) {
      await createInvite(transaction, record.id, now, inviteCode);
      return { record, isCreated: true };
    }
    // The insert conflicted on the id, as a parallel repeat does, or else on the email.
    if (await findVisibleUser(transaction, actor, input.id)) {
      return resolveRepeat(
        await findUserByAuthor(transaction, input.id, actor.id),
      );
    }
    throw createEmailInUseError();
  });
}

/** A repeat returns the same `inviteUrl`, although only the code's hash is stored. */
export async function createUser(
  dependencies: Dependencies,
  actor: User,
  input: UserInput,
): Promise<CreateResult<Invitation>> {
  assertContractorMatchesRole(input);
  const { tokenSecret, publicUrl } = dependencies.config;
  const inviteCode = deriveInviteCode(tokenSecret, input.id);
  const { record: user, isCreated } = await storeInvitedUser(
    dependencies,
    actor,
    input,
    inviteCode,
  );
  return {
    record: { user, inviteUrl: formatInviteUrl(publicUrl, inviteCode) },
    isCreated,
  };
}

/** For a user who has joined, this is the password reset. */
export async function reinviteUser(
  dependencies: Dependencies,
  actor: User,
  id: string,
): Promise<Invitation> {
  const { database, clock, config } = dependencies;
  const user = await getUser(dependencies, actor, id);
  const { code } = await createInvite(database, id, clock.now());
  return { user, inviteUrl: formatInviteUrl(config.publicUrl, code) };
}
