import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Sheets, maps and scrolling animate in JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 700;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // The preview has no frames, for which the default mode opens a second page.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Saves an image of the screen, and fails the test if the screen violates WCAG 2.1 AA. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${page.viewportSize()?.width}/${name}.png`,
  });
  expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
}
