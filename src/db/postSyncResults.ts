import type { PublishFailure } from '../domain/publishing';
import type { Transaction } from './database';
import type { QueuedPost } from './postRepository';

// `sentPost` is the row as it was read before the request. The user may have changed the row since,
// so a result applies to the revisions of `sentPost`, never to the current ones.

async function markPublishedIfSynced(transaction: Transaction, postId: string): Promise<void> {
  await transaction.runAsync(
    'UPDATE posts SET was_published = 1 WHERE id = ? AND next_request IS NULL',
    [postId],
  );
}

export async function acknowledgeContent(
  transaction: Transaction,
  sentPost: QueuedPost,
): Promise<void> {
  await transaction.runAsync(
    'UPDATE posts SET synced_content_revision = ?, attempt_count = 0 WHERE id = ?',
    [sentPost.contentRevision, sentPost.id],
  );
  await markPublishedIfSynced(transaction, sentPost.id);
}

export async function acknowledgePhoto(
  transaction: Transaction,
  sentPost: QueuedPost,
  photoKey: string | null,
): Promise<void> {
  await transaction.runAsync(
    `UPDATE posts SET synced_photo_revision = ?, synced_photo_key = ?, attempt_count = 0
     WHERE id = ?`,
    [sentPost.photoRevision, photoKey, sentPost.id],
  );
  await markPublishedIfSynced(transaction, sentPost.id);
}

export async function acknowledgeDeletion(
  transaction: Transaction,
  sentPost: QueuedPost,
): Promise<void> {
  await transaction.runAsync('DELETE FROM posts WHERE id = ?', [sentPost.id]);
}

/** Also covers an unacknowledged create, which the server now refuses as superseded. */
export async function acknowledgeDeleteAll(transaction: Transaction): Promise<void> {
  await transaction.runAsync('DELETE FROM posts WHERE record_id IS NULL', []);
  await transaction.runAsync('DELETE FROM delete_all_flag', []);
}

/** A non-null `failure` ends the automatic retries. */
export async function recordFailedAttempt(
  transaction: Transaction,
  sentPost: QueuedPost,
  failure: PublishFailure | null,
  attemptedAtMs: number,
): Promise<void> {
  await transaction.runAsync(
    `UPDATE posts SET attempt_count = attempt_count + 1, attempted_at_ms = ?, failure = ?
     WHERE id = ? AND content_revision = ? AND photo_revision = ?`,
    [attemptedAtMs, failure, sentPost.id, sentPost.contentRevision, sentPost.photoRevision],
  );
}

/** Withdraws the never published posts of days before `japanDate`, and returns their count. */
export async function withdrawExpiredPosts(
  transaction: Transaction,
  japanDate: string,
): Promise<number> {
  const { changes } = await transaction.runAsync(
    `UPDATE posts SET record_id = NULL
     WHERE record_id IS NOT NULL AND NOT was_published AND timeline_date < ?`,
    [japanDate],
  );
  return changes;
}
