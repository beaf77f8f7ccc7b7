import { randomUUID } from 'node:crypto';
import {
  addDays,
  getFollowingDueDate,
  getTransitionChanges,
  MAINTENANCE_LEAD_TIME_DAYS,
  type CalendarDate,
  type MaintenanceSchedule,
  type Task,
} from '@standfast/domain';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { requireOwnRecord } from '../idempotency';
import { lockAsset } from '../models/asset.model';
import { lockContractorForShare } from '../models/contractor.model';
import {
  listDueSchedules,
  lockDueSchedule,
  updateSchedule,
} from '../models/maintenance-schedule.model';
import { insertPendingNotification } from '../models/pending-allocation-notification.model';
import { recordAllocation } from '../models/task-allocation.model';
import { insertTaskUpdate } from '../models/task-update.model';
import { insertDraftTask, updateTask } from '../models/task.model';

const DISABLED_CONTRACTOR_COMMENT =
  'The schedule’s default contractor is disabled, so this task needs another firm.';

function getMaxDueDate(today: CalendarDate): CalendarDate {
  return addDays(today, MAINTENANCE_LEAD_TIME_DAYS);
}

/** For a disabled firm, leaves `draft` unallocated with a comment that says why. */
async function allocateToDefaultContractor(
  transaction: Transaction,
  draft: Task,
  contractorId: string,
): Promise<void> {
  const { id: taskId, createdAt } = draft;
  const update = { id: randomUUID(), taskId, contractorId, createdAt };
  const contractor = await lockContractorForShare(transaction, contractorId);
  if (!contractor?.active) {
    await insertTaskUpdate(transaction, {
      ...update,
      kind: 'comment',
      text: DISABLED_CONTRACTOR_COMMENT,
      isGovernmentOnly: true,
    });
    return;
  }

  const task = await updateTask(transaction, taskId, {
    ...getTransitionChanges(draft, 'allocate', { ...update, text: '' }),
    updatedAt: createdAt,
  });
  await insertTaskUpdate(transaction, {
    ...update,
    kind: 'statusChange',
    fromStatus: draft.status,
    toStatus: task.status,
  });
  await recordAllocation(transaction, task);
  await insertPendingNotification(transaction, { taskId, contractorId });
}

/** Returns false when an edit since the schedule was listed has made it no longer due. */
function createScheduledTask(
  { database, clock }: Dependencies,
  { id: scheduleId, assetId }: MaintenanceSchedule,
  today: CalendarDate,
): Promise<boolean> {
  return runInTransaction(database, async transaction => {
    await lockAsset(transaction, assetId);
    const schedule = await lockDueSchedule(
      transaction,
      scheduleId,
      getMaxDueDate(today),
    );
    if (!schedule) {
      return false;
    }

    const draft = requireOwnRecord(
      await insertDraftTask(transaction, {
        id: randomUUID(),
        assetId,
        scheduleId,
        title: schedule.title,
        description: '',
        priority: 'normal',
        dueDate: schedule.nextDue,
        createdAt: clock.now().toISOString(),
      }),
    );
    if (schedule.contractorId !== null) {
      await allocateToDefaultContractor(
        transaction,
        draft,
        schedule.contractorId,
      );
    }
    await updateSchedule(transaction, scheduleId, {
      nextDue: getFollowingDueDate(schedule, today),
    });
    return true;
  });
}

/**
 * Returns the number of tasks created. Each has its own transaction, because the
 * change feed waits for every open write.
 */
export async function createMaintenanceTasks(
  dependencies: Dependencies,
  today: CalendarDate,
): Promise<number> {
  const schedules = await listDueSchedules(
    dependencies.database,
    getMaxDueDate(today),
  );
  let createdCount = 0;
  for (const schedule of schedules) {
    if (await createScheduledTask(dependencies, schedule, today)) {
      createdCount += 1;
    }
  }
  return createdCount;
}
