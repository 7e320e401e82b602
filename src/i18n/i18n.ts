import { getLocales, useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { setI18n } from 'react-i18next';
import { createI18n } from './createI18n';
import { resolveLocale } from './resolveLocale';
import { LANGUAGES } from './translations';

export const i18n = createI18n(resolveLocale(getLocales(), LANGUAGES));

setI18n(i18n);

/** Follows the device's language, which Android can change while the app runs. */
export function useDeviceLanguage(): void {
  const locale = resolveLocale(useLocales(), LANGUAGES);
  useEffect(() => {
    if (i18n.language !== locale) {
      i18n.changeLanguage(locale);
    }
  }, [locale]);
}
