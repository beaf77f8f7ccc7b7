import { describe, expect, it } from 'vitest';
import {
  getBoundsAround,
  getCompassDirection,
  getDistanceMetres,
  isWithinBounds,
} from './distance';

const DARWIN = { lat: -12.4634, lng: 130.8456 };
const KATHERINE = { lat: -14.4652, lng: 132.2635 };

describe('getDistanceMetres', () => {
  it('is within 1 km of the 270 km great circle from Darwin to Katherine', () => {
    expect(
      Math.abs(getDistanceMetres(DARWIN, KATHERINE) - 270_300),
    ).toBeLessThan(1000);
  });
});

describe('getCompassDirection', () => {
  it.for([
    ['north', 1, 0],
    ['northEast', 1, 1],
    ['east', 0, 1],
    ['southEast', -1, 1],
    ['south', -1, 0.01],
    ['south', -1, -0.01],
    ['southWest', -1, -1],
    ['west', 0, -1],
    ['northWest', 1, -1],
  ] as const)(
    'returns %s for an offset of %d, %d degrees',
    ([expected, latOffset, lngOffset]) => {
      const target = {
        lat: DARWIN.lat + latOffset,
        lng: DARWIN.lng + lngOffset,
      };

      expect(getCompassDirection(DARWIN, target)).toBe(expected);
    },
  );
});

describe('getBoundsAround', () => {
  it('puts each edge at radiusMetres from the centre', () => {
    const { north, south, east, west } = getBoundsAround(DARWIN, 5000);

    for (const edge of [
      { lat: north },
      { lat: south },
      { lng: east },
      { lng: west },
    ]) {
      expect(getDistanceMetres(DARWIN, { ...DARWIN, ...edge })).toBeCloseTo(
        5000,
      );
    }
  });
});

describe('isWithinBounds', () => {
  const bounds = { north: -11, south: -26, east: 138, west: 129 };

  it.for([
    [-11, 138, true],
    [-26, 129, true],
    [-10.9, 130, false],
    [-26.1, 130, false],
    [-12, 128.9, false],
    [-12, 138.1, false],
  ] as const)('for %d, %d returns %s', ([lat, lng, expected]) => {
    expect(isWithinBounds({ lat, lng }, bounds)).toBe(expected);
  });
});
