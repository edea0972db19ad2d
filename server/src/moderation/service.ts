import type { AppContext } from '../context.js';
import { lockUnbannedDevice } from '../devices/service.js';
import { ApiError } from '../errors.js';
import { PostNotFoundError } from '../posts/errors.js';
import { toPost } from '../posts/mappers.js';
import { lockPost } from '../posts/repository.js';
import { runTimelineTransaction } from '../timeline/transaction.js';
import {
  hideAuthorPosts,
  insertReport,
  markAuthorBanned,
  selectModerationPage,
  updateModerationState,
  type ModerationUpdate,
} from './repository.js';
import type { ModerationPage } from './schemas.js';

export const AUTO_HIDE_REPORT_COUNT = 3;

export async function reportPost(
  context: AppContext,
  report: { postId: string; reporterId: string },
): Promise<void> {
  await runTimelineTransaction(context, async (transaction) => {
    await lockUnbannedDevice(transaction, report.reporterId);
    const post = await lockPost(transaction, report.postId);
    if (!post) {
      throw new PostNotFoundError(report.postId);
    }
    const isNewReport = await insertReport(transaction, report);
    if (isNewReport) {
      const reportCount = post.reportCount + 1;
      const hidden = post.hidden || reportCount >= AUTO_HIDE_REPORT_COUNT;
      await updateModerationState(transaction, post.id, { reportCount, hidden });
    }
  });
}

/** Lists the posts of any day that are reported or hidden. */
export async function getModerationPage(
  { database }: AppContext,
  cursor?: string,
): Promise<ModerationPage> {
  const { rows, nextCursor } = await selectModerationPage(database, cursor);
  const posts = rows.map((row) => ({
    ...toPost(row),
    reportCount: row.reportCount,
    hidden: row.hidden,
  }));
  return { posts, nextCursor };
}

export function hidePost(context: AppContext, postId: string): Promise<void> {
  return moderatePost(context, postId, { hidden: true });
}

/** The report rows remain, so a repeated report from an earlier reporter is not counted. */
export function unhidePost(context: AppContext, postId: string): Promise<void> {
  return moderatePost(context, postId, { hidden: false, reportCount: 0 });
}

export async function banAuthor(context: AppContext, authorId: string): Promise<void> {
  await runTimelineTransaction(context, async (transaction) => {
    const authorExists = await markAuthorBanned(transaction, authorId);
    if (!authorExists) {
      throw new ApiError('author_not_found', `Author ${authorId} not found`);
    }
    await hideAuthorPosts(transaction, authorId);
  });
}

async function moderatePost(
  context: AppContext,
  postId: string,
  update: ModerationUpdate,
): Promise<void> {
  await runTimelineTransaction(context, async (transaction) => {
    const postExists = await updateModerationState(transaction, postId, update);
    if (!postExists) {
      throw new PostNotFoundError(postId);
    }
  });
}
