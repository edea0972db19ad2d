import type { Request, RequestHandler, Response } from 'express';
import type { Level, Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs one line per request. Headers and bodies carry credentials, so they are never logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    customLogLevel: selectLogLevel,
    // The error handler logs the cause of a 5xx, so pino-http's placeholder error is omitted.
    customErrorObject: (_request, response) => ({ res: response }),
    wrapSerializers: false,
    serializers: {
      req: ({ method, path }: Request) => ({ method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
}

function selectLogLevel(request: Request, response: Response): Level {
  const isSuccessfulRead = request.method === 'GET' && response.statusCode < 400;
  return isSuccessfulRead ? 'debug' : 'info';
}
