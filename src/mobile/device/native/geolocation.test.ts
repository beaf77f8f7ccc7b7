import NativeGeolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { createGeolocation } from './geolocation';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));

const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2 };
const WATCH_ID = 1000;

const watchPosition = jest.mocked(NativeGeolocation.watchPosition);

/** Returns after the permission check, with the request still pending. */
async function startRequest(geolocation = createGeolocation()) {
  const result = geolocation.requestFix();
  await jest.advanceTimersByTimeAsync(0);
  return { result };
}

function emitFix({ accuracy, ageMs = 0 }) {
  const [onFix] = watchPosition.mock.lastCall;
  onFix({
    coords: { latitude: -12.46, longitude: 130.84, accuracy },
    timestamp: Date.now() - ageMs,
  });
}

function emitError(code: number) {
  const [, onError] = watchPosition.mock.lastCall;
  onError({ code, ...ERROR_CODES });
}

function buildLocatedResult(accuracyMetres: number) {
  return {
    status: 'located',
    fix: { lat: -12.46, lng: 130.84, accuracyMetres },
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  watchPosition.mockReturnValue(WATCH_ID);
});

afterEach(() => {
  jest.useRealTimers();
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest
      .mocked(checkMultiple)
      .mockResolvedValue({ [LOCATION_WHEN_IN_USE]: 'granted' });
  });

  it('returns the first accurate fix', async () => {
    const { result } = await startRequest();

    emitFix({ accuracy: 8 });

    expect(await result).toEqual(buildLocatedResult(8));
  });

  it('stops the watch after a result', async () => {
    await startRequest();

    emitFix({ accuracy: 8 });

    expect(NativeGeolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  });

  it('ignores a fix from before the request', async () => {
    const { result } = await startRequest();

    emitFix({ accuracy: 5, ageMs: 60_000 });
    emitFix({ accuracy: 20 });

    expect(await result).toEqual(buildLocatedResult(20));
  });

  it('ignores a fix with a negative accuracy', async () => {
    const { result } = await startRequest();

    emitFix({ accuracy: -1 });
    emitFix({ accuracy: 20 });

    expect(await result).toEqual(buildLocatedResult(20));
  });

  it('returns the best coarse fix 5 s after the first', async () => {
    const { result } = await startRequest();

    emitFix({ accuracy: 1400 });
    emitFix({ accuracy: 120 });
    emitFix({ accuracy: 300 });
    jest.advanceTimersByTime(5_000);

    expect(await result).toEqual(buildLocatedResult(120));
  });

  it('accepts a first fix after 89 s', async () => {
    const { result } = await startRequest();

    jest.advanceTimersByTime(89_000);
    emitFix({ accuracy: 8 });

    expect(await result).toEqual(buildLocatedResult(8));
  });

  it('returns unavailable after 90 s without a fix', async () => {
    const { result } = await startRequest();

    jest.advanceTimersByTime(90_000);

    expect(await result).toEqual({ status: 'unavailable' });
  });

  it('continues after a transient error', async () => {
    const { result } = await startRequest();

    emitError(ERROR_CODES.POSITION_UNAVAILABLE);
    emitFix({ accuracy: 8 });

    expect(await result).toEqual(buildLocatedResult(8));
  });

  it('returns denied when permission is revoked during the watch', async () => {
    const { result } = await startRequest();

    emitError(ERROR_CODES.PERMISSION_DENIED);

    expect(await result).toEqual({ status: 'denied' });
  });

  it('shares one watch between concurrent requests', async () => {
    const geolocation = createGeolocation();
    await startRequest(geolocation);
    const { result } = await startRequest(geolocation);

    emitFix({ accuracy: 8 });

    expect(await result).toEqual(buildLocatedResult(8));
    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('does not reuse the fix of a completed request', async () => {
    const geolocation = createGeolocation();
    const firstRequest = await startRequest(geolocation);
    emitFix({ accuracy: 8 });
    await firstRequest.result;

    const secondRequest = await startRequest(geolocation);
    emitFix({ accuracy: 20 });

    expect(await secondRequest.result).toEqual(buildLocatedResult(20));
  });

  it('returns unavailable when the permission check fails', async () => {
    jest.mocked(checkMultiple).mockRejectedValue(new Error('No handler'));

    expect(await createGeolocation().requestFix()).toEqual({
      status: 'unavailable',
    });
  });

  describe('without permission', () => {
    beforeEach(() => {
      jest
        .mocked(checkMultiple)
        .mockResolvedValue({ [LOCATION_WHEN_IN_USE]: 'denied' });
    });

    it.each(['denied', 'blocked'])(
      'returns denied when the request is %s',
      async status => {
        jest
          .mocked(requestMultiple)
          .mockResolvedValue({ [LOCATION_WHEN_IN_USE]: status });

        expect(await createGeolocation().requestFix()).toEqual({
          status: 'denied',
        });
      },
    );

    it('checks the permission without a prompt', async () => {
      expect(await createGeolocation().isPermissionGranted()).toBe(false);
      expect(requestMultiple).not.toHaveBeenCalled();
    });
  });
});

describe('on Android', () => {
  function buildStatuses({ fine, coarse }) {
    return { [ACCESS_FINE_LOCATION]: fine, [ACCESS_COARSE_LOCATION]: coarse };
  }

  function getWatchOptions() {
    const [, , options] = watchPosition.mock.lastCall;
    return options;
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(checkMultiple)
      .mockResolvedValue(buildStatuses({ fine: 'denied', coarse: 'denied' }));
    jest
      .mocked(requestMultiple)
      .mockResolvedValue(buildStatuses({ fine: 'granted', coarse: 'granted' }));
  });

  it('requests the fine and coarse permissions together', async () => {
    await startRequest();

    expect(requestMultiple).toHaveBeenCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });

  it('uses the high-accuracy provider with precise access', async () => {
    await startRequest();

    expect(getWatchOptions().enableHighAccuracy).toBe(true);
  });

  it("accepts a fix when the phone's clock is ahead of satellite time", async () => {
    const { result } = await startRequest();

    emitFix({ accuracy: 8, ageMs: 3_600_000 });

    expect(await result).toEqual(buildLocatedResult(8));
  });

  it('returns unavailable without waiting when location services are off', async () => {
    const { result } = await startRequest();

    emitError(ERROR_CODES.POSITION_UNAVAILABLE);

    expect(await result).toEqual({ status: 'unavailable' });
  });

  describe('with approximate access', () => {
    beforeEach(() => {
      jest
        .mocked(checkMultiple)
        .mockResolvedValue(
          buildStatuses({ fine: 'denied', coarse: 'granted' }),
        );
    });

    it('reports the permission as granted', async () => {
      expect(await createGeolocation().isPermissionGranted()).toBe(true);
    });

    it('does not prompt again', async () => {
      await startRequest();

      expect(requestMultiple).not.toHaveBeenCalled();
    });

    it('uses the low-accuracy provider', async () => {
      await startRequest();

      expect(getWatchOptions().enableHighAccuracy).toBe(false);
    });
  });
});
