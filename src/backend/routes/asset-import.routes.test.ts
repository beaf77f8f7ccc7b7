import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { createRegisterLines } from '../../../tests/support/csv';
import { it } from '../../../tests/support/fixtures/import-fixtures';

const HEADER = 'ID,Name,Latitude,Longitude,Category,Criticality,Address';
const VALID_ROW = '1,Parap Clinic,-12.43,130.84,Hospital,HIGH,1 Ross Smith Ave';

describe('POST /assets/import', () => {
  it('stores the fields of a row', async ({ importFile, listAssets }) => {
    await importFile([HEADER, VALID_ROW]);

    expect(await listAssets()).toMatchObject([
      {
        externalId: '1',
        registerName: 'register.csv',
        name: 'Parap Clinic',
        lat: -12.43,
        lng: 130.84,
        category: 'clinic',
        criticality: 'high',
        addressText: '1 Ross Smith Ave',
      },
    ]);
  });

  it('reads the ID 12.0 as 12', async ({ importFile, listAssets }) => {
    await importFile([HEADER, '12.0,Bore,-12.43,130.84']);

    expect(await listAssets()).toMatchObject([{ externalId: '12' }]);
  });

  it('applies the defaults to empty cells', async ({
    importFile,
    listAssets,
  }) => {
    await importFile([HEADER, '1,Bore 7,-12.43,130.84,,,'], {
      defaultCategory: 'water',
      defaultCriticality: 'critical',
    });

    expect(await listAssets()).toMatchObject([
      { category: 'water', criticality: 'critical' },
    ]);
  });

  it('reports an unknown category without skipping its row', async ({
    importFile,
  }) => {
    const result = await importFile([HEADER, '1,Pool,-12.43,130.84,Leisure']);

    expect(result).toMatchObject({
      createdCount: 1,
      unknownCategories: ['Leisure'],
    });
  });

  it.for([
    ['missing_name', '2,,-12.5,130.9'],
    ['missing_coordinates', '2,Hall,-12.5,'],
    ['invalid_coordinates', '2,Hall,n/a,130.9'],
    ['invalid_coordinates', '2,Hall,8621000,700100'],
    ['swapped_coordinates', '2,Hall,130.9,-12.5'],
    ['outside_territory', '2,Hall,-33.87,151.21'],
    ['unknown_criticality', '2,Hall,-12.5,130.9,,Medium'],
    ['text_too_long', `2,${'x'.repeat(121)},-12.5,130.9`],
    ['repeated_id', '1,Hall,-12.5,130.9'],
    ['repeated_asset', ',PARAP CLINIC,-12.4301,130.84'],
  ])('skips a row with %s', async ([code, row], { importFile }) => {
    const result = await importFile([HEADER, VALID_ROW, row]);

    expect(result).toMatchObject({
      createdCount: 1,
      skippedRows: [{ rowNumber: 3, code }],
    });
  });

  it('gives each data row one outcome', async ({ importFile }) => {
    await importFile([HEADER, VALID_ROW, '2,Hall,-12.5,130.9']);

    const result = await importFile([
      HEADER,
      VALID_ROW,
      '2,Town Hall,-12.5,130.9',
      '3,Depot,-12.6,131',
      '4,Shed,,',
    ]);

    expect(result).toMatchObject({
      rowCount: 4,
      unchangedCount: 1,
      updatedCount: 1,
      createdCount: 1,
      skippedRows: [{ rowNumber: 5 }],
    });
  });

  it('reads the columns that columnMapping names', async ({
    importFile,
    listAssets,
  }) => {
    await importFile(['Depots', 'What,South,East', 'Depot,-12.6,131.1'], {
      columnMapping: '{"name":"What","lat":"South","lng":"East"}',
    });

    expect(await listAssets()).toMatchObject([
      { name: 'Depot', lat: -12.6, lng: 131.1 },
    ]);
  });

  it('commits at most 500 rows in a transaction', async ({
    importFile,
    database,
  }) => {
    await importFile(createRegisterLines(1001));

    const { rows } = await sql<{ count: number }>`
      select count(*) from assets group by xmin::text order by count desc
    `.execute(database);
    expect(rows.map(row => row.count)).toEqual([500, 500, 1]);
  });

  it.for([
    ['defaultCategory', { defaultCategory: 'castle' }],
    ['columnMapping', { columnMapping: 'name=Site' }],
    ['columnMapping', { columnMapping: '{"colour":"Name"}' }],
    ['columnMapping.name', { columnMapping: '{"name":"Site"}' }],
  ] as const)(
    'returns 400 for %s in %j',
    async ([fieldName, fields], { postFile }) => {
      const response = await postFile([HEADER, VALID_ROW], fields);

      expectError(response, 400, 'invalid_input', [fieldName]);
    },
  );

  it('returns 400 without a file', async ({ coordinator }) => {
    const response = await coordinator.post('/assets/import');

    expectError(response, 400, 'invalid_input', ['file']);
  });
});

describe('a dry run', () => {
  const lines = [HEADER, VALID_ROW, '2,Shed,,'];

  it('stores nothing', async ({ importFile, listAssets }) => {
    await importFile(lines, {}, '/assets/import?dryRun=true');

    expect(await listAssets()).toEqual([]);
  });

  it('returns the result of the real import', async ({ importFile }) => {
    const preview = await importFile(lines, {}, '/assets/import?dryRun=true');

    expect(await importFile(lines)).toEqual(preview);
  });

  it('returns 400 when the parameter is misspelt', async ({ postFile }) => {
    const response = await postFile(lines, {}, '/assets/import?dryrun=true');

    expect(response.status).toBe(400);
  });
});

describe('POST /assets/import/layout', () => {
  it('lists columns that are not recognised, under unique headers', async ({
    postFile,
  }) => {
    const lines = ['What,Value,Value,', 'Depot,-12.6,131.1,Old'];

    const { body } = await postFile(lines, {}, '/assets/import/layout');

    expect(body.columns).toEqual([
      { header: 'What', example: 'Depot' },
      { header: 'Value', example: '-12.6' },
      { header: 'Value (column 3)', example: '131.1' },
      { header: 'Column 4', example: 'Old' },
    ]);
  });

  it('lists the registers of earlier imports', async ({
    importFile,
    postFile,
  }) => {
    await importFile([HEADER, VALID_ROW], { registerName: 'Clinics' });

    const { body } = await postFile(
      [HEADER, VALID_ROW],
      {},
      '/assets/import/layout',
    );

    expect(body.registerNames).toEqual(['Clinics']);
  });
});

describe('GET /assets/import/template.csv', () => {
  it('returns a file that imports without a skipped row', async ({
    admin,
    importFile,
  }) => {
    const { text } = await admin.get('/assets/import/template.csv');

    expect(await importFile(text)).toMatchObject({
      createdCount: 1,
      skippedRows: [],
    });
  });
});
