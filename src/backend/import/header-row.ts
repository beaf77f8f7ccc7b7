import { listUnmappedRequiredFields, MAX_NAME_LENGTH } from '@standfast/domain';
import { truncateText } from '../truncate-text';
import { detectColumnMapping } from './column-mapping';
import { parseCoordinate } from './coordinates';
import { getCellText, type SheetRow } from './sheet';

export const HEADER_SEARCH_ROW_COUNT = 50;

/** Returns a unique, non-empty header for each of the row's cells. */
export function listHeaders(row: SheetRow): string[] {
  const texts = row.cells.map((_cell, index) =>
    truncateText(getCellText(row, index), MAX_NAME_LENGTH),
  );
  return texts.map((text, index) => {
    if (text === '') {
      return `Column ${index + 1}`;
    }
    return texts.indexOf(text) < index ? `${text} (column ${index + 1})` : text;
  });
}

export function hasRequiredHeaders(row: SheetRow): boolean {
  const mapping = detectColumnMapping(listHeaders(row));
  return listUnmappedRequiredFields(mapping).length === 0;
}

/** Whole numbers do not count, because years can be headers. */
function hasCoordinateValues({ cells }: SheetRow): boolean {
  const fractionalValues = cells
    .map(parseCoordinate)
    .filter(value => value !== null && !Number.isInteger(value));
  return fractionalValues.length >= 2;
}

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

function getHeaderScore(row: SheetRow): number {
  const mapping = detectColumnMapping(listHeaders(row));
  return countFilledCells(row) + Object.values(mapping).filter(Boolean).length;
}

/**
 * Returns the first row that names every required field. Failing that, it returns
 * the row above the data with the most cells, whose columns the caller can map.
 */
export function findHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const recognisedRow = topRows.find(hasRequiredHeaders);
  if (recognisedRow) {
    return recognisedRow;
  }
  const firstDataIndex = topRows.findIndex(hasCoordinateValues);
  return topRows
    .slice(0, firstDataIndex === -1 ? undefined : firstDataIndex)
    .filter(row => countFilledCells(row) > 1)
    .map(row => ({ row, score: getHeaderScore(row) }))
    .sort((first, second) => second.score - first.score)[0]?.row;
}
