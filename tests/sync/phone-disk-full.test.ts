import { MAX_NOTE_LENGTH } from '@standfast/domain';
import { describe, expect, vi } from 'vitest';
import { listAssessmentDrafts } from '../../src/mobile/database/assessment-drafts';
import { listRecords } from '../../src/mobile/database/replica';
import { getAccount } from '../../src/mobile/services/session/account';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import {
  limitDatabaseSize,
  rejectAllWrites,
} from '../support/phone/sql-faults';
import { insertAsset, insertAssets } from '../support/records/core-records';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';
import { HOUR_MS } from '../support/time';

const DISK_FULL_ERROR = new Error('ENOSPC: no space left on device');
/** Larger than a SQLite page. */
const LONG_NOTE = 'a'.repeat(MAX_NOTE_LENGTH);

const it = syncIt
  /** Queues assessments of two assets and a photo, fails every later write, and reconnects. */
  .extend('unwritableQueue', async ({ phone, saveAssessment, database }) => {
    const otherAsset = await insertAsset(database);
    await phone.syncFully();
    phone.disconnect();
    await saveAssessment({ photoCount: 1 });
    await saveAssessment({ assetId: otherAsset.id, rating: 'red' });
    const offlineAttemptCount =
      phone.network.countRequests('POST /assessments');
    const freeSpace = await rejectAllWrites(phone.session.database);
    // The retry delays cannot be reset, so they have to elapse.
    phone.device.clock.offsetMs = HOUR_MS;
    await phone.reconnect();
    return { freeSpace, offlineAttemptCount };
  });

describe('when SQLite cannot grow', () => {
  it('saving reports the full disk, and keeps the draft and its photo', async ({
    phone,
    target,
  }) => {
    const editor = await phone.fillDraft({
      ...target,
      note: LONG_NOTE,
      photoCount: 1,
    });
    await limitDatabaseSize(phone.session.database);

    await expect(editor.submitDraft()).rejects.toThrow(
      'database or disk is full',
    );

    await phone.restartApp();
    expect(await phone.listQueue()).toEqual([]);
    expect(await listAssessmentDrafts(phone.session.database)).toMatchObject([
      { draft: { note: LONG_NOTE } },
    ]);
    expect(phone.device.documentFiles.listFiles()).toHaveLength(1);
  });

  it('the open form keeps its input, and saves once there is space', async ({
    phone,
    target,
    database,
  }) => {
    const editor = await phone.fillDraft(target);
    const freeSpace = await limitDatabaseSize(phone.session.database);
    await editor.updateDraft({ note: LONG_NOTE });
    expect(editor.store.getState().autosaveStatus).toBe('failed');

    await freeSpace();
    await editor.submitDraft();
    await phone.network.waitUntilIdle();

    expect(await listServerAssessments(database)).toMatchObject([
      { note: LONG_NOTE },
    ]);
  });

  it('a pull reports the full disk, and skips no record', async ({
    phone,
    database,
  }) => {
    await insertAssets(database, 50);
    const freeSpace = await limitDatabaseSize(phone.session.database);
    await phone.syncFully();
    expect(phone.session.syncEngine.store.getState().errorCode).toBe(
      'device_error',
    );

    await freeSpace();
    await phone.syncFully();

    expect(await listRecords(phone.session.database, 'assets')).toHaveLength(
      51,
    );
  });
});

describe('when SQLite cannot record a confirmation', () => {
  it('every queued assessment is sent, and only once', async ({
    unwritableQueue,
    phone,
    database,
  }) => {
    await phone.syncFully();
    expect(await listServerAssessments(database)).toHaveLength(2);

    await unwritableQueue.freeSpace();
    await phone.syncFully();

    expect(
      phone.network.countRequests('POST /assessments') -
        unwritableQueue.offlineAttemptCount,
    ).toBe(2);
  });

  it('the queue empties once there is space', async ({
    unwritableQueue,
    phone,
    database,
  }) => {
    await unwritableQueue.freeSpace();
    await phone.syncFully();

    expect(await phone.listQueue()).toEqual([]);
    expect(await listServerPhotos(database)).toHaveLength(1);
  });
});

describe('when no file can be written', () => {
  it('work is sent across token refreshes and a restart', async ({
    phone,
    saveAssessment,
    server,
    database,
  }) => {
    vi.spyOn(phone.device.secureStorage, 'setItem').mockRejectedValue(
      DISK_FULL_ERROR,
    );
    for (let iteration = 0; iteration < 2; iteration++) {
      server.clock.advanceTime(HOUR_MS);
      await phone.syncFully();
    }
    await phone.restartApp();

    const { id } = await saveAssessment();

    expect(await listServerAssessments(database)).toMatchObject([{ id }]);
  });

  it('the account, which every screen needs, still loads', async ({
    phone,
    event,
  }) => {
    vi.spyOn(phone.device.settingsStorage, 'setItem').mockRejectedValue(
      DISK_FULL_ERROR,
    );

    expect(await getAccount(phone.session)).toMatchObject({
      selectedEvent: { id: event.id },
    });
  });
});
