import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PHOTO_BYTES } from '@standfast/domain';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../api-error';
import { convertUploadError } from './multipart';

const UPLOAD_LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 20,
  parts: 21,
  fieldSize: 1024,
  fieldNestingDepth: 0,
};

function createPhotoSizeError(): ApiError {
  return ApiError.fromFields('photo_too_large', {
    file: `must be at most ${MAX_PHOTO_BYTES} bytes`,
  });
}

/**
 * Streams the `file` part into `uploadDirectory`. On an error, multer reads
 * the rest of the body, so the client receives the response.
 */
export function receivePhotoUpload(uploadDirectory: string): RequestHandler {
  return async (request, response, next) => {
    const fileName = randomUUID();
    const parseMultipart = multer({
      storage: multer.diskStorage({
        destination: (_request, _file, callback) =>
          callback(null, uploadDirectory),
        filename: (_request, _file, callback) => callback(null, fileName),
      }),
      limits: UPLOAD_LIMITS,
    }).single('file');

    const error = await new Promise(resolve => {
      void parseMultipart(request, response, resolve);
    });
    if (error instanceof Error) {
      // multer leaves the partial file when writing it fails, as on a full disk.
      await rm(path.join(uploadDirectory, fileName), { force: true });
      throw convertUploadError(error, createPhotoSizeError());
    }
    next();
  };
}
