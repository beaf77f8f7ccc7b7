import { sql } from 'kysely';
import type {
  LocalDatabase,
  Tables,
} from '../../../src/mobile/database/tables';

export const SQL_FAULT_MESSAGE = 'injected write failure';

/** Makes every `operation` on the table fail. Returns the function that removes the fault. */
export async function injectSqlFault(
  database: LocalDatabase,
  operation: 'insert' | 'update' | 'delete',
  tableName: keyof Tables,
): Promise<() => Promise<void>> {
  const triggerName = sql.id(`fail_${operation}_${tableName}`);
  await sql`
    create temporary trigger ${triggerName}
    before ${sql.raw(operation)} on ${sql.table(tableName)}
    begin select raise(abort, ${sql.lit(SQL_FAULT_MESSAGE)}); end
  `.execute(database);
  return async () => {
    await sql`drop trigger ${triggerName}`.execute(database);
  };
}

/**
 * Makes SQLite report a full disk for every write that needs a new page.
 * Returns the function that removes the fault.
 */
export async function limitDatabaseSize(
  database: LocalDatabase,
): Promise<() => Promise<void>> {
  await sql`vacuum`.execute(database);
  // A limit below the current size becomes the current size.
  await sql`pragma max_page_count = 1`.execute(database);
  return async () => {
    await sql`pragma max_page_count = 1000000`.execute(database);
  };
}

/**
 * Fails every write, as a disk without room for the journal does.
 * Returns the function that removes the fault.
 */
export async function rejectAllWrites(
  database: LocalDatabase,
): Promise<() => Promise<void>> {
  await sql`pragma query_only = on`.execute(database);
  return async () => {
    await sql`pragma query_only = off`.execute(database);
  };
}
