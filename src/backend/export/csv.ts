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
function formatLines(rows: CellValue[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns a whole file, or the start of one. */
export function formatCsvRows(rows: CellValue[][]): Buffer {
  return Buffer.from(BYTE_ORDER_MARK + formatLines(rows));
}

interface CsvFormatter<Row> {
  header: Buffer;
  formatRows: (rows: Row[]) => Buffer;
}

/** Times are in `timeZone`, which their headers name. */
export function createCsvFormatter<Row>(
  columns: CsvColumn<Row>[],
  timeZone: string,
): CsvFormatter<Row> {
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
  return {
    header: formatCsvRows([headers]),
    formatRows(rows) {
      const cells = rows.map(row =>
        columns.map(column => getCellValue(column, row)),
      );
      return Buffer.from(formatLines(cells));
    },
  };
}
