import type { KeyValueStorage } from '../../../src/mobile/device/key-value-storage';

/** `keyPrefix` separates the stores that share localStorage. */
export function createKeyValueStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(localStorage.getItem(keyPrefix + key)),
    setItem(key, value) {
      localStorage.setItem(keyPrefix + key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      localStorage.removeItem(keyPrefix + key);
      return Promise.resolve();
    },
  };
}
