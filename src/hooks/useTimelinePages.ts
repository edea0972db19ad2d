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
import { useServiceContext } from './useServiceContext';

const TIMELINE_QUERY_KEY = 'timeline';
const STALE_TIME_MS = 60_000;

export type NextPageStatus = 'available' | 'failed' | 'none';

export interface TimelinePages {
  /** The fetched pages, or the cached page while offline. `null` when neither exists. */
  snapshot: TimelineSnapshot | null;
  /** Whether the last request for the first page failed. */
  isOffline: boolean;
  isFetching: boolean;
  nextPageStatus: NextPageStatus;
  fetchNextPage: () => Promise<unknown>;
  /** Reloads the first page and discards the others. */
  refreshPages: () => Promise<unknown>;
  refetchStalePages: () => void;
}

export async function invalidateTimeline(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [TIMELINE_QUERY_KEY] };
  // Invalidation alone would reuse an initial request that started before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

function mergePages([firstPage, ...laterPages]: FetchedPage[]): TimelineSnapshot | null {
  if (!firstPage) return null;
  const posts = [firstPage, ...laterPages].flatMap((page) => page.posts);
  return { posts, fetchedAtMs: firstPage.fetchedAtMs };
}

/** `japanDate` is part of the query key, so the timeline starts again at midnight in Japan. */
export function useTimelinePages(japanDate: string): TimelinePages {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const queryKey = [TIMELINE_QUERY_KEY, 'pages', japanDate];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchTimelinePage(context, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: STALE_TIME_MS,
  });
  const fetchedSnapshot = useMemo(() => mergePages(query.data?.pages ?? []), [query.data]);

  // Unlike `isError`, this stays true during a retry, so the cached page does not flicker.
  const hasInitialLoadFailed = query.isFetched && query.data === undefined;
  const cacheQuery = useQuery({
    queryKey: [TIMELINE_QUERY_KEY, 'cache', japanDate],
    queryFn: () => loadCachedPage(context),
    enabled: hasInitialLoadFailed,
  });

  function getNextPageStatus(): NextPageStatus {
    if (query.isFetchNextPageError && !query.isFetching) return 'failed';
    return query.hasNextPage ? 'available' : 'none';
  }

  return {
    snapshot: fetchedSnapshot ?? cacheQuery.data ?? null,
    isOffline: query.isRefetchError || (hasInitialLoadFailed && cacheQuery.isFetched),
    isFetching: query.isFetching,
    nextPageStatus: getNextPageStatus(),
    fetchNextPage: query.fetchNextPage,
    refreshPages() {
      // A refetch requests every loaded page in sequence.
      if (query.data && query.data.pages.length > 1) {
        const firstPageData = { pages: query.data.pages.slice(0, 1), pageParams: [null] };
        queryClient.setQueryData<InfiniteData<FetchedPage>>(queryKey, firstPageData);
      }
      return query.refetch();
    },
    refetchStalePages() {
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    },
  };
}
