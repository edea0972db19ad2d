import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  type FetchedPage,
  fetchTimelinePage,
  loadCachedPage,
  type TimelineSnapshot,
} from '../services/timeline/timelinePages';
import { useForegroundListener } from './useForegroundListener';
import { useReconnectListener } from './useReconnectListener';
import { useServiceContext } from './useServiceContext';

const PAGES_QUERY_KEY = 'timelinePages';
const STALE_TIME_MS = 60_000;

export interface TimelinePages {
  /** The fetched pages, or the cached page while offline. `null` when neither exists. */
  snapshot: TimelineSnapshot | null;
  /** Whether the last load or reload of the timeline failed. */
  isOffline: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  fetchNextPage: () => Promise<unknown>;
  /** Reloads the first page and discards the others. */
  refreshPages: () => Promise<unknown>;
}

export async function invalidateTimeline(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [PAGES_QUERY_KEY] };
  // Invalidation alone would reuse an initial request that started before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

function mergePages(pages: FetchedPage[]): TimelineSnapshot | undefined {
  const posts = pages.flatMap((page) => page.posts);
  return pages[0] && { posts, fetchedAtMs: pages[0].fetchedAtMs };
}

/** `japanDate` is part of the query key, so the timeline starts again at midnight in Japan. */
export function useTimelinePages(japanDate: string): TimelinePages {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryKey = [PAGES_QUERY_KEY, japanDate];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchTimelinePage(context, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: STALE_TIME_MS,
    // A hidden tab sends no requests, and refetches stale pages when it is shown again.
    enabled: isFocused,
  });
  const fetchedSnapshot = useMemo(() => mergePages(query.data?.pages ?? []), [query.data]);

  // Unlike `isError`, this stays true during a retry, so the cached page does not flicker.
  const hasInitialLoadFailed = query.isFetched && query.data === undefined;
  const cacheQuery = useQuery({
    queryKey: ['timelineCache', japanDate],
    queryFn: () => loadCachedPage(context),
    enabled: hasInitialLoadFailed,
  });

  function refetchStalePages(): void {
    if (isFocused && (query.isStale || query.isError)) void query.refetch({ cancelRefetch: false });
  }
  useForegroundListener(refetchStalePages);
  useReconnectListener(refetchStalePages);

  function refreshPages(): Promise<unknown> {
    // A refetch requests every loaded page in sequence.
    queryClient.setQueryData<InfiniteData<FetchedPage>>(queryKey, (data) =>
      data && data.pages.length > 1
        ? { pages: data.pages.slice(0, 1), pageParams: [null] }
        : undefined,
    );
    return query.refetch();
  }

  return {
    snapshot: fetchedSnapshot ?? cacheQuery.data ?? null,
    isOffline: query.isRefetchError || (hasInitialLoadFailed && cacheQuery.isFetched),
    isFetching: query.isFetching,
    hasNextPage: query.hasNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    fetchNextPage: query.fetchNextPage,
    refreshPages,
  };
}
