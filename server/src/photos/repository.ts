import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { posts, type PostRow } from '../db/schema.js';

export async function findPostByPhotoKey(
  database: Database,
  photoKey: string,
): Promise<Pick<PostRow, 'hidden'> | undefined> {
  const [row] = await database
    .select({ hidden: posts.hidden })
    .from(posts)
    .where(eq(posts.photoKey, photoKey));
  return row;
}

export async function updatePhotoKey(
  transaction: Transaction,
  postId: string,
  photoKey: string | null,
): Promise<void> {
  await transaction.update(posts).set({ photoKey }).where(eq(posts.id, postId));
}
