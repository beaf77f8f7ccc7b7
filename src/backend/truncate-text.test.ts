import { describe, expect, it } from 'vitest';
import { truncateText } from './truncate-text';

describe('truncateText', () => {
  it.for([
    ['Roof', 'Roof'],
    ['Roofing', 'Roo…'],
    ['Ro🏠f', 'Ro…'],
  ])('limits %s to 4 code units as %s', ([text, expectedText]) => {
    expect(truncateText(text, 4)).toBe(expectedText);
  });
});
