import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Shop } from '../../domain/catalog';
import { getMeanScore, type LogSummary } from '../../domain/logSummary';
import { formatMeanScore, rankShops } from '../../domain/ranking';
import { useFormatters } from '../../hooks/useFormatters';
import { getRankLabel } from '../../i18n/statsLabels';
import { RankPlate } from '../stats/RankPlate';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';

const NO_VALUE = '–';

export function ShopFigures({ shop, summary }: { shop: Shop; summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const shopSummary = summary.visitedShops.get(shop.id);
  const visitCount = shopSummary?.visitCount ?? 0;
  const meanScore = shopSummary ? getMeanScore(shopSummary) : null;
  const rank = rankShops(summary).find((rankedShop) => rankedShop.shop.id === shop.id)?.rank;

  return (
    <View className="flex-row items-center rounded-card bg-card px-2 py-4">
      <Figure
        value={formatInteger(visitCount)}
        label={t('shop.visits', { count: visitCount })}
        className="flex-1"
      />
      <Figure
        value={meanScore === null ? NO_VALUE : formatMeanScore(meanScore)}
        label={t('stats.ranking.meanScore')}
        className="flex-1 border-x border-divider"
      />
      {rank ? (
        <View className="flex-1 items-center gap-1">
          <RankPlate rank={rank} />
          <AppText variant="label" color="secondary" className="text-center">
            {getRankLabel(t, rank)}
          </AppText>
        </View>
      ) : (
        <Figure value={NO_VALUE} label={t('shop.notRanked')} className="flex-1" />
      )}
    </View>
  );
}
