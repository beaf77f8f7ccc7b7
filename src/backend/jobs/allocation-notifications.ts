import type { Dependencies } from '../dependencies';
import {
  dequeuePendingNotifications,
  listPendingContractorIds,
} from '../models/pending-allocation-notification.model';
import { runWithNotifications } from '../notifications/notification-delivery';
import { composeTaskNotification } from '../notifications/task-notification';

/**
 * Sends each lead one notification for all of their firm's new maintenance tasks,
 * including those of an earlier run that failed before this step.
 */
export async function sendAllocationNotifications(
  dependencies: Dependencies,
): Promise<void> {
  const contractorIds = await listPendingContractorIds(dependencies.database);
  for (const contractorId of contractorIds) {
    await runWithNotifications(
      dependencies,
      async (transaction, notifyUsers) => {
        const tasks = await dequeuePendingNotifications(
          transaction,
          contractorId,
        );
        const [firstTask] = tasks;
        if (firstTask) {
          await notifyUsers(
            await composeTaskNotification(transaction, {
              kind: 'allocate',
              task: firstTask,
              taskCount: tasks.length,
            }),
          );
        }
      },
    );
  }
}
