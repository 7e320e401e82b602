import { buildEntry } from '../../../test/buildEntry';
import { findLargestGroups } from '../breakdown';
import {
  computeColorBreakdown,
  computeHourBreakdown,
  computeShapeBreakdown,
  computeShapeClassBreakdown,
  groupEntriesByFlagReason,
} from '../detailBreakdowns';
import { groupEntriesBySymptom } from '../symptoms';

function buildEntriesWith(field, values) {
  return values.map((value) => buildEntry({ [field]: value }));
}

/** Maps the key of each non-empty group to its size. */
function getGroupSizes(groups) {
  return Object.fromEntries(
    groups.map(({ key, entries }) => [key, entries.length]).filter(([, size]) => size > 0),
  );
}

function countSymptom(symptom, entries) {
  const group = groupEntriesBySymptom(entries).find(({ key }) => key === symptom);
  return {
    present: group.entries.length,
    recorded: group.recordedCount,
    strong: group.strongCount,
  };
}

it('classifies shapes 1–2 as hard, 3–5 as middle and 6–7 as loose', () => {
  const entries = buildEntriesWith('shape', [1, 2, 3, 4, 4, 5, 6, 7, 7, null]);

  const { groups, recordedCount } = computeShapeClassBreakdown(entries);

  expect(getGroupSizes(groups)).toEqual({ hard: 2, middle: 4, loose: 3 });
  expect(recordedCount).toBe(9);
});

it('does not count an unrecorded colour as brown', () => {
  const entries = buildEntriesWith('color', ['brown', 'green', null, null]);

  const { groups, recordedCount } = computeColorBreakdown(entries);

  expect(getGroupSizes(groups)).toEqual({ brown: 1, green: 1 });
  expect(recordedCount).toBe(2);
});

it('returns every group of a tie as largest', () => {
  const { groups } = computeShapeBreakdown(buildEntriesWith('shape', [6, 6, 3, 3, 4]));

  expect(findLargestGroups(groups).map(({ key }) => key)).toEqual([3, 6]);
});

it('takes the hour from the zone in which the entry was recorded', () => {
  const entry = buildEntry({
    startAt: Date.parse('2026-01-05T08:30+05:45'),
    utcOffsetMinutes: 345,
  });

  expect(getGroupSizes(computeHourBreakdown([entry]).groups)).toEqual({ 8: 1 });
});

it('lists an entry under each of its flag reasons', () => {
  const entries = [
    buildEntry({ blood: true, color: 'red', shape: 7 }),
    buildEntry({ shape: 7, durationSec: 1201 }),
    buildEntry({ shape: 2, color: 'green', durationSec: 1200 }),
  ];

  expect(getGroupSizes(groupEntriesByFlagReason(entries))).toEqual({
    blood: 1,
    red: 1,
    shape7: 2,
    longDuration: 1,
  });
});

describe('groupEntriesBySymptom', () => {
  it.each([
    ['urgency', ['none', 'some', 'strong', null]],
    ['pain', ['none', 'some', 'strong', null]],
    ['bloating', ['none', 'some', 'a lot', null]],
  ])('counts %s among the entries that record it', (field, values) => {
    expect(countSymptom(field, buildEntriesWith(field, values))).toEqual({
      present: 2,
      recorded: 3,
      strong: 1,
    });
  });

  it('counts straining among the entries that record a feeling', () => {
    const entries = buildEntriesWith('feeling', ['strained', 'normal', 'incomplete', null]);

    expect(countSymptom('straining', entries)).toEqual({ present: 1, recorded: 3, strong: null });
  });

  it('counts a painful feeling as pain, once per entry', () => {
    const entries = [null, 'none', 'strong'].map((pain) =>
      buildEntry({ feeling: 'painful', pain }),
    );

    expect(countSymptom('pain', entries)).toEqual({ present: 3, recorded: 3, strong: 1 });
  });

  it.each(['blood', 'mucus'])('does not read a false %s flag as recorded', (field) => {
    expect(countSymptom(field, buildEntriesWith(field, [true, false]))).toEqual({
      present: 1,
      recorded: null,
      strong: null,
    });
  });
});
