import type { TFunction } from 'i18next';
import { BOOLEAN_FIELDS, CHOICE_VALUES, type ChoiceField, type Entry } from '../entries/entry';
import { getChoiceLabel, getShapeLabel } from '../entry-list/entryLabels';
import type { Formatters } from '../i18n/createFormatters';
import { formatDuration } from '../i18n/formatDuration';

const COORDINATE_DECIMALS = 4;

export interface FieldText {
  label: string;
  /** Null when the field is not recorded. */
  value: string | null;
}

/** Returns every field of `entry` as text, in a fixed order. */
function listFieldTexts(entry: Entry, t: TFunction, formatters: Formatters): FieldText[] {
  const { shape, startAt, durationSec, lat, lng } = entry;
  return [
    { label: t('entry.fields.shape'), value: shape && getShapeLabel(shape, t) },
    { label: t('entry.fields.startAt'), value: formatters.formatDateTime(startAt) },
    {
      label: t('entry.fields.duration'),
      value: durationSec === null ? null : formatDuration(durationSec, t),
    },
    ...(Object.keys(CHOICE_VALUES) as ChoiceField[]).map((field) => ({
      label: t(`entry.fields.${field}`),
      value: entry[field] && getChoiceLabel(field, entry[field], t),
    })),
    ...BOOLEAN_FIELDS.map((field) => ({
      label: t(`entry.fields.${field}`),
      value: entry[field] ? t('sync.conflict.recorded') : null,
    })),
    { label: t('entry.fields.tags'), value: entry.tags.join(', ') || null },
    { label: t('entry.fields.note'), value: entry.note || null },
    {
      label: t('sync.conflict.location'),
      value:
        lat === null || lng === null
          ? null
          : `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`,
    },
  ];
}

/** Returns the fields of `entry` that read differently in `otherEntry`. */
export function listDifferences(
  entry: Entry,
  otherEntry: Entry,
  t: TFunction,
  formatters: Formatters,
): FieldText[] {
  const otherTexts = listFieldTexts(otherEntry, t, formatters);
  return listFieldTexts(entry, t, formatters).filter(
    ({ value }, index) => value !== otherTexts[index]?.value,
  );
}
