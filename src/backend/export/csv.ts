import type { Timestamp } from '@standfast/domain';
import Papa from 'papaparse';
import { FORMULA_PATTERN } from './formula-escape';

/** Without it, Excel decodes a CSV file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

type CellValue = string | number | null;

export interface CsvFile {
  name: string;
  text: string;
}

export type CsvColumn<Row> =
  | { header: string; getValue: (row: Row) => CellValue }
  | { header: string; getTime: (row: Row) => Timestamp | null };

/** papaparse escapes only strings, so a negative number stays a number. */
export function formatCsvRows(rows: CellValue[][]): string {
  const text = Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Times are in `timeZone`, which their headers name. */
export function formatCsv<Row>(
  columns: CsvColumn<Row>[],
  rows: Row[],
  timeZone: string,
): string {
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

  return formatCsvRows([
    columns.map(column =>
      'getTime' in column ? `${column.header} (${timeZone})` : column.header,
    ),
    ...rows.map(row => columns.map(column => getCellValue(column, row))),
  ]);
}
