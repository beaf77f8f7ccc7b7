import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Clock } from '@standfast/domain';
import { Mutex } from 'async-mutex';
import type { DeviceServices } from '../../../src/mobile/device/device-services';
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
  network: FakeNetwork;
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
    backgroundFetch: { subscribe: () => () => undefined },
    sessionMutex: new Mutex(),
    MapView: null,
    openSettings: () => Promise.resolve(),
    openUrl: () => Promise.resolve(),
    clock: new FakeDeviceClock(referenceClock),
    network,
    deleteData() {
      sqlDriver.closeConnections();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
