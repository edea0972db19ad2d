import { getShop } from './catalog';
import { estimateNoodleGrams, roundToKilograms } from './noodleEstimate';

it.each([
  ['less', 100],
  ['normal', 200],
  ['more', 300],
  ['extra', 400],
] as const)(
  'estimates noodleAmount "%s" as %d g from a base of 200 g',
  (noodleAmount, expected) => {
    const shop = { ...getShop('jiro-mita'), baseNoodleGrams: 200 };

    expect(estimateNoodleGrams(shop, noodleAmount)).toBe(expected);
  },
);

it('uses a base of 300 g when baseNoodleGrams is null', () => {
  const shop = { ...getShop('jiro-mita'), baseNoodleGrams: null };

  expect(estimateNoodleGrams(shop, 'normal')).toBe(300);
});

it.each([
  [0, 0],
  [149, 0.1],
  [150, 0.2],
  [450, 0.5],
  [1050, 1.1],
])('rounds %d g half up to %d kg', (grams, expected) => {
  expect(roundToKilograms(grams)).toBe(expected);
});
