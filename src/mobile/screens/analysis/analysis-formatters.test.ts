import { createI18n } from '../../locales/i18n';
import { formatCompactCost, formatDays } from './analysis-formatters';

const { t } = createI18n();

describe('formatDays', () => {
  it.each([
    [4, '4 days'],
    [4.04, '4 days'],
    [2.567, '2.6 days'],
    [0.98, '1 day'],
    [0.01, '<0.1 days'],
  ])('formats %d as "%s"', (days, expectedText) => {
    expect(formatDays(t, days)).toBe(expectedText);
  });
});

describe('formatCompactCost', () => {
  it.each([
    [0, '$0'],
    [950.4, '$950'],
    [86_500, '$86.5k'],
    [999_999, '$1m'],
    [2_430_000, '$2.4m'],
    [12_000_000_000, '$12b'],
  ])('formats %d as "%s"', (dollars, expectedText) => {
    expect(formatCompactCost(dollars)).toBe(expectedText);
  });
});
