import { describe, expect, it } from 'vitest';
import { parseCost } from './parse-cost';

describe('parseCost', () => {
  it.each([
    ['12500', 12500],
    ['$12,500', 12500],
    ['12 500', 12500],
    ['12\u00a0500', 12500],
    [' $ 1,234,567.89 ', 1234567.89],
    ['12500.50', 12500.5],
    ['12500.', 12500],
    ['0', 0],
    ['-500', -500],
    ['-$500', -500],
    ['$-500', -500],
  ])('parses %j as %d', (text, expectedCost) => {
    expect(parseCost(text)).toBe(expectedCost);
  });

  it.each(['', '  '])('returns null for %j', text => {
    expect(parseCost(text)).toBeNull();
  });

  it.each([
    '12,5',
    '12,50',
    '0,500',
    '12.500',
    '1.250,00',
    '12 5',
    '1,234 567',
    '1234,567',
    '12k',
    '1e5',
    '0x10',
    '10-15',
    '$',
    'about 500',
  ])('returns NaN for %j', text => {
    expect(parseCost(text)).toBeNaN();
  });
});
