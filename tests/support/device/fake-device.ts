import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Clock } from '@standfast/domain';
import { Mutex } from 'async-mutex';
import type { DeviceServices } from '../../../src/mobile/device/device-services';
import { FakeBackgroundFetch } from './fake-background-fetch';
import { FakeDeviceClock } from './fake-clock';
import { FakeConnectivity } from './fake-connectivity';
import { FakeDocumentPicker } from './fake-document-picker';
import { createFakeFileStore, type FakeFileStore } from './fake-file-store';
import { FakeGeolocation } from './fake-geolocation';
import { createFakeImageResizer, FakeImagePicker } from './fake-images';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeSqlDriver, type FakeSqlDriver } from './fake-sql-driver';
import { createFakeStorage } from './fake-storage';
import { FakeSystemNotifications } from './fake-system-notifications';
import { FakeWebSocket } from './fake-web-socket';

/** `DeviceServices` for Vitest and Jest. It imports neither a test runner nor the backend. */
export interface FakeDevice extends DeviceServices {
  clock: FakeDeviceClock;
  connectivity: FakeConnectivity;
  sqlDriver: FakeSqlDriver;
  documentFiles: FakeFileStore;
  cacheFiles: FakeFileStore;
  documentPicker: FakeDocumentPicker;
  geolocation: FakeGeolocation;
  imagePicker: FakeImagePicker;
  systemNotifications: FakeSystemNotifications;
  backgroundFetch: FakeBackgroundFetch;
  network: FakeNetwork;
  /** The arguments of `openUrl`, in order. */
  openedUrls: string[];
  /** Closes the databases and deletes every file. */
  deleteData: () => void;
}

export interface FakeDeviceOptions {
  /** Without it, the server is unreachable. */
  serverUrl?: string;
  /** Defaults to real time. */
  referenceClock?: Clock;
}

export function createFakeDevice({
  serverUrl,
  referenceClock = { now: () => new Date() },
}: FakeDeviceOptions = {}): FakeDevice {
  const directory = mkdtempSync(join(tmpdir(), 'standfast-phone-'));
  const connectivity = new FakeConnectivity();
  const network = createFakeNetwork(serverUrl ?? null, connectivity);
  const sqlDriver = createFakeSqlDriver(join(directory, 'databases'));
  const openedUrls: string[] = [];

  return {
    platform: 'android',
    httpClient: network.httpClient,
    createWebSocket: () => new FakeWebSocket() as unknown as WebSocket,
    connectivity,
    sqlDriver,
    secureStorage: createFakeStorage(),
    settingsStorage: createFakeStorage(),
    documentFiles: createFakeFileStore(join(directory, 'documents')),
    cacheFiles: createFakeFileStore(join(directory, 'cache')),
    documentPicker: new FakeDocumentPicker(),
    geolocation: new FakeGeolocation(),
    imagePicker: new FakeImagePicker(directory),
    imageResizer: createFakeImageResizer(directory),
    systemNotifications: new FakeSystemNotifications(),
    backgroundFetch: new FakeBackgroundFetch(),
    sessionMutex: new Mutex(),
    MapView: null,
    openSettings: () => Promise.resolve(),
    async openUrl(url) {
      openedUrls.push(url);
    },
    clock: new FakeDeviceClock(referenceClock),
    network,
    openedUrls,
    deleteData() {
      sqlDriver.closeConnections();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
