import {
  countDaysBetween,
  OVERDUE_RECIPIENT_ROLES,
  type CalendarDate,
  type TaskActor,
} from '@standfast/domain';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { getAssetName } from '../models/asset.model';
import { insertOverdueDigest } from '../models/overdue-digest.model';
import { listRecipientsByRole } from '../models/recipient.model';
import { findOldestOverdueTask } from '../models/task.model';
import {
  runWithNotifications,
  type OutgoingNotification,
} from '../notifications/notification-delivery';
import { formatOverdueDigest } from '../notifications/notification-text';

/** Returns null when `recipient` can read no overdue task. */
async function composeDigest(
  database: Database,
  recipient: TaskActor,
  today: CalendarDate,
): Promise<OutgoingNotification | null> {
  const task = await findOldestOverdueTask(database, recipient, today);
  if (!task) {
    return null;
  }
  return {
    ...formatOverdueDigest({
      task,
      taskCount: task.overdueCount,
      assetName: await getAssetName(database, task.assetId),
      overdueDayCount: countDaysBetween(task.dueDate, today),
    }),
    userIds: [recipient.id],
    kind: 'overdue',
    taskId: task.overdueCount === 1 ? task.id : null,
    contractorId: recipient.contractorId,
  };
}

/** Returns false when nothing is overdue, or `recipient` has had today's digest. */
async function sendDigest(
  dependencies: Dependencies,
  recipient: TaskActor,
  today: CalendarDate,
): Promise<boolean> {
  const digest = await composeDigest(dependencies.database, recipient, today);
  if (!digest) {
    return false;
  }
  return runWithNotifications(
    dependencies,
    async (transaction, notifyUsers) => {
      const isInserted = await insertOverdueDigest(transaction, {
        userId: recipient.id,
        digestDate: today,
      });
      if (isInserted) {
        await notifyUsers(digest);
      }
      return isInserted;
    },
  );
}

/** Returns the number of digests sent. */
export async function sendOverdueDigests(
  dependencies: Dependencies,
  today: CalendarDate,
): Promise<number> {
  const recipients = await listRecipientsByRole(
    dependencies.database,
    OVERDUE_RECIPIENT_ROLES,
  );
  let sentCount = 0;
  for (const recipient of recipients) {
    if (await sendDigest(dependencies, recipient, today)) {
      sentCount += 1;
    }
  }
  return sentCount;
}
