import type { AppContext } from '../context.js';
import { ApiError } from '../errors.js';
import { MINUTE_MS } from '../time.js';
import { containsBlockedTerm } from './nickname.js';
import type { PostInput } from './schemas.js';

export const DAILY_POST_LIMIT = 30;
const MAX_CLOCK_SKEW_MINUTES = 10;

/** Checks the rules that depend on the clock or the configuration, which the schema cannot. */
export function assertPublishable({ clock, config }: AppContext, input: PostInput): void {
  const servedAtMs = Date.parse(input.servedAt);
  if (servedAtMs < 0) {
    throw new ApiError('invalid_request', 'servedAt: must not be before 1970');
  }
  if (servedAtMs > clock.now().getTime() + MAX_CLOCK_SKEW_MINUTES * MINUTE_MS) {
    throw new ApiError(
      'invalid_request',
      `servedAt: must be at most ${MAX_CLOCK_SKEW_MINUTES} minutes in the future`,
    );
  }
  if (containsBlockedTerm(input.nickname, config.BLOCKED_NICKNAME_TERMS)) {
    throw new ApiError('nickname_not_allowed', 'nickname: contains a blocked term');
  }
}
