import { strFromU8, unzipSync } from 'fflate';
// Unlike the Node entry, this one never unpacks a file beyond its declared size.
import readXlsxFile, { type SheetData } from 'read-excel-file/universal';
import { ApiError } from '../api-error';
import { createSheetRow, hasContent, type Sheet, type SheetRow } from './sheet';

export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const MAX_CELL_COUNT = 10_000_000;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** The opening tag of a cell that has content. Captures its column letters and row number. */
const CELL_TAG = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

export function isZipArchive(content: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => content[index] === byte);
}

function unpackSheets(content: Uint8Array): Uint8Array[] {
  let byteCount = 0;
  const files = unzipSync(content, {
    filter({ name, originalSize }) {
      byteCount += originalSize;
      if (byteCount > MAX_UNPACKED_BYTES) {
        throw ApiError.fromFields('workbook_too_large', {
          file: `must unpack to at most ${MAX_UNPACKED_BYTES} bytes`,
        });
      }
      return name.includes('worksheets/');
    },
  });
  return Object.values(files);
}

/** A is 1, and AA is 27. */
function parseColumnLetters(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  }
  return columnNumber;
}

/** read-excel-file allocates the whole range from A1, so one distant cell could exhaust memory. */
function countAllocatedCells(sheetXml: Uint8Array): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', row] of strFromU8(sheetXml).matchAll(CELL_TAG)) {
    rowCount = Math.max(rowCount, Number(row));
    columnCount = Math.max(columnCount, parseColumnLetters(letters));
  }
  return rowCount * columnCount;
}

function assertWorkbookSize(content: Uint8Array): void {
  const cellCount = unpackSheets(content).reduce(
    (total, sheetXml) => total + countAllocatedCells(sheetXml),
    0,
  );
  if (cellCount > MAX_CELL_COUNT) {
    throw ApiError.fromFields('workbook_too_large', {
      file: `must span at most ${MAX_CELL_COUNT} cells, received ${cellCount}`,
    });
  }
}

/** Despite the library's types, a chart sheet has no `data`. */
function convertRows(data: SheetData = []): SheetRow[] {
  return data
    .map(values =>
      values.map(value =>
        value instanceof Date ? value.toISOString() : String(value ?? ''),
      ),
    )
    .map(createSheetRow)
    .filter(hasContent);
}

export async function readXlsx(content: Uint8Array): Promise<Sheet[]> {
  try {
    assertWorkbookSize(content);
    const sheets = await readXlsxFile(new Uint8Array(content).buffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: convertRows(data),
    }));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : ApiError.fromFields('invalid_workbook', {
          file: `is not a readable XLSX workbook (${String(error)}); save it as XLSX or "CSV UTF-8"`,
        });
  }
}
