import { z } from 'zod';
import { nextCursorSchema } from '../posts/pagination.js';
import { postSchema } from '../posts/schemas.js';

const moderatedPostSchema = z
  .object({ ...postSchema.shape, reportCount: z.int().nonnegative(), hidden: z.boolean() })
  .meta({ id: 'ModeratedPost' });

export const moderationPageSchema = z
  .object({ posts: z.array(moderatedPostSchema), nextCursor: nextCursorSchema })
  .meta({ id: 'ModerationPage' });

export const authorParamsSchema = z.object({ authorId: z.uuid() });

export type ModerationPage = z.infer<typeof moderationPageSchema>;
