import { inArray, lt } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { dailyPostCounts, posts, postTombstones, type PostRow } from '../db/schema.js';

const BATCH_SIZE = 5000;

/**
 * Deletes one batch of posts created before `cutoff` and returns the `photoKey` of each. Rows that
 * a request has locked are skipped, so this cannot deadlock with the server.
 */
export async function deleteExpiredPostBatch(
  database: Database,
  cutoff: Date,
): Promise<PostRow['photoKey'][]> {
  const expiredIds = database
    .select({ id: posts.id })
    .from(posts)
    .where(lt(posts.createdAt, cutoff))
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const rows = await database
    .delete(posts)
    .where(inArray(posts.id, expiredIds))
    .returning({ photoKey: posts.photoKey });
  return rows.map((row) => row.photoKey);
}

export async function deleteTombstonesBefore(database: Database, cutoff: Date): Promise<void> {
  await database.delete(postTombstones).where(lt(postTombstones.deletedAt, cutoff));
}

export async function deleteDailyPostCountsBefore(database: Database, day: string): Promise<void> {
  await database.delete(dailyPostCounts).where(lt(dailyPostCounts.day, day));
}
