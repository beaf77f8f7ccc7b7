import { sql, type RawBuilder } from 'kysely';

// Both sides of a search omit the same punctuation, so "a0142" finds A-0142 and "marys" finds Mary’s.

/** The same form as the generated `search_text` columns. */
export function buildSearchText(
  values: RawBuilder<unknown>[],
): RawBuilder<string> {
  return sql`lower(replace(replace(replace(
    concat_ws(' ', ${sql.join(values)}), '-', ''), '''', ''), '’', ''))`;
}

/** One condition for each word of `searchText`. */
export function buildSearchConditions(
  column: RawBuilder<unknown>,
  searchText = '',
): RawBuilder<unknown>[] {
  return searchText
    .replace(/[-'’]/g, '')
    .split(/\s+/)
    .filter(term => term !== '')
    .map(term => `%${term.replace(/[%_!]/g, '!$&')}%`)
    .map(pattern => sql`${column} like ${pattern} escape '!'`);
}
