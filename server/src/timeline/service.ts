import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { toPost } from '../posts/mappers.js';
import { getJapanDay } from '../time.js';
import { selectTimelinePage } from './repository.js';
import type { TimelinePage } from './schemas.js';

/** Returns a `TimelinePage` of the current Japan day as UTF-8 JSON. */
export function getTimelinePageJson(
  { clock, database, firstPageCache }: AppContext,
  cursor?: string,
): Promise<Buffer> {
  const day = getJapanDay(clock.now());
  return cursor
    ? loadPageJson(database, day, cursor)
    : firstPageCache.getOrLoad(day, () => loadPageJson(database, day));
}

async function loadPageJson(database: Database, day: string, cursor?: string): Promise<Buffer> {
  const { rows, nextCursor } = await selectTimelinePage(database, day, cursor);
  const page: TimelinePage = { posts: rows.map(toPost), nextCursor };
  return Buffer.from(JSON.stringify(page));
}
