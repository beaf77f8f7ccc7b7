import { openAsset } from '../support/browser/asset-steps';
import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  getButton,
  getHeading,
  pressButton,
  scrollToEnd,
} from '../support/browser/steps';
import { insertAsset } from '../support/records/core-records';

test("an earlier event's green assessments", async ({
  server,
  openPhoneAs,
}) => {
  await server.insertSeed();
  const { page } = await openPhoneAs('coordinator');
  await pressButton(page, /^Events/);
  await pressButton(page, /^Northern Suburbs Storm/);
  await pressButton(page, /^Assessments/);
  await captureScreen(page, 'assessment-list-now-unsafe');

  await scrollToEnd(page);
  await getButton(page, /Now: Not checked since/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'assessment-list-now-not-checked');
});

test('a green asset that keeps earlier restrictions', async ({
  server,
  openPhoneAs,
}) => {
  await server.insertTestLogins();
  const asset = await insertAsset(server.dependencies.database, {
    latestRating: 'green',
    ratedAt: new Date().toISOString(),
    hazards: ['liveWires'],
    restrictions: 'No entry',
  });
  const { page } = await openPhoneAs('coordinator');
  await openAsset(page, asset.name);
  await captureScreen(page, 'asset-detail-green-with-restrictions');
});

test('an asset that was last rated safe before the event', async ({
  server,
  openPhoneAs,
}) => {
  const { events } = await server.insertSeed();
  const asset = await server.dependencies.database
    .selectFrom('assets')
    .select('name')
    .where('ratedAt', '>', events.storm.startDate)
    .orderBy('ratedAt')
    .executeTakeFirstOrThrow();
  const { page } = await openPhoneAs('assessor');
  await openAsset(page, asset.name);
  await expect(
    getHeading(page, 'Not checked since Cyclone Ilka'),
  ).toBeVisible();
  await captureScreen(page, 'asset-detail-not-checked');
});
