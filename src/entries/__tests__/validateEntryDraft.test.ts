import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { HOUR_MS, MINUTE_MS } from '../../utils/timeUnits';
import { getFirstErrorCode, validateEntryDraft } from '../validateEntryDraft';

const startAt = TEST_NOW - 5 * HOUR_MS;

function getErrorCode(overrides) {
  return getFirstErrorCode(validateEntryDraft(buildEntry(overrides), TEST_NOW));
}

function buildTags(count) {
  return Array.from({ length: count }, (_, index) => `tag ${index}`);
}

it.each([
  ['an entry without details or endAt', {}],
  ['endAt 1 ms after startAt', { startAt, endAt: startAt + 1 }],
  ['endAt exactly 4 hours after startAt', { startAt, endAt: startAt + 4 * HOUR_MS }],
  ['startAt exactly 1 minute in the future', { startAt: TEST_NOW + MINUTE_MS }],
  ['a note of 500 astral code points', { note: '💩'.repeat(500) }],
  ['a note of 500 characters plus a legacy block', { note: `${'a'.repeat(500)} [legacy: a=b]` }],
  ['20 tags', { tags: buildTags(20) }],
  ['a tag of 40 characters', { tags: ['a'.repeat(40)] }],
])('accepts %s', (_title, overrides) => {
  expect(getErrorCode(overrides)).toBeUndefined();
});

it.each([
  ['endAt equal to startAt', { startAt, endAt: startAt }, 'endNotAfterStart'],
  ['endAt before startAt', { startAt, endAt: startAt - 1 }, 'endNotAfterStart'],
  ['a duration over 4 hours', { startAt, endAt: startAt + 4 * HOUR_MS + 1 }, 'durationTooLong'],
  ['startAt over 1 minute in the future', { startAt: TEST_NOW + MINUTE_MS + 1 }, 'startInFuture'],
  ['a zero startAt', { startAt: 0 }, 'startTooEarly'],
  ['a NaN startAt', { startAt: NaN }, 'startTooEarly'],
  ['a note of 501 characters', { note: 'a'.repeat(501) }, 'noteTooLong'],
  ['21 tags', { tags: buildTags(21) }, 'tooManyTags'],
  ['a tag of 41 characters', { tags: ['a'.repeat(41)] }, 'tagTooLong'],
])('rejects %s', (_title, overrides, expectedCode) => {
  expect(getErrorCode(overrides)).toBe(expectedCode);
});
