import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Shop } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { useRecordPages } from '../../hooks/useRecords';
import { RecordList } from '../records/RecordList';
import { Notice } from '../ui/Notice';
import { ShopActions } from './ShopActions';
import { ShopFacts } from './ShopFacts';
import { ShopFigures } from './ShopFigures';
import { ShopSignboard } from './ShopSignboard';
import { WeekdayTableCard } from './WeekdayTableCard';

export function ShopDetails({ shop, summary }: { shop: Shop; summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const pagesQuery = useRecordPages({ shopId: shop.id });
  // When the list fails to load, its error state is the only one on the screen.
  const hasWeekdayTable = summary.visitedShops.has(shop.id) && !pagesQuery.isError;

  return (
    <RecordList
      query={pagesQuery}
      hasShopNames={false}
      header={
        <View className="gap-4">
          <ShopSignboard shop={shop} />
          <ShopFacts shop={shop} />
          <ShopFigures shop={shop} summary={summary} />
          <ShopActions shop={shop} />
          {hasWeekdayTable && <WeekdayTableCard shopId={shop.id} />}
        </View>
      }
      emptyState={
        <Notice
          icon="ramen-dining"
          title={t('shop.emptyTitle')}
          message={t('shop.emptyMessage')}
          className="mt-4"
        />
      }
    />
  );
}
