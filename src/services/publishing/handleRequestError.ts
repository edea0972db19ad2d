import { getErrorCode } from '../../api/httpClient';
import type { ErrorCode } from '../../api/types';
import type { QueuedPost } from '../../db/postRepository';
import { acknowledgeDeletion, recordFailedAttempt } from '../../db/postSyncResults';
import type { PublishFailure } from '../../domain/publishing';
import type { ServiceContext } from '../serviceContext';

const MAX_ATTEMPT_COUNT = 3;

/** Returns the reason to stop retrying, or `null` if another attempt follows. */
function getFailure(errorCode: ErrorCode | undefined, attemptCount: number): PublishFailure | null {
  if (errorCode === 'daily_limit_reached') return 'dailyLimit';
  if (errorCode === 'nickname_not_allowed') return 'nicknameRefused';
  if (errorCode === 'author_banned') return 'banned';
  return attemptCount >= MAX_ATTEMPT_COUNT ? 'attemptsExhausted' : null;
}

export async function handleRequestError(
  { database, networkMonitor }: ServiceContext,
  post: QueuedPost,
  error: unknown,
): Promise<void> {
  const errorCode = getErrorCode(error);

  // The server no longer has the post: a deletion is complete, and a record returns to `local`.
  if (errorCode === 'post_not_found' || errorCode === 'post_id_conflict') {
    await database.runTransaction((transaction) => acknowledgeDeletion(transaction, post));
    return;
  }
  // A deletion is retried without limit, and a lost connection consumes no attempt.
  if (post.nextRequest === 'delete' || !(await networkMonitor.isOnline())) return;

  const failure = getFailure(errorCode, post.attemptCount + 1);
  await database.runTransaction((transaction) => recordFailedAttempt(transaction, post, failure));
}
