import type { DeviceServices } from '../../../src/mobile/device/device-services';
import { PreviewMapView } from '../map/PreviewMapView';
import type { DeviceSettingsStore } from './device-settings';
import { createFileStore } from './file-store';
import { createGeolocation } from './geolocation';
import { createImagePicker, resizeImage } from './images';
import { createKeyValueStorage } from './key-value-storage';
import { createConnectivity, createHttpClient } from './network';
import { createSqlDriver } from './sql-driver';

export function createPreviewServices(
  settings: DeviceSettingsStore,
): DeviceServices {
  return {
    httpClient: createHttpClient(settings),
    connectivity: createConnectivity(settings),
    sqlDriver: createSqlDriver(),
    secureStorage: createKeyValueStorage('secure:'),
    settingsStorage: createKeyValueStorage('settings:'),
    documentFiles: createFileStore('documents'),
    cacheFiles: createFileStore('cache'),
    geolocation: createGeolocation(settings),
    imagePicker: createImagePicker(settings),
    imageResizer: { resizeImage },
    MapView: settings.getState().isMapAvailable ? PreviewMapView : null,
    // Simulates a user who grants both permissions and returns to the app.
    openSettings() {
      settings.setState({ isLocationGranted: true, isCameraGranted: true });
      // react-native-web reports this event to `AppState` listeners as 'active'.
      document.dispatchEvent(new Event('visibilitychange'));
      return Promise.resolve();
    },
    clock: { now: () => new Date() },
  };
}
