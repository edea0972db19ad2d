import { getErrorCode } from '../../api/httpClient';
import type { ErrorCode } from '../../api/types';
import type { QueuedPost } from '../../db/postRepository';
import { acknowledgeDeletion, recordFailedAttempt } from '../../db/postSyncResults';
import type { PublishFailure } from '../../domain/publishing';
import type { ServiceContext } from '../serviceContext';

const MAX_ATTEMPT_COUNT = 3;
/** Below the sync interval, so that every retry of the timer counts. */
const MIN_ATTEMPT_INTERVAL_MS = 10_000;

/** Refusals that a retry would only repeat. */
const FAILURE_BY_ERROR_CODE: Partial<Record<ErrorCode, PublishFailure>> = {
  daily_limit_reached: 'dailyLimit',
  nickname_not_allowed: 'nicknameRefused',
  author_banned: 'banned',
};

/** Any save, foreground or reconnect starts a sync, so a brief outage can fail several requests. */
function isEarlyRetry({ attemptCount, attemptedAtMs }: QueuedPost, nowMs: number): boolean {
  // The difference is negative after the clock is set back.
  return attemptCount > 0 && Math.abs(nowMs - attemptedAtMs) < MIN_ATTEMPT_INTERVAL_MS;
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

  const nowMs = Date.now();
  const refusal = errorCode && FAILURE_BY_ERROR_CODE[errorCode];
  if (!refusal && isEarlyRetry(post, nowMs)) return;

  const isLastAttempt = post.attemptCount + 1 >= MAX_ATTEMPT_COUNT;
  const failure = refusal ?? (isLastAttempt ? 'attemptsExhausted' : null);
  await database.runTransaction((transaction) =>
    recordFailedAttempt(transaction, post, failure, nowMs),
  );
}
