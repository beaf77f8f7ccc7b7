import { MAX_IMPORT_BYTES } from '@standfast/domain';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { createFileSizeError } from '../import/limit-errors';
import { convertUploadError } from './multipart';

const UPLOAD_LIMITS = {
  fileSize: MAX_IMPORT_BYTES,
  files: 1,
  fields: 10,
  parts: 11,
  fieldNestingDepth: 0,
  fieldSize: 8192,
};

/** Reads the `file` part into memory. */
export function receiveSpreadsheetUpload(): RequestHandler {
  const parseMultipart = multer({
    limits: UPLOAD_LIMITS,
    // The file name is the default register name.
    defParamCharset: 'utf8',
  }).single('file');

  return (request, response, next) =>
    parseMultipart(request, response, (error: unknown) => {
      next(
        error instanceof Error
          ? convertUploadError(error, createFileSizeError())
          : error,
      );
    });
}
