import { z } from 'zod';
import { nextCursorSchema, pageQuerySchema } from '../posts/pagination.js';
import { postSchema } from '../posts/schemas.js';

export const timelineQuerySchema = z.object({
  day: z.literal('today').optional().meta({ description: 'The current day in Japan (default).' }),
  ...pageQuerySchema.shape,
});

export const timelinePageSchema = z
  .object({ posts: z.array(postSchema), nextCursor: nextCursorSchema })
  .meta({ id: 'TimelinePage' });

export type TimelinePage = z.infer<typeof timelinePageSchema>;
