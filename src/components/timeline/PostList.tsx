import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import type { Post } from '../../api/types';
import { usePendingReportIds } from '../../hooks/useModeration';
import type { TimelinePages } from '../../hooks/useTimelinePages';
import { filterVisiblePosts, type TimelineViewer } from '../../services/timeline/moderation';
import { colors, SCREEN_PADDING } from '../../theme/tokens';
import { BowlIllustration } from '../home/BowlIllustration';
import { EmptyState } from '../ui/EmptyState';
import { OfflineBanner } from './OfflineBanner';
import { PostCard } from './PostCard';
import { PostListFooter } from './PostListFooter';
import { ReportSheet } from './ReportSheet';

function EmptyTimeline({ pages }: { pages: TimelinePages }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return pages.isOffline ? (
    <EmptyState
      icon="cloud-off"
      title={t('timeline.offline.title')}
      message={t('timeline.offline.noCache')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isBusy: pages.isFetching,
        onPress: () => void pages.refreshPages(),
      }}
    />
  ) : (
    <EmptyState
      illustration={<BowlIllustration />}
      title={t('timeline.emptyTitle')}
      message={t('timeline.emptyMessage')}
      action={{
        label: t('home.logBowl'),
        icon: 'add',
        onPress: () => navigation.navigate('LogEditor'),
      }}
    />
  );
}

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
  const { snapshot, isOffline } = pages;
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
  const canLoadMore = pages.hasNextPage && !isOffline;

  function loadNextPage(): void {
    if (canLoadMore && !pages.hasNextPageFailed && !pages.isFetching) void pages.fetchNextPage();
  }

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
      {isOffline && snapshot && posts.length > 0 && (
        <OfflineBanner fetchedAtMs={snapshot.fetchedAtMs} />
      )}
      {posts.length === 0 && !canLoadMore ? (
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
