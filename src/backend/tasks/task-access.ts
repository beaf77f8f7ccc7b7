import { canReadTask, type Task, type User } from '@standfast/domain';
import { requireRecord, TaskConflictError } from '../api-error';
import type { HistoryScope } from '../database/tables';
import type { Transaction } from '../database/transaction';
import {
  findAllocation,
  findHeldAllocation,
} from '../models/task-allocation.model';

export interface Attribution extends HistoryScope {
  /** The revision that the author saw. */
  revision: number;
  authorContractorId: string | null;
}

/** For a change of status or assignee: a former holder gets a 409 without the task, and others get 404. */
export async function assertTaskVisible(
  transaction: Transaction,
  actor: User,
  task: Task,
): Promise<void> {
  if (!canReadTask(actor, task)) {
    requireRecord(await findHeldAllocation(transaction, task.id, actor));
    throw new TaskConflictError();
  }
}

/** The firm that held the task at `revision`; null when a government user saw it without one. */
async function findSeenContractorId(
  transaction: Transaction,
  task: Task,
  revision: number,
): Promise<string | null> {
  if (revision === task.revision) {
    return task.contractorId;
  }
  const allocation = await findAllocation(transaction, task.id, revision);
  return allocation?.contractorId ?? null;
}

/**
 * Determines the firm that an update or photo by `actor` concerns. Returns undefined
 * when `actor` cannot read the task and never held it.
 */
export async function findAttribution(
  transaction: Transaction,
  actor: User,
  task: Task,
  seenRevision: number | null,
): Promise<Attribution | undefined> {
  // A future revision would let a photo count towards work that has not been requested.
  const revision = Math.min(seenRevision ?? task.revision, task.revision);

  if (canReadTask(actor, task)) {
    return {
      revision,
      authorContractorId: actor.contractorId,
      contractorId:
        actor.contractorId ??
        (await findSeenContractorId(transaction, task, revision)),
      isGovernmentOnly: false,
    };
  }

  // The allocation's firm differs from `actor.contractorId` after a change of firm.
  const allocation = await findHeldAllocation(transaction, task.id, actor);
  return (
    allocation && {
      revision,
      authorContractorId: allocation.contractorId,
      contractorId: allocation.contractorId,
      isGovernmentOnly: allocation.contractorId !== task.contractorId,
    }
  );
}
