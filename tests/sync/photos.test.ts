import { MAX_PHOTO_BYTES } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { NetworkError } from '../../src/mobile/services/api/request-errors';
import { getPhotoUri } from '../../src/mobile/services/photos/photo-files';
import {
  dropRequest,
  respondAsCaptivePortal,
} from '../support/device/network-faults';
import { it } from '../support/fixtures/sync-fixtures';
import { createJpeg } from '../support/images';
import { insertAsset } from '../support/records/core-records';
import {
  getServerRating,
  listServerPhotos,
} from '../support/records/server-queries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/time';

describe('a queued photo', () => {
  it('is rejected over 15 MB, and keeps its file', async ({
    phone,
    saveAssessment,
  }) => {
    const { documentFiles } = phone.device;
    const photo = await phone.takePhoto();
    const path = phone.getPhotoPath(photo.id);
    // capturePhotos refuses a file of this size, so it is replaced after capture.
    await documentFiles.writeFile(path, new Uint8Array(MAX_PHOTO_BYTES + 1));

    await saveAssessment({ photos: [photo] });

    expect(await phone.listQueue()).toMatchObject([
      { id: photo.id, status: 'failed', errorCode: 'photo_too_large' },
    ]);
    expect(documentFiles.listFiles()).toEqual([path]);
  });

  it('fails when its file is missing, and does not block the next photo', async ({
    phone,
    saveAssessment,
    database,
  }) => {
    const missingPhoto = await phone.takePhoto();
    const nextPhoto = await phone.takePhoto();
    await phone.device.documentFiles.deletePath(
      phone.getPhotoPath(missingPhoto.id),
    );

    await saveAssessment({ photos: [missingPhoto, nextPhoto] });

    expect(await phone.listQueue()).toMatchObject([
      { status: 'failed', errorCode: 'photo_file_missing' },
    ]);
    expect(await listServerPhotos(database)).toMatchObject([
      { id: nextPhoto.id },
    ]);
  });

  it('keeps its file for as long as it is unsent', async ({
    phone,
    saveAssessment,
    server,
  }) => {
    phone.network.injectFault(dropRequest, { route: 'POST /photos' });
    await saveAssessment({ photoCount: 1 });

    server.clock.advanceTime(30 * DAY_MS);
    await phone.syncFully();

    expect(await phone.listQueue()).toMatchObject([{ kind: 'photo' }]);
    expect(phone.device.documentFiles.listFiles()).toHaveLength(1);
  });

  it('keeps its file for 7 days after the server confirms it', async ({
    phone,
    saveAssessment,
    server,
  }) => {
    // The phone's `serverClock` stays at the time of its sign-in.
    server.clock.advanceTime(10 * MINUTE_MS);
    await saveAssessment({ photoCount: 1 });

    server.clock.advanceTime(7 * DAY_MS);
    await phone.syncFully();
    expect(phone.device.documentFiles.listFiles()).toHaveLength(1);

    server.clock.advanceTime(HOUR_MS);
    await phone.syncFully();
    expect(phone.device.documentFiles.listFiles()).toEqual([]);
  });

  it('keeps its file when the phone’s clock is corrected by over 7 days', async ({
    phone,
    saveAssessment,
  }) => {
    phone.device.clock.offsetMs = -30 * DAY_MS;
    await saveAssessment({ photoCount: 1 });

    phone.device.clock.offsetMs = 0;
    await phone.syncFully();

    expect(phone.device.documentFiles.listFiles()).toHaveLength(1);
  });
});

describe('an upload in progress', () => {
  it.beforeEach(async ({ phone, saveAssessment }) => {
    const hold = phone.network.holdNextRequest('POST /photos');
    await saveAssessment({ rating: 'yellow', photoCount: 2 });
    await hold.waitUntilHeld();
  });

  it('does not delay a later assessment', async ({
    saveAssessment,
    asset,
    database,
  }) => {
    await saveAssessment({ rating: 'red' });

    expect(await getServerRating(database, asset.id)).toBe('red');
    expect(await listServerPhotos(database)).toEqual([]);
  });

  it('does not delay a pull', async ({ phone, database }) => {
    const newAsset = await insertAsset(database);

    await phone.session.syncEngine.requestSync();

    expect(await phone.findAsset(newAsset.id)).toEqual(newAsset);
  });

  it('is the only upload', async ({ phone }) => {
    await phone.syncFully();

    expect(phone.network.countRequests('POST /photos')).toBe(1);
  });
});

describe('a photo from another phone', () => {
  it('is available offline after one download', async ({
    phone,
    uploadPhoto,
  }) => {
    const { body: photo } = await uploadPhoto(await createJpeg()).expect(201);
    const uri = await getPhotoUri(phone.session, photo.id, 'full');

    phone.disconnect();

    expect(await getPhotoUri(phone.session, photo.id, 'full')).toBe(uri);
  });

  it('is not replaced in the cache by the page of a captive portal', async ({
    phone,
    uploadPhoto,
  }) => {
    const { body: photo } = await uploadPhoto(await createJpeg()).expect(201);
    phone.network.injectFault(respondAsCaptivePortal(200));

    await expect(getPhotoUri(phone.session, photo.id, 'full')).rejects.toThrow(
      NetworkError,
    );

    expect(phone.device.cacheFiles.listFiles()).toEqual([]);
  });
});
