import type { Coordinates, Shop, ShopKind } from './catalog';
import { getDistanceMeters } from './distance';
import { searchShops } from './shopSearch';
import { splitSearchTerms } from './text';

export interface ShopSection {
  id: ShopKind | 'recent' | 'nearest' | 'matches';
  shops: Shop[];
}

interface ShopSectionCriteria {
  query: string;
  recentShops: Shop[];
  /** The user's position while "Near me" is on. */
  position: Coordinates | null;
}

function groupShops({ query, recentShops, position }: ShopSectionCriteria): ShopSection[] {
  const shops = searchShops(query);
  if (position) {
    shops.sort(
      (left, right) => getDistanceMeters(position, left) - getDistanceMeters(position, right),
    );
    return [{ id: 'nearest', shops }];
  }
  // Grouping by kind would break the order of the matches.
  if (splitSearchTerms(query).length > 0) return [{ id: 'matches', shops }];
  return [
    { id: 'recent', shops: recentShops },
    { id: 'direct', shops: shops.filter((shop) => shop.kind === 'direct') },
    { id: 'inspired', shops: shops.filter((shop) => shop.kind === 'inspired') },
  ];
}

/** Returns the shop picker's non-empty sections in display order. */
export function listShopSections(criteria: ShopSectionCriteria): ShopSection[] {
  return groupShops(criteria).filter((section) => section.shops.length > 0);
}
