import { setImmediate } from 'node:timers/promises';
import type {
  Geolocation,
  GpsFix,
  LocationResult,
} from '../../../src/mobile/device/geolocation';

/** At the default position of a test asset. */
export const TEST_GPS_FIX: GpsFix = {
  lat: -12.383,
  lng: 130.852,
  accuracyMetres: 8,
};

/** Resolves in a later task, as a native module does. A microtask could update a form just after `act` exits. */
export class FakeGeolocation implements Geolocation {
  result: LocationResult = { status: 'located', fix: TEST_GPS_FIX };

  isPermissionGranted = (): Promise<boolean> =>
    setImmediate(this.result.status !== 'denied');

  requestFix = (): Promise<LocationResult> => setImmediate(this.result);
}
