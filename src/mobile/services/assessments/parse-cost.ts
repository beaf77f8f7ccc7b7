const SIGN_AND_AMOUNT_PATTERN = /^(-?\$?|\$-)\s*([\d,\s]+?)(\.\d{0,2})?$/;
/** Plain digits, or groups of three that use one kind of separator. */
const DOLLARS_PATTERN = /^(\d+|[1-9]\d{0,2}((,\d{3})+|(\s\d{3})+))$/;

/**
 * Returns null for blank `text`, and NaN for text that is not clearly one amount.
 * "12,5" and "12.500" are NaN, because their meaning depends on the writer's locale.
 */
export function parseCost(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  const [, prefix = '', dollars = '', cents = ''] =
    SIGN_AND_AMOUNT_PATTERN.exec(trimmedText) ?? [];
  if (!DOLLARS_PATTERN.test(dollars)) {
    return NaN;
  }
  const amount = Number(dollars.replace(/\D/g, '') + cents);
  return prefix.includes('-') ? -amount : amount;
}
