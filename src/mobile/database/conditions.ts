import { sql, type RawBuilder } from 'kysely';

/** Requires every condition, and skips the falsy entries that stand for unset filters. */
export function joinConditions(conditions: unknown[]): RawBuilder<boolean> {
  return sql`${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)}`;
}
