import type { Timestamp } from '@standfast/domain';
import Papa from 'papaparse';
import { FORMULA_PATTERN } from './formula-escape';

/** Without it, Excel decodes a CSV file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

type CellValue = string | number | null;

export interface CsvFile {
  name: string;
  content: Buffer;
}

export type CsvColumn<Row> =
  | { header: string; getValue: (row: Row) => CellValue }
  | { header: string; getTime: (row: Row) => Timestamp | null };

/** papaparse escapes only strings, so a negative number stays a number. */
function formatLine(cells: CellValue[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function formatCsvRows(rows: CellValue[][]): Buffer {
  return Buffer.from(BYTE_ORDER_MARK + rows.map(formatLine).join(''));
}

/** Times are in `timeZone`, which their headers name. */
export async function formatCsv<Row>(
  columns: CsvColumn<Row>[],
  rows: AsyncIterable<Row>,
  timeZone: string,
): Promise<Buffer> {
  // This locale's short format is YYYY-MM-DD HH:mm, which Excel parses in every region.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });

  function getCellValue(column: CsvColumn<Row>, row: Row): CellValue {
    if ('getValue' in column) {
      return column.getValue(row);
    }
    const time = column.getTime(row);
    return time === null ? null : timeFormat.format(new Date(time));
  }

  const headers = columns.map(column =>
    'getTime' in column ? `${column.header} (${timeZone})` : column.header,
  );
  const lines = [formatCsvRows([headers])];
  for await (const row of rows) {
    const cells = columns.map(column => getCellValue(column, row));
    lines.push(Buffer.from(formatLine(cells)));
  }
  return Buffer.concat(lines);
}
