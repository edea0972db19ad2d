import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogSummary } from '../../domain/logSummary';
import { tallyWeekdayVariance } from '../../domain/weekdayVariance';
import { useWeekdayVariance } from '../../hooks/useStatistics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QueryContent } from '../ui/QueryContent';
import { Skeleton } from '../ui/Skeleton';
import { ShopSelector } from './ShopSelector';
import { WeekdayChart } from './WeekdayChart';

function ShopWeekdayChart({ shopId }: { shopId: string }): ReactElement {
  const varianceQuery = useWeekdayVariance(shopId);
  return (
    <QueryContent query={varianceQuery} placeholder={<Skeleton blockHeights={[178]} />}>
      {(tallies) => <WeekdayChart tallies={tallies} />}
    </QueryContent>
  );
}

export function WeekdayChartCard({ summary }: { summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const [selectedShopId, setSelectedShopId] = useState<string | null>(null);
  const options = [...summary.visitedShops.values()].sort(
    (left, right) => right.visitCount - left.visitCount,
  );
  // The most visited shop also replaces a selection whose last record was deleted.
  const selected = options.find(({ shop }) => shop.id === selectedShopId) ?? options[0];

  if (!selected) {
    return (
      <Card title={t('stats.variance.title')}>
        <AppText color="secondary">{t('stats.variance.empty')}</AppText>
        <WeekdayChart tallies={tallyWeekdayVariance([])} />
      </Card>
    );
  }
  return (
    <Card
      title={t('stats.variance.title')}
      accessory={
        <ShopSelector options={options} selectedShop={selected.shop} onSelect={setSelectedShopId} />
      }
    >
      <ShopWeekdayChart shopId={selected.shop.id} />
    </Card>
  );
}
