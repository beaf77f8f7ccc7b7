import type { Request } from 'express';
import multer from 'multer';
import { ApiError } from '../api-error';

/** `sizeError` replaces multer's error for a file over its size limit. */
export function convertUploadError(error: Error, sizeError: ApiError): Error {
  // A file system failure must stay a 5xx, so that the phone retries the upload.
  if ('syscall' in error) {
    return error;
  }
  if (!(error instanceof multer.MulterError)) {
    return ApiError.fromFields('invalid_input', { body: error.message });
  }
  return error.code === 'LIMIT_FILE_SIZE'
    ? sizeError
    : ApiError.fromFields('invalid_input', {
        [error.field ?? 'body']: error.message,
      });
}

export function getUploadedFile({ file }: Request): Express.Multer.File {
  if (file === undefined) {
    throw ApiError.fromFields('invalid_input', {
      file: 'must be a multipart/form-data part with a file name',
    });
  }
  return file;
}
