import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Shop } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { useRecordPages } from '../../hooks/useRecords';
import { useWeekdayVariance } from '../../hooks/useWeekdayVariance';
import { RecordList } from '../records/RecordList';
import { Notice } from '../ui/Notice';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { ShopActions } from './ShopActions';
import { ShopFacts } from './ShopFacts';
import { ShopFigures } from './ShopFigures';
import { ShopSignboard } from './ShopSignboard';
import { WeekdayTable } from './WeekdayTable';

export function ShopDetails({ shop, summary }: { shop: Shop; summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const pagesQuery = useRecordPages({ shopId: shop.id });
  const varianceQuery = useWeekdayVariance(shop.id);

  return (
    <RecordList
      query={pagesQuery}
      header={
        <View className="gap-4">
          <ShopSignboard shop={shop} />
          <ShopFacts shop={shop} />
          <ShopFigures shop={shop} summary={summary} />
          <ShopActions shop={shop} />
          {summary.visitedShops.has(shop.id) && (
            <QueryContent query={varianceQuery} placeholder={<Skeleton blockHeights={[378]} />}>
              {(rows) => <WeekdayTable rows={rows} />}
            </QueryContent>
          )}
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
