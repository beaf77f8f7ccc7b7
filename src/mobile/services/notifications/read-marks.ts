import {
  MAX_READ_NOTIFICATION_COUNT,
  readNotificationsResultSchema,
} from '@standfast/domain';
import {
  listUnsentReadIds,
  setNotificationFlag,
} from '../../database/notifications';
import { upsertRecords } from '../../database/replica';
import type { SessionResources } from '../session/session-resources';
import type { UserSession } from '../session/user-session';

/** Read marks are not field work, so they bypass the queue and never count as unsent. */
export async function markNotificationsRead(
  session: UserSession,
  ids: string[],
): Promise<void> {
  await setNotificationFlag(session.database, 'is_read', ids);
  session.notifyDataChange();
  void session.syncEngine.requestSync();
  await session.device.systemNotifications.cancelNotifications(ids);
}

/** Sends one batch. A failed request does not fail the sync: the next sync repeats it. */
export async function sendReadMarks({
  database,
  apiClient,
}: SessionResources): Promise<void> {
  const ids = await listUnsentReadIds(database, MAX_READ_NOTIFICATION_COUNT);
  if (ids.length === 0) {
    return;
  }
  const result = await apiClient
    .requestJson(
      { method: 'POST', url: '/notifications/read', data: { ids } },
      readNotificationsResultSchema,
    )
    .catch(() => null);
  if (result) {
    await upsertRecords(database, 'notifications', result.notifications);
  }
}
