import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_json: 400,
  invalid_photo: 400,
  nickname_not_allowed: 400,
  unauthorized: 401,
  author_banned: 403,
  post_not_found: 404,
  photo_not_found: 404,
  author_not_found: 404,
  route_not_found: 404,
  post_id_conflict: 409,
  request_superseded: 409,
  payload_too_large: 413,
  daily_limit_reached: 429,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorBodySchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
