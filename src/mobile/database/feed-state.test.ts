import { describe, expect } from 'vitest';
import { it } from '../../../tests/support/fixtures/offline-fixtures';
import {
  createAssetRecord,
  createChangePage,
} from '../../../tests/support/phone/replica-records';
import {
  injectSqlFault,
  SQL_FAULT_MESSAGE,
} from '../../../tests/support/phone/sql-faults';
import { findAsset, listAssetPins } from './assets';
import { getFeedState, storeChangePage } from './feed-state';

describe('storeChangePage', () => {
  it.for([
    ['insert', 'assets'],
    ['update', 'feed_state'],
  ] as const)(
    'stores neither records nor cursor when the %s on %s fails',
    async ([operation, tableName], { database }) => {
      const initialState = await getFeedState(database);
      const page = createChangePage({ assets: [createAssetRecord()] });
      await injectSqlFault(database, operation, tableName);

      await expect(storeChangePage(database, page, new Date())).rejects.toThrow(
        SQL_FAULT_MESSAGE,
      );

      expect(await listAssetPins(database, {})).toEqual([]);
      expect(await getFeedState(database)).toEqual(initialState);
    },
  );

  it('replaces the replica with a snapshot', async ({
    database,
    storeAsset,
  }) => {
    const keptAsset = await storeAsset();
    await storeAsset();
    const page = {
      ...createChangePage({ assets: [keptAsset] }),
      isSnapshot: true,
    };

    await storeChangePage(database, page, new Date());

    expect(await listAssetPins(database, {})).toMatchObject([
      { id: keptAsset.id },
    ]);
  });

  it('accepts a lower changeSequence from a snapshot', async ({
    database,
    storeAsset,
  }) => {
    const asset = await storeAsset({ changeSequence: 900 });
    const restoredAsset = { ...asset, name: 'Restored', changeSequence: 5 };

    await storeChangePage(
      database,
      { ...createChangePage({ assets: [restoredAsset] }), isSnapshot: true },
      new Date(),
    );

    expect(await findAsset(database, asset.id)).toEqual(restoredAsset);
  });
});
