import type { Photo, PublishState } from './bowlRecord';
import { getJapanDate } from './dates';

export type PostRequest = 'create' | 'update' | 'photo' | 'delete';

export type PublishFailure = 'attemptsExhausted' | 'dailyLimit' | 'nicknameRefused' | 'banned';

/** How much of a post the server has acknowledged. Migration 002 describes each field. */
export interface PostProgress {
  nextRequest: PostRequest | null;
  failure: PublishFailure | null;
  photoUri: string | null;
  photoKey: string | null;
}

export function getPublishState(post: PostProgress | undefined): PublishState {
  if (!post) return 'local';
  if (post.failure !== null) return 'failed';
  return post.nextRequest === null ? 'published' : 'pending';
}

export function getRemoteKey(post: PostProgress | undefined, photo: Photo): string | null {
  return post?.photoUri === photo.localUri ? post.photoKey : null;
}

/** The timeline shows only the current Japan day, so a bowl from an earlier day gets no new post. */
export function isFromEarlierDay(servedAt: string, japanDate: string): boolean {
  return getJapanDate(servedAt) < japanDate;
}
