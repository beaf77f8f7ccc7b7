import {
  getStartOfDate,
  getTerritoryDate,
  type UserNotification,
} from '@standfast/domain';
import { getFeedState } from '../../database/feed-state';
import {
  deleteReminder,
  hasReminder,
  listRemindersSince,
  upsertReminder,
} from '../../database/overdue-reminders';
import type { TerritoryCalendar } from '../../locales/formatters';
import type { SessionResources } from '../session/session-resources';
import { getReminderId, planReminders } from './reminder-plan';

/** Null until the first page of the change feed has arrived. */
async function findCalendar({
  database,
  device,
}: SessionResources): Promise<TerritoryCalendar | null> {
  const { territory } = await getFeedState(database);
  return (
    territory && {
      today: getTerritoryDate(device.clock.now(), territory.utcOffsetMinutes),
      utcOffsetMinutes: territory.utcOffsetMinutes,
    }
  );
}

async function reconcileReminders(session: SessionResources): Promise<void> {
  const { database, device } = session;
  const { systemNotifications } = device;
  const calendar = await findCalendar(session);
  if (!calendar) {
    return;
  }
  const plannedReminders = (await systemNotifications.isPermissionGranted())
    ? await planReminders(session, calendar)
    : [];
  const storedReminders = await listRemindersSince(
    database,
    getStartOfDate(calendar.today, calendar.utcOffsetMinutes),
  );
  const scheduledIds = await systemNotifications.listScheduledIds();
  // Read after `scheduledIds`, so that a reminder that has just appeared is in the past.
  const now = device.clock.now().toISOString();

  // Signing out cancels the scheduled reminders, but can keep their rows.
  const undisplayedIds = new Set([
    ...scheduledIds,
    ...storedReminders
      .filter(({ createdAt }) => createdAt > now)
      .map(({ id }) => id),
  ]);
  for (const id of undisplayedIds) {
    if (!plannedReminders.some(reminder => reminder.id === id)) {
      await systemNotifications.cancelNotifications([id]);
      await deleteReminder(database, id);
    }
  }

  for (const reminder of plannedReminders) {
    const { id, title, body, createdAt } = reminder;
    const isUnchanged =
      scheduledIds.includes(id) &&
      storedReminders.some(
        stored => JSON.stringify(stored) === JSON.stringify(reminder),
      );
    if (createdAt > now && !isUnchanged) {
      await systemNotifications.scheduleNotification(
        { id, title, body, priority: 'normal' },
        createdAt,
      );
      await upsertReminder(database, reminder);
    }
  }
}

/** Makes the scheduled reminders match the user's tasks. Never rejects: the next call repeats what failed. */
export async function updateOverdueReminders(
  session: SessionResources,
): Promise<void> {
  await Promise.allSettled([
    session.reminderMutex.runExclusive(() => reconcileReminders(session)),
  ]);
}

/**
 * True when `digest` is from an earlier day, or today's reminder has appeared.
 * `updateOverdueReminders` must have run since the digest arrived.
 */
export async function isDigestRedundant(
  session: SessionResources,
  digest: UserNotification,
): Promise<boolean> {
  const calendar = await findCalendar(session);
  if (!calendar) {
    return false;
  }
  const { today, utcOffsetMinutes } = calendar;
  return (
    getTerritoryDate(digest.createdAt, utcOffsetMinutes) < today ||
    hasReminder(session.database, getReminderId(today))
  );
}
