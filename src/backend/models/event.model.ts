import type { DisasterEvent, ListPage } from '@standfast/domain';
import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { readListPage } from './list-page';

export type NewEvent = Insertable<Tables['events']>;
export type EventChanges = Updateable<Tables['events']>;

export const EVENT_COLUMNS = [
  'id',
  'changeSequence',
  'name',
  'type',
  'startDate',
  'endDate',
  'areaName',
  'areaCircle',
  'status',
  'closedAt',
  'createdBy',
] as const;

export function selectEvents(
  database: Database,
): SelectQueryBuilder<Tables, 'events', DisasterEvent> {
  return database.selectFrom('events').select(EVENT_COLUMNS);
}

export function findEvent(
  database: Database,
  id: string,
): Promise<DisasterEvent | undefined> {
  return selectEvents(database).where('id', '=', id).executeTakeFirst();
}

export function readEventPage(
  database: Database,
  cursor: string | undefined,
): Promise<ListPage<DisasterEvent>> {
  return readListPage(selectEvents(database), cursor);
}

export function lockEventForUpdate(
  transaction: Transaction,
  id: string,
): Promise<DisasterEvent | undefined> {
  return selectEvents(transaction)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns undefined when the id exists. */
export function insertEvent(
  database: Database,
  event: NewEvent,
): Promise<DisasterEvent | undefined> {
  return database
    .insertInto('events')
    .values(event)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(EVENT_COLUMNS)
    .executeTakeFirst();
}

export function updateEvent(
  database: Database,
  id: string,
  changes: EventChanges,
): Promise<DisasterEvent> {
  return database
    .updateTable('events')
    .set(changes)
    .where('id', '=', id)
    .returning(EVENT_COLUMNS)
    .executeTakeFirstOrThrow();
}
