import type { ImportResult } from '@standfast/domain';
import type { TFunction } from 'i18next';
import { ServerError } from '../services/api/request-errors';
import { ImportFileError } from '../services/spreadsheets/asset-import';
import { describeError, describeErrorCode } from './error-text';

export function describeImportError(t: TFunction, error: unknown): string {
  if (error instanceof ImportFileError) {
    return describeErrorCode(t, error.code);
  }
  const message = describeError(t, error);
  const rowNumber = error instanceof ServerError && error.fields.rowNumber;
  return rowNumber
    ? t('assetImport.rowError', { rowNumber, message })
    : message;
}

/** For example, "598 added and 3 changed". */
export function describeImportCounts(
  t: TFunction,
  { createdCount, updatedCount }: ImportResult,
): string {
  return t('assetImport.counts', { createdCount, updatedCount });
}
