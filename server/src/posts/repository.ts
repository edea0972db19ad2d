import assert from 'node:assert/strict';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database.js';
import { dailyPostCounts, posts, postTombstones, type PostRow } from '../db/schema.js';
import { toContentColumns } from './mappers.js';
import type { PostInput } from './schemas.js';

/** Identifies a post together with the author who must own it. */
interface OwnedPostKey {
  id: string;
  authorId: string;
}

/** Returns `undefined` if a post with this id exists. */
export async function insertPost(
  transaction: Transaction,
  key: OwnedPostKey,
  input: PostInput,
  createdAt: Date,
): Promise<PostRow | undefined> {
  const [row] = await transaction
    .insert(posts)
    .values({ ...key, ...toContentColumns(input), createdAt })
    .onConflictDoNothing({ target: posts.id })
    .returning();
  return row;
}

/** Returns `undefined` if no post matches `key`. */
export async function updatePostContent(
  transaction: Transaction,
  key: OwnedPostKey,
  input: PostInput,
): Promise<PostRow | undefined> {
  const [row] = await transaction
    .update(posts)
    .set(toContentColumns(input))
    .where(buildOwnedPostFilter(key))
    .returning();
  return row;
}

/** Returns the post, if it exists, and locks its row until `transaction` ends. */
export async function lockPost(transaction: Transaction, id: string): Promise<PostRow | undefined> {
  const [row] = await transaction.select().from(posts).where(eq(posts.id, id)).for('update');
  return row;
}

/** Inserts the tombstone even if no post matches `key`. */
export async function replacePostWithTombstone(
  transaction: Transaction,
  key: OwnedPostKey,
  deletedAt: Date,
): Promise<void> {
  await transaction.delete(posts).where(buildOwnedPostFilter(key));
  await transaction
    .insert(postTombstones)
    .values({ postId: key.id, deletedAt })
    .onConflictDoNothing();
}

/** Returns the `photoKey` of each deleted post. */
export async function replaceAuthorPostsWithTombstones(
  transaction: Transaction,
  authorId: string,
  deletedAt: Date,
): Promise<PostRow['photoKey'][]> {
  const authorFilter = eq(posts.authorId, authorId);
  const tombstones = transaction
    .select({
      postId: posts.id,
      deletedAt: sql`${deletedAt.toISOString()}::timestamptz`.as('deleted_at'),
    })
    .from(posts)
    .where(authorFilter);
  await transaction.insert(postTombstones).select(tombstones).onConflictDoNothing();
  const rows = await transaction
    .delete(posts)
    .where(authorFilter)
    .returning({ photoKey: posts.photoKey });
  return rows.map((row) => row.photoKey);
}

export async function hasTombstone(transaction: Transaction, postId: string): Promise<boolean> {
  return (await transaction.$count(postTombstones, eq(postTombstones.postId, postId))) > 0;
}

/** Returns the count after the increment. */
export async function incrementDailyPostCount(
  transaction: Transaction,
  authorId: string,
  day: string,
): Promise<number> {
  const [row] = await transaction
    .insert(dailyPostCounts)
    .values({ authorId, day, postCount: 1 })
    .onConflictDoUpdate({
      target: [dailyPostCounts.day, dailyPostCounts.authorId],
      set: { postCount: sql`${dailyPostCounts.postCount} + 1` },
    })
    .returning({ postCount: dailyPostCounts.postCount });
  assert(row, 'Daily post count upsert returned no row');
  return row.postCount;
}

function buildOwnedPostFilter({ id, authorId }: OwnedPostKey): SQL | undefined {
  return and(eq(posts.id, id), eq(posts.authorId, authorId));
}
