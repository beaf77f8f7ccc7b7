import type { Clock, DeviceToken } from '@standfast/domain';
import type { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { BackgroundFetch } from './background-fetch';
import type { Connectivity } from './connectivity';
import type { DocumentPicker } from './document-picker';
import type { FileStore } from './file-store';
import type { Geolocation } from './geolocation';
import type { ImagePicker, ImageResizer } from './images';
import type { KeyValueStorage } from './key-value-storage';
import type { MapViewProps } from './map-view';
import type { SqlDriver } from './sql-driver';
import type { SystemNotifications } from './system-notifications';

/** Everything that the app needs from the device. The entry point provides it to `App`. */
export interface DeviceServices {
  platform: DeviceToken['platform'];
  /** An axios instance whose `baseURL` is the API address. */
  httpClient: AxiosInstance;
  /** `path` is relative to the API address. */
  createWebSocket: (path: string) => WebSocket;
  connectivity: Connectivity;
  sqlDriver: SqlDriver;
  /** Encrypted storage, for credentials. */
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  /** Files that persist until the app deletes them. */
  documentFiles: FileStore;
  /** Files that the operating system may delete to free space. */
  cacheFiles: FileStore;
  documentPicker: DocumentPicker;
  geolocation: Geolocation;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  systemNotifications: SystemNotifications;
  backgroundFetch: BackgroundFetch;
  /**
   * Guards the stored sign-in and the users' databases. On Android, the headless
   * task and successive activities share one JavaScript runtime.
   */
  sessionMutex: Mutex;
  /** Null in a build that cannot draw a map (Android without a Google Maps key). */
  MapView: ComponentType<MapViewProps> | null;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Opens a tel:, sms: or mailto: URL. Rejects when no app handles it. */
  openUrl: (url: string) => Promise<void>;
  clock: Clock;
}
