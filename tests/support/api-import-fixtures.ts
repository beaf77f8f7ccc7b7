import { importResultSchema, type ImportResult } from '@standfast/domain';
import Papa from 'papaparse';
import { listStoredAssets } from '../../src/backend/models/asset-import.model';
import { it as apiIt } from './api-fixtures';

/** The lines of a CSV file, or a file's exact content. */
type FileContent = string[] | string | Buffer;

export function parseCsv(text: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

/** Returns a header line and `rowCount` distinct assets. */
export function createRegisterLines(rowCount: number): string[] {
  return [
    'ID,Name,Latitude,Longitude',
    ...Array.from(
      { length: rowCount },
      (_, index) => `${index},Pump ${index},-12.4,130.9`,
    ),
  ];
}

/** The API fixtures, with imports by `coordinator`. */
export const it = apiIt
  .extend('postFile', ({ coordinator }) => {
    return (
      content: FileContent,
      fields: Record<string, string> = {},
      path = '/assets/import',
    ) =>
      coordinator
        .post(path)
        .field(fields)
        .attach(
          'file',
          Buffer.from(Array.isArray(content) ? content.join('\n') : content),
          'register.csv',
        );
  })
  .extend('importFile', ({ postFile }) => {
    return async (
      ...parameters: Parameters<typeof postFile>
    ): Promise<ImportResult> => {
      const response = await postFile(...parameters).expect(200);
      return importResultSchema.parse(response.body);
    };
  })
  /** In order of creation. */
  .extend('listAssets', ({ database }) => {
    return () => listStoredAssets(database);
  });
