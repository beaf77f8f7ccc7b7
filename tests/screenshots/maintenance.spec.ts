import { processDailyJobs } from '../../src/backend/jobs/daily-jobs';
import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { test } from '../support/browser/fixtures';
import { LONG_NAMES } from '../support/browser/long-names';
import {
  chooseOption,
  getTextbox,
  openTab,
  pressButton,
  pressSheetButton,
  scrollToEnd,
} from '../support/browser/steps';
import { openTask } from '../support/browser/task-steps';
import { insertAsset, insertContractor } from '../support/records/core-records';
import { insertSchedule } from '../support/records/maintenance-records';

test('schedule list and form', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('admin');
  await openAsset(page, 'Karama Health Clinic');
  await scrollToEnd(page);
  await captureScreen(page, 'maintenance-asset');

  await page.goto('/');
  await pressButton(page, /^Maintenance/);
  await captureScreen(page, 'maintenance-list');

  await chooseOption(page, 'Paused');
  await pressButton(page, /^Repaint/);
  await captureScreen(page, 'maintenance-form-paused');

  await pressButton(page, 'Close');
  await getTextbox(page, 'Search by title, asset or ID').fill('lighthouse');
  await captureScreen(page, 'maintenance-list-no-matches');

  await pressButton(page, 'New schedule');
  await getTextbox(page, 'Search by name or ID').fill('Parap Primary');
  await pressButton(page, /^Parap Primary School/);
  await getTextbox(page, 'Interval in months').fill('61');
  await getTextbox(page, 'Next due').fill('31/02/2031');
  await pressButton(page, 'Create schedule');
  await captureScreen(page, 'maintenance-form-errors');

  await getTextbox(page, 'Title').fill('Clear gutters');
  await chooseOption(page, 'Quarterly');
  await getTextbox(page, 'Next due').fill('15/07/2031');
  await pressButton(page, 'Choose from the calendar');
  await captureScreen(page, 'maintenance-form-calendar');

  await pressButton(page, 'Next month');
  await pressSheetButton(page, /31 August 2031/);
  await pressButton(page, /^Default contractor/);
  await captureScreen(page, 'maintenance-form-contractor');

  await chooseOption(page, /^Top End Roofing/);
  await captureScreen(page, 'maintenance-form');

  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Create schedule');
  await captureScreen(page, 'maintenance-form-offline');
});

test('a maintenance task for a lead', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('contractorLead');
  await pressButton(page, /^Inbox/);
  await captureScreen(page, 'maintenance-inbox');

  await pressButton(page, 'Back');
  await openTask(page, 'Clear gutters');
  await captureScreen(page, 'maintenance-task-offer');
});

test('no schedules', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page } = await openPhoneAs('admin');
  await pressButton(page, /^Maintenance/);
  await captureScreen(page, 'maintenance-list-empty');
});

test('schedules with a disabled firm or an archived asset', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  await server.insertTestLogins();
  const contractor = await insertContractor(database, {
    name: LONG_NAMES.contractor,
    active: false,
  });
  const asset = await insertAsset(database, {
    name: LONG_NAMES.asset,
  });
  await insertSchedule(database, {
    assetId: asset.id,
    contractorId: contractor.id,
    title: LONG_NAMES.task,
  });
  const archivedAsset = await insertAsset(database, { archived: true });
  await insertSchedule(database, { assetId: archivedAsset.id });
  await processDailyJobs(server.dependencies);
  const { page, setDeviceSettings } = await openPhoneAs('admin');
  await openTask(page, 'T-0001');
  await scrollToEnd(page);
  await captureScreen(page, 'maintenance-task-draft');

  await pressButton(page, 'Back');
  await captureScreen(page, 'maintenance-task-card');

  await setDeviceSettings({ hasSignal: false });
  await openTab(page, 'Home');
  await pressButton(page, /^Maintenance/);
  await captureScreen(page, 'maintenance-list-offline');

  await setDeviceSettings({ hasSignal: true });
  await pressButton(page, /^Clear gutters/);
  await captureScreen(page, 'maintenance-form-archived');

  await scrollToEnd(page);
  await captureScreen(page, 'maintenance-form-past-date');
});
