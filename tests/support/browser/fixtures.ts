import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
} from '@playwright/test';
import { createPhone, type Phone } from './phone';
import { createPreviewServer, type PreviewServer } from './preview-server';

interface Fixtures {
  /** Where global-setup.ts built the preview. */
  buildDirectory: string | undefined;
  /** The real backend on an empty database of this test. */
  server: PreviewServer;
  /** Each call opens the app on another phone, with its own storage. */
  openPhone: (options?: BrowserContextOptions) => Promise<Phone>;
}

function isUnexpectedMessage(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    // Chromium logs this line for every failed request, also one that the app handles.
    !message.text().startsWith('Failed to load resource')
  );
}

export const test = baseTest.extend<Fixtures>({
  buildDirectory: process.env.PREVIEW_BUILD_DIRECTORY,

  server: async ({ buildDirectory }, use) => {
    if (buildDirectory === undefined) {
      throw new Error(
        'PREVIEW_BUILD_DIRECTORY is unset: global-setup.ts has not run',
      );
    }
    const server = await createPreviewServer(buildDirectory);
    await use(server);
    await server.close();
  },

  openPhone: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const browserErrors: string[] = [];

    await use(async options => {
      const context = await browser.newContext({
        baseURL: server.previewUrl,
        ...options,
      });
      contexts.push(context);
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
});

export { expect, type Phone, type PreviewServer };
