import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError, type ErrorBody } from '../errors.js';

/** The errors that the Express router and body parsers raise for a malformed request. */
const expressClientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  type: z.string().optional(),
  limit: z.number().optional(),
});

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('route_not_found', `No route matches ${request.method} ${request.path}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, { method, path }, response: Response<ErrorBody>, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message } = toApiError(error);
    if (status >= 500) {
      logger.error({ req: { method, path }, ...toLogFields(error) }, message);
    }
    if (status === 401) {
      response.setHeader('WWW-Authenticate', 'Bearer');
    }
    response.status(status).json({ code, message });
  };
}

/** A `DrizzleQueryError` quotes the query parameters, which hold post content and token hashes. */
function toLogFields(error: unknown): { err: unknown; query?: string } {
  return error instanceof DrizzleQueryError
    ? { err: error.cause, query: error.query }
    : { err: error };
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { data: clientError } = expressClientErrorSchema.safeParse(error);
  if (!clientError) {
    return new ApiError('internal_error', 'Internal server error');
  }
  switch (clientError.type) {
    case 'entity.too.large':
      return new ApiError('payload_too_large', `Request body exceeds ${clientError.limit} bytes`);
    case 'entity.parse.failed':
      // The parser's own message quotes the body, which may contain a deviceId.
      return new ApiError('invalid_json', 'Request body is not a valid JSON object');
    default:
      return new ApiError('invalid_request', clientError.message);
  }
}
