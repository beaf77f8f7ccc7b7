const { cleanupAsync } = require('@testing-library/react-native/pure');
const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} = require('react-native-reanimated');

setUpTests();

// The library's own cleanup yields to timers before it unmounts, which causes `act` warnings.
afterEach(cleanupAsync);

// @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks, which warn on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and a sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: require('react-native').ScrollView,
}));
