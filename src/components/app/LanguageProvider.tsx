import { useLocales } from 'expo-localization';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LanguageContext } from '../../hooks/useLanguage';
import { createI18n, selectLanguage } from '../../i18n/createI18n';

/** Follows the phone's language, which Android can change while the app runs. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
