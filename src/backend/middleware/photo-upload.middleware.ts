import { MAX_PHOTO_BYTES } from '@standfast/domain';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../api-error';

const UPLOAD_LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 20,
  fieldSize: 1024,
};

function convertUploadError(error: Error): Error {
  // A file system failure must stay a 5xx, so that the phone retries the upload.
  if ('syscall' in error) {
    return error;
  }
  if (!(error instanceof multer.MulterError)) {
    return ApiError.fromFields('invalid_input', { body: error.message });
  }
  if (error.code === 'LIMIT_FILE_SIZE') {
    return ApiError.fromFields('photo_too_large', {
      file: `must be at most ${MAX_PHOTO_BYTES} bytes`,
    });
  }
  return ApiError.fromFields('invalid_input', {
    [error.field ?? 'body']: error.message,
  });
}

/**
 * Streams the `file` part into `uploadDirectory`. On an error, multer deletes the
 * partial file and reads the rest of the body, so the client receives the response.
 */
export function receivePhotoUpload(uploadDirectory: string): RequestHandler {
  const parseMultipart = multer({
    dest: uploadDirectory,
    limits: UPLOAD_LIMITS,
  }).single('file');

  return (request, response, next) =>
    parseMultipart(request, response, (error: unknown) => {
      next(error instanceof Error ? convertUploadError(error) : error);
    });
}
