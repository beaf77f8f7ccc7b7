import type { Timestamp, UserNotification } from '@standfast/domain';
import { sql } from 'kysely';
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
  const { rows } = await sql<{ record: string }>`
    select record from overdue_reminders where created_at >= ${startTime}
  `.execute(database);
  return rows.map(row => JSON.parse(row.record) as OverdueReminder);
}

export async function hasReminder(
  database: LocalDatabase,
  id: string,
): Promise<boolean> {
  const { rows } = await sql`
    select 1 from overdue_reminders where id = ${id}
  `.execute(database);
  return rows.length > 0;
}

export async function upsertReminder(
  database: LocalDatabase,
  reminder: OverdueReminder,
): Promise<void> {
  await sql`
    replace into overdue_reminders (id, record)
    values (${reminder.id}, ${JSON.stringify(reminder)})
  `.execute(database);
}

export async function deleteReminder(
  database: LocalDatabase,
  id: string,
): Promise<void> {
  await sql`delete from overdue_reminders where id = ${id}`.execute(database);
}
