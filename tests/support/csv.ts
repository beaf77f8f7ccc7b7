import Papa from 'papaparse';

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
