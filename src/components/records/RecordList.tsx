import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeviceDate } from '../../hooks/useCurrentDate';
import { useFormatters } from '../../hooks/useFormatters';
import type { RecordPagesQuery } from '../../hooks/useRecords';
import { SCREEN_PADDING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { buildListItems, type RecordListItem } from './buildListItems';
import { RecordCard } from './RecordCard';

/** Lets the last card scroll clear of a floating button. */
const BOTTOM_PADDING_DP = 88;

function MonthHeader({ month, count }: { month: string; count: number | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View className="flex-row items-baseline justify-between pb-3 pt-4">
      <AppText role="heading" variant="title">
        {formatDate(month, 'monthYear')}
      </AppText>
      {count !== null && (
        <AppText variant="label" color="secondary">
          {t('common.bowlCount', { count })}
        </AppText>
      )}
    </View>
  );
}

interface RecordListProps {
  query: RecordPagesQuery;
  /** The counts cover the whole log, so they suit only an unfiltered list. */
  hasMonthCounts?: boolean;
  /** `false` suits a list of one shop's records. */
  hasShopNames?: boolean;
  header?: ReactElement;
  emptyState: ReactElement | null;
}

/** A paged list of record cards under month headers, with its loading and error states. */
export function RecordList({
  query,
  hasMonthCounts = false,
  hasShopNames = true,
  header,
  emptyState,
}: RecordListProps): ReactElement {
  const today = useDeviceDate();
  const listRef = useRef<FlashListRef<RecordListItem>>(null);
  useScrollToTop(listRef);
  const { data, isError } = query;
  const items = useMemo(
    () => (data && !isError ? buildListItems(data.pages) : []),
    [data, isError],
  );

  function renderItem({ item }: { item: RecordListItem }): ReactElement {
    if (item.type === 'month') {
      return <MonthHeader month={item.month} count={hasMonthCounts ? item.recordCount : null} />;
    }
    return (
      <View className="pb-2">
        <RecordCard record={item.record} today={today} hasShopName={hasShopNames} />
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // By default a new first record would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: BOTTOM_PADDING_DP,
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent
          query={query}
          placeholder={<Skeleton blockHeights={[104, 104, 104]} className="pt-4" />}
        >
          {() => emptyState}
        </QueryContent>
      }
    />
  );
}
