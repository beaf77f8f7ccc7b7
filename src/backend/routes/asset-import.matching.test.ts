import { describe, expect } from 'vitest';
import { createRegisterLines } from '../../../tests/support/csv';
import {
  openTransaction,
  runUntilBlocked,
} from '../../../tests/support/database/locks';
import { it } from '../../../tests/support/fixtures/import-fixtures';
import {
  getAsset,
  insertAsset,
} from '../../../tests/support/records/core-records';
import { updateAsset } from '../models/asset.model';

const HEADER = 'ID,Name,Latitude,Longitude';
const CODE_HEADER = 'Standfast code,Name,Latitude,Longitude';
const HALL = { name: 'Town Hall', lat: -12.4, lng: 130.9 };

describe('matching', () => {
  it('skips a row that would move a rated asset over 500 m', async ({
    importFile,
    postAssessment,
    asset,
  }) => {
    await postAssessment({ rating: 'green' });

    const result = await importFile([
      CODE_HEADER,
      `${asset.code},${asset.name},-13,131`,
    ]);

    expect(result.skippedRows).toMatchObject([{ code: 'rated_asset_moved' }]);
  });

  it('updates the asset with the same code', async ({
    importFile,
    listAssets,
    asset,
  }) => {
    await importFile([CODE_HEADER, `${asset.code},Depot,-13,131`]);

    expect(await listAssets()).toMatchObject([
      { id: asset.id, name: 'Depot', lat: -13, lng: 131 },
    ]);
  });

  it('updates the asset with the same ID in the register', async ({
    importFile,
    listAssets,
  }) => {
    await importFile([HEADER, '1,Hall,-12.4,130.9'], { registerName: 'Halls' });

    await importFile([HEADER, '1,Annex,-12.4,130.9'], {
      registerName: 'HALLS',
    });

    expect(await listAssets()).toMatchObject([{ name: 'Annex' }]);
  });

  it('does not match the same ID in another register', async ({
    importFile,
    listAssets,
  }) => {
    await importFile([HEADER, '1,Hall,-12.4,130.9'], { registerName: 'Halls' });

    await importFile([HEADER, '1,Bore,-13,131'], { registerName: 'Bores' });

    expect(await listAssets()).toMatchObject([
      { name: 'Hall' },
      { name: 'Bore' },
    ]);
  });

  it.for([
    { metres: 44, lat: -12.4004, createdCount: 0 },
    { metres: 56, lat: -12.4005, createdCount: 1 },
  ])(
    'creates $createdCount assets for the same name $metres m away',
    async ({ lat, createdCount }, { importFile, database }) => {
      await insertAsset(database, HALL);

      const result = await importFile([HEADER, `,TOWN  hall,${lat},130.9`]);

      expect(result.createdCount).toBe(createdCount);
    },
  );

  it('prefers an asset in use to its archived duplicate', async ({
    importFile,
    database,
  }) => {
    await insertAsset(database, { ...HALL, archived: true });
    const { id } = await insertAsset(database, HALL);

    await importFile([HEADER, '7,Town Hall,-12.4,130.9']);

    expect((await getAsset(database, id)).externalId).toBe('7');
  });

  it('keeps the ID that another register gave the asset', async ({
    importFile,
    listAssets,
  }) => {
    await importFile([HEADER, '1,Hall,-12.4,130.9'], { registerName: 'Halls' });

    await importFile([HEADER, '9,Hall,-12.4,130.9'], {
      registerName: 'Shelters',
    });

    expect(await listAssets()).toMatchObject([
      { registerName: 'Halls', externalId: '1' },
    ]);
  });

  it('skips a copied row that has the ID of a later row with a code', async ({
    importFile,
  }) => {
    await importFile([HEADER, '1,Hall,-12.4,130.9']);

    const result = await importFile([
      `Standfast code,${HEADER}`,
      ',1,Depot,-13,131',
      'A-0001,1,Hall,-12.4,130.9',
    ]);

    expect(result.skippedRows).toMatchObject([
      { rowNumber: 2, code: 'repeated_id', originalRowNumber: 3 },
    ]);
  });

  it('skips a row whose ID matches an asset with another name and position', async ({
    importFile,
  }) => {
    await importFile([HEADER, '1,Hall,-12.4,130.9', '2,Shed,-12.5,130.9']);

    const result = await importFile([
      HEADER,
      '1,Bore,-13,131',
      '2,Shed,-13,131',
    ]);

    expect(result).toMatchObject({
      updatedCount: 1,
      skippedRows: [{ rowNumber: 2, code: 'conflicting_id' }],
    });
  });
});

describe('two rows with different IDs, one name and one position', () => {
  const lines = [HEADER, '1,Town Hall,-12.4,130.9', '2,Town Hall,-12.4,130.9'];

  it('create two assets', async ({ importFile }) => {
    expect((await importFile(lines)).createdCount).toBe(2);
  });

  it('do not both match one existing asset', async ({
    importFile,
    database,
  }) => {
    await insertAsset(database, HALL);

    expect(await importFile(lines)).toMatchObject({
      updatedCount: 1,
      createdCount: 1,
    });
  });
});

describe('a second import', () => {
  it.for([
    ['with IDs', [HEADER, '1,Bore,-12.4,130.9', '2,Bore,-12.4,130.9']],
    [
      'without IDs',
      [
        HEADER,
        ',Bore,-12.4,130.9',
        ',Bore,-12.4004,130.9',
        ',Bore,-12.4008,130.9',
      ],
    ],
  ] as const)(
    'of a file %s writes nothing',
    async ([, lines], { importFile, coordinator }) => {
      await importFile([...lines]);
      const { body } = await coordinator.get('/assets');

      const result = await importFile([...lines]);

      expect(result.unchangedCount).toBe(2);
      expect((await coordinator.get('/assets')).body).toEqual(body);
    },
  );

  it('at the same time creates no duplicates', async ({
    importFile,
    listAssets,
  }) => {
    const lines = createRegisterLines(1200);
    const fields = { columnMapping: '{"externalId":null}' };

    await Promise.all([importFile(lines, fields), importFile(lines, fields)]);

    expect(await listAssets()).toHaveLength(1200);
  });
});

describe('an update', () => {
  it('keeps the rating', async ({
    importFile,
    postAssessment,
    database,
    asset,
  }) => {
    await postAssessment({ rating: 'red', hazards: ['liveWires'] }).expect(201);

    await importFile([CODE_HEADER, `${asset.code},Annex,-12.383,130.852`]);

    expect(await getAsset(database, asset.id)).toMatchObject({
      name: 'Annex',
      latestRating: 'red',
      hazards: ['liveWires'],
    });
  });

  it.for([
    ['absent columns', CODE_HEADER],
    ['empty cells', `${CODE_HEADER},Category,Criticality,Address`],
  ])(
    'applies no default for %s',
    async ([, header], { importFile, listAssets, asset }) => {
      await importFile([header, `${asset.code},Annex,-12.383,130.852,,,`], {
        defaultCategory: 'water',
        defaultCriticality: 'critical',
      });

      const { category, criticality, addressText } = asset;
      expect(await listAssets()).toMatchObject([
        { name: 'Annex', category, criticality, addressText },
      ]);
    },
  );

  it('keeps a concurrent edit of another field', async ({
    importFile,
    listAssets,
    database,
    asset,
  }) => {
    const edit = await openTransaction(database);
    await updateAsset(edit, asset.id, { criticality: 'critical' });
    const { result } = await runUntilBlocked(
      database,
      importFile([CODE_HEADER, `${asset.code},Annex,-12.383,130.852`]),
    );

    await edit.commit().execute();
    await result;

    expect(await listAssets()).toMatchObject([
      { name: 'Annex', criticality: 'critical' },
    ]);
  });
});
