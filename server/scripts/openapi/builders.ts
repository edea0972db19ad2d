import type { ResponseConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { errorBodySchema, STATUS_BY_ERROR_CODE, type ErrorCode } from '../../src/errors.js';

export const JPEG_CONTENT = {
  'image/jpeg': { schema: { type: 'string', format: 'binary' } },
} as const;

export const AUTHENTICATED_WRITE_ERRORS: ErrorCode[] = [
  'invalid_request',
  'unauthorized',
  'rate_limited',
];
export const JSON_BODY_ERRORS: ErrorCode[] = ['invalid_json', 'payload_too_large'];

export function buildJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { 'application/json': { schema } } };
}

export function buildJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

/** Builds one response per HTTP status, whose description lists the `codes` with that status. */
export function buildErrorResponses(...codes: ErrorCode[]): Record<string, ResponseConfig> {
  const responses: Record<string, ResponseConfig> = {
    default: buildJsonResponse('Any other error.', errorBodySchema),
  };
  for (const status of new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    const matchingCodes = codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status);
    responses[status] = buildJsonResponse(matchingCodes.join(', '), errorBodySchema);
  }
  return responses;
}
