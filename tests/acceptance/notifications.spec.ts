import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { DEFAULT_PHONE_POSITION } from '../../dev/data/localities';
import { assignAssets } from '../../src/backend/services/assessment-assignment.service';
import {
  fillRapidAssessment,
  saveAssessment,
} from '../support/browser/assessment-steps';
import { openAsset } from '../support/browser/asset-steps';
import { expect, test } from '../support/browser/fixtures';
import type { PreviewServer } from '../support/browser/preview-server';
import {
  getButton,
  getHeading,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/browser/steps';
import {
  insertAsset,
  insertEvent,
  insertUser,
} from '../support/records/core-records';
import { insertNotification } from '../support/records/notification-records';

const ASSET_NAME = 'Karama Health Clinic';
const ALERT_TITLE = `${ASSET_NAME} rated unsafe`;
const TASK_TITLE = `Make safe: ${ASSET_NAME}`;

async function insertEventAndCriticalAsset({
  dependencies: { database },
}: PreviewServer): Promise<void> {
  const { id: createdBy } = await insertUser(database, { role: 'admin' });
  await insertEvent(database, { createdBy });
  await insertAsset(database, {
    ...DEFAULT_PHONE_POSITION,
    name: ASSET_NAME,
    category: 'clinic',
    criticality: 'critical',
    createdBy,
  });
}

async function fillRedAssessment(page: Page): Promise<void> {
  await openAsset(page, ASSET_NAME);
  await fillRapidAssessment(page, 'Unsafe');
}

function getAlert(page: Page): Locator {
  return getButton(page.getByRole('alert'), ALERT_TITLE);
}

test('a red rating on a critical asset creates an urgent draft task and a push', async ({
  server,
  openPhoneAs,
}) => {
  const { coordinator } = await server.insertTestLogins();
  await insertEventAndCriticalAsset(server);
  const otherCoordinator = await insertUser(server.dependencies.database);
  const assessor = await openPhoneAs('assessor');

  await fillRedAssessment(assessor.page);
  await saveAssessment(assessor.page);

  await expect
    .poll(() => server.pushGateway.sends.map(send => new Set(send.userIds)))
    .toEqual([new Set([coordinator.id, otherCoordinator.id])]);
  const { page } = await openPhoneAs('coordinator');
  await openTab(page, 'Tasks');
  const taskCard = page.getByRole('button', { name: TASK_TITLE });
  await expect(taskCard).toContainText('Draft');
  await expect(taskCard).toContainText('Urgent');
});

test('tapping the alert opens the task and marks the notification read', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertTestLogins();
  await insertEventAndCriticalAsset(server);
  const assessor = await openPhoneAs('assessor');
  const { page } = await openPhoneAs('coordinator');
  await fillRedAssessment(assessor.page);

  // The banner can appear, and expire, before `saveAssessment` returns.
  await Promise.all([saveAssessment(assessor.page), getAlert(page).click()]);

  await expect(getHeading(page, TASK_TITLE)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Inbox');
  await expect(getVisibleText(page, ALERT_TITLE)).toBeVisible();
  await expect(getVisibleText(page, 'Nothing unread')).toBeVisible();
});

test('a background fetch displays a notification that had no push', async ({
  server,
  openPhoneAs,
}) => {
  const { coordinator } = await server.insertTestLogins();
  const { page } = await openPhoneAs('coordinator');
  await page.setViewportSize({ width: 1300, height: 900 });
  await pressButton(page, /^Run background fetch/);
  await expect(page.getByText('Finished at')).toBeVisible();
  await insertNotification(server.dependencies.database, coordinator);

  await pressButton(page, /^Run background fetch/);

  await expect(getAlert(page)).toBeVisible();
});

test('saving a form that a notification reopened also closes the form beneath it', async ({
  server,
  openPhoneAs,
}) => {
  const { database } = server.dependencies;
  const { coordinator, assessor } = await server.insertTestLogins();
  const event = await insertEvent(database);
  const asset = await insertAsset(database);
  const { page } = await openPhoneAs('assessor');
  await openAsset(page, asset.name);
  await fillRapidAssessment(page, 'Restricted use');
  await assignAssets(server.dependencies, coordinator, {
    id: randomUUID(),
    eventId: event.id,
    assessorId: assessor.id,
    assetIds: [asset.id],
  });
  await pressButton(page, `${asset.name} to assess`);
  await pressButton(page, new RegExp(asset.code));
  await pressButton(page, 'Continue rapid draft');

  await saveAssessment(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(getHeading(page, asset.name)).toBeVisible();
  await expect(getButton(page, 'Save assessment')).toBeHidden();
});
