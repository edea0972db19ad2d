import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getShopColor } from '../../domain/catalog';
import { formatMeanScore, type RankedShop } from '../../domain/ranking';
import { useFormatters } from '../../hooks/useFormatters';
import { getRankLabel } from '../../i18n/statsLabels';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { RankPlate } from './RankPlate';

export function RankingRow({ rankedShop }: { rankedShop: RankedShop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getShopShortName } = useFormatters();
  const { shop } = rankedShop;
  const shopName = getShopShortName(shop);
  const rank = getRankLabel(t, rankedShop.rank);
  const meanScore = formatMeanScore(rankedShop.meanScore);
  const bowls = t('common.bowlCount', { count: rankedShop.visitCount });
  return (
    <Pressable
      role="button"
      aria-label={t('stats.ranking.rowLabel', { rank, shopName, meanScore, bowls })}
      onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <RankPlate rank={rankedShop.rank} />
      <View className="flex-1 gap-0.5">
        <AppText variant="title">{shopName}</AppText>
        <View className="flex-row flex-wrap items-center gap-x-1">
          <ColorDot color={getShopColor(shop)} />
          <AppText variant="label" color="secondary" className="ml-0.5">
            {rank} ·
          </AppText>
          <AppText variant="label" color="secondary">
            {bowls}
          </AppText>
        </View>
      </View>
      <AppText variant="heading" font="figure">
        {meanScore}
      </AppText>
    </Pressable>
  );
}
