import {
  IMPORT_FIELDS,
  isWithinBounds,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  type AssetCategory,
  type Bounds,
  type ColumnMapping,
  type Criticality,
  type ImportField,
  type Position,
  type SkippedRow,
} from '@standfast/domain';
import { truncateText } from '../truncate-text';
import { parseCoordinate } from './coordinates';
import { parseCategory, parseCriticality } from './keywords';
import type { Table } from './read-table';
import { getCellText } from './sheet';

const MAX_QUOTED_LENGTH = 60;

const MAX_TEXT_LENGTHS: [ImportField, number][] = [
  ['name', MAX_NAME_LENGTH],
  ['externalId', MAX_NAME_LENGTH],
  ['registerName', MAX_NAME_LENGTH],
  ['addressText', MAX_ADDRESS_LENGTH],
];

/** A valid row. An optional field is undefined when its cell is empty or its column is absent. */
export interface AssetRow extends Position {
  rowNumber: number;
  name: string;
  registerName: string;
  code?: string;
  externalId?: string;
  category?: AssetCategory;
  criticality?: Criticality;
  addressText?: string;
}

interface ParseOptions {
  columnMapping: ColumnMapping;
  registerName: string;
  bounds: Bounds;
}

interface ParsedRows {
  assetRows: AssetRow[];
  invalidRows: SkippedRow[];
  unknownCategories: string[];
}

type RowText = Record<ImportField, string>;
type RowError = Pick<SkippedRow, 'code' | 'message' | 'value'>;

function createValueError(
  code: SkippedRow['code'],
  reason: string,
  text: string,
): RowError {
  const value = truncateText(text, MAX_QUOTED_LENGTH);
  return { code, message: `${reason}, received "${value}"`, value };
}

function parsePosition(text: RowText, bounds: Bounds): Position | RowError {
  if (text.lat === '' || text.lng === '') {
    const message = 'latitude and longitude must not be empty';
    return { code: 'missing_coordinates', message };
  }
  const lat = parseCoordinate(text.lat);
  const lng = parseCoordinate(text.lng);
  const value = `${text.lat}, ${text.lng}`;
  if (
    lat === null ||
    lng === null ||
    Math.max(Math.abs(lat), Math.abs(lng)) > 180
  ) {
    const reason = 'latitude and longitude must be numbers of degrees';
    return createValueError('invalid_coordinates', reason, value);
  }
  if (isWithinBounds({ lat, lng }, bounds)) {
    return { lat, lng };
  }
  if (isWithinBounds({ lat: lng, lng: lat }, bounds)) {
    const reason = 'latitude and longitude are swapped';
    return createValueError('swapped_coordinates', reason, value);
  }
  const reason = 'position is outside the territory';
  return createValueError('outside_territory', reason, value);
}

function findTextError(text: RowText): RowError | undefined {
  if (text.name === '') {
    return { code: 'missing_name', message: 'name must not be empty' };
  }
  for (const [field, maxLength] of MAX_TEXT_LENGTHS) {
    if (text[field].length > maxLength) {
      const reason = `${field} must have at most ${maxLength} characters`;
      return createValueError('text_too_long', reason, text[field]);
    }
  }
  if (text.criticality !== '' && !parseCriticality(text.criticality)) {
    const reason = 'criticality must be critical, high or normal';
    return createValueError('unknown_criticality', reason, text.criticality);
  }
  return undefined;
}

/** Each row of `table` becomes either an asset row or an invalid row. */
export function parseRows(
  table: Table,
  { columnMapping, registerName, bounds }: ParseOptions,
): ParsedRows {
  const columns = IMPORT_FIELDS.map(field => ({
    field,
    index: table.headers.findIndex(header => header === columnMapping[field]),
  }));
  const assetRows: AssetRow[] = [];
  const invalidRows: SkippedRow[] = [];
  const unknownCategories = new Set<string>();

  for (const row of table.rows) {
    const { rowNumber } = row;
    const text = Object.fromEntries(
      columns.map(({ field, index }) => [field, getCellText(row, index)]),
    ) as RowText;
    const positionOrError = findTextError(text) ?? parsePosition(text, bounds);
    if ('code' in positionOrError) {
      const name = truncateText(text.name, MAX_NAME_LENGTH);
      invalidRows.push({ rowNumber, name, ...positionOrError });
      continue;
    }
    const category = parseCategory(text.category);
    if (text.category !== '' && !category) {
      unknownCategories.add(truncateText(text.category, MAX_QUOTED_LENGTH));
    }
    assetRows.push({
      rowNumber,
      name: text.name,
      registerName: text.registerName || registerName,
      code: text.code.toUpperCase() || undefined,
      // Some GIS tools write the whole number 12 as 12.0.
      externalId: text.externalId.replace(/^(\d+)\.0$/, '$1') || undefined,
      category,
      criticality: parseCriticality(text.criticality),
      addressText: text.addressText || undefined,
      ...positionOrError,
    });
  }
  return { assetRows, invalidRows, unknownCategories: [...unknownCategories] };
}
