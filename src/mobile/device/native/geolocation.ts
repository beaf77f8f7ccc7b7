import NativeGeolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Geolocation, GpsFix, LocationResult } from '../geolocation';
import {
  checkLocationAccess,
  requestLocationAccess,
} from './location-permission';

/** Without a network, a cold receiver must download ephemeris data from the satellites. */
const FIRST_FIX_TIMEOUT_MS = 90_000;
/** The first fix is often coarse. It has this long to improve to `TARGET_ACCURACY_METRES`. */
const REFINEMENT_TIMEOUT_MS = 5_000;
const TARGET_ACCURACY_METRES = 30;

/**
 * iOS delivers its cached location first, whatever `maximumAge` is, and marks an
 * invalid one with a negative accuracy. Android delivers only new fixes, and
 * their satellite timestamps are not comparable with the phone's clock.
 */
function isNewValidFix(
  { coords, timestamp }: GeolocationResponse,
  requestedAtMs: number,
): boolean {
  return (
    Platform.OS === 'android' ||
    (timestamp >= requestedAtMs && coords.accuracy >= 0)
  );
}

/** Uses `watchPosition`, because `getCurrentPosition` can return a cached fix on both platforms. */
function waitForFix(enableHighAccuracy: boolean): Promise<LocationResult> {
  return new Promise(resolve => {
    const requestedAtMs = Date.now();
    let bestFix: GpsFix | null = null;
    const watchId = NativeGeolocation.watchPosition(recordFix, recordError, {
      enableHighAccuracy,
      distanceFilter: 0,
    });
    let timeoutId = setTimeout(resolveWithBestFix, FIRST_FIX_TIMEOUT_MS);

    function stopAndResolve(result: LocationResult): void {
      clearTimeout(timeoutId);
      NativeGeolocation.clearWatch(watchId);
      resolve(result);
    }

    function resolveWithBestFix(): void {
      stopAndResolve(
        bestFix === null
          ? { status: 'unavailable' }
          : { status: 'located', fix: bestFix },
      );
    }

    function recordFix(response: GeolocationResponse): void {
      if (!isNewValidFix(response, requestedAtMs)) {
        return;
      }
      const { latitude, longitude, accuracy } = response.coords;
      if (bestFix === null) {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(resolveWithBestFix, REFINEMENT_TIMEOUT_MS);
      }
      if (bestFix === null || accuracy <= bestFix.accuracyMetres) {
        bestFix = { lat: latitude, lng: longitude, accuracyMetres: accuracy };
      }
      if (accuracy <= TARGET_ACCURACY_METRES) {
        resolveWithBestFix();
      }
    }

    function recordError(error: GeolocationError): void {
      if (error.code === error.PERMISSION_DENIED) {
        stopAndResolve({ status: 'denied' });
      } else if (Platform.OS === 'android') {
        // Android has no enabled provider. iOS reports transient errors and continues.
        resolveWithBestFix();
      }
    }
  });
}

async function requestAccessAndFix(): Promise<LocationResult> {
  try {
    const access = await requestLocationAccess();
    if (access === 'denied') {
      return { status: 'denied' };
    }
    // Android's high-accuracy provider is unavailable with approximate access.
    return await waitForFix(access === 'precise');
  } catch {
    return { status: 'unavailable' };
  }
}

export function createGeolocation(): Geolocation {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  let pendingRequest: Promise<LocationResult> | null = null;

  return {
    isPermissionGranted: async () => (await checkLocationAccess()) !== 'denied',

    // Concurrent callers share one request, because the library can give overlapping watches the same ID.
    requestFix() {
      pendingRequest ??= requestAccessAndFix().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
  };
}
