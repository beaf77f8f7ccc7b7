import type { Task, TaskNotificationKind } from '@standfast/domain';
import type { Transaction } from '../database/transaction';
import { getAssetName } from '../models/asset.model';
import { getContractorName } from '../models/contractor.model';
import {
  listRecipientIds,
  type RecipientGroup,
} from '../models/recipient.model';
import type { OutgoingNotification } from './notification-delivery';
import { formatNotification } from './notification-text';

const RECIPIENT_GROUPS: Record<TaskNotificationKind, RecipientGroup[]> = {
  redRating: ['coordinators'],
  decline: ['coordinators'],
  complete: ['coordinators'],
  allocate: ['leads'],
  assign: ['assignee'],
  reopen: ['leads', 'assignee'],
  recall: ['leads', 'assignee'],
  cancel: ['leads', 'assignee'],
};

interface NotificationTrigger {
  kind: TaskNotificationKind;
  /** The version of the task that names the firm and assignee concerned. */
  task: Task;
  /** For a bulk action: the number of tasks, of which `task` is the first. */
  taskCount?: number;
  comment?: string;
  excludedUserId?: string;
}

export async function composeTaskNotification(
  transaction: Transaction,
  {
    kind,
    task,
    taskCount = 1,
    comment = '',
    excludedUserId,
  }: NotificationTrigger,
): Promise<OutgoingNotification> {
  const userIds = await listRecipientIds(
    transaction,
    RECIPIENT_GROUPS[kind],
    task,
  );
  const assetName = await getAssetName(transaction, task.assetId);
  const contractorName =
    task.contractorId === null
      ? ''
      : await getContractorName(transaction, task.contractorId);
  return {
    ...formatNotification(kind, {
      task,
      taskCount,
      assetName,
      contractorName,
      comment,
    }),
    userIds: userIds.filter(userId => userId !== excludedUserId),
    kind,
    taskId: taskCount === 1 ? task.id : null,
    contractorId: task.contractorId,
  };
}
