import type { Timestamp, UserNotification } from '@standfast/domain';
import type { LocalDatabase } from './tables';

/**
 * A notification that exists only on this phone, stored while it is scheduled and
 * after it has been displayed. `createdAt` is the time at which it appears.
 */
export type OverdueReminder = UserNotification;

export async function listRemindersSince(
  database: LocalDatabase,
  startTime: Timestamp,
): Promise<OverdueReminder[]> {
  const rows = await database
    .selectFrom('overdue_reminders')
    .select('record')
    .where('created_at', '>=', startTime)
    .execute();
  return rows.map(row => JSON.parse(row.record) as OverdueReminder);
}

export async function hasReminder(
  database: LocalDatabase,
  id: string,
): Promise<boolean> {
  const rows = await database
    .selectFrom('overdue_reminders')
    .select('id')
    .where('id', '=', id)
    .execute();
  return rows.length > 0;
}

export async function upsertReminder(
  database: LocalDatabase,
  reminder: OverdueReminder,
): Promise<void> {
  await database
    .replaceInto('overdue_reminders')
    .values({ id: reminder.id, record: JSON.stringify(reminder) })
    .execute();
}

export async function deleteReminder(
  database: LocalDatabase,
  id: string,
): Promise<void> {
  await database.deleteFrom('overdue_reminders').where('id', '=', id).execute();
}
