import { readFileSync } from 'node:fs';
import type { SimpleFaker } from '@faker-js/faker';
import { getBoundsAround, type Position } from '@standfast/domain';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { parseLocalities, type Locality } from '../data/localities';

export type Coastline = FeatureCollection<MultiPolygon>;

function readDataFile(fileName: string): string {
  return readFileSync(new URL(`../data/${fileName}`, import.meta.url), 'utf8');
}

export function readLocalities(): Locality[] {
  return parseLocalities(readDataFile('localities.csv'));
}

export function readCoastline(): Coastline {
  return JSON.parse(readDataFile('nt-coastline.geojson')) as Coastline;
}

export function isOnLand(
  { lat, lng }: Position,
  coastline: Coastline,
): boolean {
  return coastline.features.some(land =>
    booleanPointInPolygon([lng, lat], land),
  );
}

/** Returns a position at most `maxOffsetMetres` from `centre` on each axis. */
export function pickPositionNear(
  random: SimpleFaker,
  centre: Position,
  maxOffsetMetres: number,
): Position {
  const { north, south, east, west } = getBoundsAround(centre, maxOffsetMetres);
  return {
    lat: random.number.float({ min: south, max: north, fractionDigits: 5 }),
    lng: random.number.float({ min: west, max: east, fractionDigits: 5 }),
  };
}
