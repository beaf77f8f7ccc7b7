import { expect, type Page } from '@playwright/test';
import type { DisplayRating } from '@standfast/domain';
import { getButton, getHeading, getTextbox, openTab } from './steps';

const EXPECTED_PINS: Record<DisplayRating, { label: string; color: string }> = {
  unassessed: { label: 'Not assessed', color: 'rgb(100, 116, 139)' },
  green: { label: 'Safe to use', color: 'rgb(5, 150, 105)' },
  yellow: { label: 'Restricted use', color: 'rgb(245, 158, 11)' },
  red: { label: 'Unsafe', color: 'rgb(220, 38, 38)' },
};

export async function openAsset(page: Page, assetName: string): Promise<void> {
  await openTab(page, 'Assets');
  await getTextbox(page, 'Search by name or ID').fill(assetName);
  await page.getByRole('button', { name: assetName }).first().click();
  await expect(getHeading(page, assetName)).toBeVisible();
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
