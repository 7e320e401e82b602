import { createInstance, type i18n as I18n } from 'i18next';
import { FALLBACK_LANGUAGE } from './resolveLocale';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

/** Returns an initialised instance for `locale`. It needs no device, so scripts use it too. */
export function createI18n(locale: string): I18n {
  const instance = createInstance();
  instance.init({
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
    ),
    lng: locale,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React Native renders strings as text. The HTML and Markdown builders escape their own output.
    interpolation: { escapeValue: false },
  });
  return instance;
}
