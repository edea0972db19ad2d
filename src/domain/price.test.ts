import { parsePriceYen } from './price';

it.each([
  '1000',
  '1,000',
  '1 000',
  '１０００',
  '¥1000',
  '￥1,000',
  '\\1,000',
  '1000円',
  'JP¥1,000.00',
  '1000.0',
  '1000 yen',
])('reads %s as 1,000 yen', (text) => {
  expect(parsePriceYen(text)).toBe(1000);
});

it.each(['1.000', '10,00', '999.5', '-900', '$10', '900+100', '1e3'])(
  'does not read %s as a price',
  (text) => {
    expect(parsePriceYen(text)).toBeNaN();
  },
);

it('reads blank text as no price', () => {
  expect(parsePriceYen('　')).toBeNull();
});
