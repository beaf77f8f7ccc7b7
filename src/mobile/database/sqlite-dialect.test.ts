import { setImmediate } from 'node:timers/promises';
import { expect } from 'vitest';
import { it } from '../../../tests/support/fixtures/offline-fixtures';
import { createAssetRecord } from '../../../tests/support/phone/replica-records';
import { listAssetPins } from './assets';
import { upsertRecords } from './replica';

it('keeps a write that is issued during a transaction that rolls back', async ({
  database,
  storeAsset,
}) => {
  let concurrentWrite: Promise<unknown> | undefined;

  const failedTransaction = database
    .transaction()
    .execute(async transaction => {
      await upsertRecords(transaction, 'assets', [
        createAssetRecord({ name: 'Rolled back' }),
      ]);
      concurrentWrite = storeAsset({ name: 'Concurrent' });
      // Without the mutex, the concurrent write would execute in the pending microtasks.
      await setImmediate();
      throw new Error('injected failure');
    });
  await expect(failedTransaction).rejects.toThrow('injected failure');
  await concurrentWrite;

  expect(await listAssetPins(database, {})).toMatchObject([
    { name: 'Concurrent' },
  ]);
});
