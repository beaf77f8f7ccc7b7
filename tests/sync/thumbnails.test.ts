import { describe, expect } from 'vitest';
import { getPhotoUri } from '../../src/mobile/services/photos/photo-files';
import { SMALL_JPEG } from '../support/api/requests';
import { postTaskPhoto } from '../support/api/task-requests';
import { respondWithError } from '../support/device/network-faults';
import { it as syncIt } from '../support/fixtures/task-sync-fixtures';
import type { TestPhone } from '../support/phone/test-phone';
import { insertAssignment, insertTask } from '../support/records/core-records';
import { listServerPhotos } from '../support/records/server-queries';

const it = syncIt
  /** Two photos of an assessment of `asset`, newest first. */
  .extend('photoIds', async ({ uploadPhoto }): Promise<[string, string]> => {
    const older = await uploadPhoto(SMALL_JPEG).expect(201);
    const newer = await uploadPhoto(SMALL_JPEG).expect(201);
    return [newer.body.id, older.body.id];
  })
  .extend('assignAsset', ({ database, target, coordinator }) => {
    return (assessorId: string) =>
      insertAssignment(database, {
        ...target,
        assessorId,
        assignedBy: coordinator.user.id,
      });
  });

function listDownloadedIds({ network }: TestPhone): string[] {
  return network.requestLog.flatMap(
    ({ route }) => /^GET \/photos\/(.+)\?/.exec(route)?.[1] ?? [],
  );
}

function getThumbnailRoute(photoId: string): string {
  return `GET /photos/${photoId}?size=thumbnail`;
}

async function isAvailableOffline(
  phone: TestPhone,
  photoId: string,
): Promise<boolean> {
  phone.disconnect();
  const [result] = await Promise.allSettled([
    getPhotoUri(phone.session, photoId, 'thumbnail'),
  ]);
  return result.status === 'fulfilled';
}

describe('the thumbnails of an assigned asset', () => {
  it.beforeEach(async ({ phone, assignAsset, assessor }) => {
    await assignAsset(assessor.user.id);
    await phone.syncFully();
  });

  it('are available offline without having been viewed', async ({
    phone,
    photoIds,
  }) => {
    await phone.syncFully();

    expect(await isAvailableOffline(phone, photoIds[0])).toBe(true);
    expect(await isAvailableOffline(phone, photoIds[1])).toBe(true);
  });

  it('are downloaded once, newest first', async ({ phone, photoIds }) => {
    await phone.syncFully();
    await phone.restartApp();

    expect(listDownloadedIds(phone)).toEqual(photoIds);
  });

  it('wait until the uploads are complete', async ({
    phone,
    photoIds,
    saveAssessment,
  }) => {
    const upload = phone.network.holdNextRequest('POST /photos');
    await saveAssessment({ photoCount: 1 });
    expect(listDownloadedIds(phone)).toEqual([]);

    upload.release();
    await phone.network.waitUntilIdle();

    expect(listDownloadedIds(phone)).toEqual(photoIds);
  });

  it('do not delay an assessment or its photo', async ({
    phone,
    photoIds,
    saveAssessment,
    database,
  }) => {
    const download = phone.network.holdNextResponse(
      getThumbnailRoute(photoIds[0]),
    );
    await phone.syncFully();
    await download.waitUntilHeld();

    const { id } = await saveAssessment({ photoCount: 1 });

    expect((await listServerPhotos(database)).at(-1)?.ownerId).toBe(id);
  });

  it('are not blocked by one that the server cannot read', async ({
    phone,
    photoIds,
  }) => {
    phone.network.injectFault(respondWithError(500, 'internal_error'), {
      route: getThumbnailRoute(photoIds[0]),
    });

    await phone.syncFully();
    await phone.syncFully();

    expect(phone.session.syncEngine.store.getState().errorCode).toBeNull();
    expect(await isAvailableOffline(phone, photoIds[1])).toBe(true);
  });
});

it('does not cache the thumbnails of another user’s asset', async ({
  phone,
  photoIds,
  assignAsset,
  coordinator,
}) => {
  await assignAsset(coordinator.user.id);

  await phone.syncFully();

  expect(await isAvailableOffline(phone, photoIds[0])).toBe(false);
});

it('caches a task’s own and attached thumbnails for its firm', async ({
  openPhone,
  lead,
  coordinator,
  asset,
  photoIds,
  database,
}) => {
  const task = await insertTask(database, {
    status: 'allocated',
    assetId: asset.id,
    contractorId: lead.contractorId,
    attachedPhotoIds: [photoIds[0]],
  });
  const { body: taskPhoto } = await postTaskPhoto(coordinator, task).expect(
    201,
  );

  const phone = await openPhone(lead);

  expect(await isAvailableOffline(phone, taskPhoto.id)).toBe(true);
  expect(await isAvailableOffline(phone, photoIds[0])).toBe(true);
});
