import fc from 'fast-check';

import { BOWL_DEFAULTS, CALL_LEVELS, NOODLE_AMOUNTS, type Order } from './bowlRecord';
import { layoutSignboard } from './signboardLayout';

function layoutOrder(overrides: Partial<Order>, noCallLabel = 'コールなし') {
  return layoutSignboard({ ...BOWL_DEFAULTS, ...overrides }, noCallLabel, {
    width: 300,
    height: 300,
  });
}

/** Returns the text of each column, from right to left. */
function readColumns({ glyphs }: ReturnType<typeof layoutSignboard>) {
  const columnXs = [...new Set(glyphs.map(({ x }) => x))].sort((left, right) => right - left);
  return columnXs.map((columnX) =>
    glyphs.flatMap(({ x, text }) => (x === columnX ? text : [])).join(''),
  );
}

it('runs from right to left: garlic, vegetables, fat, seasoning, requests', () => {
  const layout = layoutOrder({
    callGarlic: 'extraMore',
    callVeg: 'more',
    callFat: 'normal',
    callSeasoning: 'normal',
    noodleAmount: 'less',
    firm: true,
  });

  expect(readColumns(layout)).toEqual([
    'ニンニクマシマシ',
    'ヤサイマシ',
    'アブラ',
    'カラメ',
    '麺少なめ',
    'カタメ',
  ]);
});

it('omits calls of none and normal noodles', () => {
  expect(readColumns(layoutOrder({ callFat: 'normal' }))).toEqual(['アブラ']);
});

it('shows the no-call label before any requests', () => {
  expect(readColumns(layoutOrder({ light: true }))).toEqual(['コールなし', '味薄め']);
});

it('keeps the words of a Latin label whole', () => {
  expect(layoutOrder({}, 'No call').glyphs.map(({ text }) => text)).toEqual(['No', 'call']);
});

it('rotates only the long vowel mark', () => {
  const rotatedGlyphs = layoutOrder({}).glyphs.filter(({ isRotated }) => isRotated);

  expect(rotatedGlyphs.map(({ text }) => text)).toEqual(['ー']);
});

it('draws a rule between the call and the requests', () => {
  const { glyphs, rule } = layoutOrder({ callFat: 'normal', firm: true });

  expect(rule?.x).toBeLessThan(glyphs[0]!.x);
  expect(rule?.x).toBeGreaterThan(glyphs.at(-1)!.x);
});

it('draws no rule without requests', () => {
  expect(layoutOrder({ callFat: 'normal' }).rule).toBeNull();
});

it('scales a single word to the height of the board', () => {
  expect(layoutOrder({ callGarlic: 'normal' }).glyphs[0]?.fontSize).toBe(75);
});

it('keeps every glyph of every order inside a board of any size', () => {
  const level = fc.constantFrom(...CALL_LEVELS);
  const orders = fc.record({
    callGarlic: level,
    callVeg: level,
    callFat: level,
    callSeasoning: level,
    noodleAmount: fc.constantFrom(...NOODLE_AMOUNTS),
    firm: fc.boolean(),
    light: fc.boolean(),
    lessOil: fc.boolean(),
  });
  const edge = fc.integer({ min: 40, max: 1080 });

  fc.assert(
    fc.property(orders, edge, edge, (order, width, height) => {
      const { glyphs } = layoutSignboard(order, 'コールなし', { width, height });
      const margins = glyphs.map(
        ({ x, y, fontSize }) => Math.min(x, y, width - x, height - y) - fontSize / 2,
      );
      expect(Math.min(...margins)).toBeGreaterThan(-1e-6);
    }),
    { seed: 1, numRuns: 500 },
  );
});
