import type { Bounds, Position } from '../contracts/geography';

// Distances use an equirectangular projection centred on the origin. It needs no
// trigonometry per target, so SQLite can filter and sort with the same formula.

export const METRES_PER_DEGREE = 111_195;

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** The length of a degree of longitude at `origin`, relative to a degree of latitude. */
export function getLongitudeScale(origin: Position): number {
  return Math.cos((origin.lat * Math.PI) / 180);
}

function getOffsetMetres(
  origin: Position,
  target: Position,
): { north: number; east: number } {
  return {
    north: (target.lat - origin.lat) * METRES_PER_DEGREE,
    east:
      (target.lng - origin.lng) * METRES_PER_DEGREE * getLongitudeScale(origin),
  };
}

export function getDistanceMetres(origin: Position, target: Position): number {
  const { north, east } = getOffsetMetres(origin, target);
  return Math.hypot(north, east);
}

export function getCompassDirection(
  origin: Position,
  target: Position,
): CompassDirection {
  const { north, east } = getOffsetMetres(origin, target);
  // The range is -4 to 4; `at` counts a negative index from the end.
  const octantIndex = Math.round(Math.atan2(east, north) / (Math.PI / 4));
  return COMPASS_DIRECTIONS.at(octantIndex) ?? 'north';
}

export function getBoundsAround(
  centre: Position,
  radiusMetres: number,
): Bounds {
  const latitudeDelta = radiusMetres / METRES_PER_DEGREE;
  const longitudeDelta = latitudeDelta / getLongitudeScale(centre);
  return {
    north: centre.lat + latitudeDelta,
    south: centre.lat - latitudeDelta,
    east: centre.lng + longitudeDelta,
    west: centre.lng - longitudeDelta,
  };
}

export function isWithinBounds(
  { lat, lng }: Position,
  bounds: Bounds,
): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
}
