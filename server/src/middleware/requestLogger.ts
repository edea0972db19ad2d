import type { Request, RequestHandler, Response } from 'express';
import type { Level, Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs one line per request. Headers and bodies carry credentials, so they are never logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    customLogLevel: selectLogLevel,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path }: Request) => ({ method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
}

function selectLogLevel(request: Request, response: Response): Level {
  if (response.statusCode >= 500) {
    return 'error';
  }
  const isSuccessfulRead = request.method === 'GET' && response.statusCode < 400;
  return isSuccessfulRead ? 'debug' : 'info';
}
