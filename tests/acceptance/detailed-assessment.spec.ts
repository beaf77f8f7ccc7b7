import type { Page } from '@playwright/test';
import { DEFAULT_PHONE_POSITION } from '../../dev/data/localities';
import {
  addElementDetails,
  chooseCondition,
  getElementSection,
  openAssessmentList,
  saveAssessment,
} from '../support/browser/assessment-steps';
import { openAsset } from '../support/browser/asset-steps';
import { expect, test } from '../support/browser/fixtures';
import { insertAssessment } from '../support/browser/records';
import {
  chooseOption,
  getButton,
  getHeading,
  getTextbox,
  getVisibleText,
  pressButton,
  pressFirstButton,
  pressSheetButton,
} from '../support/browser/steps';
import { insertAsset, insertEvent } from '../support/records/core-records';
import { listServerPhotos } from '../support/records/server-queries';

test('a detailed assessment drafted offline reaches the coordinator after a reload', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  await server.insertTestLogins();
  await insertEvent(database);
  const asset = await insertAsset(database, DEFAULT_PHONE_POSITION);
  const { page, setDeviceSettings } = await openPhoneAs('assessor');

  await setDeviceSettings({ hasSignal: false });
  await openAsset(page, asset.name);
  await pressButton(page, 'Detailed assessment');
  await chooseCondition(page, 'Roof', '4 · Poor');
  await addElementDetails(page, 'Roof', 'Sheets lifted.');
  await chooseOption(page, 'Restricted use');
  await chooseOption(page, '2 · Moderate');
  await getTextbox(page, 'Estimated repair cost').fill('12 500');
  await getTextbox(page, 'Action 1').fill('Tarp the roof');
  await pressButton(page, 'Close');
  await expect(getButton(page, 'Continue detailed draft')).toBeVisible();

  await page.goto('/');
  await pressButton(page, /Detailed assessment · /);
  await saveAssessment(page);
  await setDeviceSettings({ hasSignal: true });
  await expect.poll(() => listServerPhotos(database)).toHaveLength(1);

  const { page: coordinatorPage } = await openPhoneAs('coordinator');
  await pressButton(coordinatorPage, /^Recommendations to review/);
  await pressButton(coordinatorPage, /\$12,500 estimated/);
  const roof = getElementSection(coordinatorPage, 'Roof');
  await expect(roof).toContainText(/4 · Poor.*Sheets lifted\./);
  await expect(getButton(roof, 'Photo 1 of 1')).toBeVisible();
});

test('a recommended action becomes a draft task', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const { assessor } = await server.insertTestLogins();
  const event = await insertEvent(database);
  const asset = await insertAsset(database);
  await insertAssessment(server, assessor, {
    assetId: asset.id,
    eventId: event.id,
    type: 'detailed',
    recommendedActions: ['Tarp the roof'],
  });
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, /^Recommendations to review/);
  await pressButton(page, new RegExp(asset.name));

  await pressButton(page, 'Create task: Tarp the roof');

  await expect(getButton(page, /^Tarp the roof.*Draft.*T-0001/)).toBeVisible();
});

test.describe('a red assessment that follows a green one', () => {
  test.beforeEach(async ({ server }) => {
    const { database } = server.dependencies;
    const { assessor } = await server.insertTestLogins();
    const event = await insertEvent(database, { name: 'Cyclone Marcus' });
    const asset = await insertAsset(database);
    const target = { assetId: asset.id, eventId: event.id };
    await insertAssessment(server, assessor, { ...target, rating: 'green' });
    await insertAssessment(server, assessor, { ...target, rating: 'red' });
  });

  async function openVoidForm(page: Page): Promise<void> {
    await openAssessmentList(page, 'Cyclone Marcus');
    await pressFirstButton(page, /^More actions for/);
    await pressSheetButton(page, /^Void assessment/);
  }

  test('marks the green one in the list as now unsafe', async ({
    openPhoneAs,
  }) => {
    const { page } = await openPhoneAs('coordinator');

    await openAssessmentList(page, 'Cyclone Marcus');

    await expect(
      getButton(page, /Now: Unsafe.*Had rated it Safe to use/),
    ).toBeVisible();
  });

  test('warns of the safer rating before it is voided', async ({
    openPhoneAs,
  }) => {
    const { page } = await openPhoneAs('coordinator');

    await openVoidForm(page);

    await expect(
      getVisibleText(page, 'This asset will look safer'),
    ).toBeVisible();
    await expect(getHeading(page, 'Safe to use')).toBeVisible();
  });

  test('no longer counts once it is voided', async ({
    server,
    openPhoneAs,
  }) => {
    const { page } = await openPhoneAs('coordinator');
    await openVoidForm(page);

    await getTextbox(page, 'Why is it being voided?').fill('Wrong building');
    await pressButton(page, 'Void assessment');
    await pressSheetButton(page, 'Void and change rating');

    await expect(
      getVisibleText(page, 'Voided by Dana Reid: Wrong building'),
    ).toBeVisible();
    await expect(
      getVisibleText(page, 'Cyclone Marcus · 1 assessment · 1 voided'),
    ).toBeVisible();
    expect(
      await server.dependencies.database
        .selectFrom('assets')
        .select('latestRating')
        .execute(),
    ).toEqual([{ latestRating: 'green' }]);
  });
});
