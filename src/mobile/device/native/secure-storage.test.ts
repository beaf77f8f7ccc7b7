import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createSecureStorage } from './secure-storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
});

it('stores a value on this device only, readable after the first unlock', async () => {
  await createSecureStorage().setItem('credentials', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('credentials', 'token', {
    service: 'credentials',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the value was not stored', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(
    createSecureStorage().setItem('credentials', 'token'),
  ).rejects.toThrow('service "credentials"');
});

it('reads the password of the service named by the key', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({ password: 'token' });

  expect(await createSecureStorage().getItem('credentials')).toBe('token');
  expect(getGenericPassword).toHaveBeenCalledWith({ service: 'credentials' });
});

it('returns null for a missing key', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await createSecureStorage().getItem('credentials')).toBeNull();
});

it('returns null for a value that can never be decrypted', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(
      new Error('Decryption failed: Authentication tag verification failed.'),
    );

  expect(await createSecureStorage().getItem('credentials')).toBeNull();
});

it('does not report any other read error as a missing key', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('Keystore error'));

  await expect(createSecureStorage().getItem('credentials')).rejects.toThrow(
    'Keystore error',
  );
});

it('removes only the service named by the key', async () => {
  await createSecureStorage().removeItem('credentials');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'credentials' });
});
