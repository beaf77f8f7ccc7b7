import type { Page, Route } from '@playwright/test';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import { LONG_NAMES } from '../support/browser/long-names';
import {
  chooseImportFile,
  mapColumn,
  saveFile,
} from '../support/browser/spreadsheet-steps';
import {
  chooseOption,
  getButton,
  getHeading,
  getVisibleText,
  pressButton,
  pressSheetButton,
  scrollToEnd,
} from '../support/browser/steps';
import { insertAsset } from '../support/records/core-records';
import { createWorkbook } from '../support/workbooks';

const FILE_NAME = 'Top End public buildings 2025.xlsx';
const WORKBOOK = createWorkbook({
  Buildings: [
    ['Top End public buildings'],
    ['Asset no.', 'Building name', 'Lat', 'Long', 'Type', 'Criticality'],
    [1, 'Nightcliff Primary School', -12.383, 130.852, 'School', 'High'],
    [2, LONG_NAMES.asset, -12.327, 133.056, 'Shelter', 'Critical'],
    [3, 'Parap Pool', -12.431, 130.843, 'Leisure', ''],
    [4, 'Milikapiti Clinic', 130.675, -11.423, 'Clinic', 'Critical'],
    [5, LONG_NAMES.asset, -12.41, 130.88, 'Shelter', 'Medium'],
    [3, 'Parap Pool Kiosk', -12.432, 130.844, 'Other', ''],
    ...Array.from({ length: 1200 }, (_, index) => [
      100 + index,
      `Howard East Bore ${index + 1}`,
      -12.5 - index / 1000,
      131.1,
      'Water',
    ]),
  ],
  Notes: [['Updated each March']],
});

/** Holds the request that saves an import. Returns the function that releases it. */
async function holdImportRequest(page: Page): Promise<() => Promise<void>> {
  const heldRoutes: Route[] = [];
  await page.route(/dryRun=false/, route => heldRoutes.push(route));
  return async () => {
    await expect.poll(() => heldRoutes).toHaveLength(1);
    await heldRoutes[0].continue();
  };
}

test('import steps', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  await insertAsset(server.dependencies.database, {
    registerName: FILE_NAME,
    externalId: '1',
  });
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, /^Import assets/);
  await captureScreen(page, 'import-file');

  await chooseImportFile(page, FILE_NAME, WORKBOOK);
  await expect(getButton(page, 'Preview import')).toBeVisible();
  await captureScreen(page, 'import-columns');
  await scrollToEnd(page);
  await captureScreen(page, 'import-columns-end');
  await pressButton(page, 'Earlier registers');
  await captureScreen(page, 'import-columns-registers');
  await chooseOption(page, FILE_NAME);

  await pressButton(page, 'Preview import');
  await expect(getButton(page, 'Import 1,203 assets')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await chooseOption(page, /^New:/);
  await scrollToEnd(page);
  await captureScreen(page, 'import-preview-new');

  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Import 1,203 assets');
  await expect(getVisibleText(page, 'Import didn’t finish')).toBeVisible();
  await captureScreen(page, 'import-preview-offline');

  await setDeviceSettings({ hasSignal: true });
  const releaseImport = await holdImportRequest(page);
  await pressButton(page, 'Import 1,203 assets');
  await captureScreen(page, 'import-progress');
  await releaseImport();
  await expect(getHeading(page, 'Import finished')).toBeVisible();
  await captureScreen(page, 'import-result');

  await pressButton(page, 'Close');
  await pressButton(page, /^Import assets/);
  await chooseImportFile(page, FILE_NAME, WORKBOOK);
  await pressButton(page, 'Preview import');
  await chooseOption(page, /^Changed:/);
  await captureScreen(page, 'import-preview-unchanged');
});

test('import problems', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  await insertAsset(server.dependencies.database, {
    registerName: 'export.csv',
    externalId: '1',
  });
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, /^Import assets/);
  await saveFile(page, 'Save a template');
  await captureScreen(page, 'import-template-saved');
  await pressButton(page, 'Dismiss');

  await chooseImportFile(page, 'cafes.csv', Buffer.from('Café', 'latin1'));
  await expect(getVisibleText(page, /CSV UTF-8/)).toBeVisible();
  await captureScreen(page, 'import-problem-encoding');

  await chooseImportFile(
    page,
    'export.csv',
    'ID,Name,South,East\n1,Berrimah Depot,-12.43,130.92\n2,Winnellie Store,-12.43,130.88',
  );
  await pressButton(page, 'Preview import');
  await captureScreen(page, 'import-problem-columns');
  await pressButton(page, /^Latitude/);
  await captureScreen(page, 'import-problem-column-sheet');
  await chooseOption(page, /^East/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await mapColumn(page, 'Longitude', 'South');
  await pressButton(page, 'Preview import');
  await expect(getButton(page, 'Back to columns')).toBeVisible();
  await captureScreen(page, 'import-problem-all-skipped');

  await pressButton(page, 'Back to columns');
  await pressButton(page, 'Close');
  await captureScreen(page, 'import-problem-discard');
  await pressSheetButton(page, 'Keep editing');
  await mapColumn(page, 'Latitude', 'South');
  await mapColumn(page, 'Longitude', 'East');
  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Preview import');
  await captureScreen(page, 'import-problem-offline');

  await setDeviceSettings({ hasSignal: true });
  await pressButton(page, 'Preview import');
  await expect(getButton(page, 'Import 1 asset')).toBeVisible();
  await captureScreen(page, 'import-problem-conflicting-id');

  const releaseImport = await holdImportRequest(page);
  await pressButton(page, 'Import 1 asset');
  await pressButton(page, 'Close');
  await releaseImport();
  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
  await captureScreen(page, 'import-toast-after-leaving');
});

test('exports', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, /^Export/);
  await captureScreen(page, 'export-assets');

  await chooseOption(page, /^Tasks/);
  await pressButton(page, 'Status');
  await chooseOption(page, 'Verified');
  await captureScreen(page, 'export-filter');
  await pressSheetButton(page, 'Done');
  await saveFile(page, 'Save CSV file');
  await captureScreen(page, 'export-saved');

  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Clear filters');
  await pressButton(page, /^Event:/);
  await captureScreen(page, 'export-event');
  await page
    .getByRole('radio', { name: /Closed/ })
    .first()
    .click();
  await pressButton(page, 'Status');
  await chooseOption(page, 'Draft');
  await pressSheetButton(page, 'Done');
  await captureScreen(page, 'export-no-matches');

  await chooseOption(page, /^Assessments/);
  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Save CSV file');
  await captureScreen(page, 'export-offline');
});

test('exports without data', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, /^Export/);
  await captureScreen(page, 'export-empty');

  await chooseOption(page, /^Lessons/);
  await captureScreen(page, 'export-no-events');
});
