import type { Timestamp, UserNotification } from '@standfast/domain';
import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { matchVisibleNotifications, type Reader } from './visibility';

const NOTIFICATION_COLUMNS = [
  'id',
  'changeSequence',
  'userId',
  'kind',
  'title',
  'body',
  'taskId',
  'createdAt',
  'readAt',
] as const;

export function selectVisibleNotifications(
  database: Database,
  reader: Reader,
): SelectQueryBuilder<Tables, 'notifications', UserNotification> {
  return database
    .selectFrom('notifications')
    .select(NOTIFICATION_COLUMNS)
    .where(matchVisibleNotifications(reader));
}

export function listVisibleNotifications(
  database: Database,
  reader: Reader,
  ids: string[],
): Promise<UserNotification[]> {
  return selectVisibleNotifications(database, reader)
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
}

export async function insertNotifications(
  database: Database,
  notifications: Insertable<Tables['notifications']>[],
): Promise<void> {
  await database.insertInto('notifications').values(notifications).execute();
}

/** A notification that is already read keeps its `readAt`. */
export async function updateReadTime(
  database: Database,
  reader: Reader,
  ids: string[],
  readAt: Timestamp,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt })
    .where(matchVisibleNotifications(reader))
    .where('id', 'in', ids)
    .where('readAt', 'is', null)
    .execute();
}
