import { buildEntry, TEST_NOW } from '../../../test/buildEntry';
import { EMPTY_DETAILS } from '../entry';
import { createRevision, createTombstone } from '../revisions';

it('sets updatedAt later than the previous value when the clock is behind', () => {
  const previous = buildEntry({ updatedAt: TEST_NOW });

  const revision = createRevision(previous, previous, { now: TEST_NOW - 5000, isSyncOn: false });

  expect(revision.updatedAt).toBe(TEST_NOW + 1);
});

it('marks an edit of a synced entry as pending while sync is off', () => {
  const previous = buildEntry({ syncState: 'synced' });

  const revision = createRevision(previous, previous, { now: TEST_NOW, isSyncOn: false });

  expect(revision.syncState).toBe('pending');
});

it('creates a tombstone without details, note or coordinates', () => {
  const entry = buildEntry({ shape: 4, blood: true, note: 'a', tags: ['b'], lat: 1, lng: 2 });

  expect(createTombstone(entry, TEST_NOW)).toMatchObject({ ...EMPTY_DETAILS, deletedAt: TEST_NOW });
});
