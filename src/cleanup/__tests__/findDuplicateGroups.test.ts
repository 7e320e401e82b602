import { buildEntries, buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { findDuplicateGroups } from '../findDuplicateGroups';

it.each([
  [0, 1],
  [60_000, 1],
  [60_001, 0],
])('equal entries %i ms apart form %i groups', (intervalMs, expectedCount) => {
  expect(findDuplicateGroups(buildEntries({ count: 2, intervalMs }))).toHaveLength(expectedCount);
});

it.each([
  { shape: 4 },
  { color: 'brown' },
  { amount: 'small' },
  { feeling: 'normal' },
  { odor: 'mild' },
  { bloating: 'none' },
  { blood: true },
  { stickyToilet: true },
  { placeGroup: 'home' },
  { urgency: 'none' },
  { pain: 'none' },
  { mucus: true },
  { tags: ['coffee'] },
  { note: 'again' },
  { lat: 51.5, lng: 0 },
  { durationSec: 90 },
])('does not group entries that differ by %j', (difference) => {
  expect(findDuplicateGroups([buildEntry(), buildEntry(difference)])).toEqual([]);
});

it('ignores bookkeeping fields', () => {
  const copy = buildEntry({
    createdAt: 1,
    updatedAt: 2,
    syncState: 'synced',
    utcOffsetMinutes: null,
  });

  expect(findDuplicateGroups([buildEntry(), copy])).toHaveLength(1);
});

it('ignores the case and order of tags', () => {
  const entries = [
    buildEntry({ tags: ['Coffee', 'iron'] }),
    buildEntry({ tags: ['Iron', 'coffee'] }),
  ];

  expect(findDuplicateGroups(entries)).toHaveLength(1);
});

it('groups duplicates that a different entry separates', () => {
  const original = buildEntry({ startAt: TEST_NOW });
  const other = buildEntry({ startAt: TEST_NOW + 10_000, shape: 6 });
  const duplicate = buildEntry({ startAt: TEST_NOW + 20_000 });

  expect(findDuplicateGroups([original, other, duplicate])).toEqual([
    { original, duplicates: [duplicate] },
  ]);
});

it('never marks an entry that is over 60 seconds from the one that is kept', () => {
  const entries = buildEntries({ count: 3, intervalMs: 50_000 });

  expect(findDuplicateGroups(entries)).toEqual([
    { original: entries[0], duplicates: [entries[1]] },
  ]);
});
