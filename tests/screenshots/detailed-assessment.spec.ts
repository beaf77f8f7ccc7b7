import type { Locator } from '@playwright/test';
import { DEFAULT_PHONE_POSITION } from '../../dev/data/localities';
import {
  addElementDetails,
  chooseCondition,
  getElementSection,
  openAssessmentList,
} from '../support/browser/assessment-steps';
import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import { LONG_NAMES } from '../support/browser/long-names';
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
  scrollToEnd,
} from '../support/browser/steps';
import { insertAsset, insertEvent } from '../support/records/core-records';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

test('detailed form', async ({ server, openPhoneAs }) => {
  const { database } = server.dependencies;
  await server.insertTestLogins();
  await insertEvent(database);
  await insertAsset(database, {
    name: LONG_NAMES.asset,
    ...DEFAULT_PHONE_POSITION,
  });
  const { page } = await openPhoneAs('coordinator');
  await openAsset(page, LONG_NAMES.asset);
  await captureScreen(page, 'asset-detail-assessment-actions');

  await pressButton(page, 'Detailed assessment');
  await chooseCondition(page, 'Structure', '2 · Good');
  await captureScreen(page, 'detailed-form');

  await addElementDetails(page, 'Roof', 'Sheets lifted at the eastern end.');
  await chooseOption(page, 'Unsafe');
  await chooseOption(page, '3 · Severe');
  await chooseOption(page, 'Live wires');
  await scrollToTop(getHeading(page, 'Overall'));
  await captureScreen(page, 'detailed-form-overall');

  await getTextbox(page, 'Estimated repair cost').fill('12,5');
  await getTextbox(page, 'Action 1').fill('Tarp the roof');
  await pressButton(page, 'Add another action');
  await getTextbox(page, 'Action 2').fill(
    'Replace the ceiling and insulation in the east wing',
  );
  await pressButton(page, 'Save assessment');
  await captureScreen(page, 'detailed-form-condition-error');

  await chooseCondition(page, 'Roof', '5 · Very poor');
  await pressButton(page, 'Save assessment');
  await captureScreen(page, 'detailed-form-cost-error');

  await getTextbox(page, 'Estimated repair cost').fill('$12,500.50');
  await pressButton(page, 'Move pin');
  await page.mouse.click(200, 280);
  await pressButton(page, 'Use this location');
  await scrollToEnd(page);
  await captureScreen(page, 'detailed-form-end');

  await pressButton(page, 'Close');
  await captureScreen(page, 'asset-detail-detailed-draft');
});

test.describe('a detailed red assessment', () => {
  test.beforeEach(async ({ server }) => {
    const { database } = server.dependencies;
    const { assessor } = await server.insertTestLogins();
    const event = await insertEvent(database, { name: 'Cyclone Marcus' });
    const asset = await insertAsset(database, { name: LONG_NAMES.asset });
    await insertAssessment(server, assessor, {
      assetId: asset.id,
      eventId: event.id,
      type: 'detailed',
      rating: 'red',
      damageLevel: 3,
      hazards: ['liveWires'],
      estCost: 12_500.5,
      recommendedActions: [
        'Tarp the roof',
        'Replace the ceiling and insulation in the east wing',
      ],
    });
  });

  test('recommendations', async ({ openPhoneAs }) => {
    const { page } = await openPhoneAs('coordinator');
    await pressButton(page, /^Recommendations to review/);
    await pressButton(page, 'Create task: Tarp the roof');
    await captureScreen(page, 'recommendations-task-created');

    await pressButton(page, 'Dismiss');
    await pressButton(page, 'Finish review');
    await captureScreen(page, 'recommendations-finish');

    await pressSheetButton(page, 'Finish review');
    await expect(getHeading(page, 'Nothing to review')).toBeVisible();
    await captureScreen(page, 'recommendations-empty');
  });

  test('void form', async ({ openPhoneAs }) => {
    const { page, setDeviceSettings } = await openPhoneAs('coordinator');
    await openAssessmentList(page, 'Cyclone Marcus');
    await pressButton(page, /^More actions for/);
    await captureScreen(page, 'assessment-list-menu');

    await pressSheetButton(page, /^Void assessment/);
    await captureScreen(page, 'void-form');

    await pressButton(page, 'Void assessment');
    await captureScreen(page, 'void-form-error');

    await getTextbox(page, 'Why is it being voided?').fill(
      'It is of the building next door.',
    );
    await setDeviceSettings({ hasSignal: false });
    await pressButton(page, 'Void assessment');
    await captureScreen(page, 'void-form-safer-rating');

    await pressSheetButton(page, 'Void and change rating');
    await expect(getVisibleText(page, 'Not saved')).toBeVisible();
    await captureScreen(page, 'void-form-offline');
  });
});

test('empty assessment list', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const event = await insertEvent(server.dependencies.database);
  const { page } = await openPhoneAs('coordinator');
  await openAssessmentList(page, event.name);
  await captureScreen(page, 'assessment-list-empty');
});

test('assessment list and read view', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, /^Recommendations to review/);
  await captureScreen(page, 'recommendations');

  await pressFirstButton(page, /estimated/);
  await captureScreen(page, 'detailed-view');

  await scrollToTop(getElementSection(page, 'Structure'));
  await captureScreen(page, 'detailed-view-elements');

  await scrollToEnd(page);
  await captureScreen(page, 'detailed-view-end');

  await pressButton(page, 'More actions');
  await pressSheetButton(page, /^Void assessment/);
  await captureScreen(page, 'void-form-same-rating');

  await page.goto('/');
  await pressButton(page, /^Analysis/);
  await pressFirstButton(page, /\d+ assessments$/);
  await captureScreen(page, 'assessment-list-date');

  await page.getByRole('checkbox', { checked: true }).click();
  await captureScreen(page, 'assessment-list');

  await pressButton(page, 'Type');
  await chooseOption(page, 'Detailed');
  await pressSheetButton(page, 'Done');
  await expect(getButton(page, /Voided by/)).toBeVisible();
  await captureScreen(page, 'assessment-list-detailed');

  await pressButton(page, /Voided by/);
  await captureScreen(page, 'detailed-view-voided');

  await pressButton(page, 'Back');
  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Rating');
  await chooseOption(page, 'Safe to use');
  await pressSheetButton(page, 'Done');
  await captureScreen(page, 'assessment-list-no-matches-offline');
});
