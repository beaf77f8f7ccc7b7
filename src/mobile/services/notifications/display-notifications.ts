import type { NotificationKind } from '@standfast/domain';
import {
  listUndisplayedNotifications,
  setNotificationFlag,
} from '../../database/notifications';
import type { NotificationPriority } from '../../device/system-notifications';
import type { SessionResources } from '../auth/session-resources';

const PRIORITIES: Record<NotificationKind, NotificationPriority> = {
  redRating: 'urgent',
  allocate: 'high',
  assign: 'high',
  decline: 'high',
  reopen: 'high',
  recall: 'high',
  cancel: 'high',
  complete: 'normal',
};

/** A notification that the system fails to display is tried again by the next call. */
export async function displayNewNotifications({
  database,
  device,
}: SessionResources): Promise<void> {
  const notifications = await listUndisplayedNotifications(database);
  for (const { id, title, body, kind } of notifications) {
    const [result] = await Promise.allSettled([
      device.systemNotifications.displayNotification({
        id,
        title,
        body,
        priority: PRIORITIES[kind],
      }),
    ]);
    if (result.status === 'fulfilled') {
      await setNotificationFlag(database, 'is_displayed', [id]);
    }
  }
}
