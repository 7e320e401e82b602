import { getLocales, useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect } from 'react';
import { initReactI18next } from 'react-i18next';
import { FALLBACK_LANGUAGE, resolveLocale } from './resolveLocale';
import { LANGUAGES, TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  lng: resolveLocale(getLocales(), LANGUAGES),
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text. The HTML and Markdown builders escape their own output.
  interpolation: { escapeValue: false },
});

/** Follows the device's language, which Android can change while the app runs. */
export function useDeviceLanguage(): void {
  const locale = resolveLocale(useLocales(), LANGUAGES);
  useEffect(() => {
    if (i18n.language !== locale) {
      i18n.changeLanguage(locale);
    }
  }, [locale]);
}
