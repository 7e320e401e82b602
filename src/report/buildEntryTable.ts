import { getDayStart } from '../entries/days';
import type { BooleanField, ChoiceField, ChoiceValue, Entry, Shape } from '../entries/entry';
import { getRecordedWallClock } from '../entries/timeOfDay';
import { getChoiceLabel, getShapeLabel } from '../entry-list/entryLabels';
import { formatElapsedTime } from '../i18n/formatDuration';
import type { TextContext } from '../statistics/figureLabels';
import { memoizeFunction } from '../utils/memoizeFunction';
import { DAY_MS, MINUTE_MS } from '../utils/timeUnits';

export interface EntryTableOptions extends TextContext {
  includesNotes: boolean;
}

interface CellContext extends EntryTableOptions {
  escapeText: (text: string) => string;
}

/** Returns escaped text, which is empty for an unrecorded value. */
type FormatCell = (entry: Entry) => string;

function createTimeCell({ t, formatters, escapeText }: CellContext): FormatCell {
  const getMinuteOfDay = (wallClock: number): number =>
    Math.floor((wallClock % DAY_MS) / MINUTE_MS);
  const formatMinute = (minute: number): string =>
    formatters.formatWallClockTime(minute * MINUTE_MS);
  const formatDeviceTime = memoizeFunction((minute: number) => escapeText(formatMinute(minute)));
  const formatRecordedTime = memoizeFunction((minute: number) =>
    escapeText(t('entry.localTime', { time: formatMinute(minute) })),
  );
  return (entry) => {
    const deviceClock = getRecordedWallClock({ startAt: entry.startAt, utcOffsetMinutes: null });
    const recordedClock = getRecordedWallClock(entry);
    const deviceTime = formatDeviceTime(getMinuteOfDay(deviceClock));
    return recordedClock === deviceClock
      ? deviceTime
      : `${deviceTime} (${formatRecordedTime(getMinuteOfDay(recordedClock))})`;
  };
}

function combineCells(separator: string, formatParts: readonly FormatCell[]): FormatCell {
  return (entry) => {
    let text = '';
    for (const formatPart of formatParts) {
      const part = formatPart(entry);
      if (part !== '') {
        text = text === '' ? part : text + separator + part;
      }
    }
    return text;
  };
}

/** Each label is translated and escaped once, because `t` and Intl calls are slow on Hermes. */
function listColumns(context: CellContext): [title: string, formatCell: FormatCell][] {
  const { t, formatters, escapeText, includesNotes } = context;

  function createCachedCell<Value>(
    readValue: (entry: Entry) => Value | null,
    formatValue: (value: Value) => string,
  ): FormatCell {
    const getText = memoizeFunction((value: Value) => escapeText(formatValue(value)));
    return (entry) => {
      const value = readValue(entry);
      return value === null ? '' : getText(value);
    };
  }
  function createChoiceCell(field: ChoiceField): FormatCell {
    return createCachedCell<ChoiceValue<ChoiceField>>(
      (entry) => entry[field],
      (value) =>
        t('entry.detail', {
          field: t(`entry.fields.${field}`),
          value: getChoiceLabel(field, value, t),
        }),
    );
  }
  function createBooleanCell(field: BooleanField): FormatCell {
    const label = escapeText(t(`entry.fields.${field}`));
    return (entry) => (entry[field] ? label : '');
  }
  const separator = escapeText(t('common.listSeparator'));
  const escapeTag = memoizeFunction(escapeText);

  const columns: [string, FormatCell][] = [
    [
      t('report.table.date'),
      createCachedCell((entry) => getDayStart(entry.startAt), formatters.formatDate),
    ],
    [t('report.table.time'), createTimeCell(context)],
    [t('report.table.duration'), createCachedCell((entry) => entry.durationSec, formatElapsedTime)],
    [
      t('entry.fields.shape'),
      createCachedCell<Shape>(
        (entry) => entry.shape,
        (shape) => getShapeLabel(shape, t),
      ),
    ],
    [
      t('entry.fields.color'),
      createCachedCell(
        (entry) => entry.color,
        (color) => getChoiceLabel('color', color, t),
      ),
    ],
    [
      t('report.table.symptoms'),
      combineCells(separator, [
        createBooleanCell('blood'),
        createBooleanCell('mucus'),
        ...(['pain', 'urgency', 'bloating', 'feeling'] as const).map(createChoiceCell),
      ]),
    ],
    [
      t('report.table.details'),
      combineCells(separator, [
        ...(['amount', 'odor', 'placeGroup'] as const).map(createChoiceCell),
        createBooleanCell('stickyToilet'),
      ]),
    ],
    [t('entry.fields.tags'), (entry) => entry.tags.map(escapeTag).join(separator)],
  ];
  if (includesNotes) {
    columns.push([t('entry.fields.note'), ({ note }) => note && escapeText(note)]);
  }
  return columns;
}

/** Returns one row per entry with every recorded detail except coordinates, escaped by `escapeText`. */
export function buildEntryTable(
  entries: readonly Entry[],
  options: EntryTableOptions,
  escapeText: (text: string) => string,
): { header: string[]; rows: string[][] } {
  const columns = listColumns({ ...options, escapeText });
  const cellFormatters = columns.map(([, formatCell]) => formatCell);
  return {
    header: columns.map(([title]) => escapeText(title)),
    rows: entries.map((entry) => cellFormatters.map((formatCell) => formatCell(entry))),
  };
}
