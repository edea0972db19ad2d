import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getShopColor } from '../../domain/catalog';
import { listRecentShops, type LogSummary } from '../../domain/logSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { Chip } from '../ui/Chip';
import { FieldLabel } from '../ui/FieldLabel';

const RECENT_SHOP_COUNT = 3;

/** Shortcuts that open the editor prefilled with the last order at a recent shop. */
export function RecentShops({ summary }: { summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getShopShortName } = useFormatters();
  return (
    <View className="gap-1">
      <FieldLabel label={t('home.usualOrder')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="gap-2 px-5"
      >
        {listRecentShops(summary, RECENT_SHOP_COUNT).map((shop) => (
          <Chip
            key={shop.id}
            icon="add"
            iconColor={getShopColor(shop)}
            label={getShopShortName(shop)}
            accessibilityLabel={t('home.logAtShop', { shopName: getShopShortName(shop) })}
            onPress={() => navigation.navigate('LogEditor', { shopId: shop.id })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
