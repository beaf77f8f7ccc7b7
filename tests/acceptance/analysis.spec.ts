import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser/fixtures';
import { insertAssessedEvent } from '../support/browser/records';
import {
  getButton,
  getVisibleText,
  pressButton,
} from '../support/browser/steps';
import {
  createCompletionSteps,
  insertTaskWithHistory,
} from '../support/records/analysis-records';
import {
  insertContractor,
  insertEvent,
  insertTask,
} from '../support/records/core-records';
import { getDarwinTime } from '../support/time';

async function expectListCount(
  page: Page,
  barName: string | RegExp,
  expectedCount: number,
): Promise<void> {
  await pressButton(page, barName);
  await expect(
    getVisibleText(page, new RegExp(`\\b${expectedCount} found$`)),
  ).toBeVisible();
  await pressButton(page, 'Back');
}

test.use({ startTime: getDarwinTime('2025-03-20', '09:00') });

test.beforeEach(({ server }) => server.insertTestLogins());

test('tasks of 2, 4 and 9 days show a median of 4 days', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const event = await insertEvent(database);
  const contractor = await insertContractor(database, {
    name: 'Harbour Glass',
  });
  for (const durationDays of [2, 4, 9]) {
    await insertTaskWithHistory(
      database,
      event,
      contractor.id,
      createCompletionSteps(durationDays),
    );
  }
  const { page } = await openPhoneAs('coordinator');

  await pressButton(page, 'Analysis');

  await expect(
    getButton(page, '4 days Median, allocation to completion'),
  ).toBeVisible();
});

test('each bar opens a list with the same count', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const event = await insertAssessedEvent(server, [4, 3]);
  const overdueFields = { status: 'accepted', dueDate: '2025-01-01' } as const;
  const { contractorId } = await insertTask(database, {
    ...overdueFields,
    eventId: event.id,
  });
  await insertTask(database, { ...overdueFields, contractorId, eventId: null });
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, 'Analysis');

  await expectListCount(page, '2 Unsafe', 2);
  await expectListCount(page, /: 3 assets out of service$/, 3);
  await expectListCount(page, 'Accepted: 1 task', 1);
  await expectListCount(page, 'Top End Roofing: 1 task', 1);
  await expectListCount(page, /: 4 assessments$/, 4);
});

test('a long chart pages back to its first day', async ({
  server,
  openPhoneAs,
}) => {
  await insertAssessedEvent(server, [5, 1, 1, 1, 1, 1, 1, 1, 1, 2]);
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, 'Analysis');
  await expect(getButton(page, /: 2 assessments$/)).toBeVisible();

  await pressButton(page, 'Assessments per day: earlier days');

  await expect(getButton(page, /: 5 assessments$/)).toBeVisible();
  await expect(
    getButton(page, 'Assessments per day: earlier days'),
  ).toBeDisabled();
});

test('the stored figures show offline, and refresh after reconnecting', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const event = await insertAssessedEvent(server, [1]);
  const contractor = await insertContractor(database, {
    name: 'Harbour Glass',
  });
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, 'Analysis');
  await expect(getVisibleText(page, /^Updated today/)).toBeVisible();
  await pressButton(page, 'Back');
  await setDeviceSettings({ hasSignal: false });
  await insertTaskWithHistory(
    database,
    event,
    contractor.id,
    createCompletionSteps(0.5),
  );

  await pressButton(page, 'Analysis');
  await expect(
    getVisibleText(page, /^These figures are from today/),
  ).toBeVisible();
  await expect(getVisibleText(page, 'No completed tasks yet')).toBeVisible();

  await setDeviceSettings({ hasSignal: true });
  await expect(getButton(page, /^0\.5 days Median/)).toBeVisible();
});
