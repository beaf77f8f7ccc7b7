import type { NotificationKind, Task } from '@standfast/domain';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { getAssetName } from '../models/asset.model';
import { getContractorName } from '../models/contractor.model';
import { insertNotifications } from '../models/notification.model';
import {
  listRecipientIds,
  type RecipientGroup,
} from '../models/recipient.model';
import type { PushData } from '../push/push-gateway';
import { formatNotification, type NotificationText } from './notification-text';

const RECIPIENT_GROUPS: Record<NotificationKind, RecipientGroup[]> = {
  redRating: ['coordinators'],
  decline: ['coordinators'],
  complete: ['coordinators'],
  allocate: ['leads'],
  assign: ['assignee'],
  reopen: ['leads', 'assignee'],
  recall: ['leads', 'assignee'],
  cancel: ['leads', 'assignee'],
};

export interface NotificationTrigger {
  kind: NotificationKind;
  /** The version of the task that names the firm and assignee concerned. */
  task: Task;
  /** For a bulk action: the number of tasks, of which `task` is the first. */
  taskCount?: number;
  comment?: string;
  excludedUserId?: string;
}

export type Notifier = (trigger: NotificationTrigger) => Promise<void>;

interface PendingPush extends NotificationText {
  userIds: string[];
  data: PushData;
}

async function preparePush(
  transaction: Transaction,
  {
    kind,
    task,
    taskCount = 1,
    comment = '',
    excludedUserId,
  }: NotificationTrigger,
): Promise<PendingPush> {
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
    data: { kind, taskId: taskCount === 1 ? task.id : null },
  };
}

/** Never rejects: the write has committed, and the feed delivers its notifications. */
async function sendPush(
  { pushGateway, logger }: Dependencies,
  { userIds, title, body, data }: PendingPush,
): Promise<void> {
  try {
    await pushGateway.send(userIds, title, body, data);
  } catch (error) {
    logger.error({ err: error, ...data }, 'PushGateway.send failed');
  }
}

/** Runs a write whose notification rows commit with it, and pushes them after the commit. */
export async function runWithNotifications<Result>(
  dependencies: Dependencies,
  callback: (
    transaction: Transaction,
    notifyUsers: Notifier,
  ) => Promise<Result>,
): Promise<Result> {
  const pendingPushes: PendingPush[] = [];

  async function storeNotifications(
    transaction: Transaction,
    trigger: NotificationTrigger,
  ): Promise<void> {
    const push = await preparePush(transaction, trigger);
    if (push.userIds.length === 0) {
      return;
    }
    const notification = {
      ...push.data,
      title: push.title,
      body: push.body,
      contractorId: trigger.task.contractorId,
      createdAt: dependencies.clock.now().toISOString(),
    };
    await insertNotifications(
      transaction,
      push.userIds.map(userId => ({ ...notification, userId })),
    );
    pendingPushes.push(push);
  }

  const result = await runInTransaction(dependencies.database, transaction =>
    callback(transaction, trigger => storeNotifications(transaction, trigger)),
  );
  await Promise.all(pendingPushes.map(push => sendPush(dependencies, push)));
  return result;
}
