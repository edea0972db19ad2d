import { splitShopName } from './shopName';

it.each([
  ['ラーメン富士丸 神谷本店', ['ラーメン富士丸', '神谷本店']],
  ['ラーメン二郎 仙台店2', ['ラーメン二郎', '仙台店2']],
  ['ラーメン荘 歴史を刻め 新栄店', ['ラーメン荘 歴史を刻め', '新栄店']],
])('separates the branch name of %s', (shopName, expectedParts) => {
  expect(splitShopName(shopName)).toEqual(expectedParts);
});

it.each(['三田本店', 'Ramen Jiro Mita Honten'])('returns %s as one part', (shopName) => {
  expect(splitShopName(shopName)).toEqual([shopName]);
});
