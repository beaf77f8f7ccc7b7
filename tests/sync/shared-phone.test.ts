import { COLLECTION_NAMES } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { listAssessmentDrafts } from '../../src/mobile/database/assessment-drafts';
import { openUserDatabase } from '../../src/mobile/database/open-database';
import { listQueueItems } from '../../src/mobile/database/queue';
import { listRecords } from '../../src/mobile/database/replica';
import { findStoredSignIn } from '../../src/mobile/services/auth/stored-sign-in';
import { expectError } from '../support/api/assertions';
import {
  dropRequest,
  respondWithError,
} from '../support/device/network-faults';
import { it } from '../support/fixtures/sync-fixtures';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';

describe('the unsent work of the previous user', () => {
  it.beforeEach(async ({ phone, saveAssessment, target, coordinator }) => {
    phone.disconnect();
    await saveAssessment({ rating: 'green', photoCount: 1 });
    await phone.fillDraft(target);
    await phone.signOut();
    await phone.reconnect();
    await phone.signIn(coordinator.user);
  });

  it('is not shown to the next user', async ({ phone, asset }) => {
    expect(await phone.listQueue()).toEqual([]);
    expect(await listAssessmentDrafts(phone.session.database)).toEqual([]);
    expect(await phone.getRating(asset.id)).toBeNull();
  });

  it('is not sent as the next user', async ({ phone, database }) => {
    await phone.session.syncEngine.forceSync();

    expect(await listServerAssessments(database)).toEqual([]);
  });

  it('is sent as its author at their next sign-in', async ({
    phone,
    assessor,
    database,
  }) => {
    await phone.signOut();

    await phone.signIn(assessor.user);

    expect(await listServerAssessments(database)).toMatchObject([
      { assessorId: assessor.user.id },
    ]);
    expect(await listServerPhotos(database)).toMatchObject([
      { authorId: assessor.user.id },
    ]);
  });
});

describe('signing out', () => {
  it('deletes the database of a user who saved nothing', async ({ phone }) => {
    await phone.signOut();

    expect(phone.device.sqlDriver.listDatabaseFiles()).toEqual([]);
  });

  it('keeps only the user’s own sent work when nothing is unsent', async ({
    phone,
    saveAssessment,
    assessor,
    onTestFinished,
  }) => {
    await saveAssessment({ photoCount: 1 });

    await phone.signOut();

    const database = await openUserDatabase(
      phone.device.sqlDriver,
      assessor.user.id,
    );
    onTestFinished(() => database.destroy());
    for (const collectionName of COLLECTION_NAMES) {
      expect(await listRecords(database, collectionName)).toEqual([]);
    }
    expect(await listQueueItems(database, {})).toMatchObject([
      { kind: 'assessment' },
      { kind: 'photo' },
    ]);
    expect(phone.device.documentFiles.listFiles()).toHaveLength(1);
  });

  it('is followed by a full download, and no resend, at the next sign-in', async ({
    phone,
    saveAssessment,
    assessor,
    asset,
  }) => {
    await saveAssessment({ rating: 'red', photoCount: 1 });

    await phone.signOut();
    await phone.signIn(assessor.user);

    expect(await phone.getRating(asset.id)).toBe('red');
    expect(phone.network.countRequests('POST /assessments')).toBe(1);
    expect(phone.network.countRequests('POST /photos')).toBe(1);
  });

  it.for([
    ['pending', dropRequest],
    ['failed', respondWithError(400, 'invalid_image')],
  ] as const)(
    'keeps a %s photo and its file',
    async ([status, fault], { phone, saveAssessment, assessor }) => {
      phone.network.injectFault(fault, { route: 'POST /photos' });
      await saveAssessment({ photoCount: 1 });

      await phone.signOut();
      await phone.signIn(assessor.user);

      expect(await phone.listQueue()).toMatchObject([
        { kind: 'photo', status },
      ]);
      expect(phone.device.documentFiles.listFiles()).toHaveLength(1);
    },
  );

  it('keeps a draft', async ({ phone, target, assessor }) => {
    await phone.fillDraft({ ...target, note: 'Roof sheets lifted.' });

    await phone.signOut();
    await phone.signIn(assessor.user);

    expect(await listAssessmentDrafts(phone.session.database)).toMatchObject([
      { draft: { note: 'Roof sheets lifted.' } },
    ]);
  });

  it('aborts an upload, which is repeated at the next sign-in', async ({
    phone,
    saveAssessment,
    assessor,
    database,
  }) => {
    phone.network.holdNextRequest('POST /photos');
    await saveAssessment({ photoCount: 1 });

    await phone.signOut();
    await phone.signIn(assessor.user);

    expect(await listServerPhotos(database)).toHaveLength(1);
  });

  it('lasts across a restart, also when offline', async ({ phone }) => {
    phone.disconnect();
    await phone.signOut();

    await phone.restartApp();

    expect(phone.sessionState.status).toBe('signedOut');
  });

  it('revokes the refresh token', async ({ phone, anonymous }) => {
    const signIn = await findStoredSignIn(phone.device.secureStorage);

    await phone.signOut();

    const response = await anonymous
      .post('/auth/refresh')
      .send({ refreshToken: signIn?.refreshToken });
    expectError(response, 401, 'invalid_token');
  });
});
