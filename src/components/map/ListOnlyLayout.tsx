import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SHOPS } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { ScreenHeader } from '../ui/ScreenHeader';
import { FilterChips } from './FilterChips';
import { LegendButton } from './LegendButton';
import { ShopList } from './ShopList';
import { useShopBrowser } from './useShopBrowser';

/** The Map tab of a build without a Google Maps key. */
export function ListOnlyLayout({ summary }: { summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const browser = useShopBrowser(summary);
  const visitedCount = summary.visitedShops.size;
  return (
    <>
      <ScreenHeader
        overline={t('map.progress', { visitedCount, shopCount: SHOPS.length })}
        title={t('map.listTitle')}
        action={<LegendButton summary={summary} />}
      />
      <View className="pb-2">
        <FilterChips filters={browser.filters} onChange={browser.setFilters} />
      </View>
      <ShopList browser={browser} />
    </>
  );
}
