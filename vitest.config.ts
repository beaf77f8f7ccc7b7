import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './tests/support/worker-count.ts';

export default defineConfig({
  test: {
    // Jest runs the tests that need React Native: see src/mobile/jest.config.js.
    include: [
      'src/{domain,backend}/**/*.test.ts',
      'src/mobile/{database,services}/**/*.test.ts',
      'tests/sync/**/*.test.ts',
      'dev/**/*.test.ts',
    ],
    globalSetup: 'tests/support/check-database-connection.ts',
    maxWorkers: WORKER_COUNT,
    // Isolation would import the backend again for each file. No module has mutable state.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    expect: { poll: { timeout: 8000 } },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
