import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  getButton,
  getHeading,
  getTextbox,
  openTab,
  pressButton,
  pressFirstButton,
} from '../support/browser/steps';

test('assigning assets', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page, setDeviceSettings } = await openPhoneAs('coordinator');
  await pressButton(page, /^Events/);
  await pressButton(page, /^Cyclone Ilka/);
  await pressButton(page, /critical assets have no assessor/);
  await captureScreen(page, 'assignments-list');
  await pressButton(page, /^Select all/);
  await captureScreen(page, 'assignments-selected');
  await pressButton(page, /^Assign \d+ assets/);
  await captureScreen(page, 'assignments-sheet');
  await chooseOption(page, /^Priya Nair/);
  await expect(getHeading(page, 'All assigned')).toBeVisible();
  await captureScreen(page, 'assignments-done');

  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Back');
  await pressButton(page, /^Priya Nair/);
  await setDeviceSettings({ hasSignal: false });
  await getTextbox(page, 'Search by name or ID').fill('school');
  await captureScreen(page, 'assignments-reassign-offline');
});

test("an assessor's assigned assets", async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('assessor');
  await pressButton(page, /^\d+ of \d+ left/);
  await captureScreen(page, 'assignments-own-list');
  await getButton(page, /Critical/)
    .nth(1)
    .click();
  await captureScreen(page, 'assignments-own-asset');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Map');
  await chooseOption(page, 'Assigned to me');
  await captureScreen(page, 'assignments-own-map');
});

test('return to service', async ({ server, openPhoneAs }) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('coordinator');
  await getButton(page, /^Ready to reassess/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'return-to-service-decisions');
  await pressButton(page, /^Damaged, no task yet/);
  await captureScreen(page, 'return-to-service-needs-task');

  await pressButton(page, 'Back');
  await pressButton(page, /^Ready to reassess/);
  await captureScreen(page, 'return-to-service-reassessment');
  await pressFirstButton(page, /A-\d{4}/);
  await captureScreen(page, 'return-to-service-asset');
});

test('the history of an asset that returned to service', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertSeed();
  const { name } = await server.dependencies.database
    .selectFrom('assets')
    .innerJoin('tasks', 'tasks.assetId', 'assets.id')
    .select('name')
    .where('latestRating', '=', 'green')
    .where('status', '=', 'verified')
    .orderBy('ratedAt', 'desc')
    .executeTakeFirstOrThrow();
  const { page } = await openPhoneAs('coordinator');
  await openAsset(page, name);
  await getButton(page, /Work verified/)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'return-to-service-history');
});
