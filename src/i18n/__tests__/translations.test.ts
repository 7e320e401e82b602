import { TRANSLATIONS } from '../translations';
import { listStrings } from './listStrings';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
const OPTIONAL_SUFFIX = '_zero';
const englishStrings = listStrings(TRANSLATIONS.en);

/** Returns the placeholders and the Markdown headings, bullets and paragraph breaks of `text`. */
function getStructure(text) {
  return {
    placeholders: [...new Set(text.match(/{{.*?}}/g))].sort(),
    blocks: text.match(/^## |^- |\n\n/gm),
  };
}

describe.each(['es', 'pt', 'de', 'fr', 'zh'])('the %s translation', (language) => {
  const textsByKey = new Map(
    listStrings(TRANSLATIONS[language]).filter(([key]) => !key.endsWith(OPTIONAL_SUFFIX)),
  );
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const sourceStrings = englishStrings.filter(([key]) =>
    pluralCategories.includes(PLURAL_SUFFIX_PATTERN.exec(key)?.[1] ?? 'other'),
  );

  it('has exactly the keys of the English one', () => {
    expect([...textsByKey.keys()].sort()).toEqual(sourceStrings.map(([key]) => key).sort());
  });

  it('has no empty string', () => {
    expect([...textsByKey].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has the placeholders and Markdown blocks of each English string', () => {
    expect(sourceStrings.map(([key]) => [key, getStructure(textsByKey.get(key) ?? '')])).toEqual(
      sourceStrings.map(([key, text]) => [key, getStructure(text)]),
    );
  });
});
