import { processDailyJobs } from '../../src/backend/jobs/daily-jobs';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getButton,
  getHeading,
  getTextbox,
  getVisibleText,
  pressButton,
} from '../support/browser/steps';
import { openTask } from '../support/browser/task-steps';
import { insertAsset, insertTask } from '../support/records/core-records';
import { insertSchedule } from '../support/records/maintenance-records';
import { getDarwinTime } from '../support/time';

test.use({ startTime: getDarwinTime('2025-08-20', '09:00') });

test('on 20 August, a schedule due on 31 August gets one task and advances to 28 February', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  await server.insertTestLogins();
  await insertAsset(database, { name: 'Malak Primary School' });
  const { page } = await openPhoneAs('admin');
  await pressButton(page, /^Maintenance/);
  await pressButton(page, 'New schedule');
  await pressButton(page, /^Malak Primary School/);
  await getTextbox(page, 'Title').fill('Clear gutters');
  await getTextbox(page, 'Interval in months').fill('6');
  await pressButton(page, 'Choose from the calendar');
  await pressButton(page, 'Sunday 31 August 2025');
  await pressButton(page, /^Default contractor/);
  await chooseOption(page, /^Top End Roofing/);
  await pressButton(page, 'Create schedule');
  await expect(getVisibleText(page, 'Next due 31 Aug 2025')).toBeVisible();

  const firstRun = await processDailyJobs(server.dependencies);
  const secondRun = await processDailyJobs(server.dependencies);

  expect(firstRun.createdTaskCount).toBe(1);
  expect(secondRun.createdTaskCount).toBe(0);
  expect(
    await database.selectFrom('tasks').select('dueDate').execute(),
  ).toEqual([{ dueDate: '2025-08-31' }]);
  await page.goto('/');
  await pressButton(page, /^Maintenance/);
  await expect(getVisibleText(page, 'Next due 28 Feb 2026')).toBeVisible();
  await pressButton(page, /^Current task T-0001/);
  await expect(getVisibleText(page, 'Scheduled maintenance')).toBeVisible();
  await expect(
    getVisibleText(page, 'Allocated automatically to Top End Roofing'),
  ).toBeVisible();
});

test.describe('before a leap year', () => {
  test.use({ startTime: getDarwinTime('2023-08-20', '09:00') });

  test('a schedule due on 31 August advances to 29 February', async ({
    server,
    openPhoneAs,
  }) => {
    await server.insertTestLogins();
    await insertSchedule(server.dependencies.database, {
      nextDue: '2023-08-31',
      intervalMonths: 6,
    });

    await processDailyJobs(server.dependencies);

    const { page } = await openPhoneAs('admin');
    await pressButton(page, /^Maintenance/);
    await expect(getVisibleText(page, 'Next due 29 Feb 2024')).toBeVisible();
  });
});

test('a paused schedule gets no task until it is resumed', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertTestLogins();
  await insertSchedule(server.dependencies.database);
  const { page } = await openPhoneAs('admin');
  await pressButton(page, /^Maintenance/);
  await pressButton(page, /^Clear gutters/);

  await pressButton(page, 'Pause');
  await expect(getButton(page, 'Resume')).toBeVisible();
  const pausedRun = await processDailyJobs(server.dependencies);
  await pressButton(page, 'Resume');
  await expect(getButton(page, 'Pause')).toBeVisible();
  const resumedRun = await processDailyJobs(server.dependencies);

  expect(pausedRun.createdTaskCount).toBe(0);
  expect(resumedRun.createdTaskCount).toBe(1);
});

test('a reminder opens the task that is still overdue after a day without signal', async ({
  server,
  openPhoneAs,
}) => {
  const { contractorLead } = await server.insertTestLogins();
  for (const title of ['Make roof safe', 'Replace gutters']) {
    await insertTask(server.dependencies.database, {
      title,
      status: 'allocated',
      contractorId: contractorLead.contractorId,
      dueDate: '2025-08-20',
    });
  }
  const { page, setDeviceSettings } = await openPhoneAs('contractorLead');
  await openTask(page, 'Make roof safe');
  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Decline');
  await getTextbox(page, 'Reason').fill('No crew available');
  await pressButton(page, 'Decline task');
  await pressButton(page, 'Done');

  await page.clock.fastForward('24:00:00');
  await pressButton(page, 'Task overdue at Nightcliff Primary School');

  await expect(getHeading(page, 'Replace gutters')).toBeVisible();
});
