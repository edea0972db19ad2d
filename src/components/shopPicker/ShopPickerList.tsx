import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates, Shop } from '../../domain/catalog';
import { getDistanceMeters } from '../../domain/distance';
import { listRecentShops } from '../../domain/logSummary';
import { listShopSections, type ShopSection } from '../../domain/shopSections';
import { useLogSummary } from '../../hooks/useRecords';
import { SCREEN_PADDING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ShopPickerRow } from './ShopPickerRow';

const RECENT_SHOP_COUNT = 5;

/** An item without a shop is its section's header. */
interface ListItem {
  section: ShopSection;
  shop?: Shop;
}

function SectionHeader({ section }: { section: ShopSection }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-baseline justify-between px-1 pb-2 pt-5">
      <AppText role="heading" variant="title">
        {t(`shopPicker.sections.${section.id}`)}
      </AppText>
      <AppText variant="label" color="secondary">
        {t('shopPicker.shopCount', { count: section.shops.length })}
      </AppText>
    </View>
  );
}

interface ShopPickerListProps {
  query: string;
  position: Coordinates | null;
  onSelect: (shop: Shop) => void;
}

export function ShopPickerList({ query, position, onSelect }: ShopPickerListProps): ReactElement {
  const { t } = useTranslation();
  // The catalog is bundled, so the list stays usable when the summary is unavailable.
  const summary = useLogSummary().data;
  const recentShops = summary ? listRecentShops(summary, RECENT_SHOP_COUNT) : [];
  const items = listShopSections({ query, recentShops, position }).flatMap<ListItem>((section) => [
    { section },
    ...section.shops.map((shop) => ({ section, shop })),
  ]);

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, position]);

  function getDetail(shop: Shop): string | undefined {
    if (position) {
      return t('shopPicker.distance', { kilometers: getDistanceMeters(position, shop) / 1000 });
    }
    const shopSummary = summary?.visitedShops.get(shop.id);
    return shopSummary && t('common.bowlCount', { count: shopSummary.visitCount });
  }

  function renderItem({ item: { section, shop } }: { item: ListItem }): ReactElement {
    if (!shop) return <SectionHeader section={section} />;
    return (
      <ShopPickerRow shop={shop} section={section} detail={getDetail(shop)} onSelect={onSelect} />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ section, shop }) => `${section.id}/${shop?.id ?? ''}`}
      getItemType={({ shop }) => (shop ? 'shop' : 'header')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title={t('shopPicker.noMatchesTitle')}
          message={t('shopPicker.noMatchesMessage')}
        />
      }
    />
  );
}
