import { Mutex } from 'async-mutex';
import type { DeviceServices } from '../../../src/mobile/device/device-services';
import { PreviewMapView } from '../map/PreviewMapView';
import type { DeviceSettingsStore } from './device-settings';
import { createDocumentPicker } from './document-picker';
import { createFileStore } from './file-store';
import { createGeolocation } from './geolocation';
import { createImagePicker, resizeImage } from './images';
import { createKeyValueStorage } from './key-value-storage';
import {
  createConnectivity,
  createHttpClient,
  createWebSocket,
} from './network';
import { createSqlDriver } from './sql-driver';
import type { SystemActivityStore } from './system-activity';
import { createSystemNotifications } from './system-notifications';

export function createPreviewServices(
  settings: DeviceSettingsStore,
  activity: SystemActivityStore,
): DeviceServices {
  return {
    platform: 'android',
    httpClient: createHttpClient(settings),
    createWebSocket: path => createWebSocket(settings, path),
    connectivity: createConnectivity(settings),
    sqlDriver: createSqlDriver(),
    secureStorage: createKeyValueStorage('secure:'),
    settingsStorage: createKeyValueStorage('settings:'),
    documentFiles: createFileStore('documents'),
    cacheFiles: createFileStore('cache'),
    documentPicker: createDocumentPicker(),
    geolocation: createGeolocation(settings),
    imagePicker: createImagePicker(settings),
    imageResizer: { resizeImage },
    systemNotifications: createSystemNotifications(settings, activity),
    backgroundFetch: {
      subscribe(backgroundTask) {
        activity.setState({ backgroundTask });
        return () => activity.setState({ backgroundTask: null });
      },
    },
    sessionMutex: new Mutex(),
    MapView: settings.getState().isMapAvailable ? PreviewMapView : null,
    // Simulates a user who grants every permission and returns to the app.
    openSettings() {
      settings.setState({
        isLocationGranted: true,
        isCameraGranted: true,
        isNotificationGranted: true,
      });
      // react-native-web reports this event to `AppState` listeners as 'active'.
      document.dispatchEvent(new Event('visibilitychange'));
      return Promise.resolve();
    },
    openUrl(lastOpenedUrl) {
      activity.setState({ lastOpenedUrl });
      return Promise.resolve();
    },
    clock: { now: () => new Date() },
  };
}
