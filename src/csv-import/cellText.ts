import { foldText } from '../utils/foldText';

const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/;
/** Spaces and punctuation, except before a digit, where they tell "3-4" from "34". */
const IGNORED_PUNCTUATION_PATTERN = /[ _,.'’!。、-]+(?!\d)/g;

/** No header, date, time or choice is longer. The limit bounds the cost of pattern matching. */
export const MAX_VALUE_LENGTH = 160;

/** Lists of comma-separated synonyms, by convention in the order en, es, pt, de, fr, zh. */
export type Synonyms = readonly string[];

/** Returns the key under which "darkBrown", "Dark brown" and "DARK_BROWN" are equal. */
export function getLookupKey(text: string): string {
  return foldText(text).replace(IGNORED_PUNCTUATION_PATTERN, '');
}

export function splitSynonyms(synonyms: Synonyms): string[] {
  return synonyms.flatMap((list) => list.split(', '));
}

/** Returns a [synonym, value] pair for each synonym in `synonymsByValue`. */
export function listSynonymPairs<Value extends string>(
  synonymsByValue: Partial<Record<Value, Synonyms>>,
): [string, Value][] {
  return (Object.entries(synonymsByValue) as [Value, Synonyms][]).flatMap(([value, synonyms]) =>
    splitSynonyms(synonyms).map((synonym): [string, Value] => [synonym, value]),
  );
}

/** Returns the values of `pairs` by the lookup key of their synonym. A later pair wins. */
export function indexByLookupKey<Value>(pairs: readonly [string, Value][]): Map<string, Value> {
  return new Map(pairs.map(([synonym, value]) => [getLookupKey(synonym), value]));
}

/** Parses a number with a decimal point or a decimal comma. */
export function parseDecimal(text: string): number | null {
  const foldedText = foldText(text);
  return DECIMAL_PATTERN.test(foldedText) ? Number(foldedText.replace(',', '.')) : null;
}
