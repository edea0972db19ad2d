import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getShopColor, type Shop } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { clusterShops, type ShopCluster } from '../../domain/shopClusters';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapMarker } from '../../platform/MapView';
import { ClusterPin, ShopPin } from './Pins';

interface ShopMarkerOptions {
  shops: readonly Shop[];
  summary: LogSummary;
  selectedShop: Shop | null;
  zoom: number;
  onShopPress: (shop: Shop) => void;
  onClusterPress: (cluster: ShopCluster) => void;
}

export function useShopMarkers(options: ShopMarkerOptions): MapMarker[] {
  const { shops, summary, selectedShop, zoom, onShopPress, onClusterPress } = options;
  const { t } = useTranslation();
  const { getShopName } = useFormatters();
  const clusters = useMemo(() => clusterShops(shops, zoom), [shops, zoom]);

  function createShopMarker(shop: Shop): MapMarker {
    const isVisited = summary.visitedShops.has(shop.id);
    const isSelected = shop === selectedShop;
    return {
      key: [shop.id, isVisited, isSelected].join(':'),
      position: shop,
      label: t(isVisited ? 'shop.visitedLabel' : 'shop.notVisitedLabel', {
        shopName: getShopName(shop),
      }),
      pin: <ShopPin color={getShopColor(shop)} isVisited={isVisited} isSelected={isSelected} />,
      onPress: () => onShopPress(shop),
    };
  }

  function createClusterMarker(cluster: ShopCluster): MapMarker {
    const shopIds = cluster.shops.map((shop) => shop.id).sort();
    const visitedCount = shopIds.filter((shopId) => summary.visitedShops.has(shopId)).length;
    const isSelected = cluster.shops.some((shop) => shop === selectedShop);
    return {
      key: [...shopIds, isSelected].join(':'),
      position: cluster.center,
      label: t('map.clusterLabel', { shopCount: shopIds.length, visitedCount }),
      pin: <ClusterPin shopCount={shopIds.length} isSelected={isSelected} />,
      onPress: () => onClusterPress(cluster),
    };
  }

  const markers = clusters.flatMap((cluster) =>
    cluster.shops.length > 1 ? createClusterMarker(cluster) : cluster.shops.map(createShopMarker),
  );
  // Reordering mounted markers can make them vanish on iOS.
  return markers.sort((left, right) => (left.key < right.key ? -1 : 1));
}
