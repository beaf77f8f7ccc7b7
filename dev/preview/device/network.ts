import axios, {
  AxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Connectivity } from '../../../src/mobile/device/connectivity';
import { PREVIEW_API_PATH } from '../../addresses';
import type { DeviceSettingsStore } from './device-settings';

export function createHttpClient(settings: DeviceSettingsStore): AxiosInstance {
  const sendRequest = axios.getAdapter('xhr');

  function assertSignal(config: InternalAxiosRequestConfig): void {
    if (!settings.getState().hasSignal) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  return axios.create({
    baseURL: PREVIEW_API_PATH,
    async adapter(config) {
      assertSignal(config);
      const response = await sendRequest(config);
      // Signal lost in flight: the server has acted, but its response never arrives.
      assertSignal(config);
      return response;
    },
  });
}

/** The socket closes as soon as it is open and the phone has no signal. */
export function createWebSocket(
  settings: DeviceSettingsStore,
  path: string,
): WebSocket {
  const socket = new WebSocket(
    window.location.origin.replace(/^http/, 'ws') + PREVIEW_API_PATH + path,
  );

  function closeSocketIfOffline(): void {
    if (socket.readyState === socket.OPEN && !settings.getState().hasSignal) {
      socket.close();
    }
  }

  const unsubscribeFromSettings = settings.subscribe(closeSocketIfOffline);
  socket.addEventListener('open', closeSocketIfOffline);
  socket.addEventListener('close', unsubscribeFromSettings);
  return socket;
}

export function createConnectivity(
  settings: DeviceSettingsStore,
): Connectivity {
  function isConnected(): boolean {
    return settings.getState().hasSignal && navigator.onLine;
  }

  return {
    subscribe(listener) {
      let wasConnected = isConnected();
      listener(wasConnected);

      function notifyOnChange(): void {
        if (isConnected() !== wasConnected) {
          wasConnected = isConnected();
          listener(wasConnected);
        }
      }

      const unsubscribeFromSettings = settings.subscribe(notifyOnChange);
      window.addEventListener('online', notifyOnChange);
      window.addEventListener('offline', notifyOnChange);
      return () => {
        unsubscribeFromSettings();
        window.removeEventListener('online', notifyOnChange);
        window.removeEventListener('offline', notifyOnChange);
      };
    },
  };
}
