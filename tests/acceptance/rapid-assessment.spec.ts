import type { Page } from '@playwright/test';
import { MAX_PHOTO_BYTES } from '@standfast/domain';
import sharp from 'sharp';
import { DEFAULT_PHONE_POSITION } from '../../dev/data/localities';
import {
  fillRapidAssessment,
  saveAssessment,
} from '../support/browser/assessment-steps';
import { expectPin, openAsset } from '../support/browser/asset-steps';
import { expect, test } from '../support/browser/fixtures';
import {
  addPhoto,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/browser/steps';
import { createJpeg } from '../support/images';
import { insertAsset, insertEvent } from '../support/records/core-records';
import { listServerPhotos } from '../support/records/server-queries';

const ASSET_NAME = 'Malak Primary School';

async function fillYellowAssessment(
  page: Page,
  images: Buffer[],
): Promise<void> {
  await openAsset(page, ASSET_NAME);
  await fillRapidAssessment(page, 'Restricted use');
  for (const [index, image] of images.entries()) {
    await addPhoto(page, 'Camera', image);
    await expect(getButton(page, /^Photo \d of/)).toHaveCount(index + 1);
  }
}

async function saveAndOpenProfile(page: Page): Promise<void> {
  await saveAssessment(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
}

async function expectEmptyQueue(page: Page): Promise<void> {
  await expect(getVisibleText(page, 'Nothing waiting to send')).toBeVisible();
}

test.beforeEach(async ({ server }) => {
  const { database } = server.dependencies;
  await server.insertTestLogins();
  await insertEvent(database);
  await insertAsset(database, { name: ASSET_NAME, ...DEFAULT_PHONE_POSITION });
});

test('an offline assessment with 2 photos waits as 3 queued items until the phone reconnects', async ({
  server,
  openPhoneAs,
}) => {
  const { page, setDeviceSettings } = await openPhoneAs('assessor');

  await setDeviceSettings({ hasSignal: false });
  await fillYellowAssessment(page, [await createJpeg(), await createJpeg()]);
  await saveAndOpenProfile(page);
  await expect(getVisibleText(page, 'Waiting')).toHaveCount(3);

  await setDeviceSettings({ hasSignal: true });
  await expectEmptyQueue(page);
  expect(await listServerPhotos(server.dependencies.database)).toHaveLength(2);
  await openTab(page, 'Map');
  await expectPin(page, ASSET_NAME, 'yellow');
});

test('an assessment turns the pin yellow on the coordinator’s open map', async ({
  openPhoneAs,
}) => {
  const { page: coordinatorPage } = await openPhoneAs('coordinator');
  await openTab(coordinatorPage, 'Map');
  await expectPin(coordinatorPage, ASSET_NAME, 'unassessed');
  const { page } = await openPhoneAs('assessor');
  await fillYellowAssessment(page, []);
  await saveAndOpenProfile(page);
  await expectEmptyQueue(page);

  await openTab(coordinatorPage, 'Profile');
  await pressButton(coordinatorPage, 'Sync now');
  await openTab(coordinatorPage, 'Map');
  await expectPin(coordinatorPage, ASSET_NAME, 'yellow');
});

test('a draft keeps its answers, photo and position across a reload', async ({
  openPhoneAs,
}) => {
  const { page, setDeviceSettings } = await openPhoneAs('assessor');
  await fillYellowAssessment(page, [await createJpeg()]);
  await getTextbox(page, 'Note').fill('Roof sheets lifted.');
  await expect(getVisibleText(page, /^Location captured/)).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getButton(page, 'Continue rapid draft')).toBeVisible();
  await setDeviceSettings({ hasSignal: false, gpsQuality: 'none' });

  await page.goto('/');

  await pressButton(page, /Rapid assessment · /);
  await expect(
    page.getByRole('radio', { name: 'Restricted use' }),
  ).toBeChecked();
  await expect(getTextbox(page, 'Note')).toHaveValue('Roof sheets lifted.');
  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await expect(getVisibleText(page, /^Location captured/)).toBeVisible();
});

test('the queue is sent after an offline reload', async ({
  server,
  openPhoneAs,
}) => {
  const { page, setDeviceSettings } = await openPhoneAs('assessor');
  await setDeviceSettings({ hasSignal: false });
  await fillYellowAssessment(page, [await createJpeg()]);
  await saveAssessment(page);

  await page.goto('/');
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, 'Waiting')).toHaveCount(2);

  await setDeviceSettings({ hasSignal: true });
  await expectEmptyQueue(page);
  expect(await listServerPhotos(server.dependencies.database)).toHaveLength(1);
});

test('a photo of 4000 px reaches the server at 1600 px', async ({
  server,
  openPhoneAs,
}) => {
  const { database, photoStore } = server.dependencies;
  const { page } = await openPhoneAs('assessor');
  await fillYellowAssessment(page, [
    await createJpeg({ width: 4000, height: 3000 }),
  ]);

  await saveAndOpenProfile(page);
  await expectEmptyQueue(page);

  const { storageKey } = await database
    .selectFrom('photos')
    .select('storageKey')
    .executeTakeFirstOrThrow();
  const content = await photoStore.readPhoto(storageKey, 'full');
  expect(await sharp(content).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 1200,
  });
});

test('a photo that gets 413 shows as Rejected in Profile, with the reason', async ({
  openPhoneAs,
}) => {
  const { page } = await openPhoneAs('assessor');
  // The form refuses a file of this size, so the upload's body is replaced in transit.
  const file = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.alloc(MAX_PHOTO_BYTES + 1),
  };
  await page.route('**/photos', async route => {
    const { authorization = '' } = route.request().headers();
    const response = await page.request.post(route.request().url(), {
      headers: { authorization },
      multipart: { file },
    });
    await route.fulfill({ response });
  });
  await fillYellowAssessment(page, [await createJpeg()]);

  await saveAndOpenProfile(page);

  await pressButton(page, /Photo 1 of 1.*Rejected/);
  await expect(
    getVisibleText(page, 'This photo is over the 15 MB limit.'),
  ).toBeVisible();
});
