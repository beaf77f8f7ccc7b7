import { expect, type Locator, type Page } from '@playwright/test';
import type { DisplayRating } from '@standfast/domain';
import { renderJpeg } from '../../../dev/seed/illustrations/renderer';

const EXPECTED_PINS: Record<DisplayRating, { label: string; color: string }> = {
  unassessed: { label: 'Not assessed', color: 'rgb(100, 116, 139)' },
  green: { label: 'Safe to use', color: 'rgb(5, 150, 105)' },
  yellow: { label: 'Restricted use', color: 'rgb(245, 158, 11)' },
  red: { label: 'Unsafe', color: 'rgb(220, 38, 38)' },
};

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

export async function openAsset(page: Page, assetName: string): Promise<void> {
  await openTab(page, 'Assets');
  await getTextbox(page, 'Search by name or ID').fill(assetName);
  await page.getByRole('button', { name: assetName }).first().click();
  await expect(getHeading(page, assetName)).toBeVisible();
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

/** Starts on Asset detail, and leaves the form open. */
export async function fillRapidAssessment(
  page: Page,
  rating: string,
  damageLevel = '2 · Moderate',
): Promise<void> {
  await pressButton(page, 'Rapid assessment');
  await chooseOption(page, rating);
  await chooseOption(page, damageLevel);
}

export async function saveAssessment(page: Page): Promise<void> {
  await expect(getButton(page, 'Move pin')).toBeVisible();
  await pressButton(page, 'Save assessment');
  await pressButton(page, 'Dismiss');
}

/** Waits for the asset's pin to have the label of `rating`, and checks its colour. */
export async function expectPin(
  page: Page,
  assetName: string,
  rating: DisplayRating,
): Promise<void> {
  const { label, color } = EXPECTED_PINS[rating];
  const pin = getButton(page, `${assetName}: ${label}`);
  await expect(pin.locator('> div > div')).toHaveCSS('background-color', color);
}
