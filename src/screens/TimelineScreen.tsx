import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '../api/types';
import { PostList } from '../components/timeline/PostList';
import { IconButton } from '../components/ui/IconButton';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { useJapanDate } from '../hooks/useCurrentDate';
import { useFormatters } from '../hooks/useFormatters';
import { useTimelineViewer } from '../hooks/useModeration';
import { useTimelinePages } from '../hooks/useTimelinePages';

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const japanDate = useJapanDate();
  const pages = useTimelinePages(japanDate);
  const viewerQuery = useTimelineViewer();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  function refreshTimeline(): void {
    setIsRefreshing(true);
    void pages.refreshPages().finally(() => setIsRefreshing(false));
  }

  function scrollToTopAndRefresh(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    refreshTimeline();
  }

  const isLoading = pages.snapshot === null && !pages.isOffline;
  const skeleton = <Skeleton blockHeights={[340, 340]} className="px-5" />;

  return (
    <Screen isTab>
      <ScreenHeader
        overline={t('timeline.overline', { date: formatDate(japanDate, 'monthDay') })}
        title={t('timeline.title')}
        action={
          <IconButton
            icon="refresh"
            label={t('timeline.refresh')}
            isDisabled={isLoading || isRefreshing}
            onPress={scrollToTopAndRefresh}
          />
        }
      />
      <View className="flex-1 overflow-hidden">
        <QueryContent query={viewerQuery} placeholder={skeleton}>
          {(viewer) =>
            isLoading ? (
              skeleton
            ) : (
              <PostList
                ref={listRef}
                pages={pages}
                viewer={viewer}
                isRefreshing={isRefreshing}
                onRefresh={refreshTimeline}
              />
            )
          }
        </QueryContent>
      </View>
    </Screen>
  );
}
