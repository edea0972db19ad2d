import * as z from 'zod';

import type { ErrorBody, ErrorCode, PostInput } from '../../../src/api/types';
import { CALL_LEVELS, NOODLE_AMOUNTS } from '../../../src/domain/bowlRecord';
import { isTooFarInFuture } from '../../../src/domain/bowlSchema';
import { nicknameSchema } from '../../../src/domain/nickname';

export interface FakeRequest {
  /** The method and the path pattern, such as `PUT /posts/:id`. */
  route: string;
  /** The `:id` of the path, or an empty string. */
  postId: string;
  cursor: string | null;
  authToken: string | null;
  requestSequence: number | null;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  /** A string is sent as it is; any other value is sent as JSON. */
  body?: unknown;
}

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  message: string = code,
): FakeResponse {
  return { status, body: { code, message } satisfies ErrorBody };
}

export const NO_CONTENT: FakeResponse = { status: 204 };
export const INVALID_REQUEST = buildErrorResponse(400, 'invalid_request');
export const POST_NOT_FOUND = buildErrorResponse(404, 'post_not_found');
export const DAILY_LIMIT_REACHED = buildErrorResponse(
  429,
  'daily_limit_reached',
  'Daily limit reached',
);

const callLevelSchema = z.enum(CALL_LEVELS);

export const postInputSchema = z.strictObject({
  nickname: nicknameSchema,
  shopId: z.string(),
  servedAt: z.iso
    .datetime({ offset: true })
    .refine((servedAt) => !isTooFarInFuture(servedAt, Date.now())),
  call: z.strictObject({
    garlic: callLevelSchema,
    veg: callLevelSchema,
    fat: callLevelSchema,
    seasoning: callLevelSchema,
  }),
  noodleAmount: z.enum(NOODLE_AMOUNTS),
}) satisfies z.ZodType<PostInput>;
