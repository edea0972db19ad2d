import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context.js';
import { lockDevice } from '../devices/repository.js';
import { enforceRequestOrder, lockUnbannedDevice, type Caller } from '../devices/service.js';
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
} from './repository.js';
import type { CreatePostInput, Post, PostInput } from './schemas.js';

/** Creates a post, or updates it if `caller` already owns a post with this `id`. */
export async function createPost(
  context: AppContext,
  caller: Caller,
  { id = randomUUID(), ...input }: CreatePostInput,
): Promise<{ post: Post; isNew: boolean }> {
  assertPublishable(context, input);
  const { authorId } = caller;
  const key = { id, authorId };

  return runTimelineTransaction(context, async (transaction) => {
    await lockUnbannedDevice(transaction, authorId);
    await enforceRequestOrder(transaction, caller);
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
  caller: Caller,
  id: string,
  input: PostInput,
): Promise<Post> {
  assertPublishable(context, input);

  return runTimelineTransaction(context, async (transaction) => {
    await lockUnbannedDevice(transaction, caller.authorId);
    await enforceRequestOrder(transaction, caller);
    const row = await updatePostContent(transaction, { id, authorId: caller.authorId }, input);
    if (!row) {
      throw new PostNotFoundError(id);
    }
    return toPost(row);
  });
}

/** Succeeds for an unknown id, whose create request may still arrive, and for a banned author. */
export async function deletePost(context: AppContext, caller: Caller, id: string): Promise<void> {
  const { authorId } = caller;
  const photoKey = await runTimelineTransaction(context, async (transaction) => {
    await lockDevice(transaction, authorId);
    await enforceRequestOrder(transaction, caller);
    const row = await lockPost(transaction, id);
    if (row && row.authorId !== authorId) {
      throw new PostNotFoundError(id);
    }
    await replacePostWithTombstone(transaction, { id, authorId }, context.clock.now());
    return row?.photoKey ?? null;
  });
  await context.photoStore.deletePhotos([photoKey]);
}

export async function deleteAuthorPosts(context: AppContext, caller: Caller): Promise<void> {
  const photoKeys = await runTimelineTransaction(context, async (transaction) => {
    await lockDevice(transaction, caller.authorId);
    await enforceRequestOrder(transaction, caller);
    return replaceAuthorPostsWithTombstones(transaction, caller.authorId, context.clock.now());
  });
  await context.photoStore.deletePhotos(photoKeys);
}
