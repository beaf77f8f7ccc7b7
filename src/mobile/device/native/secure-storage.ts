import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../key-value-storage';

/** Stores each key as one service of the iOS Keychain or the Android Keystore. */
export function createSecureStorage(): KeyValueStorage {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials === false ? null : credentials.password;
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        // A sync that continues after the screen locks must be able to rotate tokens.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`setGenericPassword failed for service "${key}"`);
      }
    },

    async removeItem(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
