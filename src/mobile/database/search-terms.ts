import { sql, type RawBuilder } from 'kysely';

/**
 * The `search_text` columns omit the same punctuation, so "a0142" finds A-0142
 * and "marys" finds Mary’s.
 */
export function splitSearchTerms(searchText = ''): string[] {
  return searchText
    .replace(/[-'’]/g, '')
    .split(/\s+/)
    .filter(term => term !== '');
}

export function buildTermCondition(
  column: RawBuilder<unknown>,
  term: string,
): RawBuilder<unknown> {
  return sql`instr(${column}, lower(${term})) > 0`;
}

/** One condition for each word of `searchText`. */
export function buildSearchConditions(
  column: RawBuilder<unknown>,
  searchText?: string,
): RawBuilder<unknown>[] {
  return splitSearchTerms(searchText).map(term =>
    buildTermCondition(column, term),
  );
}
