import { sql, type RawBuilder } from 'kysely';

/** The index of `column`'s value in `values`, for sorting. */
export function buildValueIndex(
  column: RawBuilder<unknown>,
  values: readonly string[],
): RawBuilder<number> {
  const cases = values.map(
    (value, index) => sql`when ${value} then ${sql.lit(index)}`,
  );
  return sql`case ${column} ${sql.join(cases, sql` `)} end`;
}
