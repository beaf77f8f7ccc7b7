import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', '*.config.ts'];

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/tests/**', '@standfast/dev'],
  message: 'Production code must not import from dev/ or tests/.',
};
const BACKEND_CODE = {
  group: ['**/backend/**', '@standfast/backend', 'node:*'],
  message: 'This code runs on a phone; share code through @standfast/domain.',
};
const MOBILE_CODE = {
  group: ['**/mobile/**', '@standfast/mobile'],
  message: 'Share code through @standfast/domain.',
};
const REACT_CODE = {
  regex: '^react(-native)?$|/(screens|components|navigation|contexts|hooks)/',
  message: 'This layer is plain TypeScript and must not depend on React.',
};
const NATIVE_LIBRARIES = {
  group: [
    '**/device/native/**',
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-background-fetch',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
  ],
  message: 'Use DeviceServices; only device/native/ imports native libraries.',
};

function createLayerPattern(...directoryNames) {
  return {
    group: directoryNames.map(name => `**/${name}/**`),
    allowTypeImports: true,
    message:
      'Calls run one way: screen, hook, service, database; and route, service, model.',
  };
}

/** The last block that matches a file replaces the earlier ones, so each lists all its patterns. */
function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/build',
    '**/dist',
    'src/mobile/{android,ios,vendor}',
    'test-results',
  ]),
  eslint.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },

  restrictImports('src/domain/**', BACKEND_CODE, MOBILE_CODE, REACT_CODE),
  restrictImports('src/backend/**', MOBILE_CODE),
  restrictImports(
    'src/backend/routes/**',
    MOBILE_CODE,
    createLayerPattern('models', 'database'),
  ),
  restrictImports(
    'src/backend/services/**',
    MOBILE_CODE,
    createLayerPattern('routes', 'middleware'),
  ),
  restrictImports(
    'src/backend/{analysis,export,feed,import,models,notifications,tasks}/**',
    MOBILE_CODE,
    createLayerPattern('routes', 'middleware', 'services'),
  ),
  restrictImports('src/mobile/**/*.{ts,tsx}', BACKEND_CODE, NATIVE_LIBRARIES),
  restrictImports('src/mobile/{index.js,device/native/**}', BACKEND_CODE),
  restrictImports('src/mobile/scripts/**'),
  restrictImports(
    'src/mobile/{screens,components,navigation}/**',
    BACKEND_CODE,
    NATIVE_LIBRARIES,
    createLayerPattern('services', 'database'),
  ),
  restrictImports(
    'src/mobile/services/**',
    BACKEND_CODE,
    NATIVE_LIBRARIES,
    REACT_CODE,
  ),
  restrictImports(
    'src/mobile/database/**',
    BACKEND_CODE,
    NATIVE_LIBRARIES,
    REACT_CODE,
    createLayerPattern('services'),
  ),

  {
    files: [...TEST_FILES, '**/*.{js,cjs,mjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // A Vitest fixture's first parameter must be a destructuring pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // Metro, Babel and Jest load their configuration and mocks as CommonJS.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
