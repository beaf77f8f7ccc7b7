import type { Page } from '@playwright/test';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import { LONG_NAMES } from '../support/browser/long-names';
import { insertAssessedEvent } from '../support/browser/records';
import {
  chooseOption,
  getHeading,
  pressButton,
  scrollToEnd,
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

const ANALYSIS_URL = '**/events/*/analysis';

async function changeEvent(page: Page, eventName: RegExp): Promise<void> {
  await pressButton(page, 'Change event');
  await chooseOption(page, eventName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await getHeading(page, name).evaluate(heading =>
    heading.scrollIntoView({ block: 'center' }),
  );
}

test('analysis of the seeded events', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, 'Analysis');
  await expect(getHeading(page, 'Ratings')).toBeVisible();
  await captureScreen(page, 'analysis-6-days');

  await scrollToHeading(page, 'Tasks by status');
  await captureScreen(page, 'analysis-6-days-middle');

  await scrollToEnd(page);
  await captureScreen(page, 'analysis-6-days-end');

  await pressButton(page, /^\d+ Unsafe$/);
  await captureScreen(page, 'analysis-asset-list');

  await pressButton(page, 'Back');
  await chooseOption(page, 'Contractors');
  await captureScreen(page, 'analysis-contractors');

  await chooseOption(page, 'Overview');
  await changeEvent(page, /^Katherine River Flood/);
  await captureScreen(page, 'analysis-closed');
});

test('analysis of 120 days', async ({ server, openPhoneAs }) => {
  const { database } = server.dependencies;
  await server.insertTestLogins();
  const flood = await insertAssessedEvent(
    server,
    Array.from({ length: 120 }, (_, dayIndex) =>
      Math.round(
        14 * dayIndex * Math.exp(-dayIndex / 8) + ((dayIndex * 3) % 7),
      ),
    ),
    { name: LONG_NAMES.event },
  );
  const { id: contractorId } = await insertContractor(database, {
    name: LONG_NAMES.contractor,
  });
  await insertTaskWithHistory(
    database,
    flood,
    contractorId,
    createCompletionSteps(24.56),
  );
  await insertTask(database, {
    eventId: flood.id,
    contractorId,
    status: 'accepted',
    dueDate: flood.startDate,
  });
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, 'Analysis');
  await page
    .getByRole('img', { name: /^120 days/ })
    .first()
    .click({ position: { x: 12, y: 20 } });
  await captureScreen(page, 'analysis-120-days');

  await scrollToEnd(page);
  await captureScreen(page, 'analysis-120-days-end');

  await chooseOption(page, 'Contractors');
  await captureScreen(page, 'analysis-contractors-long-name');
});

test('analysis of one day', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  await insertAssessedEvent(server, [14], { name: 'Palmerston Storm' });
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, 'Analysis');
  await expect(getHeading(page, 'Ratings')).toBeVisible();
  await captureScreen(page, 'analysis-1-day');

  await setDeviceSettings({ hasSignal: false });
  await captureScreen(page, 'analysis-offline');
});

test('analysis that fails to load', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  await insertEvent(server.dependencies.database);
  const { page } = await openPhoneAs('coordinator');
  await page.route(ANALYSIS_URL, route =>
    route.fulfill({
      status: 500,
      json: { error: { code: 'internal_error', message: 'injected fault' } },
    }),
  );
  await pressButton(page, 'Analysis');
  await captureScreen(page, 'analysis-error');

  await page.route(ANALYSIS_URL, () => undefined);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'analysis-loading');
});

test('analysis with no figures', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  await insertEvent(server.dependencies.database);
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await setDeviceSettings({ hasSignal: false });
  await pressButton(page, 'Analysis');
  await expect(getHeading(page, 'No figures on this phone yet')).toBeVisible();
  await captureScreen(page, 'analysis-offline-nothing-stored');

  await setDeviceSettings({ hasSignal: true });
  await expect(getHeading(page, 'Nothing to analyse yet')).toBeVisible();
  await captureScreen(page, 'analysis-empty');

  await chooseOption(page, 'Contractors');
  await captureScreen(page, 'analysis-contractors-empty');

  await chooseOption(page, 'Lessons');
  await captureScreen(page, 'lesson-list-empty');
});
