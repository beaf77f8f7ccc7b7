import { assert, describe, expect } from 'vitest';
import { retryFailedItem } from '../../src/mobile/services/sync/queue-actions';
import { backUpDatabase } from '../support/database/backup';
import { it } from '../support/fixtures/sync-fixtures';
import { saveTaskNote } from '../support/phone/task-steps';
import {
  insertAsset,
  insertEvent,
  insertTask,
} from '../support/records/core-records';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';
import { DAY_MS } from '../support/time';

describe.for([
  ['assetId', insertAsset],
  ['eventId', insertEvent],
] as const)(
  'an assessment whose %s is newer than the restored backup',
  ([fieldName, insertRecord]) => {
    it.beforeEach(async ({ phone, saveAssessment, database }) => {
      const restoreBackup = await backUpDatabase(database);
      const { id } = await insertRecord(database);
      await phone.syncFully();
      await saveAssessment({ [fieldName]: id, photoCount: 1 });
      await restoreBackup();
      await phone.syncFully();
    });

    it('stays in the queue as failed, with its photo', async ({
      phone,
      server,
    }) => {
      server.clock.advanceTime(30 * DAY_MS);
      await phone.syncFully();

      expect(await phone.listQueue()).toMatchObject([
        { kind: 'assessment', status: 'failed', errorCode: 'not_found' },
        { kind: 'photo', isBlocked: true },
      ]);
      expect(phone.device.documentFiles.listFiles()).toHaveLength(1);
    });

    it('is stored with its photo when moved to a replacement', async ({
      phone,
      database,
    }) => {
      const { id: replacementId } = await insertRecord(database);
      const [entry] = await phone.listQueue();
      assert(entry?.kind === 'assessment');

      await retryFailedItem(phone.session, {
        kind: 'assessment',
        payload: { ...entry.payload, [fieldName]: replacementId },
      });
      await phone.network.waitUntilIdle();

      expect(await listServerAssessments(database)).toMatchObject([
        { id: entry.id, [fieldName]: replacementId },
      ]);
      expect(await listServerPhotos(database)).toMatchObject([
        { ownerId: entry.id },
      ]);
    });
  },
);

it('fails a comment and its photo when their task is newer than the restored backup', async ({
  phone,
  database,
}) => {
  const restoreBackup = await backUpDatabase(database);
  const task = await insertTask(database);
  await phone.syncFully();
  await saveTaskNote(phone, task.id, {
    purpose: 'comment',
    text: 'Gate is locked',
    photoCount: 1,
  });
  await restoreBackup();

  await phone.syncFully();

  expect(await phone.listQueue()).toMatchObject([
    { kind: 'photo', status: 'failed', errorCode: 'not_found' },
    { kind: 'taskUpdate', status: 'failed', errorCode: 'not_found' },
  ]);
});
