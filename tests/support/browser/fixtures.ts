import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
} from '@playwright/test';
import type { Role } from '@standfast/domain';
import type { DeviceSettings } from '../../../dev/preview/device/device-settings';
import { TEST_LOGINS } from '../../../dev/test-logins';
import { createPhone, type Phone } from './phone';
import { createPreviewServer, type PreviewServer } from './preview-server';

interface Fixtures {
  /** An option: fixes the server's clock, and starts each phone's clock, at this time. */
  startTime: Date | null;
  /** The real backend on an empty database of this test. */
  server: PreviewServer;
  /** Each call opens the app on another phone, with its own storage. */
  openPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  /** Opens a phone and signs in with the role's test login, which must have been inserted. */
  openPhoneAs: (
    role: Role,
    settings?: Partial<DeviceSettings>,
  ) => Promise<Phone>;
}

const EXPECTED_MESSAGES = [
  // Chromium logs this for every failed request, also one that the app handles.
  /^Failed to load resource/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

function isUnexpectedMessage(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !EXPECTED_MESSAGES.some(pattern => pattern.test(message.text()))
  );
}

export const test = baseTest.extend<Fixtures>({
  startTime: [null, { option: true }],

  server: async ({ startTime }, use) => {
    const buildDirectory = process.env.PREVIEW_BUILD_DIRECTORY;
    if (buildDirectory === undefined) {
      throw new Error(
        'PREVIEW_BUILD_DIRECTORY is unset: global-setup.ts has not run',
      );
    }
    const server = await createPreviewServer(buildDirectory);
    if (startTime) {
      server.clock.setTime(startTime);
    }
    await use(server);
    await server.close();
  },

  openPhone: async ({ browser, server, startTime }, use) => {
    const contexts: BrowserContext[] = [];
    const browserErrors: string[] = [];

    await use(async options => {
      const context = await browser.newContext({
        baseURL: server.previewUrl,
        ...options,
      });
      contexts.push(context);
      if (startTime) {
        await context.clock.install({ time: startTime });
      }
      context.on('console', message => {
        if (isUnexpectedMessage(message)) {
          browserErrors.push(message.text());
        }
      });
      context.on('weberror', webError => {
        const { stack, message } = webError.error();
        browserErrors.push(stack || message);
      });
      return createPhone(context, server.previewUrl);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(browserErrors, 'console errors, warnings and page errors').toEqual(
      [],
    );
  },

  openPhoneAs: ({ openPhone }, use) =>
    use(async (role, settings = {}) => {
      const phone = await openPhone();
      await phone.setDeviceSettings(settings);
      await phone.signIn(TEST_LOGINS[role].email);
      await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeVisible();
      return phone;
    }),
});

export { expect };
