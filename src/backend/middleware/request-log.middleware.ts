import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs one entry per request. Headers and bodies hold credentials and are left out. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path, ip }: Request) => ({ method, path, ip }),
      res: ({ statusCode, locals }: Response) => ({
        statusCode,
        userId: locals.session?.user.id,
      }),
    },
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
  });
}
