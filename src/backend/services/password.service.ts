import type { PasswordChangeInput, User } from '@standfast/domain';
import { ApiError } from '../api-error';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { findAccountById } from '../models/account.model';
import { deleteOtherSignIns } from '../models/sign-in.model';
import { updateUser } from '../models/user.model';
import { limitFailures } from '../security/attempt-limits';
import { hashPassword, verifyPassword } from '../security/password';
import type { Session } from './sign-in.service';

/** Revokes every sign-in of the user except the one that makes the change. */
export async function changePassword(
  { database, attemptLimiters }: Dependencies,
  { user, signInId }: Session,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<User> {
  await limitFailures(attemptLimiters.account, user.id, async () => {
    const account = await findAccountById(database, user.id);
    if (
      !(await verifyPassword(account?.passwordHash ?? null, currentPassword))
    ) {
      throw ApiError.fromFields('wrong_password', {
        currentPassword: 'is incorrect',
      });
    }
  });

  const passwordHash = await hashPassword(newPassword);
  return runInTransaction(database, async transaction => {
    const updatedUser = await updateUser(transaction, user.id, {
      passwordHash,
    });
    await deleteOtherSignIns(transaction, user.id, signInId);
    return updatedUser;
  });
}
