import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Clock } from '@standfast/domain';
import type { DeviceServices } from '../../../src/mobile/device/device-services';
import { FakeDeviceClock } from './fake-clock';
import { FakeConnectivity } from './fake-connectivity';
import { createFakeFileStore, type FakeFileStore } from './fake-file-store';
import { FakeGeolocation } from './fake-geolocation';
import { createFakeImageResizer, FakeImagePicker } from './fake-images';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeSqlDriver, type FakeSqlDriver } from './fake-sql-driver';
import { createFakeStorage } from './fake-storage';

/** `DeviceServices` for Vitest and Jest. It imports neither a test runner nor the backend. */
export interface FakeDevice extends DeviceServices {
  clock: FakeDeviceClock;
  connectivity: FakeConnectivity;
  sqlDriver: FakeSqlDriver;
  documentFiles: FakeFileStore;
  cacheFiles: FakeFileStore;
  geolocation: FakeGeolocation;
  imagePicker: FakeImagePicker;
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
    httpClient: network.httpClient,
    connectivity,
    sqlDriver,
    secureStorage: createFakeStorage(),
    settingsStorage: createFakeStorage(),
    documentFiles: createFakeFileStore(join(directory, 'documents')),
    cacheFiles: createFakeFileStore(join(directory, 'cache')),
    geolocation: new FakeGeolocation(),
    imagePicker: new FakeImagePicker(directory),
    imageResizer: createFakeImageResizer(directory),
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
