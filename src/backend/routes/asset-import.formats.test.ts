import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { createRegisterLines } from '../../../tests/support/csv';
import { it } from '../../../tests/support/fixtures/import-fixtures';
import { createWorkbook } from '../../../tests/support/workbooks';
import { MAX_UNPACKED_BYTES } from '../import/read-xlsx';

const HEADER = 'Name,Latitude,Longitude';
const CLEAN_CSV = `${HEADER}\nCafé Hall,-12.38,130.85\n"Depot, North",-12.46,130.84\n`;
const SEMICOLON_CSV =
  'Name;Latitude;Longitude\nCafé Hall;-12,38;130,85\nDepot, North;-12,46;130,84\n';
const SHEET_ROWS = [
  HEADER.split(','),
  ['Café Hall', -12.38, 130.85],
  ['Depot, North', '-12.46', '130.84'],
];

describe('a file as people save it', () => {
  it.for<[string, string | Buffer]>([
    ['commas', CLEAN_CSV],
    ['semicolons and decimal commas', SEMICOLON_CSV],
    ['tabs', SEMICOLON_CSV.replaceAll(';', '\t')],
    ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN_CSV.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['a title that has commas', `Halls, depots, 2025\n\n${SEMICOLON_CSV}`],
    ['a sep= line', `sep=;\n${SEMICOLON_CSV}`],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n , ,\n')],
    ['an extra column', CLEAN_CSV.replaceAll('\n', ',Notes\n')],
    [
      'spaces around fields',
      ' NAME , lat , LONG \n Café  Hall , -12.38 , 130.85\n "Depot, North" , -12.46, 130.84',
    ],
    ['a chart sheet', createWorkbook({ Chart: null, Assets: SHEET_ROWS })],
    ['the XLSX format', createWorkbook({ Assets: SHEET_ROWS })],
    [
      'a cover sheet',
      createWorkbook({ Cover: [['Owner', 'DIPL']], Assets: SHEET_ROWS }),
    ],
  ])(
    'gives the same assets with %s',
    async ([, content], { importFile, listAssets }) => {
      const { skippedRows } = await importFile(content);

      expect(skippedRows).toEqual([]);
      expect(await listAssets()).toMatchObject([
        { name: 'Café Hall', lat: -12.38, lng: 130.85 },
        { name: 'Depot, North', lat: -12.46, lng: 130.84 },
      ]);
    },
  );

  it.for<[string, string | Buffer]>([
    ['CSV', `Title\n\n${HEADER}\n"Two\nlines",-12.4,130.9\n\nHall,,`],
    [
      'XLSX',
      createWorkbook({ Assets: [[], ['Title'], ...SHEET_ROWS, ['Hall']] }),
    ],
  ])(
    'numbers the rows of %s as a spreadsheet does',
    async ([, content], { importFile }) => {
      const { skippedRows } = await importFile(content);

      expect(skippedRows).toMatchObject([{ rowNumber: 6, name: 'Hall' }]);
    },
  );

  it('names the sheets that are not read', async ({ importFile }) => {
    const result = await importFile(
      createWorkbook({ Halls: SHEET_ROWS, Depots: SHEET_ROWS, Sheet3: [] }),
    );

    expect(result).toMatchObject({
      sheetName: 'Halls',
      ignoredSheetNames: ['Depots'],
    });
  });
});

describe('a file that cannot be imported', () => {
  it.for([
    ['no_header_row', 'Hall,-12.38,130.85\nDepot,-12.46,130.84'],
    ['no_coordinate_columns', 'Name,Address\nHall,1 Smith Street'],
    ['no_name_column', 'Latitude,Longitude\n-12.38,130.85'],
    ['no_data_rows', HEADER],
    ['no_data_rows', ''],
  ] as const)(
    'returns 422 %s for %j',
    async ([code, content], { postFile }) => {
      expectError(await postFile(content), 422, code, ['file']);
    },
  );

  it('says how to save text that is not UTF-8', async ({ postFile }) => {
    const response = await postFile(Buffer.from(CLEAN_CSV, 'latin1'));

    expectError(response, 400, 'invalid_encoding', ['file']);
    expect(response.body.error.message).toContain('"CSV UTF-8" or XLSX');
  });

  it('names the row of an unclosed quote', async ({ postFile }) => {
    const response = await postFile(`${CLEAN_CSV}"Hall,-12.4,130.9\nShed,,`);

    expectError(response, 400, 'invalid_quotes', ['file', 'rowNumber']);
    expect(response.body.error.fields.rowNumber).toBe('4');
  });

  it('returns 400 for a truncated workbook', async ({ postFile }) => {
    const content = createWorkbook({ Assets: SHEET_ROWS }).subarray(0, 200);

    expectError(await postFile(content), 400, 'invalid_workbook', ['file']);
  });
});

describe('limits', () => {
  it('returns 413 for a file over 20 MB', async ({ postFile }) => {
    const response = await postFile(Buffer.alloc(20 * 1024 * 1024 + 1, 'a'));

    expectError(response, 413, 'file_too_large', ['file']);
  });

  it('accepts 50,000 rows', async ({ postFile }) => {
    const lines = createRegisterLines(50_000);

    const response = await postFile(lines, {}, '/assets/import/layout');

    expect(response.body.rowCount).toBe(50_000);
  });

  it('returns 413 for 50,001 rows', async ({ postFile }) => {
    const response = await postFile(createRegisterLines(50_001));

    expectError(response, 413, 'too_many_rows', ['file']);
  });

  it('returns 413 for a workbook that unpacks to over 100 MB', async ({
    postFile,
  }) => {
    const content = createWorkbook(
      { Assets: SHEET_ROWS },
      { 'xl/padding.xml': new Uint8Array(MAX_UNPACKED_BYTES) },
    );

    expectError(await postFile(content), 413, 'workbook_too_large', ['file']);
  });

  it('returns 413 for a workbook with a cell at Z1000000', async ({
    postFile,
  }) => {
    const rows = [...SHEET_ROWS];
    rows[999_999] = Array(26).fill(1);

    const response = await postFile(createWorkbook({ Assets: rows }));

    expectError(response, 413, 'workbook_too_large', ['file']);
  });
});
