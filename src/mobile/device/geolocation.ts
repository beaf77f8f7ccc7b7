import type { Position } from '@standfast/domain';

export interface GpsFix extends Position {
  accuracyMetres: number;
}

export type LocationResult =
  | { status: 'located'; fix: GpsFix }
  | { status: 'denied' }
  /** Location services are off, or there was no fix before the timeout. */
  | { status: 'unavailable' };

export interface Geolocation {
  /** Never shows the system's permission prompt. */
  isPermissionGranted: () => Promise<boolean>;
  /** Requests permission if needed, then a new fix, never a cached one. Does not reject. */
  requestFix: () => Promise<LocationResult>;
}
