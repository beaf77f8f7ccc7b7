import { describe, expect, it } from 'vitest';
import { createRatingCounts, sumRatingCounts } from './rating-counts';

describe('createRatingCounts', () => {
  it('defaults each omitted rating to 0', () => {
    expect(createRatingCounts({ red: 2 })).toEqual({
      green: 0,
      yellow: 0,
      red: 2,
      unassessed: 0,
    });
  });
});

describe('sumRatingCounts', () => {
  it('includes unassessed assets', () => {
    expect(
      sumRatingCounts({ green: 1, yellow: 2, red: 4, unassessed: 8 }),
    ).toBe(15);
  });
});
