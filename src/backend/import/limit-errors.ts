import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@standfast/domain';
import { ApiError } from '../api-error';

export function createFileSizeError(): ApiError {
  return ApiError.fromFields('file_too_large', {
    file: `must be at most ${MAX_IMPORT_BYTES / 1024 / 1024} MB`,
  });
}

export function createRowCountError(): ApiError {
  return ApiError.fromFields('too_many_rows', {
    file: `must have at most ${MAX_IMPORT_ROW_COUNT} rows below the header`,
  });
}
