import { resolveLocale } from '../resolveLocale';

it.each([
  [['de-AT'], 'de-AT'],
  [['it-IT', 'fr-CH', 'de-DE'], 'fr-CH'],
  [['ja-JP'], 'en-JP'],
  [['de'], 'de'],
  [[], 'en'],
])('resolves the preferences %j to %s', (tags, expectedLocale) => {
  const preferences = tags.map((tag) => {
    const [languageCode, regionCode = null] = tag.split('-');
    return { languageCode, regionCode };
  });

  expect(resolveLocale(preferences, ['en', 'de', 'fr'])).toBe(expectedLocale);
});
