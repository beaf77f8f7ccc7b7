import { DEFAULT_PHONE_POSITION } from '../../dev/data/localities';
import {
  fillRapidAssessment,
  saveAssessment,
} from '../support/browser/assessment-steps';
import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { test } from '../support/browser/fixtures';
import { LONG_NAMES } from '../support/browser/long-names';
import { insertAssessment } from '../support/browser/records';
import {
  getButton,
  openTab,
  pressButton,
  pressSheetButton,
  scrollToEnd,
} from '../support/browser/steps';
import { openTask } from '../support/browser/task-steps';
import {
  insertAsset,
  insertEvent,
  insertTask,
} from '../support/records/core-records';

test.beforeEach(async ({ server }) => {
  const { database } = server.dependencies;
  const { assessor, coordinator, tradeStaff } = await server.insertTestLogins();
  const createdBy = coordinator.id;
  await database
    .updateTable('users')
    .set({ displayName: LONG_NAMES.user })
    .execute();
  await database
    .updateTable('contractors')
    .set({ name: LONG_NAMES.contractor })
    .execute();
  const { id: eventId } = await insertEvent(database, {
    name: LONG_NAMES.event,
    type: 'flood',
    createdBy,
  });
  const { id: assetId } = await insertAsset(database, {
    name: LONG_NAMES.asset,
    category: 'shelter',
    createdBy,
    ...DEFAULT_PHONE_POSITION,
  });
  await insertAssessment(server, assessor, { assetId, eventId });
  await insertTask(database, {
    title: LONG_NAMES.task,
    status: 'inProgress',
    contractorId: tradeStaff.contractorId,
    assigneeId: tradeStaff.id,
    assetId,
    eventId,
    createdBy,
  });
});

test('long names for a coordinator', async ({ openPhoneAs }) => {
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await captureScreen(page, 'long-names-home');

  await pressButton(page, /^Events/);
  await captureScreen(page, 'long-names-event-list');

  await pressButton(page, new RegExp(`^${LONG_NAMES.event}`));
  await captureScreen(page, 'long-names-event-detail');

  await pressButton(page, 'Close event');
  await captureScreen(page, 'long-names-event-close');

  await pressSheetButton(page, 'Cancel');
  await pressButton(page, /^Assessments/);
  await captureScreen(page, 'long-names-assessment-list');

  await pressButton(page, new RegExp(`^${LONG_NAMES.asset}`));
  await captureScreen(page, 'long-names-assessment-detail');

  await page.goto('/');
  await openTab(page, 'Assets');
  await captureScreen(page, 'long-names-asset-list');

  await openAsset(page, LONG_NAMES.asset);
  await captureScreen(page, 'long-names-asset-detail');

  await pressButton(page, 'New task');
  await captureScreen(page, 'long-names-task-form');

  await pressButton(page, 'Close');
  await setDeviceSettings({ hasSignal: false });
  await fillRapidAssessment(page, 'Unsafe');
  await captureScreen(page, 'long-names-rapid-form');

  await saveAssessment(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await captureScreen(page, 'long-names-profile');
});

test('long names for a contractor lead', async ({ openPhoneAs }) => {
  const { page } = await openPhoneAs('contractorLead');
  await captureScreen(page, 'long-names-home-lead');

  await openTab(page, 'Tasks');
  await captureScreen(page, 'long-names-task-list');

  await openTask(page, LONG_NAMES.task);
  await captureScreen(page, 'long-names-task-detail');

  await scrollToEnd(page);
  await captureScreen(page, 'long-names-task-detail-end');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'long-names-task-menu');

  await pressSheetButton(page, 'Assign to staff');
  await captureScreen(page, 'long-names-task-assign');
});

test('long names for an admin', async ({ openPhoneAs }) => {
  const { page } = await openPhoneAs('admin');
  await pressButton(page, /^Users/);
  await captureScreen(page, 'long-names-user-list');

  await getButton(page, /Trade staff/).click();
  await captureScreen(page, 'long-names-user-detail');
});
