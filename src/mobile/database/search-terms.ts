import { sql, type RawBuilder } from 'kysely';

/**
 * One condition for each word of `searchText`. The `search_text` columns omit the
 * same punctuation, so "a0142" finds A-0142 and "marys" finds Mary’s.
 */
export function buildSearchConditions(
  column: RawBuilder<unknown>,
  searchText = '',
): RawBuilder<unknown>[] {
  return searchText
    .replace(/[-'’]/g, '')
    .split(/\s+/)
    .filter(term => term !== '')
    .map(term => sql`instr(${column}, lower(${term})) > 0`);
}
