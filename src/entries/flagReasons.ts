import { SECONDS_PER_MINUTE } from '../utils/timeUnits';
import type { Entry } from './entry';

export const LONG_DURATION_SEC = 20 * SECONDS_PER_MINUTE;

/** The reasons for which an entry is "worth a look", in display order. */
export const FLAG_REASONS = [
  'blood',
  'black',
  'red',
  'pale',
  'shape1',
  'shape7',
  'longDuration',
] as const;

export type FlagReason = (typeof FLAG_REASONS)[number];

const PREDICATES_BY_REASON: Record<FlagReason, (entry: Entry) => boolean> = {
  blood: (entry) => entry.blood,
  black: (entry) => entry.color === 'black',
  red: (entry) => entry.color === 'red',
  pale: (entry) => entry.color === 'pale',
  shape1: (entry) => entry.shape === 1,
  shape7: (entry) => entry.shape === 7,
  longDuration: (entry) => entry.durationSec !== null && entry.durationSec > LONG_DURATION_SEC,
};

export function hasFlagReason(entry: Entry, reason: FlagReason): boolean {
  return PREDICATES_BY_REASON[reason](entry);
}

export function isFlagged(entry: Entry): boolean {
  return FLAG_REASONS.some((reason) => hasFlagReason(entry, reason));
}
