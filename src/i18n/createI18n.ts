// Hermes lacks Intl.PluralRules, so the polyfill must load before i18next resolves a rule.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from './defineMessages';
import * as messages from './messages';

type Messages = typeof messages;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Section in keyof Messages]: Messages[Section]['en'] } };
  }
}

function collectMessages(language: Language): object {
  return Object.fromEntries(
    Object.entries(messages).map(([section, translations]) => [section, translations[language]]),
  );
}

/** Returns the first supported language among the phone's preferences, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'ja' || code === 'en') ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With `initAsync: false` and bundled resources, the instance is ready when `init` returns.
  void instance.init({
    lng: language,
    resources: { [language]: { translation: collectMessages(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
