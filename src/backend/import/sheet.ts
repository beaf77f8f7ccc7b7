import { unescapeFormula } from '../export/formula-escape';
import { normaliseText } from './cell-text';

/** Bounds the work for a file that is not a table, such as JSON on one line. */
const MAX_COLUMN_COUNT = 1000;

export interface SheetRow {
  /** Starts at 1, and counts empty rows. */
  rowNumber: number;
  /** Raw text; `getCellText` normalises it. */
  cells: string[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Omits empty rows. */
  rows: SheetRow[];
}

export function createSheetRow(cells: string[], rowIndex: number): SheetRow {
  return { rowNumber: rowIndex + 1, cells: cells.slice(0, MAX_COLUMN_COUNT) };
}

export function hasContent({ cells }: SheetRow): boolean {
  return cells.some(cell => cell !== '' && normaliseText(cell) !== '');
}

/** Empty when the row has no cell at `columnIndex`. */
export function getCellText({ cells }: SheetRow, columnIndex: number): string {
  const cell = cells[columnIndex];
  return cell ? unescapeFormula(normaliseText(cell)) : '';
}
