import lineageData from '../data/lineages.json';
import shopData from '../data/shops.json';

export type ShopKind = 'direct' | 'inspired';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Shop extends Coordinates {
  id: string;
  name: string;
  shortName: string;
  nameKana: string;
  nameEn: string;
  shortNameEn: string;
  kind: ShopKind;
  lineageId: string;
  parentShopId: string | null;
  area: string;
  areaKana: string;
  areaEn: string;
  address: string;
  socialUrl: string | null;
  baseNoodleGrams: number | null;
}

export interface Lineage {
  id: string;
  name: string;
  nameEn: string;
  color: string;
}

export const ORIGIN_SHOP_ID = 'jiro-mita';

// JSON imports widen `kind` to string; catalog.test.ts checks its values.
export const SHOPS = shopData as readonly Shop[];
export const LINEAGES: readonly Lineage[] = lineageData;
export const DIRECT_SHOPS: readonly Shop[] = SHOPS.filter((shop) => shop.kind === 'direct');

const shopsById = new Map(SHOPS.map((shop) => [shop.id, shop]));
const lineagesById = new Map(LINEAGES.map((lineage) => [lineage.id, lineage]));

/** Looks up an id from outside the phone, such as a timeline post's or an imported file's. */
export function findShop(shopId: string): Shop | undefined {
  return shopsById.get(shopId);
}

/** Looks up an id from a stored record or from the catalog, which never loses an id. */
export function getShop(shopId: string): Shop {
  const shop = findShop(shopId);
  if (!shop) throw new Error(`shopId "${shopId}" is not in the catalog`);
  return shop;
}

export function getLineage(lineageId: string): Lineage {
  const lineage = lineagesById.get(lineageId);
  if (!lineage) throw new Error(`lineageId "${lineageId}" is not in the catalog`);
  return lineage;
}

export function getShopColor(shop: Shop): string {
  return getLineage(shop.lineageId).color;
}
