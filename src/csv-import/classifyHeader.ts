import { TRANSLATIONS } from '../i18n/translations';
import { foldText } from '../utils/foldText';
import { memoizeFunction } from '../utils/memoizeFunction';
import { indexByLookupKey, listSynonymPairs, MAX_VALUE_LENGTH, splitSynonyms } from './cellText';
import {
  CHINESE_HEADER_STOP_WORDS,
  HEADER_STOP_WORDS,
  HEADER_SYNONYMS,
  type HeaderKind,
} from './headerSynonyms';
import { splitHeaderUnit } from './parseDuration';

const BRACKETED_HINT = '\\([^)]*\\)|\\[[^\\]]*\\]';
/** "y/n", "yes or no", "sí o no", "ja/nein" or "是/否". */
const YES_NO_HINT =
  '\\b(?:[ysjo]|yes|sim?|ja|oui) ?(?:/|o[ru]?|oder) ?(?:n|non?|nao|nein)\\b|[是有]/[否无]';
const SCALE_HINT = '\\bs/m/l\\b|\\b\\d to \\d+|\\bout of \\d+';
/** The part of a header that describes the expected answer. */
const HINT_PATTERN = new RegExp(`${BRACKETED_HINT}|${YES_NO_HINT}|${SCALE_HINT}`, 'g');
/** A run of Latin letters, or of letters of another script. Digits, symbols and emoji are left out. */
const WORD_PATTERN = /[a-z]+|[\u0370-\u1fff\u3040-\ud7ff]+/g;
const LIST_SEPARATOR_PATTERN = /[/&+,、]| (?:and|or|y|e|und|oder|et|ou) /;
const BRISTOL_PATTERN = /bristol|布里斯托/;

export type ClassifyHeader = (header: string) => HeaderKind | undefined;

function listFieldLabelPairs(): [string, HeaderKind][] {
  return Object.values(TRANSLATIONS)
    .flatMap(({ entry }) => Object.entries(entry.fields))
    .filter(([field]) => field in HEADER_SYNONYMS)
    .map(([field, label]) => [label, field as HeaderKind]);
}

/** Returns a function that matches whole headers, ignoring punctuation, hints and stop words. */
export function createHeaderClassifier(): ClassifyHeader {
  const kindsByKey = indexByLookupKey([
    ...listFieldLabelPairs(),
    ...listSynonymPairs<HeaderKind>(HEADER_SYNONYMS),
  ]);
  const stopWords = new Set(splitSynonyms(HEADER_STOP_WORDS));

  function findKind(foldedHeader: string): HeaderKind | undefined {
    const words = foldedHeader.replace(HINT_PATTERN, ' ').match(WORD_PATTERN) ?? [];
    const contentWords = words.filter((word) => !stopWords.has(word));
    return (
      kindsByKey.get(words.join('')) ??
      kindsByKey.get(contentWords.join('').replace(CHINESE_HEADER_STOP_WORDS, ''))
    );
  }

  /** "Notes/Symptoms" is a note, but "Blood/Mucus" is neither of its parts. */
  function findListKind(foldedHeader: string): HeaderKind | undefined {
    const kinds = foldedHeader.split(LIST_SEPARATOR_PATTERN).map(findKind);
    if (kinds.includes('note')) {
      return 'note';
    }
    return new Set(kinds).size === 1 ? kinds[0] : undefined;
  }

  return memoizeFunction((header: string) => {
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
    return BRISTOL_PATTERN.test(foldedHeader)
      ? 'shape'
      : (findKind(foldedHeader) ?? findListKind(foldedHeader));
  });
}
