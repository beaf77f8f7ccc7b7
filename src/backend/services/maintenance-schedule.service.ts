import {
  getAnchorDay,
  isContractorRole,
  type ListPage,
  type MaintenanceSchedule,
  type ScheduleInput,
  type SchedulePatch,
  type User,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  requireOwnRecord,
  resolveRepeat,
  type CreateResult,
} from '../idempotency';
import { findVisibleAsset, lockAsset } from '../models/asset.model';
import {
  findSchedule,
  findScheduleByAuthor,
  insertSchedule,
  lockSchedule,
  readSchedulePage,
  updateSchedule,
} from '../models/maintenance-schedule.model';
import { requireGovernmentRecord } from '../security/authorization';
import { lockActiveContractor } from './contractor.service';

export async function listSchedules(
  { database }: Dependencies,
  actor: User,
  cursor: string | undefined,
): Promise<ListPage<MaintenanceSchedule>> {
  return isContractorRole(actor.role)
    ? { items: [], nextCursor: null }
    : readSchedulePage(database, cursor);
}

export async function getSchedule(
  { database }: Dependencies,
  actor: User,
  id: string,
): Promise<MaintenanceSchedule> {
  return requireGovernmentRecord(actor, await findSchedule(database, id));
}

async function assertValidReferences(
  transaction: Transaction,
  actor: User,
  { assetId, contractorId }: ScheduleInput,
): Promise<void> {
  const asset = await findVisibleAsset(transaction, actor, assetId);
  if (asset?.archived) {
    throw ApiError.fromFields('asset_archived', {
      assetId: 'must not refer to an archived asset',
    });
  }
  if (contractorId !== null) {
    await lockActiveContractor(transaction, contractorId);
  }
}

export function createSchedule(
  { database }: Dependencies,
  actor: User,
  input: ScheduleInput,
): Promise<CreateResult<MaintenanceSchedule>> {
  return runInTransaction(database, async transaction => {
    // The lock serialises parallel repeats.
    requireRecord(await lockAsset(transaction, input.assetId), 'assetId');
    const stored = await findScheduleByAuthor(transaction, input.id, actor.id);
    if (stored) {
      return resolveRepeat(stored);
    }

    await assertValidReferences(transaction, actor, input);
    const record = await insertSchedule(transaction, {
      ...input,
      anchorDay: getAnchorDay(input.nextDue, null),
      createdBy: actor.id,
    });
    return { record: requireOwnRecord(record), isCreated: true };
  });
}

export function editSchedule(
  { database }: Dependencies,
  id: string,
  patch: SchedulePatch,
): Promise<MaintenanceSchedule> {
  return runInTransaction(database, async transaction => {
    const schedule = requireRecord(await lockSchedule(transaction, id));
    const { contractorId, nextDue } = { ...schedule, ...patch };
    // A schedule stays editable after its firm has been disabled.
    if (contractorId !== null && contractorId !== schedule.contractorId) {
      await lockActiveContractor(transaction, contractorId);
    }
    return updateSchedule(transaction, id, {
      ...patch,
      anchorDay: getAnchorDay(nextDue, schedule),
    });
  });
}
