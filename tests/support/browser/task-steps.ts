import { expect, type Locator, type Page } from '@playwright/test';
import { getHeading, getTextbox, openTab } from './steps';

/** `searchText` is the task's code or part of its title. */
export async function openTask(page: Page, searchText: string): Promise<void> {
  await openTab(page, 'Tasks');
  await getTextbox(page, 'Search by task, asset or ID').fill(searchText);
  await page.getByRole('button', { name: searchText }).first().click();
  await expect(getHeading(page, 'The job')).toBeVisible();
}

/** The status timeline on Task detail, when `status` is its current step. */
export function getStatusStep(page: Page, status: string): Locator {
  return page.getByRole('img', { name: `${status} · step` });
}
