import type { Request } from 'express';
import type { z } from 'zod';
import { ApiError } from './errors.js';

export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Parses a part of a request, or throws `invalid_request` naming each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid_request', formatIssues(result.error));
  }
  return result.data;
}

export function parseJsonBody<Output>(schema: z.ZodType<Output>, request: Request): Output {
  if (!request.is('application/json')) {
    throw new ApiError('invalid_json', 'Expected a body with Content-Type application/json');
  }
  return parseInput(schema, request.body);
}
