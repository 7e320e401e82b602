import { isValid } from 'date-fns/isValid';
import type { TimeRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { getChoiceLabel, getShapeLabel } from '../entry-list/entryLabels';
import type { EntryGroup } from '../statistics/breakdown';
import {
  computeColorBreakdown,
  computeHourBreakdown,
  computeShapeBreakdown,
  groupEntriesByFlagReason,
} from '../statistics/detailBreakdowns';
import {
  computeDurationDistribution,
  computeIntervalDistribution,
  type Bin,
} from '../statistics/distributions';
import { formatHourRange, getFlagReasonLabel, type TextContext } from '../statistics/figureLabels';
import { groupEntriesBySymptom } from '../statistics/symptoms';

interface Grouping {
  listGroups: (rangeEntries: readonly Entry[]) => readonly { entries: readonly Entry[] }[];
  formatTitle: (query: EntryQuery, context: TextContext) => string;
}

const GROUPING_NAMES = [
  'day',
  'month',
  'hour',
  'duration',
  'interval',
  'shape',
  'color',
  'symptom',
  'flag',
] as const;

/** Identifies the entries behind a bar, cell or row. It fits in a route's parameters. */
export interface EntryQuery extends TimeRange {
  grouping: (typeof GROUPING_NAMES)[number];
  /** An index into the grouping's groups. "day" and "month" have one group: the whole range. */
  groupIndex: number;
}

export type EntryQueryParameters = Partial<Record<keyof EntryQuery, string>>;

/** `listGroups` must return the same keys for every input. */
function defineGrouping<Key>(
  listGroups: (rangeEntries: readonly Entry[]) => EntryGroup<Key>[],
  formatKey: (key: Key, context: TextContext) => string,
): Grouping {
  return {
    listGroups,
    formatTitle: ({ groupIndex }, context) =>
      formatKey((listGroups([])[groupIndex] as EntryGroup<Key>).key, context),
  };
}

function formatBin({ unit, min, max }: Bin, { t }: TextContext): string {
  return max === Infinity
    ? t(`insights.bins.${unit}.unbounded`, { min })
    : t(`insights.bins.${unit}.bounded`, { min, max });
}

const GROUPINGS: Record<EntryQuery['grouping'], Grouping> = {
  day: {
    listGroups: (entries) => [{ entries }],
    formatTitle: ({ start }, { formatters }) => formatters.formatFullDate(start),
  },
  month: {
    listGroups: (entries) => [{ entries }],
    formatTitle: ({ start }, { formatters }) => formatters.formatMonthYear(start),
  },
  hour: defineGrouping(
    (entries) => computeHourBreakdown(entries).groups,
    (hour, context) => formatHourRange(hour, hour + 1, context),
  ),
  duration: defineGrouping((entries) => computeDurationDistribution(entries).groups, formatBin),
  interval: defineGrouping((entries) => computeIntervalDistribution(entries).groups, formatBin),
  shape: defineGrouping(
    (entries) => computeShapeBreakdown(entries).groups,
    (shape, { t }) => getShapeLabel(shape, t),
  ),
  color: defineGrouping(
    (entries) => computeColorBreakdown(entries).groups,
    (color, { t }) => getChoiceLabel('color', color, t),
  ),
  symptom: defineGrouping(groupEntriesBySymptom, (symptom, { t }) =>
    t(`insights.symptoms.names.${symptom}`),
  ),
  flag: defineGrouping(groupEntriesByFlagReason, (reason, { t }) => getFlagReasonLabel(reason, t)),
};

/** `rangeEntries` must be the entries in the query's range, sorted by startAt. */
export function selectQueryEntries(
  rangeEntries: readonly Entry[],
  { grouping, groupIndex }: Pick<EntryQuery, 'grouping' | 'groupIndex'>,
): readonly Entry[] {
  return GROUPINGS[grouping].listGroups(rangeEntries)[groupIndex]?.entries ?? [];
}

export function formatQueryTitle(query: EntryQuery, context: TextContext): string {
  return GROUPINGS[query.grouping].formatTitle(query, context);
}

/** Returns null when `parameters` do not name an existing group and a valid range. */
export function parseEntryQuery(parameters: EntryQueryParameters): EntryQuery | null {
  const grouping = GROUPING_NAMES.find((name) => name === parameters.grouping);
  const groupIndex = Number(parameters.groupIndex);
  const start = Number(parameters.start);
  const end = Number(parameters.end);
  if (grouping === undefined || GROUPINGS[grouping].listGroups([])[groupIndex] === undefined) {
    return null;
  }
  return isValid(start) && isValid(end) && start < end
    ? { grouping, groupIndex, start, end }
    : null;
}
