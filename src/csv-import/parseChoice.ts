import { CHOICE_VALUES, type ChoiceField } from '../entries/entry';
import { LEGACY_MAP } from '../entries/legacyValues';
import { TRANSLATIONS } from '../i18n/translations';
import { getLookupKey, listLookupPairs, parseDecimal } from './cellText';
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

/** Separates "yes" from the remark in "yes, a little" and "Yes (on paper)". */
const REMARK_SEPARATOR_PATTERN = /[,;:(，（]| [-–] /;

export interface ValueMatch<Value> {
  value: Value;
  /** False if `value` is only the nearest counterpart, so that the cell's text must be kept. */
  isExact: boolean;
}

export type ValueParser<Value> = (text: string) => ValueMatch<Value> | null;

function createLookup(
  exactPairs: [string, string][],
  approximatePairs: [string, string][],
): ValueParser<string> {
  const exactValues = new Map(exactPairs);
  const approximateValues = new Map(approximatePairs);
  return (text) => {
    const key = String(parseDecimal(text) ?? getLookupKey(text));
    const value = exactValues.get(key) ?? approximateValues.get(key);
    return value === undefined ? null : { value, isExact: exactValues.has(key) };
  };
}

/** Returns a parser for the cells of the column of `field`, whose first cells are `samples`. */
export function createChoiceParser(
  field: ChoiceField,
  samples: readonly string[],
): ValueParser<string> {
  const labels = Object.values(TRANSLATIONS).flatMap(({ entry }) =>
    Object.entries(entry.choices[field]),
  );
  const legacyMappings = LEGACY_MAP.filter(({ oldField }) => oldField === field);
  const findValue = createLookup(
    [
      ...listLookupPairs<string>(EXACT_SYNONYMS[field]),
      ...labels.map(([value, label]): [string, string] => [getLookupKey(label), value]),
      ...CHOICE_VALUES[field].map((value): [string, string] => [getLookupKey(value), value]),
    ],
    [
      ...listLookupPairs<string>(APPROXIMATE_SYNONYMS[field]),
      ...legacyMappings.map(({ oldValue, newValue }): [string, string] => [
        getLookupKey(oldValue),
        newValue,
      ]),
    ],
  );
  // Among zeros, 1 means "yes". On a longer scale its meaning is unknown.
  const isBinary = samples.includes('0') && samples.every((text) => text === '0' || text === '1');
  return (text) => findValue(isBinary && text === '1' ? 'yes' : text);
}

/** Returns a parser for yes-or-no cells. Any amount, such as "trace" or "2", is an inexact true. */
export function createFlagParser(): ValueParser<boolean> {
  const findValue = createLookup(
    listLookupPairs({ yes: [...YES_WORDS, '1'], no: NO_WORDS }),
    listLookupPairs({
      yes: [...SOME_WORDS, ...MILD_WORDS, ...STRONG_WORDS, ...SEVERE_WORDS, ...TRACE_WORDS],
    }),
  );
  return (text) => {
    const match = findValue(text);
    if (match !== null) {
      return { value: match.value === 'yes', isExact: match.isExact };
    }
    const amount = parseDecimal(text);
    const [firstClause = ''] = text.split(REMARK_SEPARATOR_PATTERN, 1);
    const isPresent = amount === null ? findValue(firstClause)?.value === 'yes' : amount > 0;
    return isPresent ? { value: true, isExact: false } : null;
  };
}
