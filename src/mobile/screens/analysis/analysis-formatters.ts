import type { TFunction } from 'i18next';

/** In ascending order. Hermes has no compact notation in `Intl.NumberFormat` on iOS. */
const COST_UNITS = [
  { divisor: 1, suffix: '', fractionDigits: 0 },
  { divisor: 1e3, suffix: 'k', fractionDigits: 1 },
  { divisor: 1e6, suffix: 'm', fractionDigits: 1 },
];

function roundNumber(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** For example, "4 days" or "2.5 days". */
export function formatDays(t: TFunction, days: number): string {
  return t('analysis.days', { count: roundNumber(days, 1) });
}

/** For example, "$950", "$86.5k" or "$2.4m". */
export function formatCompactCost(dollars: number): string {
  for (const { divisor, suffix, fractionDigits } of COST_UNITS) {
    const amount = roundNumber(dollars / divisor, fractionDigits);
    if (amount < 1000) {
      return `$${amount}${suffix}`;
    }
  }
  return `$${roundNumber(dollars / 1e9, 1)}b`;
}
