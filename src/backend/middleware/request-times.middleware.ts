import {
  DEVICE_TIME_HEADER,
  timestampSchema,
  type Clock,
  type RequestTimes,
  type Timestamp,
} from '@standfast/domain';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';

declare module 'express-serve-static-core' {
  interface Locals {
    receivedAt: Timestamp;
  }
}

const headersSchema = z.object({
  [DEVICE_TIME_HEADER]: timestampSchema.nullable().default(null),
});

/** Must run before the body is read: a slow upload would otherwise count as clock error. */
export function recordReceiptTime(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.locals.receivedAt = clock.now().toISOString();
    next();
  };
}

export function getRequestTimes(
  request: Request,
  response: Response,
): RequestTimes {
  const headers = headersSchema.parse({
    [DEVICE_TIME_HEADER]: request.get(DEVICE_TIME_HEADER),
  });
  return {
    sentAt: headers[DEVICE_TIME_HEADER],
    receivedAt: response.locals.receivedAt,
  };
}
