import type { Page } from '@playwright/test';

/** Sheets, maps and scrolling animate in JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 700;

export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${page.viewportSize()?.width}/${name}.png`,
  });
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 10_000);
}
