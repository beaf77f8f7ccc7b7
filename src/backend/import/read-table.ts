import { MAX_IMPORT_ROW_COUNT } from '@standfast/domain';
import { ApiError } from '../api-error';
import { findHeaderRow, hasRequiredHeaders, listHeaders } from './header-row';
import { createRowCountError } from './limit-errors';
import { readCsv } from './read-csv';
import { isZipArchive, readXlsx } from './read-xlsx';
import type { Sheet, SheetRow } from './sheet';

export interface Table {
  sheetName: string | null;
  ignoredSheetNames: string[];
  headerRowNumber: number;
  headers: string[];
  /** The non-empty rows below the header. */
  rows: SheetRow[];
}

/** Prefers the first sheet whose headers are recognised, then the longest that has a header row. */
function selectSheet(sheets: Sheet[]): Sheet & { headerRow: SheetRow } {
  const candidates = sheets.flatMap(sheet => {
    const headerRow = findHeaderRow(sheet.rows);
    return headerRow ? [{ ...sheet, headerRow }] : [];
  });
  const sheet =
    candidates.find(({ headerRow }) => hasRequiredHeaders(headerRow)) ??
    candidates.sort(
      (first, second) => second.rows.length - first.rows.length,
    )[0];
  if (!sheet) {
    throw ApiError.fromFields('no_header_row', {
      file: 'has no header row; add a row that names the columns, such as Name, Latitude, Longitude',
    });
  }
  return sheet;
}

/** The format is taken from `content`, because file names and media types are unreliable. */
export async function readTable(content: Uint8Array): Promise<Table> {
  const sheets = (
    isZipArchive(content) ? await readXlsx(content) : [readCsv(content)]
  ).filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 0) {
    throw ApiError.fromFields('no_data_rows', { file: 'is empty' });
  }

  const { name, headerRow, rows } = selectSheet(sheets);
  const dataRows = rows.slice(rows.indexOf(headerRow) + 1);
  if (dataRows.length === 0) {
    throw ApiError.fromFields('no_data_rows', {
      file: `has no rows below the header in row ${headerRow.rowNumber}`,
    });
  }
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw createRowCountError();
  }
  return {
    sheetName: name,
    ignoredSheetNames: sheets
      .flatMap(sheet => sheet.name ?? [])
      .filter(sheetName => sheetName !== name),
    headerRowNumber: headerRow.rowNumber,
    headers: listHeaders(headerRow),
    rows: dataRows,
  };
}
