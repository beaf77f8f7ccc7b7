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
