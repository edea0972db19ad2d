import { buildPostContent } from '../../api/postContent';
import type { Transaction } from '../../db/database';
import {
  isDeleteAllPending,
  listRecordPosts,
  listUnsyncedPosts,
  resetAttempts,
  updatePostPhoto,
  upsertPostContent,
  withdrawAllPosts,
  withdrawPost,
} from '../../db/postRepository';
import { findRecord } from '../../db/recordRepository';
import { getJapanDate } from '../../domain/dates';
import { isFromEarlierDay, type PublishFailure } from '../../domain/publishing';
import type { ServiceContext } from '../serviceContext';

// The user's actions. They write the desired state and never wait for the network.

/** Runs a transaction that may change the publish queue, then notifies the sync loop. */
export async function runQueueTransaction<Result>(
  { database, queueListeners }: ServiceContext,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await database.runTransaction(task);
  queueListeners.forEach((listener) => listener());
  return result;
}

/** Copies the public fields and the first photo of a stored record into its new or existing post. */
export async function queuePost(
  { generateUuid }: ServiceContext,
  transaction: Transaction,
  recordId: string,
): Promise<void> {
  const record = await findRecord(transaction, recordId);
  if (!record) throw new Error(`recordId "${recordId}" is not stored`);
  const isNewPost = record.remotePostId === null;
  if (isNewPost && isFromEarlierDay(record.servedAt, getJapanDate(Date.now()))) return;

  const postId = record.remotePostId ?? generateUuid();
  await upsertPostContent(transaction, { id: postId, recordId, content: buildPostContent(record) });
  await updatePostPhoto(transaction, postId, record.photos[0]?.localUri ?? null);
  await resetAttempts(transaction, recordId);
}

export function publishRecord(context: ServiceContext, recordId: string): Promise<void> {
  return runQueueTransaction(context, (transaction) => queuePost(context, transaction, recordId));
}

export function unpublishRecord(context: ServiceContext, recordId: string): Promise<void> {
  return runQueueTransaction(context, (transaction) => withdrawPost(transaction, recordId));
}

export function retryPost(context: ServiceContext, recordId: string): Promise<void> {
  return runQueueTransaction(context, (transaction) => resetAttempts(transaction, recordId));
}

/** Also deletes the posts that this phone has no row for, such as those from before a reinstall. */
export function deleteAllPosts(context: ServiceContext): Promise<void> {
  return runQueueTransaction(context, withdrawAllPosts);
}

export async function loadPublishFailure(
  { database }: ServiceContext,
  recordId: string,
): Promise<PublishFailure | null> {
  const [post] = await listRecordPosts(database, [recordId]);
  return post?.failure ?? null;
}

export async function hasPendingRemoval({ database }: ServiceContext): Promise<boolean> {
  const posts = await listUnsyncedPosts(database);
  return posts.some((post) => post.nextRequest === 'delete') || isDeleteAllPending(database);
}
