import type { Page } from '@playwright/test';

/** Simulates a return to the app, which starts a sync and reloads every query. */
export async function resumeApp(page: Page): Promise<void> {
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}
