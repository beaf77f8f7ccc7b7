import { addEventListener, configure } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
});

it('disables reachability requests', () => {
  createConnectivity();

  const [{ reachabilityShouldRun }] = jest.mocked(configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])(
  'reports $expected when isConnected is $isConnected',
  ({ isConnected, expected }) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);
    const [emitState] = jest.mocked(addEventListener).mock.lastCall;

    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('returns the function that unsubscribes', () => {
  const unsubscribe = jest.fn();
  jest.mocked(addEventListener).mockReturnValue(unsubscribe);

  expect(createConnectivity().subscribe(jest.fn())).toBe(unsubscribe);
});
