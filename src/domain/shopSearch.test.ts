import { SHOPS } from './catalog';
import { searchShops } from './shopSearch';

function searchShopIds(query: string) {
  return searchShops(query).map((shop) => shop.id);
}

it.each(['三田', 'みた', 'ミタ', 'ﾐﾀ', 'MITA', 'ｍｉｔａ', ' mita '])(
  'finds the origin for "%s"',
  (query) => {
    expect(searchShopIds(query)[0]).toBe('jiro-mita');
  },
);

it('treats ケ and ヶ alike', () => {
  expect(searchShopIds('ひばりケ丘')).toEqual(['jiro-hibarigaoka']);
});

it.each(['sagamiono', 'sagami ono', 'Sagami-Ono', 'Sagami-Ōno'])(
  'finds Sagami-Ono for "%s"',
  (query) => {
    expect(searchShopIds(query)[0]).toBe('jiro-sagami-ono');
  },
);

it('lists every Kyoto shop before the shops of 東京都', () => {
  const prefectures = searchShops('京都').map((shop) => shop.area.slice(0, 3));

  expect(prefectures.lastIndexOf('京都府') + 1).toBe(prefectures.indexOf('東京都'));
});

it('ranks an exact match before a prefix match', () => {
  const shopIds = searchShopIds('chiba');

  expect(shopIds.indexOf('jiro-chiba')).toBeLessThan(shopIds.indexOf('chibakara-ichihara'));
});

it.each([
  ['chiba', 'jiro-chiba'],
  ['千葉', 'jiro-chiba'],
])('ranks a name match before an area match for "%s"', (query, expectedId) => {
  expect(searchShopIds(query)[0]).toBe(expectedId);
});

it('requires every term to match', () => {
  expect(searchShopIds('二郎　札幌')).toEqual(['jiro-sapporo']);
});

it('returns every shop for a blank query', () => {
  expect(searchShops('  ')).toEqual(SHOPS);
});
