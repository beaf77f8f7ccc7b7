import { z } from 'zod';
import { ASSET_CATEGORIES, CRITICALITIES } from './asset';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from './fields';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;

export const REQUIRED_IMPORT_FIELDS = ['name', 'lat', 'lng'] as const;

/** Only the asset export has columns for these. */
export const EXPORT_ONLY_IMPORT_FIELDS = ['code', 'registerName'] as const;

export const IMPORT_FIELDS = [
  ...REQUIRED_IMPORT_FIELDS,
  'externalId',
  'category',
  'criticality',
  'addressText',
  ...EXPORT_ONLY_IMPORT_FIELDS,
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

const importFieldSchema = z.enum(IMPORT_FIELDS);

/** The header of each field's column, or null for a field that is not imported. */
export const columnMappingSchema = z.record(
  importFieldSchema,
  z.string().nullable(),
);
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export function listUnmappedRequiredFields(
  mapping: ColumnMapping,
): ImportField[] {
  return REQUIRED_IMPORT_FIELDS.filter(field => mapping[field] === null);
}

export const importOptionsSchema = z.object({
  /** The scope within which the file's IDs are unique. */
  registerName: createRequiredTextSchema(MAX_NAME_LENGTH),
  /** The defaults apply only to new assets. */
  defaultCategory: z.enum(ASSET_CATEGORIES).default('other'),
  defaultCriticality: z.enum(CRITICALITIES).default('normal'),
  /** The column of an omitted field is detected from the headers. */
  columnMapping: z
    .partialRecord(importFieldSchema, z.string().nullable())
    .default({}),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export function getDefaultRegisterName(fileName: string): string {
  return fileName.slice(0, MAX_NAME_LENGTH);
}

/** Strict, so that a misspelt `dryRun` does not start a real import. */
export const importQuerySchema = z.strictObject({
  dryRun: z.stringbool().default(false),
});

/** Where the table was found in the file, and how its columns are read. */
const tableSummarySchema = z.object({
  /** Null for a CSV file. */
  sheetName: z.string().nullable(),
  /** The workbook's other sheets that have content. */
  ignoredSheetNames: z.array(z.string()),
  headerRowNumber: z.number(),
  /** The non-empty rows below the header. */
  rowCount: z.number(),
  columnMapping: columnMappingSchema,
});
export type TableSummary = z.infer<typeof tableSummarySchema>;

export const importLayoutSchema = tableSummarySchema.extend({
  columns: z.array(z.object({ header: z.string(), example: z.string() })),
  /** The registers of earlier imports. */
  registerNames: z.array(z.string()),
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

export const SKIP_CODES = [
  'missing_name',
  'missing_coordinates',
  'invalid_coordinates',
  'swapped_coordinates',
  'unknown_criticality',
  'text_too_long',
  'repeated_id',
  'repeated_asset',
  'conflicting_id',
  'rated_asset_moved',
  'outside_territory',
] as const;

const reportedRowSchema = z.object({
  /** As a spreadsheet program numbers it, counting title and empty rows. */
  rowNumber: z.number(),
  name: z.string(),
});

const skippedRowSchema = reportedRowSchema.extend({
  code: z.enum(SKIP_CODES),
  message: z.string(),
  /** The text that was refused. */
  value: z.string().optional(),
  /** The row that this one repeats. */
  originalRowNumber: z.number().optional(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

const sampleRowSchema = reportedRowSchema.extend({
  category: z.enum(ASSET_CATEGORIES),
  /** The matched asset before the import. Null for a new one. */
  asset: z.object({ code: z.string(), name: z.string() }).nullable(),
  changedFields: z.array(importFieldSchema),
});
export type SampleRow = z.infer<typeof sampleRowSchema>;

export const importResultSchema = tableSummarySchema.extend({
  createdCount: z.number(),
  updatedCount: z.number(),
  unchangedCount: z.number(),
  skippedRows: z.array(skippedRowSchema),
  /** The first rows of each outcome. */
  sampleRows: z.record(
    z.enum(['created', 'updated', 'unchanged']),
    z.array(sampleRowSchema),
  ),
  /** The first category values that were not recognised, and so were read as empty. */
  unknownCategories: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;
