import { z } from 'zod';
import { callLevel, noodleAmount } from '../db/schema.js';
import { nicknameSchema } from './nickname.js';

// The length of an ISO 8601 timestamp with nanoseconds and a UTC offset.
const MAX_TIMESTAMP_LENGTH = 35;

const callLevelSchema = z.enum(callLevel.enumValues).meta({ id: 'CallLevel' });

const callSchema = z
  .strictObject({
    garlic: callLevelSchema,
    veg: callLevelSchema,
    fat: callLevelSchema,
    seasoning: callLevelSchema,
  })
  .meta({ id: 'Call' });

/** Strict, so that a private field of a record, such as its note, can never be stored. */
export const postInputSchema = z
  .strictObject({
    nickname: nicknameSchema,
    shopId: z
      .string()
      .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 ASCII letters, digits, hyphens or underscores'),
    servedAt: z.iso
      .datetime({ offset: true, error: 'must be an ISO 8601 timestamp with a UTC offset' })
      .max(MAX_TIMESTAMP_LENGTH)
      .meta({ description: 'At most 10 minutes in the future. Returned exactly as sent.' }),
    call: callSchema,
    noodleAmount: z.enum(noodleAmount.enumValues).meta({ id: 'NoodleAmount' }),
  })
  .meta({ id: 'PostInput' });

export const createPostInputSchema = z
  .strictObject({
    id: z
      .uuid()
      .optional()
      .meta({ description: 'A client-generated id makes retries idempotent.' }),
    ...postInputSchema.shape,
  })
  .meta({ id: 'CreatePostInput' });

export const postSchema = z
  .object({
    id: z.uuid(),
    authorId: z.uuid(),
    ...postInputSchema.shape,
    photoKey: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Post' });

export const postParamsSchema = z.object({ id: z.uuid() });

export type PostInput = z.infer<typeof postInputSchema>;
export type CreatePostInput = z.infer<typeof createPostInputSchema>;
export type Post = z.infer<typeof postSchema>;
