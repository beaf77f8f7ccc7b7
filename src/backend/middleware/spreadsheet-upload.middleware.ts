import { MAX_IMPORT_BYTES } from '@standfast/domain';
import type { Request, RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../api-error';
import { createFileSizeError } from '../import/limit-errors';

const UPLOAD_LIMITS = {
  fileSize: MAX_IMPORT_BYTES,
  files: 1,
  fields: 10,
  parts: 11,
  fieldNestingDepth: 0,
  fieldSize: 8192,
};

function convertUploadError(error: Error): ApiError {
  if (!(error instanceof multer.MulterError)) {
    return ApiError.fromFields('invalid_input', { body: error.message });
  }
  return error.code === 'LIMIT_FILE_SIZE'
    ? createFileSizeError()
    : ApiError.fromFields('invalid_input', {
        [error.field ?? 'body']: error.message,
      });
}

/** Reads the `file` part into memory. */
export function receiveSpreadsheetUpload(): RequestHandler {
  const parseMultipart = multer({
    limits: UPLOAD_LIMITS,
    // The file name is the default register name.
    defParamCharset: 'utf8',
  }).single('file');

  return (request, response, next) =>
    parseMultipart(request, response, (error: unknown) => {
      next(error instanceof Error ? convertUploadError(error) : error);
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
