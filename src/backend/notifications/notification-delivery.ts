import type { UserNotification } from '@standfast/domain';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { insertNotifications } from '../models/notification.model';

export interface OutgoingNotification extends Pick<
  UserNotification,
  'kind' | 'title' | 'body' | 'taskId'
> {
  userIds: string[];
  /** The firm that the notification concerns. A contractor user receives only their own firm's. */
  contractorId: string | null;
}

export type Notifier = (notification: OutgoingNotification) => Promise<void>;

/** Never rejects: the write has committed, and the feed delivers its notifications. */
async function sendPush(
  { pushGateway, logger }: Dependencies,
  { userIds, title, body, kind, taskId }: OutgoingNotification,
): Promise<void> {
  try {
    await pushGateway.send(userIds, title, body, { kind, taskId });
  } catch (error) {
    logger.error({ err: error, kind, taskId }, 'PushGateway.send failed');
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
  const storedNotifications: OutgoingNotification[] = [];

  async function storeNotification(
    transaction: Transaction,
    notification: OutgoingNotification,
  ): Promise<void> {
    const { userIds, ...columns } = notification;
    if (userIds.length === 0) {
      return;
    }
    const createdAt = dependencies.clock.now().toISOString();
    await insertNotifications(
      transaction,
      userIds.map(userId => ({ ...columns, userId, createdAt })),
    );
    storedNotifications.push(notification);
  }

  const result = await runInTransaction(dependencies.database, transaction =>
    callback(transaction, notification =>
      storeNotification(transaction, notification),
    ),
  );
  await Promise.all(
    storedNotifications.map(notification =>
      sendPush(dependencies, notification),
    ),
  );
  return result;
}
