import type { Geolocation } from '../../../src/mobile/device/geolocation';
import type { DeviceSettingsStore } from './device-settings';

const ACCURACY_METRES = { good: 6, poor: 180 };

/** Long enough for the app's loading state to show, as it does on a phone. */
const FIX_DELAY_MS = 300;

export function createGeolocation(settings: DeviceSettingsStore): Geolocation {
  return {
    isPermissionGranted: () =>
      Promise.resolve(settings.getState().isLocationGranted),
    async requestFix() {
      const { isLocationGranted, gpsQuality, position } = settings.getState();
      if (!isLocationGranted) {
        return { status: 'denied' };
      }
      await new Promise(resolve => window.setTimeout(resolve, FIX_DELAY_MS));
      if (gpsQuality === 'none') {
        return { status: 'unavailable' };
      }
      return {
        status: 'located',
        fix: {
          lat: position.lat,
          lng: position.lng,
          accuracyMetres: ACCURACY_METRES[gpsQuality],
        },
      };
    },
  };
}
