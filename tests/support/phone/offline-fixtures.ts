import { randomUUID } from 'node:crypto';
import type { Asset } from '@standfast/domain';
import { test } from 'vitest';
import { upsertRecords } from '../../../src/mobile/database/replica';
import { createFakeDevice } from './fake-device';
import { createAssetRecord, createUserRecord } from './replica-records';
import { prepareSignedInDevice } from './signed-in-device';
import { TestPhone } from './test-phone';

/** Vitest's `it` with an assessor's phone that has no server. */
export const it = test
  // Vitest requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  .extend('phone', async ({}, { onCleanup }) => {
    const phone = new TestPhone(createFakeDevice());
    onCleanup(() => phone.close());
    phone.disconnect();
    await prepareSignedInDevice(phone.device, createUserRecord());
    await phone.restartApp();
    return phone;
  })
  .extend('database', ({ phone }) => phone.session.database)
  .extend('storeAsset', ({ database }) => {
    return async (overrides?: Partial<Asset>) => {
      const asset = createAssetRecord(overrides);
      await upsertRecords(database, 'assets', [asset]);
      return asset;
    };
  })
  .extend('target', async ({ storeAsset }) => ({
    assetId: (await storeAsset()).id,
    eventId: randomUUID(),
  }));
