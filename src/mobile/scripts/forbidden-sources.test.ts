import { findForbiddenSources } from './forbidden-sources';

const WORKSPACE_DIRECTORY = '/projects/dev/standfast';

it.each([
  'dev/test-logins.ts',
  'tests/support/fake-clock.ts',
  'node_modules/react-native-web/dist/index.js',
  'src/mobile/node_modules/react-native-web/dist/index.js',
])('reports %s', path => {
  expect(
    findForbiddenSources(
      [`${WORKSPACE_DIRECTORY}/${path}`],
      WORKSPACE_DIRECTORY,
    ),
  ).toEqual([path]);
});

it.each([
  'src/mobile/device/native/sql-driver.ts',
  'node_modules/react-native/index.js',
  'node_modules/library/dev/index.js',
])('allows %s', path => {
  expect(
    findForbiddenSources(
      [`${WORKSPACE_DIRECTORY}/${path}`],
      WORKSPACE_DIRECTORY,
    ),
  ).toEqual([]);
});
