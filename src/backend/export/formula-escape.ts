/**
 * Text that a spreadsheet program would evaluate, which an export prefixes with an
 * apostrophe. It also matches such text behind apostrophes, so that the escape is reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
