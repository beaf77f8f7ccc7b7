import type { Timestamp, UserNotification } from '@standfast/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { LocalDatabase, PageRange, Tables } from './tables';

/** `isRead` includes a read mark that has not reached the server. */
export type InboxEntry = UserNotification & { isRead: boolean };

type StateFlag = 'is_displayed' | 'is_read';

function buildFlagUnsetCondition(flag: StateFlag): RawBuilder<boolean> {
  return sql`not exists (
    select 1 from notification_states as state
    where state.id = notifications.id and ${sql.ref(flag)} = 1
  )`;
}

const IS_UNREAD = sql<boolean>`(read_at is null and ${buildFlagUnsetCondition('is_read')})`;

function selectUnreadNotifications(
  database: LocalDatabase,
): SelectQueryBuilder<Tables, 'notifications', object> {
  return database.selectFrom('notifications').where(IS_UNREAD);
}

function parseNotification(row: { record: string }): UserNotification {
  return JSON.parse(row.record) as UserNotification;
}

/** Newest first. */
export async function listInboxEntries(
  database: LocalDatabase,
  { offset, limit }: PageRange,
): Promise<InboxEntry[]> {
  const rows = await database
    .selectFrom('notifications')
    .select(['record', IS_UNREAD.as('is_unread')])
    .orderBy('created_at', 'desc')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(row => ({
    ...parseNotification(row),
    isRead: !row.is_unread,
  }));
}

export async function listUnreadIds(
  database: LocalDatabase,
): Promise<string[]> {
  const rows = await selectUnreadNotifications(database).select('id').execute();
  return rows.map(row => row.id);
}

/** The unread notifications that this phone has not displayed, oldest first. */
export async function listUndisplayedNotifications(
  database: LocalDatabase,
): Promise<UserNotification[]> {
  const rows = await selectUnreadNotifications(database)
    .select('record')
    .where(buildFlagUnsetCondition('is_displayed'))
    .orderBy('created_at')
    .execute();
  return rows.map(parseNotification);
}

/** Includes local reminders. Null when there is no such notification, or it was read on this phone. */
export async function findUnopenedNotification(
  database: LocalDatabase,
  id: string,
): Promise<UserNotification | null> {
  const { rows } = await sql<{ record: string }>`
    select record from (
      select id, record from notifications
      union all
      select id, record from overdue_reminders
    ) as notifications
    where id = ${id} and ${buildFlagUnsetCondition('is_read')}
  `.execute(database);
  return rows[0] ? parseNotification(rows[0]) : null;
}

export async function hasOverdueDigestSince(
  database: LocalDatabase,
  startTime: Timestamp,
): Promise<boolean> {
  const row = await database
    .selectFrom('notifications')
    .select('id')
    .where('created_at', '>=', startTime)
    .where(sql`record ->> '$.kind'`, '=', 'overdue')
    .executeTakeFirst();
  return row !== undefined;
}

/** The notifications that were read on this phone and are unread on the server. */
export async function listUnsentReadIds(
  database: LocalDatabase,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('notifications')
    .innerJoin('notification_states as state', 'state.id', 'notifications.id')
    .select('state.id')
    .where('state.is_read', '=', 1)
    .where('read_at', 'is', null)
    .limit(limit)
    .execute();
  return rows.map(row => row.id);
}

export async function setNotificationFlag(
  database: LocalDatabase,
  flag: StateFlag,
  ids: string[],
): Promise<void> {
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await sql`
    insert into notification_states (id, ${sql.ref(flag)})
    select value, 1 from json_each(${JSON.stringify(ids)})
    where true
    on conflict (id) do update set ${sql.ref(flag)} = 1
  `.execute(database);
}
