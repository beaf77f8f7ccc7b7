import type { Position } from '../contracts/geography';
import { getDistanceMetres } from './distance';

const MAX_ACCURACY_METRES = 100;
const MAX_DISTANCE_FROM_ASSET_METRES = 500;

/** `accuracyMetres` is null for a position entered by hand. */
export function isAccuracyPoor(accuracyMetres: number | null): boolean {
  return accuracyMetres !== null && accuracyMetres > MAX_ACCURACY_METRES;
}

export function isFarFromAsset(position: Position, asset: Position): boolean {
  return getDistanceMetres(position, asset) > MAX_DISTANCE_FROM_ASSET_METRES;
}
