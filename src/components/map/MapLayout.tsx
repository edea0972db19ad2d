import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Shop } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { STREET_ZOOM } from '../../domain/mapCamera';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { MapViewProps } from '../../platform/MapView';
import { MapToolbar, type ViewMode } from './MapToolbar';
import { ShopList } from './ShopList';
import { ShopMap } from './ShopMap';
import { useShopBrowser } from './useShopBrowser';

interface MapLayoutProps {
  MapView: ComponentType<MapViewProps>;
  summary: LogSummary;
}

/** The full-bleed map under its controls, and the list that can replace it. */
export function MapLayout({ MapView, summary }: MapLayoutProps): ReactElement {
  const browser = useShopBrowser(summary);
  const [viewMode, setViewMode] = useState<ViewMode>('map');
  const isListVisible = viewMode === 'list';
  const isCardVisible = useIsFocused() && !isListVisible && browser.selectedShop !== null;
  useBackHandler(isCardVisible, browser.clearSelection);

  function showOnMap(shop: Shop): void {
    browser.selectShop(shop);
    browser.moveCamera({ center: shop, zoom: STREET_ZOOM });
    setViewMode('map');
  }

  return (
    <>
      {/* The map stays mounted behind the list, so that it keeps its camera. */}
      <View aria-hidden={isListVisible} collapsable={false} className="absolute inset-0">
        <ShopMap MapView={MapView} browser={browser} />
      </View>
      {isListVisible && <View className="absolute inset-0 bg-background" />}
      <MapToolbar browser={browser} viewMode={viewMode} onViewModeChange={setViewMode} />
      {isListVisible && <ShopList browser={browser} onShowOnMap={showOnMap} />}
    </>
  );
}
