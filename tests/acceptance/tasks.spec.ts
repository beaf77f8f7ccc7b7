import type { TaskStatus } from '@standfast/domain';
import { openAsset } from '../support/browser/asset-steps';
import { expect, test } from '../support/browser/fixtures';
import type { PreviewServer } from '../support/browser/preview-server';
import {
  addPhoto,
  chooseOption,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/browser/steps';
import { getStatusStep, openTask } from '../support/browser/task-steps';
import {
  insertAsset,
  insertContractor,
  insertTask,
} from '../support/records/core-records';

/** For a server that has one task. */
async function expectStoredStatus(
  { dependencies: { database } }: PreviewServer,
  expectedStatus: TaskStatus,
): Promise<void> {
  await expect
    .poll(() => database.selectFrom('tasks').select('status').execute())
    .toEqual([{ status: expectedStatus }]);
}

test('a lead is notified of a task that a coordinator creates and allocates', async ({
  server,
  openPhoneAs,
}) => {
  const users = await server.insertTestLogins();
  const asset = await insertAsset(server.dependencies.database);
  const lead = await openPhoneAs('contractorLead');
  const { page } = await openPhoneAs('coordinator');

  await openAsset(page, asset.name);
  await pressButton(page, 'New task');
  await getTextbox(page, 'Title').fill('Make roof safe');
  await pressButton(page, 'Create task');
  await pressButton(page, 'Allocate');
  await pressSheetButton(page, /^Top End Roofing/);

  await expect(getButton(lead.page, /^Allocated Make roof safe/)).toBeVisible();
  await expect(getButton(lead.page, 'Inbox, 1 unread')).toBeVisible();
  expect(server.pushGateway.sends).toMatchObject([
    { userIds: [users.contractorLead.id] },
  ]);
});

test('declining a task clears its firm and records the reason', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const { contractorLead } = await server.insertTestLogins();
  const task = await insertTask(database, {
    status: 'allocated',
    contractorId: contractorLead.contractorId,
  });
  const { page } = await openPhoneAs('contractorLead');

  await openTask(page, task.code);
  await pressButton(page, 'Decline');
  await getTextbox(page, 'Reason').fill('No crew available');
  await pressButton(page, 'Decline task');

  await expect
    .poll(() => database.selectFrom('tasks').selectAll().execute())
    .toMatchObject([{ status: 'declined', contractorId: null }]);
  expect(
    await database.selectFrom('taskUpdates').selectAll().execute(),
  ).toMatchObject([
    {
      kind: 'statusChange',
      toStatus: 'declined',
      text: 'No crew available',
      authorId: contractorLead.id,
    },
  ]);
  await expect(getVisibleText(page, 'Declined')).toBeVisible();
  await expect(getVisibleText(page, 'No crew available')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, 'No tasks match')).toBeVisible();
});

test('trade staff cannot complete a task until they add a photo', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const { tradeStaff } = await server.insertTestLogins();
  const task = await insertTask(database, {
    status: 'inProgress',
    contractorId: tradeStaff.contractorId,
    assigneeId: tradeStaff.id,
  });
  const { page } = await openPhoneAs('tradeStaff');
  await openTask(page, task.code);
  await pressButton(page, 'Mark complete');
  await expect(getButton(page, 'Camera')).toBeVisible();

  await pressButton(page, 'Mark complete');
  await expect(
    getVisibleText(page, 'Add a photo of the finished work first.'),
  ).toBeVisible();
  await expectStoredStatus(server, 'inProgress');

  await addPhoto(page, 'Camera');
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await pressButton(page, 'Mark complete');
  await expect(getStatusStep(page, 'Completed')).toBeVisible();
  await expectStoredStatus(server, 'completed');
});

test.describe('a completed task', () => {
  test.beforeEach(async ({ server }) => {
    await server.insertTestLogins();
    await insertTask(server.dependencies.database, { status: 'completed' });
  });

  test('shows as verified once a coordinator verifies it', async ({
    server,
    openPhoneAs,
  }) => {
    const { page } = await openPhoneAs('coordinator');
    await openTask(page, 'T-0001');

    await pressButton(page, 'Verify');

    await expect(getStatusStep(page, 'Verified')).toBeVisible();
    await expectStoredStatus(server, 'verified');
  });

  test('cannot be reopened without a comment', async ({
    server,
    openPhoneAs,
  }) => {
    const { page } = await openPhoneAs('coordinator');
    await openTask(page, 'T-0001');
    await pressButton(page, 'Reopen');

    await pressButton(page, 'Reopen task');
    await expect(
      getVisibleText(page, 'Say why, so the firm knows what to do.'),
    ).toBeVisible();
    await expectStoredStatus(server, 'completed');

    await getTextbox(page, 'What still needs doing?').fill(
      'The flashing is loose.',
    );
    await pressButton(page, 'Reopen task');
    await expect(getStatusStep(page, 'In progress')).toBeVisible();
  });
});

test('a firm’s task list has no task of another firm', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const { contractorLead } = await server.insertTestLogins();
  const otherFirm = await insertContractor(database, { name: 'Harbour Glass' });
  await insertTask(database, {
    title: 'Tarp the roof',
    status: 'allocated',
    contractorId: contractorLead.contractorId,
  });
  await insertTask(database, {
    title: 'Replace windows',
    status: 'allocated',
    contractorId: otherFirm.id,
  });
  const { page } = await openPhoneAs('contractorLead');

  await openTab(page, 'Tasks');

  await expect(getButton(page, /T-\d{4}/)).toHaveText([/Tarp the roof/]);
});

test('allocating two tasks at once sends the lead one notification', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertTestLogins();
  await insertTask(server.dependencies.database);
  await insertTask(server.dependencies.database);
  const { page } = await openPhoneAs('coordinator');
  await openTab(page, 'Tasks');
  await pressButton(page, 'Allocate tasks');

  await chooseOption(page, /T-0001/);
  await chooseOption(page, /T-0002/);
  await pressButton(page, 'Allocate 2 tasks');
  await pressSheetButton(page, /^Top End Roofing/);

  await expect(getVisibleText(page, 'Nothing to allocate')).toBeVisible();
  await expect.poll(() => server.pushGateway.sends).toHaveLength(1);
});
