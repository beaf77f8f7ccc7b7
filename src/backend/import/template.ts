import type { Bounds } from '@standfast/domain';
import { formatCsvRows, type CsvFile } from '../export/csv';

/** The example row lies at the centre of `bounds`, so that it shows the signs and the range to use. */
export function createImportTemplate(bounds: Bounds): CsvFile {
  const exampleRow = {
    ID: 'EXAMPLE-1',
    Name: 'Example School (replace this row)',
    Category: 'School',
    Criticality: 'High',
    Address: '1 Example Street',
    Latitude: Number(((bounds.south + bounds.north) / 2).toFixed(4)),
    Longitude: Number(((bounds.west + bounds.east) / 2).toFixed(4)),
  };
  return {
    name: 'standfast-asset-template.csv',
    content: formatCsvRows([
      Object.keys(exampleRow),
      Object.values(exampleRow),
    ]),
  };
}
