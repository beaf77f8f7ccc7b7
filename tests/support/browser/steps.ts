import { expect, type Locator, type Page } from '@playwright/test';
import { renderJpeg } from '../../../dev/seed/illustrations/renderer';

export function getButton(
  page: Page | Locator,
  name: string | RegExp,
): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the inactive tabs and covered screens, which stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await getButton(page, name).click();
}

export async function pressFirstButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await getButton(page, name).first().click();
}

/** A sheet mounts below the screen, where Playwright could press a control that no user can reach. */
async function waitUntilSheetOpens(sheet: Locator): Promise<void> {
  await expect(sheet).toBeInViewport();
}

export async function pressSheetButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const sheet = page.getByRole('dialog').last();
  const button = getButton(sheet, name);
  const element = await button.elementHandle();
  await waitUntilSheetOpens(sheet);
  await button.click();
  await element?.waitForElementState('hidden');
}

export async function chooseOption(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const options = { name, exact: true };
  const control = page
    .getByRole('radio', options)
    .or(page.getByRole('checkbox', options));
  const sheet = page.getByRole('dialog').filter({ has: control });
  await control.waitFor();
  if (await sheet.isVisible()) {
    await waitUntilSheetOpens(sheet);
  }
  await control.click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Presses the button that opens a file dialog, and picks `file` in it. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

export async function addPhoto(
  page: Page,
  buttonName: string,
  image?: Buffer,
): Promise<void> {
  await chooseFile(page, buttonName, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer:
      image ?? (await renderJpeg({ sceneName: 'liftedRoof', framing: 'wide' })),
  });
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 10_000);
}

/** Simulates a return to the app, which starts a sync and reloads every query. */
export async function resumeApp(page: Page): Promise<void> {
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}
