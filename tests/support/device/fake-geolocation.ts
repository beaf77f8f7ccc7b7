import type {
  Geolocation,
  GpsFix,
  LocationResult,
} from '../../../src/mobile/device/geolocation';
import { TEST_POSITION } from '../position';

export const TEST_GPS_FIX: GpsFix = {
  ...TEST_POSITION,
  accuracyMetres: 8,
};

export class FakeGeolocation implements Geolocation {
  result: LocationResult = { status: 'located', fix: TEST_GPS_FIX };

  isPermissionGranted = (): Promise<boolean> =>
    Promise.resolve(this.result.status !== 'denied');

  requestFix = (): Promise<LocationResult> => Promise.resolve(this.result);
}
