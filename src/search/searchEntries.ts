import type { Entry, Shape, StoolColor } from '../entries/entry';
import { foldText } from '../utils/foldText';

export const SEARCH_SYMPTOMS = ['blood', 'mucus', 'pain', 'urgency', 'bloating'] as const;

export type SearchSymptom = (typeof SEARCH_SYMPTOMS)[number];

/** An entry must match every word of `text`, and one value of each non-empty list. */
export interface SearchQuery {
  text: string;
  symptoms: readonly SearchSymptom[];
  shapes: readonly Shape[];
  colors: readonly StoolColor[];
}

export const EMPTY_QUERY: SearchQuery = { text: '', symptoms: [], shapes: [], colors: [] };

export interface SearchIndex {
  /** The entries, latest first. */
  entries: readonly Entry[];
  /** The folded note and tags of the entry at the same index. */
  texts: readonly string[];
}

function hasSymptom(entry: Entry, symptom: SearchSymptom): boolean {
  return Boolean(entry[symptom]) && entry[symptom] !== 'none';
}

export function buildSearchIndex(sortedEntries: readonly Entry[]): SearchIndex {
  const entries = sortedEntries.slice().reverse();
  const texts = entries.map(({ note, tags }) =>
    note === '' && tags.length === 0 ? '' : foldText(`${note}\n${tags.join('\n')}`),
  );
  return { entries, texts };
}

export function isEmptyQuery({ text, symptoms, shapes, colors }: SearchQuery): boolean {
  return text.trim() === '' && symptoms.length + shapes.length + colors.length === 0;
}

/** Returns the matching entries, latest first. Text matches ignore case and accents. */
export function searchEntries(
  { entries, texts }: SearchIndex,
  { text, symptoms, shapes, colors }: SearchQuery,
): Entry[] {
  const words = foldText(text)
    .split(/\s+/)
    .filter((word) => word !== '');
  return entries.filter(
    (entry, index) =>
      (shapes.length === 0 || (entry.shape !== null && shapes.includes(entry.shape))) &&
      (colors.length === 0 || (entry.color !== null && colors.includes(entry.color))) &&
      (symptoms.length === 0 || symptoms.some((symptom) => hasSymptom(entry, symptom))) &&
      words.every((word) => texts[index]?.includes(word)),
  );
}
