import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback, useEffect, useMemo, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import type { Post } from '../../api/types';
import { usePendingReportIds } from '../../hooks/useModeration';
import type { TimelinePages } from '../../hooks/useTimelinePages';
import { filterVisiblePosts, type TimelineViewer } from '../../services/timeline/moderation';
import { colors, SCREEN_PADDING } from '../../theme/tokens';
import { EmptyTimeline } from './EmptyTimeline';
import { OfflineBanner } from './OfflineBanner';
import { PostCard } from './PostCard';
import { PostListFooter } from './PostListFooter';
import { ReportSheet } from './ReportSheet';

interface PostListProps {
  ref: Ref<FlashListRef<Post>>;
  pages: TimelinePages;
  viewer: TimelineViewer;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function PostList({
  ref,
  pages,
  viewer,
  isRefreshing,
  onRefresh,
}: PostListProps): ReactElement {
  const { snapshot, isOffline, fetchNextPage } = pages;
  const pendingReportIds = usePendingReportIds();
  const posts = useMemo(
    () =>
      filterVisiblePosts(snapshot?.posts ?? [], viewer).filter(
        (post) => !pendingReportIds.includes(post.id),
      ),
    [snapshot, viewer, pendingReportIds],
  );
  // The sheet keeps its post while it closes.
  const [sheet, setSheet] = useState<{ post: Post; isVisible: boolean } | null>(null);
  const openSheet = useCallback((post: Post) => setSheet({ post, isVisible: true }), []);

  const isEmpty = posts.length === 0;
  const hasMorePages = pages.hasNextPage && !isOffline;
  const canFetchNextPage = hasMorePages && !pages.hasNextPageFailed && !pages.isFetching;
  const loadNextPage = useCallback(() => {
    if (canFetchNextPage) void fetchNextPage();
  }, [canFetchNextPage, fetchNextPage]);

  // Blocks can hide every loaded post, and FlashList never reports the end of an empty list.
  useEffect(() => {
    if (posts.length === 0) loadNextPage();
  }, [posts, loadNextPage]);

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.secondary}
      colors={[colors.text]}
      progressBackgroundColor={colors.selected}
    />
  );

  return (
    <>
      {isOffline && snapshot && !isEmpty && <OfflineBanner fetchedAtMs={snapshot.fetchedAtMs} />}
      {isEmpty && !hasMorePages ? (
        <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
          <EmptyTimeline pages={pages} />
        </ScrollView>
      ) : (
        <FlashList
          ref={ref}
          data={posts}
          renderItem={({ item }) => (
            <View className="pb-4">
              <PostCard
                post={item}
                isOwn={item.authorId === viewer.authorId}
                onReport={openSheet}
              />
            </View>
          )}
          keyExtractor={(post) => post.id}
          getItemType={(post) => (post.photoKey === null ? 'signboard' : 'photo')}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          // By default a new first post would be inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          contentContainerStyle={{
            paddingHorizontal: SCREEN_PADDING,
            paddingBottom: SCREEN_PADDING,
          }}
          ListFooterComponent={<PostListFooter pages={pages} />}
        />
      )}
      {sheet && <ReportSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />}
    </>
  );
}
