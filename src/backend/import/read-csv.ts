import { MAX_IMPORT_ROW_COUNT } from '@standfast/domain';
import Papa from 'papaparse';
import { ApiError } from '../api-error';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './header-row';
import { createRowCountError } from './limit-errors';
import { createSheetRow, hasContent, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t'];

const MAX_FILLED_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT;
/** Above the 1,048,576 rows to which Excel can pad a file. */
const MAX_LINE_COUNT = 1_100_000;

/** papaparse treats a quote as ordinary text when spaces precede it. */
const PADDED_QUOTED_FIELD = /(?<=^|[,;\t]) *("[^"]*(?:""[^"]*)*")/gm;

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw ApiError.fromFields('invalid_encoding', {
      file: 'is not UTF-8 text; save it as "CSV UTF-8" or XLSX',
    });
  }
}

/** Title rows and decimal commas break papaparse's detection, so it runs on the header line alone. */
function findDelimiter(text: string): string | undefined {
  const lines = text
    .split('\n', HEADER_SEARCH_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line, { delimitersToGuess: DELIMITERS }));
  const headerRow = findHeaderRow(
    lines.map(({ data }, index) => createSheetRow(data[0] ?? [], index)),
  );
  return headerRow && lines[headerRow.rowNumber - 1]?.meta.delimiter;
}

export function readCsv(content: Uint8Array): Sheet {
  const text = decodeText(content)
    // papaparse expects one kind of line end in a file.
    .replace(/\r\n?/g, '\n')
    .replace(PADDED_QUOTED_FIELD, '$1');
  const rows: SheetRow[] = [];
  let rowIndex = 0;

  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    delimitersToGuess: DELIMITERS,
    step({ data, errors }) {
      const row = createSheetRow(data, rowIndex++);
      if (errors.some(error => error.type === 'Quotes')) {
        throw ApiError.fromFields('invalid_quotes', {
          file: 'has a quoted field that is not closed before its delimiter',
          rowNumber: String(row.rowNumber),
        });
      }
      if (hasContent(row)) {
        rows.push(row);
      }
      if (rows.length > MAX_FILLED_ROW_COUNT || rowIndex > MAX_LINE_COUNT) {
        throw createRowCountError();
      }
    },
  });
  return { name: null, rows };
}
