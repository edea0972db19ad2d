import { and, eq, not } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { posts } from '../db/schema.js';
import { selectPostPage, type PostRowPage } from '../posts/pagination.js';

export function selectTimelinePage(
  database: Database,
  day: string,
  cursor?: string,
): Promise<PostRowPage> {
  return selectPostPage(database, and(eq(posts.timelineDay, day), not(posts.hidden)), cursor);
}
