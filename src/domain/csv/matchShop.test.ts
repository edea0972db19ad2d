import { SHOPS } from '../catalog';
import { matchShop } from './matchShop';

it.each(['id', 'name', 'shortName', 'nameKana', 'nameEn', 'shortNameEn'] as const)(
  'matches every shop by its %s, in another case and spacing',
  (field) => {
    const matches = SHOPS.map((shop) => matchShop('', `${shop[field].toUpperCase()}　`));

    expect(matches).toEqual(SHOPS.map((shop) => ({ shopId: shop.id })));
  },
);

it.each(['大宮店', '富士丸', 'Jiro'])('does not guess a shop from the partial name %s', (name) => {
  expect(matchShop('', name)).toMatchObject({ name });
});

it('uses the id when a spreadsheet has destroyed the name', () => {
  expect(matchShop('jiro-mita', '????')).toEqual({ shopId: 'jiro-mita' });
});

it('asks about an unknown name that was typed over an exported one', () => {
  expect(matchShop('jiro-mita', '来々軒')).toMatchObject({ name: '来々軒' });
});

it('rejects an id and a name of different shops', () => {
  expect(matchShop('jiro-mita', '目黒店')).toMatchObject({ code: 'shopConflict' });
});

it.each(['', '〃', '同上', '???'])('rejects "%s" as a missing shop', (name) => {
  expect(matchShop('', name)).toMatchObject({ code: 'shopMissing' });
});
