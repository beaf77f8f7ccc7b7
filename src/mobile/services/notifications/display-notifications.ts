import type { NotificationKind, UserNotification } from '@standfast/domain';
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
  assignAssets: 'high',
  complete: 'normal',
  overdue: 'normal',
};

function isUrgent({ kind }: UserNotification): boolean {
  return PRIORITIES[kind] === 'urgent';
}

/** A notification that the system fails to display is tried again by the next call. */
export async function displayNewNotifications({
  database,
  device,
}: SessionResources): Promise<void> {
  const notifications = await listUndisplayedNotifications(database);
  // Android drops an app's notifications beyond a limit, which a long outage can reach.
  notifications.sort(
    (first, second) => Number(isUrgent(second)) - Number(isUrgent(first)),
  );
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
