import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../../src/backend/database/database';
import { updateGeneration } from '../../../src/backend/models/generation.model';
import { deleteTableRows } from '../server-data';

interface TableBackup {
  tableName: string;
  /** Comma-separated, without the generated columns. */
  columnNames: string;
  rowsJson: string;
}

async function readTables(database: Database): Promise<TableBackup[]> {
  const { rows } = await sql<Omit<TableBackup, 'rowsJson'>>`
    select table_name, string_agg(quote_ident(column_name), ',') as column_names
    from information_schema.columns
    where table_schema = 'public' and table_name !~ '^kysely_' and is_generated = 'NEVER'
    group by table_name
  `.execute(database);
  return Promise.all(
    rows.map(async table => {
      const result = await sql<{ rowsJson: string | null }>`
        select json_agg(source)::text as rows_json from ${sql.id(table.tableName)} as source
      `.execute(database);
      return { ...table, rowsJson: result.rows[0]?.rowsJson ?? '[]' };
    }),
  );
}

/**
 * Copies every row, so that tests need no `pg_dump`. Returns the function that
 * restores the rows and rotates the generation, as an operator does.
 */
export async function backUpDatabase(
  database: Database,
): Promise<() => Promise<void>> {
  const tables = await readTables(database);
  const insertions = tables.map(
    ({
      tableName,
      columnNames,
      rowsJson,
    }) => sql`${sql.id(`restored_${tableName}`)} as (
      insert into ${sql.id(tableName)} (${sql.raw(columnNames)})
      select ${sql.raw(columnNames)}
      from json_populate_recordset(null::${sql.id(tableName)}, ${rowsJson})
    )`,
  );

  return async () => {
    await deleteTableRows(
      database,
      tables.map(table => table.tableName),
    );
    // One statement checks foreign keys only at its end.
    await sql`with ${sql.join(insertions)} select`.execute(database);
    await updateGeneration(database, randomUUID());
  };
}
