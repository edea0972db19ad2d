import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context.js';
import { lockDevice } from '../devices/repository.js';
import { lockUnbannedDevice } from '../devices/service.js';
import { ApiError } from '../errors.js';
import { getJapanDay } from '../time.js';
import { runTimelineTransaction } from '../timeline/transaction.js';
import { PostNotFoundError } from './errors.js';
import { toPost } from './mappers.js';
import { assertPublishable, DAILY_POST_LIMIT } from './policy.js';
import {
  hasTombstone,
  incrementDailyPostCount,
  insertPost,
  lockPost,
  replaceAuthorPostsWithTombstones,
  replacePostWithTombstone,
  updatePostContent,
  type OwnedPostKey,
} from './repository.js';
import type { CreatePostInput, Post, PostInput } from './schemas.js';

/** Creates a post, or updates it if `authorId` already owns a post with this `id`. */
export async function createPost(
  context: AppContext,
  authorId: string,
  { id = randomUUID(), ...input }: CreatePostInput,
): Promise<{ post: Post; isNew: boolean }> {
  assertPublishable(context, input);
  const key = { id, authorId };

  return runTimelineTransaction(context, async (transaction) => {
    await lockUnbannedDevice(transaction, authorId);
    const now = context.clock.now();
    const insertedRow = await insertPost(transaction, key, input, now);
    const row = insertedRow ?? (await updatePostContent(transaction, key, input));

    // The insert waits for a concurrent deletion of this id, so its tombstone is visible here.
    // Throwing rolls the insert back.
    if (!row || (await hasTombstone(transaction, id))) {
      throw new ApiError(
        'post_id_conflict',
        `Post id ${id} is deleted or belongs to another device`,
      );
    }
    if (insertedRow) {
      const postCount = await incrementDailyPostCount(transaction, authorId, getJapanDay(now));
      if (postCount > DAILY_POST_LIMIT) {
        throw new ApiError('daily_limit_reached', 'Daily limit reached');
      }
    }
    return { post: toPost(row), isNew: insertedRow !== undefined };
  });
}

export async function updatePost(
  context: AppContext,
  key: OwnedPostKey,
  input: PostInput,
): Promise<Post> {
  assertPublishable(context, input);

  return runTimelineTransaction(context, async (transaction) => {
    await lockUnbannedDevice(transaction, key.authorId);
    const row = await updatePostContent(transaction, key, input);
    if (!row) {
      throw new PostNotFoundError(key.id);
    }
    return toPost(row);
  });
}

/** Succeeds for an unknown id, whose create request may still arrive, and for a banned author. */
export async function deletePost(context: AppContext, key: OwnedPostKey): Promise<void> {
  const photoKey = await runTimelineTransaction(context, async (transaction) => {
    await lockDevice(transaction, key.authorId);
    const row = await lockPost(transaction, key.id);
    if (row && row.authorId !== key.authorId) {
      throw new PostNotFoundError(key.id);
    }
    await replacePostWithTombstone(transaction, key, context.clock.now());
    return row?.photoKey ?? null;
  });
  await context.photoStore.deletePhotos([photoKey]);
}

export async function deleteAuthorPosts(context: AppContext, authorId: string): Promise<void> {
  const photoKeys = await runTimelineTransaction(context, async (transaction) => {
    await lockDevice(transaction, authorId);
    return replaceAuthorPostsWithTombstones(transaction, authorId, context.clock.now());
  });
  await context.photoStore.deletePhotos(photoKeys);
}
