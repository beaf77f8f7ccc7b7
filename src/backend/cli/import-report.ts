import type { ImportResult } from '@standfast/domain';

function listWarnings(result: ImportResult): string[] {
  const { ignoredSheetNames, unknownCategories } = result;
  return [
    ignoredSheetNames.length > 0 &&
      `these sheets were not read: ${ignoredSheetNames.join(', ')}`,
    unknownCategories.length > 0 &&
      `these categories were read as empty: ${unknownCategories.join(', ')}`,
  ].filter(warning => warning !== false);
}

/** The counts are the last line, below any number of skipped rows. */
export function formatImportReport(
  result: ImportResult,
  isDryRun: boolean,
): string {
  const columns = Object.entries(result.columnMapping).flatMap(
    ([field, header]) => (header === null ? [] : `${field}="${header}"`),
  );
  const counts = [
    `${result.createdCount} created`,
    `${result.updatedCount} updated`,
    `${result.unchangedCount} unchanged`,
    `${result.skippedRows.length} skipped`,
  ];
  return [
    `Header in row ${result.headerRowNumber}: ${columns.join(', ')}`,
    ...result.skippedRows.map(
      ({ rowNumber, message }) => `Skipped row ${rowNumber}: ${message}`,
    ),
    ...listWarnings(result).map(warning => `Warning: ${warning}`),
    `${isDryRun ? 'Dry run, nothing saved' : 'Imported'}: ${counts.join(', ')}`,
  ].join('\n');
}
