import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import axios from 'axios';
import { Linking, Platform } from 'react-native';
import { createI18n } from '../../locales/i18n';
import type { DeviceServices } from '../device-services';
import { createBackgroundFetch } from './background-fetch';
import { getApiUrl, hasGoogleMapsApiKey } from './build-settings';
import { createConnectivity } from './connectivity';
import { createDocumentPicker } from './document-picker';
import { createFileStore } from './file-store';
import { createGeolocation } from './geolocation';
import { createImagePicker } from './image-picker';
import { createImageResizer } from './image-resizer';
import { NativeMapView } from './NativeMapView';
import { createSecureStorage } from './secure-storage';
import { createSqlDriver } from './sql-driver';
import { createSystemNotifications } from './system-notifications';

export function createNativeServices(): DeviceServices {
  const apiUrl = getApiUrl();
  const socketUrl = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '');
  // Google Maps crashes the process without a key. Apple Maps needs none.
  const canDrawMap = Platform.OS === 'ios' || hasGoogleMapsApiKey();
  const cacheFiles = createFileStore(CachesDirectoryPath);

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    httpClient: axios.create({ baseURL: apiUrl }),
    createWebSocket: path => new WebSocket(socketUrl + path),
    connectivity: createConnectivity(),
    sqlDriver: createSqlDriver(),
    secureStorage: createSecureStorage(),
    settingsStorage: createAsyncStorage('settings'),
    documentFiles: createFileStore(DocumentDirectoryPath),
    cacheFiles,
    documentPicker: createDocumentPicker(cacheFiles),
    geolocation: createGeolocation(),
    imagePicker: createImagePicker(),
    imageResizer: createImageResizer(),
    systemNotifications: createSystemNotifications(createI18n().t),
    backgroundFetch: createBackgroundFetch(),
    sessionMutex: new Mutex(),
    MapView: canDrawMap ? NativeMapView : null,
    openSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    clock: { now: () => new Date() },
  };
}
