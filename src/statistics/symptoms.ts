import type { Entry, Feeling, Intensity } from '../entries/entry';
import type { EntryGroup } from './breakdown';

const SYMPTOMS = [
  'urgency',
  'pain',
  'bloating',
  'straining',
  'incomplete',
  'mucus',
  'blood',
] as const;

export type Symptom = (typeof SYMPTOMS)[number];

/** `entries` holds the entries in which the symptom is present. */
interface SymptomGroup extends EntryGroup<Symptom> {
  /**
   * The number of entries that record the symptom as present or absent. It is null for a boolean
   * field, whose false value does not tell "absent" from "not recorded".
   */
  recordedCount: number | null;
  /** The number of entries at the highest level, or null when the symptom has no levels. */
  strongCount: number | null;
}

interface SymptomDefinition {
  source: 'level' | 'feeling' | 'boolean';
  /** Returns null when the entry does not record the symptom. */
  getIntensity: (entry: Entry) => Intensity | null;
}

function defineFeeling(expectedFeeling: Feeling): SymptomDefinition {
  return {
    source: 'feeling',
    getIntensity: ({ feeling }) => feeling && (feeling === expectedFeeling ? 'some' : 'none'),
  };
}

const DEFINITIONS: Record<Symptom, SymptomDefinition> = {
  urgency: { source: 'level', getIntensity: ({ urgency }) => urgency },
  pain: {
    source: 'level',
    getIntensity: ({ pain, feeling }) =>
      feeling === 'painful' && pain !== 'strong' ? 'some' : pain,
  },
  bloating: {
    source: 'level',
    getIntensity: ({ bloating }) => (bloating === 'a lot' ? 'strong' : bloating),
  },
  straining: defineFeeling('strained'),
  incomplete: defineFeeling('incomplete'),
  mucus: { source: 'boolean', getIntensity: ({ mucus }) => (mucus ? 'some' : null) },
  blood: { source: 'boolean', getIntensity: ({ blood }) => (blood ? 'some' : null) },
};

export function groupEntriesBySymptom(entries: readonly Entry[]): SymptomGroup[] {
  return SYMPTOMS.map((symptom) => {
    const { source, getIntensity } = DEFINITIONS[symptom];
    const recordedEntries = entries.filter((entry) => getIntensity(entry) !== null);
    const presentEntries = recordedEntries.filter((entry) => getIntensity(entry) !== 'none');
    const strongEntries = presentEntries.filter((entry) => getIntensity(entry) === 'strong');
    return {
      key: symptom,
      entries: presentEntries,
      recordedCount: source === 'boolean' ? null : recordedEntries.length,
      strongCount: source === 'level' ? strongEntries.length : null,
    };
  });
}
