/** Packages that publish ES modules, JSX or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@gorhom',
  '@kayahr',
  '@notifee',
  '@react-navigation',
  '@shopify',
  'jose',
  'kdbush',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    // The entry that Metro uses. Worklets in the CommonJS build capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  // The default leaves one core idle.
  maxWorkers: '100%',
  testMatch: ['**/*.test.{ts,tsx}'],
  // Vitest runs the tests of the layers that do not depend on React Native.
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/(database|services)/.*\\.test\\.ts$',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // React Native loads components lazily, so with a cold cache a test includes their transformation.
  testTimeout: 60_000,
};
