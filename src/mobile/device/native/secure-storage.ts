import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../key-value-storage';

/**
 * True when the Android Keystore no longer has the key that encrypted a value. The
 * library's error code is the same as for a transient failure; only the message differs.
 */
function isPermanentDecryptionError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.message.includes('Authentication tag verification failed')
  );
}

/** Stores each key as one service of the iOS Keychain or the Android Keystore. */
export function createSecureStorage(): KeyValueStorage {
  return {
    async getItem(key) {
      try {
        const credentials = await getGenericPassword({ service: key });
        return credentials === false ? null : credentials.password;
      } catch (error) {
        // A rejection at every launch would block sign-in, and with it the user's unsent work.
        if (isPermanentDecryptionError(error)) {
          return null;
        }
        throw error;
      }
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
