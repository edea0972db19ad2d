import { findShop, getShop, LINEAGES, ORIGIN_SHOP_ID, type Shop, SHOPS } from './catalog';

function findRootShop(shop: Shop): Shop {
  return shop.parentShopId === null ? shop : findRootShop(getShop(shop.parentShopId));
}

it.each([
  ['direct', 46],
  ['inspired', 48],
])('has %s shops: %i', (kind, expectedCount) => {
  expect(SHOPS.filter((shop) => shop.kind === kind)).toHaveLength(expectedCount);
});

it.each(['id', 'name', 'shortName', 'nameEn', 'shortNameEn'] as const)(
  'gives each of the 94 shops a unique %s',
  (field) => {
    expect(new Set(SHOPS.map((shop) => shop[field])).size).toBe(94);
  },
);

it('uses exactly the listed lineages', () => {
  const usedIds = new Set(SHOPS.map((shop) => shop.lineageId));

  expect(usedIds).toEqual(new Set(LINEAGES.map((lineage) => lineage.id)));
});

it('gives each of the 12 lineages a distinct hex colour', () => {
  const hexColors = LINEAGES.map(({ color }) => color).filter((color) =>
    /^#[\da-f]{6}$/.test(color),
  );

  expect(new Set(hexColors).size).toBe(12);
});

it('traces every direct shop to the origin', () => {
  const rootIds = SHOPS.filter((shop) => shop.kind === 'direct').map(
    (shop) => findRootShop(shop).id,
  );

  expect(new Set(rootIds)).toEqual(new Set([ORIGIN_SHOP_ID]));
});

it('traces every inspired shop to a root in its own lineage', () => {
  const inspiredShops = SHOPS.filter((shop) => shop.kind === 'inspired');

  expect(inspiredShops.filter((shop) => findRootShop(shop).lineageId !== shop.lineageId)).toEqual(
    [],
  );
});

it('locates every shop in Japan', () => {
  const outliers = SHOPS.filter(({ lat, lng }) => lat < 24 || lat > 46 || lng < 122 || lng > 146);

  expect(outliers).toEqual([]);
});

it('links only to HTTPS addresses', () => {
  const urls = SHOPS.flatMap((shop) => shop.socialUrl ?? []);

  expect(urls.filter((url) => new URL(url).protocol !== 'https:')).toEqual([]);
});

it('finds no shop for an unknown id', () => {
  expect(findShop('unknown')).toBeUndefined();
});
