import { summarizeLog } from './logSummary';
import { filterShops, type ShopFilter, toggleFilter } from './shopFilters';

const DIRECT_SHOP_ID = 'jiro-mita';
const INSPIRED_SHOP_ID = 'senrigan';

const summary = summarizeLog(
  [DIRECT_SHOP_ID, INSPIRED_SHOP_ID].map((shopId) => ({
    shopId,
    noodleAmount: 'normal',
    recordCount: 1,
    scoreCount: 0,
    scoreSum: 0,
    priceSumYen: 0,
    lastServedAtMs: 0,
  })),
);

function listShopIds(filters: ShopFilter[]) {
  return filterShops(filters, summary).map((shop) => shop.id);
}

describe('filterShops', () => {
  it('returns every shop without filters', () => {
    expect(listShopIds([])).toHaveLength(94);
  });

  it.each([
    ['direct', 46],
    ['inspired', 48],
  ] as const)('returns only the %s shops', (kind, expectedCount) => {
    const kinds = filterShops([kind], summary).map((shop) => shop.kind);

    expect(kinds).toEqual(Array(expectedCount).fill(kind));
  });

  it('returns the shops with a record for visited', () => {
    expect(listShopIds(['visited'])).toEqual([DIRECT_SHOP_ID, INSPIRED_SHOP_ID]);
  });

  it('returns the shops without a record for notVisited', () => {
    const shopIds = listShopIds(['notVisited']);

    expect(shopIds).toHaveLength(92);
    expect(shopIds).not.toContain(DIRECT_SHOP_ID);
  });

  it.each<ShopFilter[]>([
    ['direct', 'inspired'],
    ['visited', 'notVisited'],
  ])('returns the union of %s and %s', (...filters) => {
    expect(listShopIds(filters)).toHaveLength(94);
  });

  it('returns the intersection of a kind filter and a visit filter', () => {
    expect(listShopIds(['inspired', 'visited'])).toEqual([INSPIRED_SHOP_ID]);
  });
});

describe('toggleFilter', () => {
  it('adds an inactive filter', () => {
    expect(toggleFilter(['direct'], 'visited')).toEqual(['direct', 'visited']);
  });

  it('removes an active filter', () => {
    expect(toggleFilter(['direct', 'visited'], 'direct')).toEqual(['visited']);
  });
});
