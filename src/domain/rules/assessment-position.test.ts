import { describe, expect, it } from 'vitest';
import { isAccuracyPoor, isFarFromAsset } from './assessment-position';

describe('isAccuracyPoor', () => {
  it('is true above 100 metres', () => {
    expect(isAccuracyPoor(100)).toBe(false);
    expect(isAccuracyPoor(101)).toBe(true);
  });

  it('is false for a position entered by hand', () => {
    expect(isAccuracyPoor(null)).toBe(false);
  });
});

describe('isFarFromAsset', () => {
  it('is false at 489 metres and true at 511 metres', () => {
    const asset = { lat: -12, lng: 131 };

    expect(isFarFromAsset({ ...asset, lat: -12.0044 }, asset)).toBe(false);
    expect(isFarFromAsset({ ...asset, lat: -12.0046 }, asset)).toBe(true);
  });
});
