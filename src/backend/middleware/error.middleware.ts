import type { ErrorResponse, Task } from '@standfast/domain';
import type { NextFunction, Request, Response } from 'express';
import { z, ZodError } from 'zod';
import { ApiError, TaskConflictError } from '../api-error';
import { isTransientError } from '../transient-error';

/** What Express and its body parser throw for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertZodError(error: ZodError): ApiError {
  return ApiError.fromFields(
    'invalid_input',
    Object.fromEntries(
      error.issues.map(issue => [
        issue.path.join('.') || 'body',
        issue.message,
      ]),
    ),
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodError) {
    return convertZodError(error);
  }
  if (error instanceof URIError) {
    return ApiError.fromFields('invalid_input', {
      path: 'has invalid percent-encoding',
    });
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) {
    // The parser's own message quotes the body, which can contain a password.
    return clientError.data.status === 413
      ? ApiError.fromFields('body_too_large', {
          body: 'exceeds the size limit',
        })
      : ApiError.fromFields('invalid_input', { body: 'must be UTF-8 JSON' });
  }
  return isTransientError(error)
    ? new ApiError('service_unavailable', 'storage is unavailable; retry later')
    : new ApiError('internal_error', 'unexpected server error');
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError(
    'not_found',
    `no route matches ${request.method} ${request.path}`,
  );
}

export function sendErrorResponse(
  error: unknown,
  _request: Request,
  response: Response<ErrorResponse & { task?: Task }>,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, fields } = convertToApiError(error);
  if (status >= 500 && error instanceof Error) {
    // pino-http adds `err` to the log entry of the request.
    response.err = error;
  }
  const task = error instanceof TaskConflictError ? error.task : undefined;
  response.status(status).json({ error: { code, message, fields }, task });
}
