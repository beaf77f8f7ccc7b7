import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger';

/** A mail client that percent-encodes the `#` of an invite link moves its code into the path. */
function redactPath(path: string): string {
  return path.replace(/^\/invite.+/i, '/invite[Redacted]');
}

/** Logs one entry per request. Headers and bodies hold credentials and are left out. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      req: ({ method, path, ip }: Request) => ({
        method,
        path: redactPath(path),
        ip,
      }),
      res: ({ statusCode, locals }: Response) => ({
        statusCode,
        userId: locals.session?.user.id,
      }),
    },
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
  });
}
