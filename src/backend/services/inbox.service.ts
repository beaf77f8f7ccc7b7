import type { User, UserNotification } from '@standfast/domain';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  listVisibleNotifications,
  updateReadTime,
} from '../models/notification.model';

/** Ignores an id that is unknown or belongs to another user's notification. */
export function markNotificationsRead(
  { database, clock }: Dependencies,
  actor: User,
  ids: string[],
): Promise<UserNotification[]> {
  return runInTransaction(database, async transaction => {
    await updateReadTime(transaction, actor, ids, clock.now().toISOString());
    return listVisibleNotifications(transaction, actor, ids);
  });
}
