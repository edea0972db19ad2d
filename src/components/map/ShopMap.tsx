import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { Coordinates } from '../../domain/catalog';
import { CITY_ZOOM, TOKYO_CAMERA } from '../../domain/mapCamera';
import { getExpansionCamera } from '../../domain/shopClusters';
import type { MapViewProps } from '../../platform/MapView';
import { Notice } from '../ui/Notice';
import { LocateButton } from './LocateButton';
import { ShopOverview } from './ShopOverview';
import type { ShopBrowser } from './useShopBrowser';
import { useShopMarkers } from './useShopMarkers';

/** Google's terms forbid covering its logo in the map's bottom left corner. */
const GOOGLE_LOGO_CLEARANCE_DP = 36;

interface ShopMapProps {
  MapView: ComponentType<MapViewProps>;
  browser: ShopBrowser;
}

export function ShopMap({ MapView, browser }: ShopMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shops, summary, selectedShop, targetCamera, moveCamera } = browser;
  const [camera, setCamera] = useState(targetCamera);
  const { zoom } = camera;
  const [userPosition, setUserPosition] = useState<Coordinates | null>(null);
  const markers = useShopMarkers({
    shops,
    summary,
    selectedShop,
    zoom,
    onShopPress: browser.selectShop,
    onClusterPress: (cluster) => {
      browser.clearSelection();
      moveCamera(getExpansionCamera(cluster, zoom));
    },
  });

  // On Android, a map that stays mounted leaks a renderer each time its screen is reattached:
  // https://github.com/react-native-maps/react-native-maps/issues/5178
  const isMapMounted = useIsFocused() || Platform.OS !== 'android';

  // A remounted map opens at `targetCamera`, so that must be where the user left it.
  useEffect(
    () => navigation.addListener('blur', () => moveCamera(camera)),
    [navigation, moveCamera, camera],
  );

  function showUserPosition(position: Coordinates | null): void {
    setUserPosition(position);
    moveCamera(position ? { center: position, zoom: Math.max(zoom, CITY_ZOOM) } : TOKYO_CAMERA);
  }

  return (
    <>
      {isMapMounted && (
        <MapView
          targetCamera={targetCamera}
          markers={markers}
          userPosition={userPosition}
          onCameraChange={setCamera}
          onBackgroundPress={browser.clearSelection}
        />
      )}
      <View
        pointerEvents="box-none"
        aria-live="polite"
        className="absolute inset-x-5 gap-3"
        style={{ bottom: GOOGLE_LOGO_CLEARANCE_DP }}
      >
        <LocateButton onResult={showUserPosition} />
        {selectedShop && (
          <View className="flex-row rounded-card border border-outline bg-field p-1">
            <ShopOverview shop={selectedShop} summary={summary} hasChevron />
          </View>
        )}
        {shops.length === 0 && (
          <Notice
            icon="search-off"
            title={t('map.noMatchesTitle')}
            message={t('map.noMatchesMessage')}
            action={{ label: t('map.showAllShops'), onPress: () => browser.setFilters([]) }}
          />
        )}
      </View>
    </>
  );
}
