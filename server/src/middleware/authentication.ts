import type { Request, RequestHandler, Response } from 'express';
import type { AppContext } from '../context.js';
import { areSecretsEqual, hashSecret } from '../devices/secrets.js';
import { findAuthorIdByTokenHash } from '../devices/repository.js';
import { sequenceHeadersSchema } from '../devices/schemas.js';
import type { Caller } from '../devices/service.js';
import { ApiError } from '../errors.js';
import { parseInput } from '../validation.js';

/** The response of a route behind `requireDevice`. */
export type DeviceResponse = Response<unknown, { caller: Caller }>;

/** Authenticates a device token and sets `response.locals.caller`. */
export function requireDevice({ database }: AppContext): RequestHandler {
  return async (request, response, next) => {
    const token = getBearerToken(request);
    const authTokenHash = token && hashSecret(token);
    const authorId = authTokenHash && (await findAuthorIdByTokenHash(database, authTokenHash));
    if (!authorId) {
      throw new ApiError('unauthorized', 'Authorization must be "Bearer" and a valid device token');
    }
    const requestSequence = parseInput(sequenceHeadersSchema, request.headers)['request-sequence'];
    response.locals.caller = { authorId, authTokenHash, requestSequence } satisfies Caller;
    next();
  };
}

export function requireAdmin(context: AppContext): RequestHandler {
  return (request, _response, next) => {
    if (!isAdminRequest(context, request)) {
      throw new ApiError('unauthorized', 'Authorization must be "Bearer" and the admin token');
    }
    next();
  };
}

export function isAdminRequest({ config }: AppContext, request: Request): boolean {
  const token = getBearerToken(request);
  return token !== undefined && areSecretsEqual(token, config.ADMIN_TOKEN);
}

function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}
