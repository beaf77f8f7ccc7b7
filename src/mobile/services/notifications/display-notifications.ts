import type { NotificationKind, UserNotification } from '@standfast/domain';
import {
  listUndisplayedNotifications,
  setNotificationFlag,
} from '../../database/notifications';
import type { NotificationPriority } from '../../device/system-notifications';
import type { SessionResources } from '../session/session-resources';
import { isDigestRedundant, updateOverdueReminders } from './overdue-reminders';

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

function isDigest({ kind }: UserNotification): boolean {
  return kind === 'overdue';
}

/** A notification that the system fails to display stays undisplayed, for the next sync. */
async function displayNotification(
  { database, device }: SessionResources,
  { id, title, body, kind }: UserNotification,
): Promise<void> {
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

/** Also updates the overdue reminders, so that a day has either its reminder or its digest. */
export async function displayNewNotifications(
  session: SessionResources,
): Promise<void> {
  const notifications = await listUndisplayedNotifications(session.database);
  // Android drops an app's notifications beyond a limit, which a long outage can reach.
  notifications.sort(
    (first, second) => Number(isUrgent(second)) - Number(isUrgent(first)),
  );
  for (const notification of notifications) {
    if (!isDigest(notification)) {
      await displayNotification(session, notification);
    }
  }

  await updateOverdueReminders(session);
  for (const digest of notifications.filter(isDigest)) {
    if (await isDigestRedundant(session, digest)) {
      await setNotificationFlag(session.database, 'is_displayed', [digest.id]);
    } else {
      await displayNotification(session, digest);
    }
  }
}
