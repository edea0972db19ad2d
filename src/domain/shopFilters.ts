import { type Shop, SHOPS } from './catalog';
import type { LogSummary } from './logSummary';

const KIND_FILTERS = ['direct', 'inspired'] as const;
const VISIT_FILTERS = ['visited', 'notVisited'] as const;

export const SHOP_FILTERS = [...KIND_FILTERS, ...VISIT_FILTERS] as const;

export type ShopFilter = (typeof SHOP_FILTERS)[number];

export function toggleFilter(filters: readonly ShopFilter[], filter: ShopFilter): ShopFilter[] {
  return filters.includes(filter)
    ? filters.filter((activeFilter) => activeFilter !== filter)
    : [...filters, filter];
}

/** Applies (direct or inspired) and (visited or not visited). An unselected pair does not filter. */
export function filterShops(filters: readonly ShopFilter[], { visitedShops }: LogSummary): Shop[] {
  function matchesPair(pair: readonly ShopFilter[], value: ShopFilter): boolean {
    return filters.includes(value) || !pair.some((filter) => filters.includes(filter));
  }

  return SHOPS.filter(
    (shop) =>
      matchesPair(KIND_FILTERS, shop.kind) &&
      matchesPair(VISIT_FILTERS, visitedShops.has(shop.id) ? 'visited' : 'notVisited'),
  );
}
