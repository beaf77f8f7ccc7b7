import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  addPhoto,
  chooseOption,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  pressFirstButton,
  pressSheetButton,
  scrollToEnd,
} from '../support/browser/steps';
import { openTask } from '../support/browser/task-steps';
import { insertTask } from '../support/records/core-records';

test('task list', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('coordinator');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'task-list');

  await pressButton(page, 'Allocate tasks');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'task-bulk-allocation');

  await pressButton(page, 'Allocate 2 tasks');
  await captureScreen(page, 'task-allocate');

  await page.goto('/');
  await openTab(page, 'Tasks');
  await pressButton(page, 'Open');
  await captureScreen(page, 'task-list-status-filter');

  await pressSheetButton(page, 'Done');
  await getTextbox(page, 'Search by task, asset or ID').fill('lighthouse');
  await captureScreen(page, 'task-list-no-matches');
});

test('no tasks', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'task-list-empty-coordinator');

  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Allocate tasks');
  await expect(getVisibleText(page, 'Nothing to allocate')).toBeVisible();
  await captureScreen(page, 'task-bulk-allocation-empty-offline');
});

test('task detail for a coordinator', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('coordinator');
  for (const status of [
    'Draft',
    'Declined',
    'Cancelled',
    'Verified',
    'Completed',
    'In progress',
  ]) {
    await page.goto('/');
    await openTab(page, 'Tasks');
    await pressButton(page, 'Open');
    await chooseOption(page, status);
    await pressSheetButton(page, 'Done');
    await pressFirstButton(page, new RegExp(`^${status} .*T-`));
    await captureScreen(
      page,
      `task-detail-${status.toLowerCase().replace(' ', '-')}`,
    );
  }
  await scrollToEnd(page);
  await captureScreen(page, 'task-detail-activity');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'task-detail-menu');

  await pressSheetButton(page, 'Recall from firm');
  await pressButton(page, 'Recall task');
  await captureScreen(page, 'task-recall-error');
});

test('task form', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('coordinator');
  await openTab(page, 'Tasks');
  await pressButton(page, 'New task');
  await captureScreen(page, 'task-form-asset-picker');

  await pressFirstButton(page, /Restricted use/);
  await chooseOption(page, /^Photo 1 of/);
  await pressButton(page, 'Create task');
  await captureScreen(page, 'task-form');
});

test('a lead’s offer', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('contractorLead');
  await pressFirstButton(page, /^Allocated/);
  await captureScreen(page, 'task-detail-offer');

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Assign to staff');
  await captureScreen(page, 'task-assign');

  await chooseOption(page, /^Sam Okafor/);
  await pressButton(page, 'Decline');
  await getTextbox(page, 'Reason').fill('Too busy');
  await pressButton(page, 'Decline task');
  await captureScreen(page, 'task-decline-error');

  await getTextbox(page, 'Reason').fill('No crew available');
  await pressButton(page, 'Decline task');
  await captureScreen(page, 'task-detail-declined-by-lead');
});

test('a job done offline', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('tradeStaff');
  await pressFirstButton(page, /^In progress/);
  await captureScreen(page, 'task-detail-staff');

  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Add progress');
  await getTextbox(page, 'What have you done so far?').fill(
    'Loose sheets are off. Tarp goes on after lunch.',
  );
  await addPhoto(page, 'Camera');
  await captureScreen(page, 'task-progress');

  await pressButton(page, 'Save progress');
  await pressButton(page, 'Mark complete');
  await captureScreen(page, 'task-complete');

  await pressButton(page, 'Mark complete');
  await getVisibleText(page, 'Loose sheets are off. Tarp goes on after lunch.')
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-detail-queued');

  await pressButton(page, 'Back');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'task-list-offline');

  await openTab(page, 'Profile');
  await captureScreen(page, 'task-queue');
});

test('a conflict, and a task that is no longer visible', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const { tradeStaff } = await server.insertTestLogins();
  const task = await insertTask(database, {
    status: 'accepted',
    contractorId: tradeStaff.contractorId,
    assigneeId: tradeStaff.id,
  });
  const { page, setDeviceSettings } = await openPhoneAs('tradeStaff');
  await setDeviceSettings({ hasSignal: false });
  await openTask(page, task.code);
  await pressButton(page, 'Start work');
  await database.updateTable('tasks').set({ assigneeId: null }).execute();
  await setDeviceSettings({ hasSignal: true });
  await expect(getVisibleText(page, 'No longer available')).toBeVisible();
  await captureScreen(page, 'task-detail-unavailable');

  await pressButton(page, 'Go back');
  await expect(getButton(page, 'Dismiss')).toBeHidden();
  await captureScreen(page, 'task-list-conflict');

  await pressButton(page, 'Got it');
  await pressButton(page, 'Clear filters');
  await captureScreen(page, 'task-list-empty');
});
