import { expect, test as baseTest } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n, selectLanguage } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/defineMessages';

interface Fixtures {
  language: Language;
  /** Translates into the language of the browser context. */
  t: TFunction;
  /** Fails the test when the page throws an uncaught error. */
  pageErrorCheck: void;
}

export const test = baseTest.extend<Fixtures>({
  language: ({ locale }, provide) => provide(selectLanguage([locale?.slice(0, 2) ?? null])),
  t: ({ language }, provide) => provide(createI18n(language).t),
  pageErrorCheck: [
    async ({ page }, provide) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
