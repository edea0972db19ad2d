import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Config } from '../config.js';
import { ApiError } from '../errors.js';
import { HOUR_MS, MINUTE_MS } from '../time.js';

const SAFE_METHODS = new Set(['GET', 'HEAD', 'OPTIONS']);

const rejectRateLimitedRequest: RequestHandler = (_request, _response, next) => {
  next(new ApiError('rate_limited', 'Too many requests from this IP address'));
};

export function createWriteRateLimiter(config: Config): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: config.WRITE_REQUESTS_PER_MINUTE,
    skip: (request) => SAFE_METHODS.has(request.method),
    handler: rejectRateLimitedRequest,
  });
}

export function createRegistrationRateLimiter(config: Config): RequestHandler {
  return rateLimit({
    windowMs: HOUR_MS,
    limit: config.DEVICE_REGISTRATIONS_PER_HOUR,
    handler: rejectRateLimitedRequest,
  });
}
