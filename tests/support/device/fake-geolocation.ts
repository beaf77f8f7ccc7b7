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

export class FakeGeolocation implements Geolocation {
  result: LocationResult = { status: 'located', fix: TEST_GPS_FIX };

  isPermissionGranted = (): Promise<boolean> =>
    Promise.resolve(this.result.status !== 'denied');

  requestFix = (): Promise<LocationResult> => Promise.resolve(this.result);
}
