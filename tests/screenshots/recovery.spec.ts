import { DEFAULT_PHONE_POSITION } from '../../dev/data/localities';
import {
  fillRapidAssessment,
  saveAssessment,
} from '../support/browser/assessment-steps';
import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  addPhoto,
  chooseOption,
  getHeading,
  getVisibleText,
  openTab,
  pressButton,
  resumeApp,
} from '../support/browser/steps';
import { backUpDatabase } from '../support/database/backup';
import { insertAsset, insertEvent } from '../support/records/core-records';
import { getServerRating } from '../support/records/server-queries';

test('a render error', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  await insertAsset(server.dependencies.database);
  const { page } = await openPhoneAs('assessor');
  await page.evaluate(() => {
    // React reports every error that a boundary catches.
    console.error = () => undefined;
    Number.prototype.toLocaleString = () => {
      throw new Error('injected render error');
    };
  });

  await openTab(page, 'Map');

  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'render-error');
});

test('an assessment whose asset a restore removed', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const assetFields = {
    name: 'Nightcliff Community Hall',
    ...DEFAULT_PHONE_POSITION,
  };
  await server.insertTestLogins();
  await insertEvent(database);
  const { page } = await openPhoneAs('assessor');
  const restoreBackup = await backUpDatabase(database);
  await insertAsset(database, assetFields);
  await openTab(page, 'Profile');
  await pressButton(page, 'Sync now');
  await openAsset(page, assetFields.name);
  await fillRapidAssessment(page, 'Unsafe', '3 · Severe');
  await chooseOption(page, 'Live wires');
  await addPhoto(page, 'Camera');
  await saveAssessment(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, 'Nothing waiting to send')).toBeVisible();

  await restoreBackup();
  await pressButton(page, 'Sync now');
  await pressButton(page, /Rejected/);
  await captureScreen(page, 'profile-missing-asset');

  await pressButton(page, 'Move to another asset');
  await expect(getHeading(page, 'No asset nearby')).toBeVisible();
  await captureScreen(page, 'profile-missing-asset-none-nearby');

  const replacement = await insertAsset(database, assetFields);
  await insertAsset(database, {
    name: 'Nightcliff Foreshore Sewage Pump Station and Emergency Generator Building No. 12',
    category: 'water',
    lat: assetFields.lat + 0.002,
    lng: assetFields.lng,
  });
  await resumeApp(page);
  await chooseOption(page, /Community Hall/);
  await captureScreen(page, 'profile-missing-asset-move');

  await pressButton(page, 'Move and send');
  await expect
    .poll(() => getServerRating(database, replacement.id))
    .toBe('red');
});
