import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { chooseFile, chooseOption, pressButton } from './steps';

/** Starts on the first step of the import. */
export async function chooseImportFile(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  await chooseFile(page, 'Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function mapColumn(
  page: Page,
  fieldLabel: string,
  header: string,
): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}`));
  await chooseOption(page, new RegExp(`^${header}`));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Returns the content of the file that the button saves. */
export async function saveFile(
  page: Page,
  buttonName: string,
): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}
