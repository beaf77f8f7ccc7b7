import { describe, expect } from 'vitest';
import { listAssessmentDrafts } from '../../src/mobile/database/assessment-drafts';
import { listAssetAssessments } from '../../src/mobile/database/assessments';
import { TEST_GPS_FIX } from '../support/device/fake-geolocation';
import { loseResponse } from '../support/device/network-faults';
import { it } from '../support/fixtures/sync-fixtures';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';
import { listPhotoFiles } from '../support/server-data';

describe('an assessment saved offline', () => {
  it('is 3 queue items when it has 2 photos', async ({
    phone,
    saveAssessment,
  }) => {
    phone.disconnect();

    await saveAssessment({ photoCount: 2 });

    expect(await phone.listQueue()).toMatchObject([
      { kind: 'assessment', status: 'pending' },
      { kind: 'photo', status: 'pending' },
      { kind: 'photo', status: 'pending' },
    ]);
  });

  it('is sent on reconnection, followed by its photos in order', async ({
    phone,
    saveAssessment,
  }) => {
    phone.disconnect();
    const { id, photos } = await saveAssessment({ photoCount: 2 });
    const offlineRequestCount = phone.network.requestLog.length;

    await phone.reconnect();

    const sentIds = phone.network.requestLog
      .slice(offlineRequestCount)
      .flatMap(entry => entry.recordId ?? []);
    expect(sentIds).toEqual([id, ...photos.map(photo => photo.id)]);
    expect(await phone.listQueue()).toEqual([]);
  });

  it('reaches the server with its answers, position and author', async ({
    phone,
    saveAssessment,
    assessor,
    database,
  }) => {
    phone.disconnect();
    const answers = {
      restrictions: 'Keep out of the east wing.',
      note: 'Roof sheets lifted.',
    };
    await saveAssessment({
      ...answers,
      rating: 'red',
      damageLevel: 3,
      hazards: ['liveWires'],
    });

    await phone.reconnect();

    expect(await listServerAssessments(database)).toMatchObject([
      {
        ...answers,
        ...TEST_GPS_FIX,
        rating: 'red',
        damageLevel: 3,
        hazards: ['liveWires'],
        assessorId: assessor.user.id,
      },
    ]);
  });
});

describe('a restart', () => {
  it('keeps the answers, position and photos of an open form', async ({
    phone,
    target,
  }) => {
    const editor = await phone.fillDraft({
      ...target,
      note: 'Roof sheets lifted.',
      photoCount: 2,
    });

    await phone.restartApp();

    const resumedEditor = await phone.openDraft(target);
    expect(resumedEditor.store.getState().draft).toEqual(
      editor.store.getState().draft,
    );
    expect(phone.device.documentFiles.listFiles()).toHaveLength(2);
  });

  it('keeps the queue until the phone reconnects', async ({
    phone,
    saveAssessment,
    database,
  }) => {
    phone.disconnect();
    const { id } = await saveAssessment({ photoCount: 2 });

    await phone.restartApp();
    expect(await phone.listQueue()).toHaveLength(3);
    await phone.reconnect();

    expect(await listServerAssessments(database)).toMatchObject([{ id }]);
    expect(await listServerPhotos(database)).toHaveLength(2);
  });

  it('stores one assessment when it comes between the request and its response', async ({
    phone,
    saveAssessment,
    database,
  }) => {
    phone.network.holdNextResponse('POST /assessments');
    const { id } = await saveAssessment();

    await phone.restartApp();

    expect(phone.network.countRequests('POST /assessments')).toBe(2);
    expect(await listServerAssessments(database)).toMatchObject([{ id }]);
    expect(await phone.listQueue()).toEqual([]);
  });
});

describe('a lost response', () => {
  it('stores one assessment', async ({
    phone,
    saveAssessment,
    server,
    database,
  }) => {
    phone.network.injectFault(loseResponse, {
      route: 'POST /assessments',
      count: 1,
    });
    const { id } = await saveAssessment();

    server.clock.advanceTime(5_000);
    await phone.syncFully();

    expect(phone.network.countRequests('POST /assessments')).toBe(2);
    expect(await listServerAssessments(database)).toMatchObject([{ id }]);
    expect(await phone.listQueue()).toEqual([]);
  });

  it('stores one photo', async ({
    phone,
    saveAssessment,
    server,
    database,
  }) => {
    phone.network.injectFault(loseResponse, {
      route: 'POST /photos',
      count: 1,
    });
    await saveAssessment({ photoCount: 1 });

    server.clock.advanceTime(5_000);
    await phone.syncFully();

    expect(phone.network.countRequests('POST /photos')).toBe(2);
    expect(await listServerPhotos(database)).toHaveLength(1);
    expect(await listPhotoFiles(server)).toHaveLength(1);
    expect(await phone.listQueue()).toEqual([]);
  });

  it('lists once an assessment that is both queued and pulled', async ({
    phone,
    saveAssessment,
    asset,
  }) => {
    phone.network.injectFault(loseResponse, { route: 'POST /assessments' });

    const { id } = await saveAssessment();

    const { database, userId } = phone.session;
    expect(await phone.listQueue()).toMatchObject([{ id }]);
    expect(
      await listAssetAssessments(database, asset.id, userId),
    ).toMatchObject([{ id }]);
  });
});

describe('an incoming sync', () => {
  it('leaves an open draft of the same asset unchanged', async ({
    phone,
    target,
    postAssessment,
    coordinator,
  }) => {
    const editor = await phone.fillDraft({
      ...target,
      rating: 'green',
      note: 'No damage seen.',
      photoCount: 1,
    });
    const expectedDraft = structuredClone(editor.store.getState().draft);
    await postAssessment(
      { rating: 'red', hazards: ['liveWires'] },
      coordinator,
    ).expect(201);

    await phone.syncFully();

    expect(await phone.getRating(target.assetId)).toBe('red');
    expect(editor.store.getState().draft).toEqual(expectedDraft);
    expect(await listAssessmentDrafts(phone.session.database)).toMatchObject([
      { draft: expectedDraft },
    ]);
  });
});
