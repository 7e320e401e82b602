import { TRANSLATIONS } from '../i18n/translations';
import {
  foldText,
  getLookupKey,
  listLookupPairs,
  MAX_VALUE_LENGTH,
  memoizeParser,
  splitSynonyms,
} from './cellText';
import {
  CHINESE_HEADER_STOP_WORDS,
  HEADER_STOP_WORDS,
  HEADER_SYNONYMS,
  type HeaderKind,
} from './headerSynonyms';
import { splitHeaderUnit } from './parseDuration';

const BRACKETED_TEXT_PATTERN = /\([^)]*\)|\[[^\]]*\]/g;
const WORD_PATTERN = /[a-z]+|[\u0370-\u1fff\u3040-\ud7ff]+/g;
const BRISTOL_PATTERN = /bristol|布里斯托/;

export type ClassifyHeader = (header: string) => HeaderKind | undefined;

function listFieldLabelPairs(): [string, HeaderKind][] {
  return Object.values(TRANSLATIONS)
    .flatMap(({ entry }) => Object.entries(entry.fields))
    .filter(([field]) => field in HEADER_SYNONYMS)
    .map(([field, label]) => [getLookupKey(label), field as HeaderKind]);
}

/** Returns a function that matches whole headers, ignoring punctuation, brackets and stop words. */
export function createHeaderClassifier(): ClassifyHeader {
  const kindsByKey = new Map([
    ...listFieldLabelPairs(),
    ...listLookupPairs<HeaderKind>(HEADER_SYNONYMS),
  ]);
  const stopWords = new Set(splitSynonyms(HEADER_STOP_WORDS));

  function findKind(foldedHeader: string): HeaderKind | undefined {
    const words = foldedHeader.replace(BRACKETED_TEXT_PATTERN, ' ').match(WORD_PATTERN) ?? [];
    const contentWords = words.filter((word) => !stopWords.has(word));
    return (
      kindsByKey.get(words.join('')) ??
      kindsByKey.get(contentWords.join('').replace(CHINESE_HEADER_STOP_WORDS, ''))
    );
  }

  return memoizeParser((header) => {
    if (header.length > MAX_VALUE_LENGTH) {
      return undefined;
    }
    const { name, unitSeconds } = splitHeaderUnit(header);
    if (unitSeconds !== null) {
      const kind = name.match(WORD_PATTERN) === null ? 'duration' : findKind(name);
      if (kind === 'duration' || kind === 'time') {
        return 'duration';
      }
    }
    const foldedHeader = foldText(header);
    return BRISTOL_PATTERN.test(foldedHeader) ? 'shape' : findKind(foldedHeader);
  });
}
