import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { updateGeneration } from '../../src/backend/models/generation.model';
import { updateUser } from '../../src/backend/models/user.model';
import { listAssessmentDrafts } from '../../src/mobile/database/assessment-drafts';
import { listAssetPins } from '../../src/mobile/database/assets';
import { backUpDatabase } from '../support/database/backup';
import {
  createHold,
  dropRequest,
  respondAsCaptivePortal,
  type Hold,
} from '../support/device/network-faults';
import { it } from '../support/fixtures/sync-fixtures';
import { injectSqlFault } from '../support/phone/sql-faults';
import type { TestPhone } from '../support/phone/test-phone';
import {
  insertAsset,
  insertAssets,
  insertContractor,
} from '../support/records/core-records';
import { listServerAssessments } from '../support/records/server-queries';

const FEED_ROUTE = 'GET /sync/changes';
/** A page holds 2,500 records. */
const TWO_PAGE_ASSET_COUNT = 2600;
const SECOND_PAGE = { route: FEED_ROUTE, skipCount: 1, count: 1 };

async function countAssets(phone: TestPhone): Promise<number> {
  return (await listAssetPins(phone.session.database, {})).length;
}

function getSyncState(phone: TestPhone) {
  return phone.session.syncEngine.store.getState();
}

function holdSecondPage(phone: TestPhone): Hold {
  const hold = createHold('request');
  phone.network.injectFault(hold.fault, SECOND_PAGE);
  return hold;
}

describe('the first download', () => {
  it.beforeEach(async ({ database }) => {
    await insertAssets(database, TWO_PAGE_ASSET_COUNT);
  });

  it('stores every page', async ({ openPhone, assessor }) => {
    const phone = await openPhone(assessor.user);

    expect(phone.network.countRequests(FEED_ROUTE)).toBe(2);
    expect(await countAssets(phone)).toBe(TWO_PAGE_ASSET_COUNT);
    expect(getSyncState(phone).lastSyncedAt).not.toBeNull();
  });

  it('is incomplete after an interruption', async ({ openPhone, assessor }) => {
    const phone = await openPhone(null);
    phone.network.injectFault(dropRequest, SECOND_PAGE);

    await phone.signIn(assessor.user);

    expect(getSyncState(phone)).toMatchObject({
      lastSyncedAt: null,
      errorCode: 'network_error',
      downloadProgress: { receivedCount: 2500 },
    });
  });

  it('resumes at the missing page after a restart', async ({
    openPhone,
    assessor,
  }) => {
    const phone = await openPhone(null);
    phone.network.injectFault(dropRequest, SECOND_PAGE);
    await phone.signIn(assessor.user);

    await phone.restartApp();

    expect(phone.network.countRequests(FEED_ROUTE)).toBe(3);
    expect(await countAssets(phone)).toBe(TWO_PAGE_ASSET_COUNT);
  });
});

describe('a first page that cannot be stored', () => {
  it('is downloaded again, although the second had arrived', async ({
    phone,
    database,
  }) => {
    await insertAssets(database, TWO_PAGE_ASSET_COUNT);
    const removeFault = await injectSqlFault(
      phone.session.database,
      'insert',
      'assets',
    );
    await phone.syncFully();
    await removeFault();

    await phone.syncFully();

    expect(await countAssets(phone)).toBe(TWO_PAGE_ASSET_COUNT + 1);
  });

  it('starts no download when the cursor of the second is rejected later', async ({
    phone,
    database,
  }) => {
    await insertAssets(database, TWO_PAGE_ASSET_COUNT);
    await injectSqlFault(phone.session.database, 'insert', 'assets');
    const secondRequest = holdSecondPage(phone);
    await phone.syncFully();
    await secondRequest.waitUntilHeld();
    await updateGeneration(database, randomUUID());
    const requestCount = phone.network.countRequests(FEED_ROUTE);

    secondRequest.release();
    await phone.network.waitUntilIdle();

    expect(phone.network.countRequests(FEED_ROUTE)).toBe(requestCount);
  });
});

describe('an assessment that a restore lost is sent again', () => {
  it('when the restore comes between two pages', async ({
    phone,
    saveAssessment,
    database,
  }) => {
    const restoreBackup = await backUpDatabase(database);
    const { id } = await saveAssessment();
    await insertAssets(database, TWO_PAGE_ASSET_COUNT);
    const secondRequest = holdSecondPage(phone);
    const sync = phone.syncFully();
    await secondRequest.waitUntilHeld();

    await restoreBackup();
    secondRequest.release();
    await sync;

    expect(await listServerAssessments(database)).toMatchObject([{ id }]);
  });

  it('when the app restarts between two pages of the new download', async ({
    phone,
    saveAssessment,
    database,
  }) => {
    const restoreBackup = await backUpDatabase(database);
    const { id } = await saveAssessment();
    await restoreBackup();
    await insertAssets(database, TWO_PAGE_ASSET_COUNT);
    // The 410 response and the first page arrive.
    phone.network.injectFault(dropRequest, {
      route: FEED_ROUTE,
      skipCount: 2,
      count: 1,
    });
    await phone.syncFully();
    expect(await listServerAssessments(database)).toEqual([]);

    await phone.restartApp();

    expect(await listServerAssessments(database)).toMatchObject([{ id }]);
  });
});

describe('a pull that a captive portal answers', () => {
  it('does not count as a sync', async ({ phone, server }) => {
    const { lastSyncedAt } = getSyncState(phone);
    phone.network.injectFault(respondAsCaptivePortal(200));
    server.clock.advanceTime(30_000);

    await phone.syncFully();

    expect(getSyncState(phone)).toMatchObject({
      lastSyncedAt,
      errorCode: 'network_error',
    });
  });
});

describe('a cursor that the server cannot parse', () => {
  it('is replaced by a full download', async ({ phone, database }) => {
    await insertAsset(database);
    await phone.session.database
      .updateTable('feed_state')
      .set({ cursor: 'malformed' })
      .execute();

    await phone.syncFully();

    expect(await countAssets(phone)).toBe(2);
  });
});

describe('a new database generation', () => {
  it('removes the records that the server no longer has', async ({
    phone,
    asset,
    database,
  }) => {
    const lostAsset = await insertAsset(database);
    await phone.syncFully();
    await database
      .deleteFrom('assets')
      .where('id', '=', lostAsset.id)
      .execute();
    await updateGeneration(database, randomUUID());

    await phone.syncFully();

    expect(await listAssetPins(phone.session.database, {})).toMatchObject([
      { id: asset.id },
    ]);
  });

  it('keeps the old records readable while the download is incomplete', async ({
    phone,
    database,
  }) => {
    await insertAssets(database, TWO_PAGE_ASSET_COUNT);
    await phone.syncFully();
    await updateGeneration(database, randomUUID());
    // The 410 response and the first page arrive.
    phone.network.injectFault(dropRequest, { route: FEED_ROUTE, skipCount: 2 });

    await phone.syncFully();

    expect(getSyncState(phone).errorCode).toBe('network_error');
    expect(await countAssets(phone)).toBe(TWO_PAGE_ASSET_COUNT + 1);
  });
});

describe('unsent work', () => {
  it.beforeEach(async ({ phone, saveAssessment, target }) => {
    phone.network.injectFault(dropRequest, { route: 'POST /assessments' });
    await saveAssessment({ photoCount: 1 });
    await phone.fillDraft({ ...target, photoCount: 1 });
  });

  async function expectUnsentWork(phone: TestPhone): Promise<void> {
    expect(getSyncState(phone).errorCode).toBeNull();
    expect(await phone.listQueue()).toHaveLength(2);
    expect(await listAssessmentDrafts(phone.session.database)).toHaveLength(1);
    expect(phone.device.documentFiles.listFiles()).toHaveLength(2);
  }

  it('is kept when a new generation removes its asset', async ({
    phone,
    database,
  }) => {
    await database.deleteFrom('assets').execute();
    await updateGeneration(database, randomUUID());

    await phone.syncFully();

    expect(await countAssets(phone)).toBe(0);
    await expectUnsentWork(phone);
  });

  it('is kept when a role change removes its asset', async ({
    phone,
    assessor,
    database,
  }) => {
    const contractor = await insertContractor(database);
    await updateUser(database, assessor.user.id, {
      role: 'tradeStaff',
      contractorId: contractor.id,
    });

    await phone.syncFully();

    expect(await countAssets(phone)).toBe(0);
    await expectUnsentWork(phone);
  });
});
