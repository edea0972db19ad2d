import { findPost, isDeleteAllPending, listUnsyncedPosts } from '../../db/postRepository';
import { acknowledgeDeleteAll, withdrawExpiredPosts } from '../../db/postSyncResults';
import { getJapanDate } from '../../domain/dates';
import type { ServiceContext } from '../serviceContext';
import { handleRequestError } from './handleRequestError';
import { REQUEST_SENDERS } from './postRequests';

// Every read here runs in a transaction, because a plain read can see an uncommitted change.
// No transaction is open during a request, so the user's actions never wait for the network.

/** Sends the requests that a post needs, until none remains or one fails. */
async function syncPost(context: ServiceContext, postId: string): Promise<void> {
  const { database, networkMonitor } = context;
  while (await networkMonitor.isOnline()) {
    // Reading the row before each request makes the user's last action win.
    const post = await database.runTransaction((transaction) => findPost(transaction, postId));
    if (!post?.nextRequest) return;
    try {
      await REQUEST_SENDERS[post.nextRequest](context, post);
    } catch (error) {
      await handleRequestError(context, post, error);
      return;
    }
  }
}

/** Returns whether the server acknowledged the request. */
async function sendDeleteAll({ timelineApi, database }: ServiceContext): Promise<boolean> {
  try {
    await timelineApi.deleteAllPosts();
  } catch {
    return false;
  }
  await database.runTransaction(acknowledgeDeleteAll);
  return true;
}

async function runSyncPass(context: ServiceContext, onProgress?: () => void): Promise<void> {
  const { database, networkMonitor } = context;
  const expiredCount = await database.runTransaction((transaction) =>
    withdrawExpiredPosts(transaction, getJapanDate(Date.now())),
  );
  if (expiredCount > 0) onProgress?.();
  if (!(await networkMonitor.isOnline())) return;

  // "Delete all" must precede the create of every post published after it. The posts are listed
  // before the flag is read, so a flag that this pass misses has withdrawn every listed post.
  const posts = await database.runTransaction(listUnsyncedPosts);
  if (await database.runTransaction(isDeleteAllPending)) {
    if (!(await sendDeleteAll(context))) return;
    onProgress?.();
  }
  for (const post of posts) {
    await syncPost(context, post.id);
  }
  if (posts.length > 0) onProgress?.();
}

/**
 * Makes one attempt to bring each post on the server to its desired state, one request at a time.
 * Calls `onProgress` after a publish state or the timeline may have changed.
 */
export function syncPosts(context: ServiceContext, onProgress?: () => void): Promise<void> {
  return context.syncMutex.runExclusive(() => runSyncPass(context, onProgress));
}

export function hasSyncWork({ database }: ServiceContext): Promise<boolean> {
  return database.runTransaction(
    async (transaction) =>
      (await listUnsyncedPosts(transaction)).length > 0 || isDeleteAllPending(transaction),
  );
}
