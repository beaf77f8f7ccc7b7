import { expect, type Page } from '@playwright/test';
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

export const NEW_PASSWORD = 'a long new password';

export async function readInviteCode(page: Page): Promise<string> {
  const characters = page
    .getByRole('group', { name: /^Invite code/ })
    .getByText(/^\w$/);
  await expect(characters).toHaveCount(12);
  return (await characters.allTextContents()).join('');
}

export async function acceptInvite(page: Page, code: string): Promise<void> {
  await pressButton(page, 'I have an invite');
  await getTextbox(page, 'Invite code').fill(code);
  await getTextbox(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Accept and sign in');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
