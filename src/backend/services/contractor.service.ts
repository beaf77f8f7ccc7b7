import type {
  Contractor,
  ContractorInput,
  ContractorPatch,
  ListPage,
  User,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { resolveRepeat, type CreateResult } from '../idempotency';
import {
  findContractorByAuthor,
  findVisibleContractor,
  insertContractor,
  lockContractorForShare,
  lockContractorForUpdate,
  readContractorPage,
  updateContractor,
} from '../models/contractor.model';
import { listOpenContractorTasks } from '../models/task.model';

export function listContractors(
  { database }: Dependencies,
  actor: User,
  cursor: string | undefined,
): Promise<ListPage<Contractor>> {
  return readContractorPage(database, actor, cursor);
}

export async function getContractor(
  { database }: Dependencies,
  actor: User,
  id: string,
): Promise<Contractor> {
  return requireRecord(await findVisibleContractor(database, actor, id));
}

export function createContractor(
  { database }: Dependencies,
  actor: User,
  input: ContractorInput,
): Promise<CreateResult<Contractor>> {
  return runInTransaction(database, async transaction => {
    const record = await insertContractor(transaction, {
      ...input,
      createdBy: actor.id,
    });
    return record
      ? { record, isCreated: true }
      : resolveRepeat(
          await findContractorByAuthor(transaction, input.id, actor.id),
        );
  });
}

/** Throws unless the firm is active, and keeps it active until `transaction` ends. */
export async function lockActiveContractor(
  transaction: Transaction,
  contractorId: string,
): Promise<void> {
  const { active } = requireRecord(
    await lockContractorForShare(transaction, contractorId),
    'contractorId',
  );
  if (!active) {
    throw ApiError.fromFields('contractor_disabled', {
      contractorId: 'must refer to an active firm',
    });
  }
}

async function assertNoOpenTasks(
  transaction: Transaction,
  contractorId: string,
): Promise<void> {
  const openTasks = await listOpenContractorTasks(transaction, contractorId);
  if (openTasks.length > 0) {
    const taskCodes = openTasks.map(task => task.code).join(', ');
    throw ApiError.fromFields('contractor_has_open_tasks', {
      active: `must be true while the firm has open tasks: ${taskCodes}`,
    });
  }
}

export function editContractor(
  { database }: Dependencies,
  id: string,
  patch: ContractorPatch,
): Promise<Contractor> {
  return runInTransaction(database, async transaction => {
    // Waits for the allocations in progress, so that the check includes their tasks.
    const contractor = requireRecord(
      await lockContractorForUpdate(transaction, id),
    );
    if (patch.active === false) {
      await assertNoOpenTasks(transaction, id);
    }
    return Object.keys(patch).length === 0
      ? contractor
      : updateContractor(transaction, id, patch);
  });
}
