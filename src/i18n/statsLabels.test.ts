import { createI18n } from './createI18n';
import { getMonthAxisLabel, getRankLabel } from './statsLabels';

it.each([
  [1, '前頭筆頭'],
  [2, '前頭2枚目'],
])('labels maegashira %i in Japanese as %s', (number, expectedLabel) => {
  const { t } = createI18n('ja');

  expect(getRankLabel(t, { title: 'maegashira', number })).toBe(expectedLabel);
});

it.each([
  ['en', 'O'],
  ['ja', '10'],
] as const)('labels October on the %s axis as %s', (language, expectedLabel) => {
  expect(getMonthAxisLabel(language, '2024-10')).toBe(expectedLabel);
});
