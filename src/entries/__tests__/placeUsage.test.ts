import { buildEntries } from '../../../test/buildEntry';
import { PLACE_GROUPS } from '../entry';
import { sortPlaceGroupsByUsage } from '../placeUsage';

function buildEntriesAt(placeGroups) {
  return buildEntries({ count: placeGroups.length }).map((entry, index) => ({
    ...entry,
    placeGroup: placeGroups[index],
  }));
}

it('returns the default order for an empty log', () => {
  expect(sortPlaceGroupsByUsage([])).toEqual(PLACE_GROUPS);
});

it('orders by count before recency', () => {
  const entries = buildEntriesAt(['travel', 'travel', 'work']);

  expect(sortPlaceGroupsByUsage(entries).slice(0, 3)).toEqual(['travel', 'work', 'home']);
});

it('orders equal counts by most recent use', () => {
  const entries = buildEntriesAt(['work', 'outdoors', null]);

  expect(sortPlaceGroupsByUsage(entries).slice(0, 2)).toEqual(['outdoors', 'work']);
});
