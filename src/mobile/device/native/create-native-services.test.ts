import { Linking, Platform } from 'react-native';
import { createNativeServices } from './create-native-services';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  exists: async () => true,
}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => ({}));

beforeEach(() => {
  delete process.env.STANDFAST_API_URL;
  delete process.env.GOOGLE_MAPS_API_KEY;
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('httpClient', () => {
  it('uses STANDFAST_API_URL', () => {
    process.env.STANDFAST_API_URL = 'https://standfast.example.org';

    expect(createNativeServices().httpClient.defaults.baseURL).toBe(
      'https://standfast.example.org',
    );
  });

  it('defaults to the development API in a debug build', () => {
    expect(createNativeServices().httpClient.defaults.baseURL).toBe(
      'http://localhost:4000',
    );
  });

  it('has no default in a release build', () => {
    jest.replaceProperty(globalThis, '__DEV__', false);

    expect(createNativeServices).toThrow('STANDFAST_API_URL');
  });
});

describe('MapView', () => {
  it.each([
    { platform: 'android', apiKey: '', isAvailable: false },
    { platform: 'android', apiKey: 'maps-key', isAvailable: true },
    { platform: 'ios', apiKey: '', isAvailable: true },
  ])(
    'on $platform with the key "$apiKey", availability is $isAvailable',
    ({ platform, apiKey, isAvailable }) => {
      jest.replaceProperty(Platform, 'OS', platform);
      process.env.GOOGLE_MAPS_API_KEY = apiKey;

      expect(createNativeServices().MapView !== null).toBe(isAvailable);
    },
  );
});

it.each([
  ['documentFiles', 'file:///documents/a.jpg'],
  ['cacheFiles', 'file:///caches/a.jpg'],
])('resolves a path in %s to %s', async (storeName, expectedUri) => {
  expect(await createNativeServices()[storeName].findFileUri('a.jpg')).toBe(
    expectedUri,
  );
});

it('reads a stored setting', async () => {
  const { settingsStorage } = createNativeServices();

  await settingsStorage.setItem('eventId', 'event-1');

  expect(await settingsStorage.getItem('eventId')).toBe('event-1');
});

it('opens the system settings', async () => {
  await createNativeServices().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('openUrl', () => {
  it('passes the URL to the system', async () => {
    await createNativeServices().openUrl('tel:0491570156');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:0491570156');
  });

  it('rejects when no app handles the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

    await expect(createNativeServices().openUrl('sms:1')).rejects.toThrow(
      'No handler',
    );
  });
});

it.each([
  ['https://standfast.example.org', 'wss://standfast.example.org/push'],
  ['https://example.org/api/', 'wss://example.org/api/push'],
  ['http://localhost:4000', 'ws://localhost:4000/push'],
])('with the API at %s, opens the socket at %s', (apiUrl, expectedUrl) => {
  process.env.STANDFAST_API_URL = apiUrl;
  globalThis.WebSocket = jest.fn();

  createNativeServices().createWebSocket('/push');

  expect(WebSocket).toHaveBeenCalledWith(expectedUrl);
});
