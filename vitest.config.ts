import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest runs the tests that need React Native: see src/mobile/jest.config.js.
    include: [
      'src/{domain,backend}/**/*.test.ts',
      'src/mobile/{database,services}/**/*.test.ts',
      'tests/sync/**/*.test.ts',
      'dev/**/*.test.ts',
    ],
    globalSetup: 'tests/support/vitest-global-setup.ts',
    expect: { poll: { timeout: 8000 } },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
