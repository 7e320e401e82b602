import { CHOICE_VALUES, type BooleanField, type ChoiceField } from '../entries/entry';
import { LEGACY_MAP } from '../entries/legacyValues';
import { TRANSLATIONS } from '../i18n/translations';
import { foldText } from '../utils/foldText';
import {
  getLookupKey,
  indexByLookupKey,
  listSynonymPairs,
  MAX_VALUE_LENGTH,
  parseDecimal,
  splitSynonyms,
} from './cellText';
import {
  APPROXIMATE_SYNONYMS,
  EXACT_SYNONYMS,
  MILD_WORDS,
  NO_WORDS,
  SEVERE_WORDS,
  SOME_WORDS,
  STRONG_WORDS,
  TRACE_WORDS,
  YES_WORDS,
} from './choiceSynonyms';
import { HEADER_SYNONYMS, type HeaderKind } from './headerSynonyms';

/** Separates the clauses of "yes, a little", "Red (beetroot)" and "2 - moderate". */
const CLAUSE_SEPARATOR_PATTERN = /[,;:=()]| - /;
/** The endings of gender, number and case: "fortes", "escura", "starker". */
const INFLECTION_PATTERN = /([a-z]{3})(?:[aeo]s?|e[nr]|s)\b/g;
const CHECK_MARK_PATTERN = /[✓✔✅☑√]/;

export interface ValueMatch<Value> {
  value: Value;
  /** False if `value` is only the nearest counterpart, so that the cell's text must be kept. */
  isExact: boolean;
}

export type ValueParser<Value> = (text: string) => ValueMatch<Value> | null;

type SynonymPairs = [synonym: string, value: string][];

function getStemKey(text: string): string {
  return getLookupKey(foldText(text).replace(INFLECTION_PATTERN, '$1'));
}

/** Matches the column's own name at either end of a cell: "no blood", "dolor leve", "有血". */
function createColumnNamePattern(kind: HeaderKind): RegExp {
  const names = splitSynonyms(HEADER_SYNONYMS[kind])
    .map(foldText)
    .sort((first, second) => second.length - first.length)
    .join('|');
  return new RegExp(`^(?:${names})(?![a-z])|(?: of | de | |(?=[^a-z]))(?:${names})$`);
}

function createLookup(
  kind: HeaderKind,
  exactPairs: SynonymPairs,
  approximatePairs: SynonymPairs,
): ValueParser<string> {
  const pairs = [...approximatePairs, ...exactPairs];
  const exactValuesByKey = indexByLookupKey(exactPairs);
  const valuesByKey = indexByLookupKey(pairs);
  const valuesByStem = new Map(pairs.map(([synonym, value]) => [getStemKey(synonym), value]));
  const columnNamePattern = createColumnNamePattern(kind);

  function findPhrase(text: string): ValueMatch<string> | null {
    const key = String(parseDecimal(text) ?? getLookupKey(text));
    const value = valuesByKey.get(key) ?? valuesByStem.get(getStemKey(text));
    return value === undefined ? null : { value, isExact: exactValuesByKey.has(key) };
  }

  function findClause(clause: string): ValueMatch<string> | null {
    return findPhrase(clause) ?? findPhrase(clause.trim().replace(columnNamePattern, ''));
  }

  /** Returns the value of the first clause that is not a number, unless another contradicts it. */
  function findLeadingClause(foldedText: string): ValueMatch<string> | null {
    const [match, ...otherMatches] = foldedText
      .split(CLAUSE_SEPARATOR_PATTERN)
      .filter((clause) => parseDecimal(clause) === null)
      .map(findClause);
    return match && otherMatches.every((other) => other === null || other.value === match.value)
      ? { value: match.value, isExact: false }
      : null;
  }

  return (text) => {
    if (text.length > MAX_VALUE_LENGTH) {
      return null;
    }
    const foldedText = foldText(text);
    return findClause(foldedText) ?? findLeadingClause(foldedText);
  };
}

/** Returns "yes" or "no" for the characters whose meaning depends on the rest of their column. */
function inferMarkMeanings(samples: readonly string[]): Map<string, string> {
  const texts = samples.map(foldText);
  const meanings = new Map<string, string>();
  // Among zeros, 1 means "yes". On a longer scale its meaning is unknown.
  if (texts.includes('0') && texts.every((text) => text === '0' || text === '1')) {
    meanings.set('1', 'yes');
  }
  // "O" is the French "oui", unless the column has another initial for "yes".
  if (texts.includes('n') && !['y', 's', 'j'].some((initial) => texts.includes(initial))) {
    meanings.set('o', 'yes');
  }
  return meanings;
}

/** Returns a parser for the cells of the column of `field`, whose first cells are `samples`. */
export function createChoiceParser(
  field: ChoiceField,
  samples: readonly string[],
): ValueParser<string> {
  const labelPairs: SynonymPairs = Object.values(TRANSLATIONS)
    .flatMap(({ entry }) => Object.entries(entry.choices[field]))
    .map(([value, label]) => [label, value]);
  const valuePairs: SynonymPairs = CHOICE_VALUES[field].map((value) => [value, value]);
  const legacyPairs: SynonymPairs = LEGACY_MAP.filter(({ oldField }) => oldField === field).map(
    ({ oldValue, newValue }) => [oldValue, newValue],
  );
  const findValue = createLookup(
    field,
    [...listSynonymPairs<string>(EXACT_SYNONYMS[field]), ...labelPairs, ...valuePairs],
    [...listSynonymPairs<string>(APPROXIMATE_SYNONYMS[field]), ...legacyPairs],
  );
  const markMeanings = inferMarkMeanings(samples);
  return (text) => findValue(markMeanings.get(foldText(text)) ?? text);
}

/** Returns a parser for yes-or-no cells. Any amount, such as "trace" or "2", is an inexact true. */
export function createFlagParser(
  kind: BooleanField | 'hadStool',
  samples: readonly string[],
): ValueParser<boolean> {
  const findValue = createLookup(
    kind,
    listSynonymPairs({ yes: [...YES_WORDS, ...HEADER_SYNONYMS[kind], '1'], no: NO_WORDS }),
    listSynonymPairs({
      yes: [...SOME_WORDS, ...MILD_WORDS, ...STRONG_WORDS, ...SEVERE_WORDS, ...TRACE_WORDS],
    }),
  );
  const markMeanings = inferMarkMeanings(samples);
  const hasCheckMarks = samples.some((text) => CHECK_MARK_PATTERN.test(text));

  /** Returns true for two affirmative phrases in a row, such as "a bit" and "on paper". */
  function isAffirmativePair(text: string): boolean {
    const words = text.length > MAX_VALUE_LENGTH ? [] : text.split(' ');
    return words.some((_word, index) =>
      [words.slice(0, index), words.slice(index)].every(
        (phrase) => findValue(phrase.join(' '))?.value === 'yes',
      ),
    );
  }

  return (text) => {
    // Among check marks, "x" may be another mark or a cross.
    if (hasCheckMarks && foldText(text) === 'x') {
      return null;
    }
    const match = findValue(markMeanings.get(foldText(text)) ?? text);
    // A qualified "no", as in "no, only when wiping", is not understood.
    if (match?.isExact || match?.value === 'yes') {
      return { value: match.value === 'yes', isExact: match.isExact };
    }
    const isPresent =
      (parseDecimal(text) ?? 0) > 0 || /^\++$/.test(text) || isAffirmativePair(text);
    return isPresent ? { value: true, isExact: false } : null;
  };
}
