import type { Position } from '@standfast/domain';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_PHONE_POSITION } from '../../data/localities';

export type GpsQuality = 'good' | 'poor' | 'none';

/** The simulated conditions that the fake device services read. */
export interface DeviceSettings {
  hasSignal: boolean;
  gpsQuality: GpsQuality;
  position: Position;
  isLocationGranted: boolean;
  isCameraGranted: boolean;
  isNotificationGranted: boolean;
  /** False simulates a build without a maps key. A change takes effect at the next page load. */
  isMapAvailable: boolean;
}

export type DeviceSettingsStore = StoreApi<DeviceSettings>;

/** Browser tests dispatch this event on `window`, because the panel is hidden at phone width. */
export const UPDATE_SETTINGS_EVENT = 'update-device-settings';

declare global {
  interface WindowEventMap {
    [UPDATE_SETTINGS_EVENT]: CustomEvent<Partial<DeviceSettings>>;
  }
}

const DEFAULT_SETTINGS: DeviceSettings = {
  hasSignal: true,
  gpsQuality: 'good',
  position: DEFAULT_PHONE_POSITION,
  isLocationGranted: true,
  isCameraGranted: true,
  isNotificationGranted: true,
  isMapAvailable: true,
};

/** The store persists in localStorage. */
export function createDeviceSettingsStore(): DeviceSettingsStore {
  const store = createStore<DeviceSettings>()(
    persist(() => DEFAULT_SETTINGS, { name: 'preview:device-settings' }),
  );
  window.addEventListener(UPDATE_SETTINGS_EVENT, event => {
    store.setState(event.detail);
  });
  return store;
}
