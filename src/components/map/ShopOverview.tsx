import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getLineage, type Shop } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ShopName } from '../ui/ShopName';
import { ShopPin } from './Pins';

interface ShopOverviewProps {
  shop: Shop;
  summary: LogSummary;
  hasChevron: boolean;
}

/** The content of the map's card and of a list row. Opens Shop Detail. */
export function ShopOverview({ shop, summary, hasChevron }: ShopOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLineageName, getShopArea, getShopName } = useFormatters();
  const lineage = getLineage(shop.lineageId);
  const visitCount = summary.visitedShops.get(shop.id)?.visitCount ?? 0;
  const isVisited = visitCount > 0;

  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
      className="flex-1 flex-row items-center gap-3 py-3 pl-3 pr-2 active:opacity-70"
    >
      <ShopPin color={lineage.color} isVisited={isVisited} />
      <View className="flex-1 gap-0.5">
        <ShopName name={getShopName(shop)} variant="title" />
        <AppText variant="label" color="secondary">
          {t(`bowl.shopKind.${shop.kind}`)} · {getShopArea(shop)}
        </AppText>
        <View className="flex-row flex-wrap gap-x-3">
          <AppText variant="label" weight="semibold" style={{ color: lineage.color }}>
            {getLineageName(lineage)}
          </AppText>
          <AppText variant="label" weight="semibold" color={isVisited ? 'text' : 'placeholder'}>
            {isVisited ? t('common.bowlCount', { count: visitCount }) : t('map.notVisited')}
          </AppText>
        </View>
      </View>
      {hasChevron && <Icon name="chevron-right" color={colors.placeholder} />}
    </Pressable>
  );
}
