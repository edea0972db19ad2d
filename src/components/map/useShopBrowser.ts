import { useMemo, useState } from 'react';

import type { Shop } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { type MapCamera, TOKYO_CAMERA } from '../../domain/mapCamera';
import { filterShops, type ShopFilter } from '../../domain/shopFilters';
import { playHaptic } from '../../platform/haptics';

/** The state that the map and the list share. */
export interface ShopBrowser {
  summary: LogSummary;
  filters: readonly ShopFilter[];
  setFilters: (filters: readonly ShopFilter[]) => void;
  /** The shops that match `filters`. */
  shops: readonly Shop[];
  /** Always one of `shops`, so a filter that hides a pin also hides its card. */
  selectedShop: Shop | null;
  selectShop: (shop: Shop) => void;
  clearSelection: () => void;
  targetCamera: MapCamera;
  moveCamera: (camera: MapCamera) => void;
}

export function useShopBrowser(summary: LogSummary): ShopBrowser {
  const [filters, setFilters] = useState<readonly ShopFilter[]>([]);
  const [selectedShopId, setSelectedShopId] = useState<string | null>(null);
  const [targetCamera, setTargetCamera] = useState(TOKYO_CAMERA);
  const shops = useMemo(() => filterShops(filters, summary), [filters, summary]);

  return {
    summary,
    filters,
    setFilters,
    shops,
    selectedShop: shops.find((shop) => shop.id === selectedShopId) ?? null,
    selectShop(shop) {
      playHaptic('selection');
      setSelectedShopId(shop.id);
    },
    clearSelection: () => setSelectedShopId(null),
    targetCamera,
    // The map moves only for a new object, and the user may have panned away from the same target.
    moveCamera: (camera) => setTargetCamera({ ...camera }),
  };
}
