import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS, findChromium } from './tests/support/browser/chromium';
import { WORKER_COUNT } from './tests/support/worker-count';

export default defineConfig({
  globalSetup: './tests/support/browser/global-setup.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: WORKER_COUNT,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_ARGS,
    },
  },
  projects: [
    {
      name: 'acceptance',
      testDir: 'tests/acceptance',
      // An animated sheet takes 2 s to open and close.
      use: { reducedMotion: 'reduce' },
    },
    {
      name: 'screenshots-390',
      testDir: 'tests/screenshots',
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-320',
      testDir: 'tests/screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 693 } },
    },
  ],
});
