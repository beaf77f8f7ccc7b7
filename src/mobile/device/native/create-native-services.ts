import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Linking, Platform } from 'react-native';
import type { DeviceServices } from '../device-services';
import { getApiUrl, hasGoogleMapsApiKey } from './build-settings';
import { createConnectivity } from './connectivity';
import { createFileStore } from './file-store';
import { createGeolocation } from './geolocation';
import { createImagePicker } from './image-picker';
import { createImageResizer } from './image-resizer';
import { NativeMapView } from './NativeMapView';
import { createSecureStorage } from './secure-storage';
import { createSqlDriver } from './sql-driver';

export function createNativeServices(): DeviceServices {
  // Google Maps crashes the process without a key. Apple Maps needs none.
  const canDrawMap = Platform.OS === 'ios' || hasGoogleMapsApiKey();

  return {
    httpClient: axios.create({ baseURL: getApiUrl() }),
    connectivity: createConnectivity(),
    sqlDriver: createSqlDriver(),
    secureStorage: createSecureStorage(),
    settingsStorage: createAsyncStorage('settings'),
    documentFiles: createFileStore(DocumentDirectoryPath),
    cacheFiles: createFileStore(CachesDirectoryPath),
    geolocation: createGeolocation(),
    imagePicker: createImagePicker(),
    imageResizer: createImageResizer(),
    MapView: canDrawMap ? NativeMapView : null,
    openSettings: () => Linking.openSettings(),
    clock: { now: () => new Date() },
  };
}
