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
  openTab,
  pressButton,
} from '../support/browser/steps';

const REGISTER = [
  'Remote clinics, March 2025',
  'ID;Known as;Lat;Long',
  '1;Wurrumiyanga Clinic;-11,7625;130,6301',
  '2;Milikapiti Clinic;130,6753;-11,4231',
].join('\r\n');

test('a coordinator imports a register and exports it', async ({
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

  await openTab(page, 'Home');
  await pressButton(page, /^Export/);
  expect(await saveFile(page, 'Save CSV file')).toContain(
    'A-0001,Wurrumiyanga Clinic,Clinic,Critical,,-11.7625,130.6301,clinics.csv,1,',
  );
});
