import type { Connectivity } from '../../../src/mobile/device/connectivity';

type ConnectivityListener = (isConnected: boolean) => void;

export class FakeConnectivity implements Connectivity {
  isConnected = true;
  private readonly listeners = new Set<ConnectivityListener>();

  subscribe = (listener: ConnectivityListener): (() => void) => {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  };

  setConnected(isConnected: boolean): void {
    if (isConnected !== this.isConnected) {
      this.isConnected = isConnected;
      this.listeners.forEach(listener => listener(isConnected));
    }
  }
}
