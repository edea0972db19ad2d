import { loadDeviceIdentity } from '../../api/deviceIdentity';
import { getErrorCode } from '../../api/httpClient';
import type { Post } from '../../api/types';
import {
  type BlockedAuthor,
  deleteBlockedAuthor,
  insertBlockedAuthor,
  listBlockedAuthors,
} from '../../db/blockedAuthorRepository';
import { insertHiddenPost, listHiddenPostIds } from '../../db/hiddenPostRepository';
import { formatWithDeviceOffset } from '../../domain/dates';
import type { ServiceContext } from '../serviceContext';

/** What makes this phone's timeline differ from the server's, which is the same for everyone. */
export interface TimelineViewer {
  /** `null` until the device registers. */
  authorId: string | null;
  hiddenPostIds: string[];
  blockedAuthors: BlockedAuthor[];
}

export async function loadTimelineViewer({
  database,
  secureStorage,
}: ServiceContext): Promise<TimelineViewer> {
  return {
    authorId: (await loadDeviceIdentity(secureStorage))?.authorId ?? null,
    hiddenPostIds: await listHiddenPostIds(database),
    blockedAuthors: await listBlockedAuthors(database),
  };
}

export function filterVisiblePosts(posts: Post[], viewer: TimelineViewer): Post[] {
  const hiddenPostIds = new Set(viewer.hiddenPostIds);
  const blockedAuthorIds = new Set(viewer.blockedAuthors.map((author) => author.authorId));
  return posts.filter(
    ({ id, authorId }) => !hiddenPostIds.has(id) && !blockedAuthorIds.has(authorId),
  );
}

export async function reportPost(
  { timelineApi, database }: ServiceContext,
  postId: string,
): Promise<void> {
  try {
    await timelineApi.reportPost(postId);
  } catch (error) {
    // A post that its author has deleted needs no report.
    if (getErrorCode(error) !== 'post_not_found') throw error;
  }
  await database.runTransaction((transaction) => insertHiddenPost(transaction, postId));
}

export function blockAuthor(
  { database }: ServiceContext,
  { authorId, nickname }: Post,
): Promise<void> {
  const author = { authorId, nickname, blockedAt: formatWithDeviceOffset(Date.now()) };
  return database.runTransaction((transaction) => insertBlockedAuthor(transaction, author));
}

export function unblockAuthor({ database }: ServiceContext, authorId: string): Promise<void> {
  return database.runTransaction((transaction) => deleteBlockedAuthor(transaction, authorId));
}
