import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackgroundTask } from '../../../src/mobile/device/background-fetch';
import type { SystemNotification } from '../../../src/mobile/device/system-notifications';

/** What the app has handed to the simulated operating system. It lasts until the page unloads. */
export interface SystemActivity {
  /** Newest first. */
  banners: SystemNotification[];
  /** A press that the app has not yet received. */
  pressedNotificationId: string | null;
  backgroundTask: BackgroundTask | null;
  lastOpenedUrl: string | null;
}

export type SystemActivityStore = StoreApi<SystemActivity>;

export function createSystemActivityStore(): SystemActivityStore {
  return createStore<SystemActivity>(() => ({
    banners: [],
    pressedNotificationId: null,
    backgroundTask: null,
    lastOpenedUrl: null,
  }));
}
