import { eq, gt, or } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { devices, posts, reports, type PostRow } from '../db/schema.js';
import { selectPostPage, type PostRowPage } from '../posts/pagination.js';

export type ModerationUpdate = Partial<Pick<PostRow, 'hidden' | 'reportCount'>>;

export function selectModerationPage(database: Database, cursor?: string): Promise<PostRowPage> {
  return selectPostPage(database, or(gt(posts.reportCount, 0), posts.hidden), cursor);
}

/** Returns `false` if `reporterId` has already reported the post. */
export async function insertReport(
  transaction: Transaction,
  report: typeof reports.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await transaction.insert(reports).values(report).onConflictDoNothing();
  return rowCount === 1;
}

/** Returns `false` if the post does not exist. */
export async function updateModerationState(
  transaction: Transaction,
  postId: string,
  update: ModerationUpdate,
): Promise<boolean> {
  const { rowCount } = await transaction.update(posts).set(update).where(eq(posts.id, postId));
  return rowCount === 1;
}

/** Returns `false` if the author does not exist. */
export async function markAuthorBanned(
  transaction: Transaction,
  authorId: string,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(devices)
    .set({ banned: true })
    .where(eq(devices.authorId, authorId));
  return rowCount === 1;
}

export async function hideAuthorPosts(transaction: Transaction, authorId: string): Promise<void> {
  await transaction.update(posts).set({ hidden: true }).where(eq(posts.authorId, authorId));
}
