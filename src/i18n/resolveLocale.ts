import type { Locale } from 'expo-localization';

export const FALLBACK_LANGUAGE = 'en';

type LocalePreference = Pick<Locale, 'languageCode' | 'regionCode'>;

/**
 * Returns a BCP 47 tag such as "de-AT": the first supported language in `preferences`, or English,
 * with the device's region, which selects the date and number formats.
 */
export function resolveLocale(
  preferences: readonly LocalePreference[],
  supportedLanguages: readonly string[],
): string {
  const match = preferences.find(({ languageCode }) =>
    supportedLanguages.includes(languageCode ?? ''),
  );
  const language = match?.languageCode ?? FALLBACK_LANGUAGE;
  const region = (match ?? preferences[0])?.regionCode;
  return region ? `${language}-${region}` : language;
}
