import type { Page } from '@playwright/test';
import { getTextbox, pressButton } from './steps';

/** Starts on an admin's Home. */
export async function openUser(page: Page, displayName: string): Promise<void> {
  await pressButton(page, /^Users/);
  await getTextbox(page, 'Search name, email or firm').fill(displayName);
  await pressButton(page, new RegExp(`^${displayName}`));
}

export async function fillUserForm(
  page: Page,
  { displayName, email }: { displayName: string; email: string },
): Promise<void> {
  await getTextbox(page, 'Name').fill(displayName);
  await getTextbox(page, 'Email').fill(email);
}

export async function submitPasswordForm(
  page: Page,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  await getTextbox(page, 'Current password').fill(currentPassword);
  await getTextbox(page, 'New password').fill(newPassword);
  await pressButton(page, 'Change password');
}
