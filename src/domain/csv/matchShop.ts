import { SHOPS } from '../catalog';
import { normalizeSearchText } from '../text';
import type { RowError } from './importErrors';
import { createNameLookup } from './nameLookup';

interface UnknownShopName {
  /** The normalized name, which all its spellings share. */
  key: string;
  name: string;
}

export interface UnknownShop extends UnknownShopName {
  rowCount: number;
}

export type ShopReference = { shopId: string } | UnknownShopName;

/** A blank, a ditto mark or a destroyed name can mean a different shop in each row. */
const NO_NAME_PATTERN = /^([?\s]*|〃|同上|↑|"|ditto)$/i;

const findShopId = createNameLookup(
  SHOPS.map(({ id, name, shortName, nameKana, nameEn, shortNameEn }) => [
    id,
    [id, name, shortName, nameKana, nameEn, shortNameEn],
  ]),
);

/** Matches whole ids and names only: a partial match could be a shop that the catalog lacks. */
export function matchShop(idText: string, nameText: string): ShopReference | RowError {
  const name = idText && (nameText === '' || nameText.includes('?')) ? idText : nameText;
  if (NO_NAME_PATTERN.test(name)) return { code: 'shopMissing', column: 'shopName' };

  // The id does not override a readable name: a copied row keeps the id of the original's shop.
  const shopId = findShopId(name);
  if (!shopId) return { key: normalizeSearchText(name), name };
  const isConflict = (findShopId(idText) ?? shopId) !== shopId;
  return isConflict ? { code: 'shopConflict', column: 'shopName' } : { shopId };
}

/** Groups the spellings of each unknown name among `shops`, the most frequent name first. */
export function countUnknownShops(shops: ShopReference[]): UnknownShop[] {
  const shopsByKey = new Map<string, UnknownShop>();
  for (const shop of shops) {
    if ('shopId' in shop) continue;
    const unknownShop = shopsByKey.get(shop.key) ?? { ...shop, rowCount: 0 };
    unknownShop.rowCount += 1;
    shopsByKey.set(shop.key, unknownShop);
  }
  return [...shopsByKey.values()].sort((left, right) => right.rowCount - left.rowCount);
}
