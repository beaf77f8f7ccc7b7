import type { User } from '@standfast/domain';
import { selectVisibleNotifications } from '../../src/backend/models/notification.model';
import { markNotificationsRead } from '../../src/backend/services/inbox.service';
import type { SeedContext } from './seed-context';

const UNREAD_NOTIFICATION_COUNT = 3;

export async function markOlderNotificationsRead(
  { dependencies }: SeedContext,
  user: User,
): Promise<void> {
  const notifications = await selectVisibleNotifications(
    dependencies.database,
    user,
  )
    .orderBy('createdAt', 'desc')
    .offset(UNREAD_NOTIFICATION_COUNT)
    .execute();
  const ids = notifications.map(notification => notification.id);
  if (ids.length > 0) {
    await markNotificationsRead(dependencies, user, ids);
  }
}
