import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { it } from '../../../tests/support/fixtures/offline-fixtures';
import {
  createAssessmentRecord,
  createChangePage,
} from '../../../tests/support/phone/replica-records';
import { listAssets, listWorkEventIds } from './assets';
import { storeChangePage } from './feed-state';
import { upsertRecords } from './replica';

describe("an asset's work events", () => {
  it('include an assessment that arrived before the asset', async ({
    database,
    storeAsset,
  }) => {
    const target = { assetId: randomUUID(), eventId: randomUUID() };
    await upsertRecords(database, 'assessments', [
      createAssessmentRecord(target),
    ]);

    await storeAsset({ id: target.assetId });

    expect(await listWorkEventIds(database, target.assetId)).toEqual([
      target.eventId,
    ]);
  });

  it('lose an assessment that is voided', async ({ database, target }) => {
    const assessment = createAssessmentRecord(target);
    await upsertRecords(database, 'assessments', [assessment]);

    await upsertRecords(database, 'assessments', [
      { ...assessment, voidedAt: assessment.syncedAt },
    ]);

    expect(await listWorkEventIds(database, target.assetId)).toEqual([]);
  });

  it('lose an assessment that a full download omits', async ({
    database,
    storeAsset,
  }) => {
    const asset = await storeAsset();
    await upsertRecords(database, 'assessments', [
      createAssessmentRecord({ assetId: asset.id, eventId: randomUUID() }),
    ]);

    await storeChangePage(
      database,
      { ...createChangePage({ assets: [asset] }), isSnapshot: true },
      new Date(),
    );

    expect(await listWorkEventIds(database, asset.id)).toEqual([]);
  });

  it('are on its list row', async ({ database, target }) => {
    await upsertRecords(database, 'assessments', [
      createAssessmentRecord(target),
    ]);

    const assets = await listAssets(
      database,
      {},
      { origin: null, offset: 0, limit: 1 },
    );

    expect(assets).toMatchObject([{ workEventIds: [target.eventId] }]);
  });
});
