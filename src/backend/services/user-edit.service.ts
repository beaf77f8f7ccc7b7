import {
  profileFieldsSchema,
  type User,
  type UserPatch,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { recordFormerLead } from '../models/task-allocation.model';
import {
  isDuplicateEmailError,
  lockUserAndActiveAdmins,
  updateUser,
} from '../models/user.model';
import { assertPermission } from '../security/authorization';
import { lockActiveContractor } from './contractor.service';
import { unassignOpenTasks } from './task-assignee.service';
import {
  assertContractorMatchesRole,
  createEmailInUseError,
} from './user.service';

function isOwnProfileEdit(actor: User, id: string, patch: UserPatch): boolean {
  return (
    id === actor.id &&
    Object.keys(patch).every(
      fieldName => fieldName in profileFieldsSchema.shape,
    )
  );
}

function isActiveAdmin({ role, active }: User): boolean {
  return role === 'admin' && active;
}

export async function editUser(
  { database, clock }: Dependencies,
  actor: User,
  id: string,
  patch: UserPatch,
): Promise<User> {
  if (!isOwnProfileEdit(actor, id, patch)) {
    assertPermission(actor, 'manageUsers');
  }

  return runInTransaction(database, async transaction => {
    const lockedUsers = await lockUserAndActiveAdmins(transaction, id);
    const user = requireRecord(
      lockedUsers.find(lockedUser => lockedUser.id === id),
    );
    if (Object.keys(patch).length === 0) {
      return user;
    }

    const editedUser = { ...user, ...patch };
    assertContractorMatchesRole(editedUser);
    const isLastAdmin = isActiveAdmin(user) && lockedUsers.length === 1;
    if (isLastAdmin && !isActiveAdmin(editedUser)) {
      throw new ApiError(
        'last_admin',
        'the last active admin cannot be disabled or given another role',
      );
    }

    const isChangingFirm = editedUser.contractorId !== user.contractorId;
    if (isChangingFirm && editedUser.contractorId !== null) {
      await lockActiveContractor(transaction, editedUser.contractorId);
    }
    // Precedes the user's update, which blocks the foreign key checks of writers that hold a task lock.
    if (isChangingFirm || !editedUser.active) {
      await unassignOpenTasks(
        transaction,
        actor,
        id,
        clock.now().toISOString(),
      );
    }
    if (
      user.role === 'contractorLead' &&
      (isChangingFirm || editedUser.role !== user.role)
    ) {
      await recordFormerLead(transaction, user);
    }
    return updateUser(transaction, id, patch).catch((error: unknown) => {
      throw isDuplicateEmailError(error) ? createEmailInUseError() : error;
    });
  });
}
