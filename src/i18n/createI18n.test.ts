import { createI18n, selectLanguage } from './createI18n';
import * as messages from './messages';

/** Lists each placeholder as `path:name`, leaving out the singular forms that Japanese lacks. */
function listPlaceholders(node: object | string, path = ''): string[] {
  if (typeof node === 'string') {
    return [...node.matchAll(/{{(\w+)/g)].map(([, name]) => `${path}:${name}`);
  }
  return Object.entries(node)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`));
}

it.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['ko', 'ja'], 'ja'],
  [['fr', null], 'en'],
])('selects from the preferences %j: %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});

it.each([
  ['en', 1, '1 bowl'],
  ['en', 1500, '1,500 bowls'],
  ['ja', 1, '1杯'],
] as const)('formats a count in %s: %i is "%s"', (language, count, expectedText) => {
  expect(createI18n(language).t('common.bowlCount', { count })).toBe(expectedText);
});

it.each(Object.entries(messages))(
  'uses the same placeholders in both languages: %s',
  (_section, { en, ja }) => {
    expect(new Set(listPlaceholders(ja))).toEqual(new Set(listPlaceholders(en)));
  },
);
