import {
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
} from '@standfast/domain';
import { ApiError } from '../api-error';
import { truncateText } from '../truncate-text';
import { foldText } from './cell-text';
import { HEADER_PATTERNS } from './header-patterns';

const MAX_HEADER_LIST_LENGTH = 500;

/** A unit or a hint, as in "Latitude (GDA2020)". */
const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;

function describeHeaders(headers: string[]): string {
  return `the headers are ${truncateText(JSON.stringify(headers), MAX_HEADER_LIST_LENGTH)}`;
}

function detectHeader(field: ImportField, headers: string[]): string | null {
  const foldedHeaders = headers.map(header =>
    foldText(header.replace(BRACKETED_TEXT, '')),
  );
  for (const pattern of HEADER_PATTERNS[field]) {
    const header = headers[foldedHeaders.findIndex(text => pattern.test(text))];
    if (header !== undefined) {
      return header;
    }
  }
  return null;
}

/** Gives each header to at most one field. */
export function detectColumnMapping(headers: string[]): ColumnMapping {
  let unusedHeaders = headers;
  const entries = IMPORT_FIELDS.map(field => {
    const detectedHeader = detectHeader(field, unusedHeaders);
    unusedHeaders = unusedHeaders.filter(header => header !== detectedHeader);
    return [field, detectedHeader];
  });
  return Object.fromEntries(entries) as ColumnMapping;
}

function requireHeader(
  headers: string[],
  field: ImportField,
  requestedHeader: string,
): string {
  const header =
    headers.find(text => text === requestedHeader) ??
    headers.find(text => foldText(text) === foldText(requestedHeader));
  if (header === undefined) {
    throw ApiError.fromFields('invalid_input', {
      [`columnMapping.${field}`]: `no column has the header "${requestedHeader}"; ${describeHeaders(headers)}`,
    });
  }
  return header;
}

/** Completes `requestedMapping` by detection. Throws unless every required field has a column. */
export function resolveColumnMapping(
  headers: string[],
  requestedMapping: Partial<ColumnMapping>,
): ColumnMapping {
  const overrides: Partial<ColumnMapping> = {};
  for (const field of IMPORT_FIELDS) {
    const header = requestedMapping[field];
    if (header !== undefined) {
      overrides[field] = header ? requireHeader(headers, field, header) : null;
    }
  }
  const unusedHeaders = headers.filter(
    header => !Object.values(overrides).includes(header),
  );
  const mapping = { ...detectColumnMapping(unusedHeaders), ...overrides };

  if (mapping.lat === null || mapping.lng === null) {
    throw ApiError.fromFields('no_coordinate_columns', {
      file: `needs a latitude and a longitude column; add them, or map lat and lng; ${describeHeaders(headers)}`,
    });
  }
  if (mapping.name === null) {
    throw ApiError.fromFields('no_name_column', {
      file: `needs a name column; add one, or map name; ${describeHeaders(headers)}`,
    });
  }
  return mapping;
}
