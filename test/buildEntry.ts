import { randomUUID } from 'node:crypto';
import { createEntryDraft, createRevision } from '../src/entries/revisions';
import { HOUR_MS } from '../src/utils/timeUnits';

/** Parses "2026-03-18T09:00" in the test run's time zone. */
export function parseLocalTime(text) {
  return new Date(text).getTime();
}

/** The default clock of screen tests: a Wednesday morning. */
export const TEST_NOW = parseLocalTime('2026-03-18T09:00');

export function buildEntry({ startAt = TEST_NOW - HOUR_MS, endAt = null, ...overrides } = {}) {
  const draft = createEntryDraft(randomUUID(), startAt, endAt);
  return { ...createRevision(draft, undefined, { now: startAt, isSyncOn: false }), ...overrides };
}

/** Returns `count` entries in time order, `intervalMs` apart, ending at `lastStartAt`. */
export function buildEntries({
  count,
  intervalMs = 6 * HOUR_MS,
  lastStartAt = TEST_NOW - HOUR_MS,
  ...overrides
}) {
  return Array.from({ length: count }, (_, index) =>
    buildEntry({ startAt: lastStartAt - (count - 1 - index) * intervalMs, ...overrides }),
  );
}
