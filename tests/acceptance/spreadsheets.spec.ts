import { expect, test } from '../support/browser/fixtures';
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
} from '../support/browser/steps';
import { insertAsset } from '../support/records/core-records';

const REGISTER = [
  'Remote clinics, March 2025',
  'ID;Known as;Lat;Long',
  '1;Wurrumiyanga Clinic;-11,7625;130,6301',
  '2;Milikapiti Clinic;130,6753;-11,4231',
].join('\r\n');

test('an import saves the valid rows with the chosen columns and defaults', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('coordinator');

  await pressButton(page, /^Import assets/);
  await chooseImportFile(page, 'clinics.csv', REGISTER);
  await mapColumn(page, 'Name', 'Known as');
  await page
    .getByRole('combobox', { name: 'Default category' })
    .selectOption('Clinic');
  await pressButton(page, 'Preview import');
  await expect(getHeading(page, 'Coordinates swapped · 1')).toBeVisible();
  await expect(getVisibleText(page, 'Row 4')).toBeVisible();

  await pressButton(page, 'Back');
  await chooseOption(page, 'Critical');
  await pressButton(page, 'Preview import');
  await pressButton(page, 'Import 1 asset');
  await pressButton(page, 'View assets');
  await expect(getButton(page, /Wurrumiyanga Clinic/)).toBeVisible();
  expect(
    await server.dependencies.database
      .selectFrom('assets')
      .selectAll()
      .execute(),
  ).toMatchObject([
    {
      name: 'Wurrumiyanga Clinic',
      category: 'clinic',
      criticality: 'critical',
      lat: -11.7625,
      lng: 130.6301,
      registerName: 'clinics.csv',
      externalId: '1',
    },
  ]);
});

test('an export saves the assets as a CSV file', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertTestLogins();
  await insertAsset(server.dependencies.database, {
    name: 'Wurrumiyanga Clinic',
    category: 'clinic',
    criticality: 'critical',
  });
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, /^Export/);

  const csvText = await saveFile(page, 'Save CSV file');

  expect(csvText).toContain('A-0001,Wurrumiyanga Clinic,Clinic,Critical,');
});
