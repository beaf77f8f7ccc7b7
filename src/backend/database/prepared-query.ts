import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

/** An SQL expression that gives a `timestamptz` column in the `Timestamp` format. */
export function formatTimestamp(columnName: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(columnName)} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * The select list of a prepared query: the columns as one JSON object, which pg reads
 * faster than separate columns. A name that ends in "At" is a timestamp.
 */
export function selectRecord(
  columnNames: readonly string[],
): RawBuilder<unknown> {
  const fields = columnNames.map(
    name =>
      sql`${sql.lit(name)}, ${name.endsWith('At') ? formatTimestamp(name) : sql.ref(name)}`,
  );
  return sql`json_build_object(${sql.join(fields)}) as record`;
}

/**
 * For the statements that run for every request, assessment or photo. Kysely compiles
 * `query` once, and each connection plans it once, under the unique `name`.
 *
 * In `query`, `$1`, `$2`, … refer to the returned function's `values`. A `Row` is the
 * value of the column `record`, which `selectRecord` provides.
 */
export function prepareQuery<Values extends unknown[], Row = never>(
  name: string,
  query: RawBuilder<unknown>,
): (database: Database, ...values: Values) => Promise<Row[]> {
  // The driver in postgres-dialect.ts reads the statement's name from this comment.
  const namedQuery = sql<{ record: Row }>`/* ${sql.raw(name)} */ ${query}`;
  let compiledQuery: CompiledQuery<{ record: Row }> | undefined;
  return async (database, ...values) => {
    compiledQuery ??= namedQuery.compile(database);
    const { rows } = await database.executeQuery<{ record: Row }>({
      ...compiledQuery,
      parameters: values,
    });
    return rows.map(row => row.record);
  };
}

/** `prepareQuery` for a statement that returns at most one row. */
export function prepareRowQuery<Values extends unknown[], Row>(
  name: string,
  query: RawBuilder<unknown>,
): (database: Database, ...values: Values) => Promise<Row | undefined> {
  const listRows = prepareQuery<Values, Row>(name, query);
  return async (database, ...values) => {
    const [row] = await listRows(database, ...values);
    return row;
  };
}

/** The returned function resolves to undefined when the id exists. An omitted value is null. */
export function prepareInsert<NewRow, Row>(
  tableName: keyof Tables,
  insertedColumns: readonly (keyof NewRow & string)[],
  returnedColumns: readonly (keyof Row & string)[],
): (database: Database, row: NewRow) => Promise<Row | undefined> {
  const columns = insertedColumns.map(name => sql.ref(name));
  const parameters = insertedColumns.map((_, index) =>
    sql.raw(`$${index + 1}`),
  );
  const insertValues = prepareRowQuery<unknown[], Row>(
    `insert_${tableName}`,
    sql`
      insert into ${sql.table(tableName)} (${sql.join(columns)}) values (${sql.join(parameters)})
      on conflict (id) do nothing
      returning ${selectRecord(returnedColumns)}`,
  );
  return (database, row) =>
    insertValues(database, ...insertedColumns.map(name => row[name]));
}
