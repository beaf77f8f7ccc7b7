import type { Page } from '@playwright/test';
import { fillRapidAssessment } from '../support/browser/assessment-steps';
import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getButton,
  getHeading,
  getTextbox,
  pressButton,
  resumeApp,
} from '../support/browser/steps';
import { backUpDatabase } from '../support/database/backup';
import { insertAsset, insertEvent } from '../support/records/core-records';

async function syncUntilRecordIsMissing(page: Page): Promise<void> {
  await resumeApp(page);
  await expect(getHeading(page, 'No longer available')).toBeVisible();
}

test.beforeEach(({ server }) => server.insertTestLogins());

test('an asset that a restore removed', async ({ server, openPhoneAs }) => {
  const { database } = server.dependencies;
  await insertEvent(database);
  const { page } = await openPhoneAs('coordinator');
  const restoreBackup = await backUpDatabase(database);
  const asset = await insertAsset(database);
  await resumeApp(page);
  await openAsset(page, asset.name);
  await fillRapidAssessment(page, 'Unsafe');
  await expect(getButton(page, 'Move pin')).toBeVisible();

  await restoreBackup();
  await resumeApp(page);
  await expect(getHeading(page, 'Asset no longer available')).toBeVisible();
  await captureScreen(page, 'missing-asset-draft');

  await pressButton(page, 'Close');
  await syncUntilRecordIsMissing(page);
  await captureScreen(page, 'missing-asset');
});

test('an event that a restore removed', async ({ server, openPhoneAs }) => {
  const { database } = server.dependencies;
  const { page } = await openPhoneAs('coordinator');
  const restoreBackup = await backUpDatabase(database);
  await insertEvent(database, { name: 'Cyclone Marcus' });
  await resumeApp(page);
  await pressButton(page, /^Events/);
  await pressButton(page, /^Cyclone Marcus/);
  await expect(getButton(page, 'Close event')).toBeVisible();

  await restoreBackup();
  await syncUntilRecordIsMissing(page);
  await captureScreen(page, 'missing-event');
});

test('a lesson that a restore removed', async ({ server, openPhoneAs }) => {
  const { database } = server.dependencies;
  await insertEvent(database);
  const { page } = await openPhoneAs('coordinator');
  const restoreBackup = await backUpDatabase(database);
  await pressButton(page, 'Analysis');
  await chooseOption(page, 'Lessons');
  await pressButton(page, 'Add lesson');
  await getTextbox(page, 'Lesson').fill('Order tarps early.');
  await chooseOption(page, 'Supplies');
  await pressButton(page, 'Save lesson');
  await pressButton(page, /^Order tarps early/);
  await expect(getButton(page, 'Save changes')).toBeVisible();

  await restoreBackup();
  await syncUntilRecordIsMissing(page);
  await captureScreen(page, 'missing-lesson');
});
