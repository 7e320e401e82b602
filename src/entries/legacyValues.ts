import { PLACE_GROUPS, type ChoiceField, type ChoiceValue } from './entry';
import { appendLegacyValues, type LegacyValue } from './note';

type LegacyMapping = {
  [Field in ChoiceField]: { oldField: Field; oldValue: string; newValue: ChoiceValue<Field> };
}[ChoiceField];

/** The values of schema version 1 that no longer exist. Any unlisted placeGroup becomes "other". */
export const LEGACY_MAP: readonly LegacyMapping[] = [
  { oldField: 'amount', oldValue: 'verySmall', newValue: 'tiny' },
  { oldField: 'amount', oldValue: 'veryLarge', newValue: 'large' },
  { oldField: 'odor', oldValue: 'none', newValue: 'mild' },
  { oldField: 'odor', oldValue: 'veryStrong', newValue: 'strong' },
  { oldField: 'bloating', oldValue: 'slight', newValue: 'some' },
  { oldField: 'bloating', oldValue: 'moderate', newValue: 'some' },
  { oldField: 'bloating', oldValue: 'severe', newValue: 'a lot' },
  { oldField: 'placeGroup', oldValue: 'office', newValue: 'work' },
  { oldField: 'placeGroup', oldValue: 'cafe', newValue: 'restaurant' },
  { oldField: 'placeGroup', oldValue: 'mall', newValue: 'shopping' },
  { oldField: 'placeGroup', oldValue: 'train', newValue: 'transit' },
  { oldField: 'placeGroup', oldValue: 'airport', newValue: 'transit' },
  { oldField: 'placeGroup', oldValue: 'hotel', newValue: 'travel' },
  { oldField: 'placeGroup', oldValue: 'park', newValue: 'outdoors' },
];

const LEGACY_FIELDS = [...new Set(LEGACY_MAP.map(({ oldField }) => oldField))];

function findNewValue(field: ChoiceField, value: string): string | undefined {
  const mapping = LEGACY_MAP.find(
    ({ oldField, oldValue }) => oldField === field && oldValue === value,
  );
  const isUnknownPlace = field === 'placeGroup' && !PLACE_GROUPS.some((group) => group === value);
  return mapping?.newValue ?? (isUnknownPlace ? 'other' : undefined);
}

/**
 * Replaces each version 1 value of `row` and appends the original to its note. Returns `row` itself
 * when it has no such value, so the conversion is idempotent.
 */
export function convertLegacyValues<Row extends Partial<Record<ChoiceField | 'note', unknown>>>(
  row: Row,
): Row {
  const newValues: Partial<Record<ChoiceField, string>> = {};
  const legacyValues: LegacyValue[] = [];
  for (const field of LEGACY_FIELDS) {
    const value = row[field];
    const newValue = typeof value === 'string' ? findNewValue(field, value) : undefined;
    if (newValue !== undefined) {
      newValues[field] = newValue;
      legacyValues.push({ name: field, value: String(value) });
    }
  }
  const note = row.note ?? '';
  if (legacyValues.length === 0 || typeof note !== 'string') {
    return row;
  }
  return { ...row, ...newValues, note: appendLegacyValues(note, legacyValues) };
}
