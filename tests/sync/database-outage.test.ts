import { describe, expect } from 'vitest';
import { listRecords } from '../../src/mobile/database/replica';
import { it } from '../support/fixtures/database-proxy-fixtures';
import type { TestPhone } from '../support/phone/test-phone';
import { insertUser } from '../support/records/core-records';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';

const PHONE_COUNT = 6;
const ASSESSMENTS_PER_PHONE = 4;

async function forceSync(phone: TestPhone): Promise<void> {
  await phone.session.syncEngine.forceSync();
  await phone.network.waitUntilIdle();
}

describe('when PostgreSQL restarts', () => {
  it('while every phone is sending, each write is stored once', async ({
    openPhone,
    target,
    database,
    proxy,
  }) => {
    const phones: TestPhone[] = [];
    const assessmentIds: string[] = [];
    for (let index = 0; index < PHONE_COUNT; index++) {
      const phone = await openPhone(
        await insertUser(database, { role: 'assessor' }),
      );
      phones.push(phone);
      phone.disconnect();
      for (let iteration = 0; iteration < ASSESSMENTS_PER_PHONE; iteration++) {
        const { id } = await phone.saveAssessment({ ...target, photoCount: 1 });
        assessmentIds.push(id);
      }
    }

    const reconnection = Promise.all(phones.map(phone => phone.reconnect()));
    await expect
      .poll(() => listServerAssessments(database), { interval: 1 })
      .not.toEqual([]);
    proxy.interruptAtNextCommit();
    await reconnection;
    const entries = (
      await Promise.all(phones.map(phone => phone.listQueue()))
    ).flat();
    proxy.resume();
    await Promise.all(phones.map(forceSync));

    expect(new Set(entries.flatMap(entry => entry.errorCode ?? []))).toEqual(
      new Set(['service_unavailable']),
    );
    const photos = await listServerPhotos(database);
    expect(photos.map(photo => photo.ownerId).sort()).toEqual(
      assessmentIds.sort(),
    );
    for (const phone of phones) {
      await phone.syncFully();
      expect(
        await listRecords(phone.session.database, 'assessments'),
      ).toHaveLength(assessmentIds.length);
    }
  });

  it('just after it commits a photo, the photo keeps its file', async ({
    phone,
    saveAssessment,
    server,
    database,
    proxy,
  }) => {
    const upload = phone.network.holdNextRequest('POST /photos');
    const { photos } = await saveAssessment({ photoCount: 1 });
    proxy.interruptAtNextCommit();
    upload.release();
    await phone.network.waitUntilIdle();
    expect(await phone.listQueue()).toMatchObject([
      { errorCode: 'service_unavailable' },
    ]);
    proxy.resume();
    const [committedPhoto] = await listServerPhotos(database);

    await forceSync(phone);

    expect(await listServerPhotos(database)).toEqual([committedPhoto]);
    const content = await server.dependencies.photoStore.readPhoto(
      String(committedPhoto?.storageKey),
      'full',
    );
    expect(photos).toMatchObject([{ byteCount: content.length }]);
  });

  it('during a token refresh, the user stays signed in', async ({
    phone,
    proxy,
  }) => {
    proxy.interrupt();
    await phone.restartApp();
    proxy.resume();

    await phone.syncFully();

    expect(phone.session.syncEngine.store.getState().errorCode).toBeNull();
  });

  it('GET /health returns 503 until it is back', async ({
    anonymous,
    proxy,
  }) => {
    proxy.interrupt();
    await anonymous.get('/health').expect(503);

    proxy.resume();

    await anonymous.get('/health').expect(200);
  });
});
