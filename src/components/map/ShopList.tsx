import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Shop } from '../../domain/catalog';
import { searchShops } from '../../domain/shopSearch';
import { useFormatters } from '../../hooks/useFormatters';
import { SCREEN_PADDING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { ShopOverview } from './ShopOverview';
import type { ShopBrowser } from './useShopBrowser';

interface ShopListProps {
  browser: ShopBrowser;
  /** Omitted in a build without a map. */
  onShowOnMap?: (shop: Shop) => void;
}

export function ShopList({ browser, onShowOnMap }: ShopListProps): ReactElement {
  const { t } = useTranslation();
  const { getShopName } = useFormatters();
  const [query, setQuery] = useState('');
  // `SearchField` is uncontrolled, so a new key is what empties it.
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const listRef = useRef<FlashListRef<Shop>>(null);
  useScrollToTop(listRef);
  const shops = searchShops(query).filter((shop) => browser.shops.includes(shop));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, browser.filters]);

  function showAllShops(): void {
    browser.setFilters([]);
    setQuery('');
    setSearchFieldKey(searchFieldKey + 1);
  }

  function renderShop({ item: shop }: { item: Shop }): ReactElement {
    return (
      <View className="mb-2 flex-row items-center rounded-item bg-card">
        <ShopOverview shop={shop} summary={browser.summary} hasChevron={!onShowOnMap} />
        {onShowOnMap && (
          <IconButton
            icon="map"
            label={t('map.showOnMap', { shopName: getShopName(shop) })}
            variant="plain"
            onPress={() => onShowOnMap(shop)}
            className="mr-1"
          />
        )}
      </View>
    );
  }

  return (
    <View className="flex-1">
      <View className="px-5 pb-2">
        <SearchField
          key={searchFieldKey}
          label={t('shopPicker.search')}
          placeholder={t('shopPicker.searchPlaceholder')}
          onChangeQuery={setQuery}
        />
      </View>
      <FlashList
        ref={listRef}
        data={shops}
        renderItem={renderShop}
        keyExtractor={(shop) => shop.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
        ListHeaderComponent={
          <AppText variant="label" color="secondary" aria-live="polite" className="px-1 pb-2 pt-1">
            {t('shopPicker.shopCount', { count: shops.length })}
          </AppText>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title={t('map.noMatchesTitle')}
            message={t('map.noMatchesMessage')}
            action={{ label: t('map.showAllShops'), onPress: showAllShops }}
          />
        }
      />
    </View>
  );
}
