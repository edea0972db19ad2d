import type { Post, TimelinePage } from '../../api/types';
import type { ServiceContext } from '../serviceContext';

const CACHE_KEY = 'timelineCache';

export interface TimelineSnapshot {
  posts: Post[];
  fetchedAtMs: number;
}

export type FetchedPage = TimelinePage & TimelineSnapshot;

/** Fetches one page of today's posts. The first page also replaces the cached page. */
export async function fetchTimelinePage(
  { timelineApi, keyValueStorage }: ServiceContext,
  cursor: string | null,
): Promise<FetchedPage> {
  const fetchedAtMs = Date.now();
  const { posts, nextCursor } = await timelineApi.listPosts(cursor);
  const snapshot: TimelineSnapshot = { posts, fetchedAtMs };
  if (cursor === null) {
    await keyValueStorage
      .setItem(CACHE_KEY, JSON.stringify(snapshot))
      .catch((error: unknown) => console.warn('Failed to cache the timeline', error));
  }
  return { ...snapshot, nextCursor };
}

export async function loadCachedPage({
  keyValueStorage,
}: ServiceContext): Promise<TimelineSnapshot | null> {
  const json = await keyValueStorage.getItem(CACHE_KEY);
  return json === null ? null : (JSON.parse(json) as TimelineSnapshot);
}
