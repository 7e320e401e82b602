import type { TFunction } from 'i18next';
import type { BooleanField, ChoiceField, Entry } from '../entries/entry';
import { getRecordedWallClock, wasRecordedInOtherZone } from '../entries/timeOfDay';
import type { Formatters } from '../i18n/createFormatters';
import type { BadgeProps, BadgeTone } from '../ui/Badge';
import { getChoiceLabel } from './entryLabels';

function createBadges(tone: BadgeTone, labels: readonly (string | null)[]): BadgeProps[] {
  return labels.filter((label) => label !== null).map((label) => ({ label, tone }));
}

/** Returns a badge for each recorded detail: symptoms, then other details, then tags. */
export function listEntryBadges(entry: Entry, t: TFunction, formatters: Formatters): BadgeProps[] {
  function getValueLabel(field: ChoiceField): string | null {
    const value = entry[field];
    return value === null || value === 'none' ? null : getChoiceLabel(field, value, t);
  }
  function getFieldAndValueLabel(field: ChoiceField): string | null {
    const value = getValueLabel(field);
    return value === null ? null : t('entry.detail', { field: t(`entry.fields.${field}`), value });
  }
  function getBooleanLabel(field: BooleanField): string | null {
    return entry[field] ? t(`entry.fields.${field}`) : null;
  }
  const localTimeLabel = wasRecordedInOtherZone(entry)
    ? t('entry.localTime', { time: formatters.formatWallClockTime(getRecordedWallClock(entry)) })
    : null;

  return [
    ...createBadges('amber', [
      entry.syncState === 'conflict' ? t('entry.conflict') : null,
      getBooleanLabel('blood'),
      getBooleanLabel('mucus'),
      getFieldAndValueLabel('pain'),
      getFieldAndValueLabel('urgency'),
      getFieldAndValueLabel('bloating'),
    ]),
    ...createBadges('neutral', [
      localTimeLabel,
      getValueLabel('color'),
      getFieldAndValueLabel('amount'),
      getValueLabel('feeling'),
      getFieldAndValueLabel('odor'),
      getBooleanLabel('stickyToilet'),
      getValueLabel('placeGroup'),
    ]),
    ...createBadges('green', entry.tags),
  ];
}
