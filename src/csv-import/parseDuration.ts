import { MAX_DURATION_MS } from '../entries/validateEntryDraft';
import { MINUTE_MS, MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../utils/timeUnits';
import { foldText } from '../utils/foldText';
import { memoizeFunction } from '../utils/memoizeFunction';
import { getLookupKey, MAX_VALUE_LENGTH, parseDecimal } from './cellText';

const HOUR_WORDS = 'h|hrs?|hours?|horas?|std|stunden?|heures?';
const MINUTE_WORDS = 'mins?|mn|minutes?|minutos?|minuten';
const SECOND_WORDS = 's|secs?|seconds?|segs?|segundos?|sek|sekunden?|secondes?';
const NUMBER = '(\\d+(?:[.,]\\d+)?)';

/** Matches a unit of minutes, which it captures, or of seconds. */
const HEADER_UNIT_PATTERN = new RegExp(
  `(\\b(?:${MINUTE_WORDS})\\b|分钟?)|\\b(?:${SECOND_WORDS})\\b|秒`,
);
/** Captures the leading unit of a format such as "hh:mm" or "min:sec". */
const HEADER_CLOCK_FORMAT_PATTERN = /\b(h|m)[a-z]* ?: ?[ms]/;
/** "4:30", "0:04:30" or "4:30 min". Captures three numbers, a minute unit and an hour unit. */
const CLOCK_PATTERN = new RegExp(`^(\\d+):([0-5]\\d)(?::([0-5]\\d))? ?(?:(${MINUTE_WORDS})|(h))?$`);
/** Captures the hours, minutes and seconds of "1 h 4 min 30 s". Each is optional. */
const UNITS_PATTERN = new RegExp(
  `^(?:${NUMBER} ?(?:${HOUR_WORDS}|小时)\\.? ?)?` +
    `(?:${NUMBER} ?(?:m|${MINUTE_WORDS}|分钟?|['’′])\\.? ?)?` +
    `(?:${NUMBER} ?(?:${SECOND_WORDS}|秒钟?|["”]|['’′]{2})\\.?)?$`,
);

/** Poopify's header, which names no unit. */
const MINUTES_HEADER_KEY = 'timeontoilet';
/** A column whose median is below this value as m:ss holds h:mm. */
const MIN_MEDIAN_SECONDS = 30;

/** Separates "Duration (min)" or "durationSec" into a folded name and the unit's length. */
export function splitHeaderUnit(header: string): { name: string; unitSeconds: number | null } {
  const name = foldText(header.replace(/^duration/i, '$& ').replace(/_/g, ' '));
  const match = HEADER_CLOCK_FORMAT_PATTERN.test(name) ? null : HEADER_UNIT_PATTERN.exec(name);
  return match === null
    ? { name, unitSeconds: null }
    : {
        name: name.replace(HEADER_UNIT_PATTERN, ''),
        unitSeconds: match[1] ? SECONDS_PER_MINUTE : 1,
      };
}

function sumSeconds(hours = '0', minutes = '0', seconds = '0'): number {
  const totalMinutes = (parseDecimal(hours) ?? 0) * MINUTES_PER_HOUR + (parseDecimal(minutes) ?? 0);
  return totalMinutes * SECONDS_PER_MINUTE + (parseDecimal(seconds) ?? 0);
}

/** Returns the seconds of a duration that names its units, such as "4 min 30 s". */
export function parseDurationWithUnits(text: string): number | null {
  if (text.length > MAX_VALUE_LENGTH) {
    return null;
  }
  // "1h05" and "4m30" omit the unit of their last number.
  const explicitText = foldText(text)
    .replace(/\d ?h ?\d\d$/, '$&m')
    .replace(/\d ?(?:min|mn|m|['’′]) ?\d\d$/, '$&s');
  const match = UNITS_PATTERN.exec(explicitText);
  return match === null ? null : sumSeconds(match[1], match[2], match[3]);
}

function getLowerMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** Bare numbers are minutes, or seconds if they cannot be minutes. Returns null if ambiguous. */
function inferUnitSeconds(header: string, samples: readonly string[]): number | null {
  const values = samples.flatMap((sample) => parseDecimal(sample) ?? []);
  if (getLookupKey(header) === MINUTES_HEADER_KEY || getLowerMedian(values) <= MINUTES_PER_HOUR) {
    return SECONDS_PER_MINUTE;
  }
  return Math.max(...values) * MINUTE_MS > MAX_DURATION_MS ? 1 : null;
}

/** Returns a parser for the cells of one duration column. Its result is in seconds, or null. */
export function createDurationParser(
  header: string,
  samples: readonly string[],
): (text: string) => number | null {
  const unitSeconds = splitHeaderUnit(header).unitSeconds ?? inferUnitSeconds(header, samples);
  const clockMatches = samples.map((sample) => CLOCK_PATTERN.exec(sample));
  const medianAsMinutes = getLowerMedian(
    clockMatches.flatMap((match) => (match ? sumSeconds('0', match[1], match[2]) : [])),
  );
  const leadingUnit =
    HEADER_CLOCK_FORMAT_PATTERN.exec(foldText(header))?.[1] ??
    (medianAsMinutes < MIN_MEDIAN_SECONDS ? 'h' : 'm');

  function parseClock([, first, second, third, minuteUnit, hourUnit]: string[]): number | null {
    if (third !== undefined) {
      // A spreadsheet rewrites a typed "3:30" as "03:30:00", so a column of hours is ambiguous.
      return medianAsMinutes < SECONDS_PER_MINUTE ? sumSeconds(first, second, third) : null;
    }
    const startsWithHours = hourUnit !== undefined || (leadingUnit === 'h' && !minuteUnit);
    return startsWithHours ? sumSeconds(first, second) : sumSeconds('0', first, second);
  }

  return memoizeFunction((text: string) => {
    const value = parseDecimal(text);
    if (value !== null) {
      return unitSeconds === null ? null : value * unitSeconds;
    }
    const clockMatch = CLOCK_PATTERN.exec(foldText(text));
    return clockMatch === null ? parseDurationWithUnits(text) : parseClock(clockMatch);
  });
}
