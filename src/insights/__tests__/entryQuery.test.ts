import { parseEntryQuery } from '../entryQuery';

const PARAMETERS = { grouping: 'shape', groupIndex: '6', start: '1000', end: '2000' };

it('parses route parameters', () => {
  expect(parseEntryQuery(PARAMETERS)).toEqual({
    grouping: 'shape',
    groupIndex: 6,
    start: 1000,
    end: 2000,
  });
});

it.each([
  { grouping: 'constructor' },
  { groupIndex: '7' },
  { groupIndex: 'length' },
  { start: undefined },
  { start: '3000' },
  { end: '1e20' },
])('returns null for %p', (overrides) => {
  expect(parseEntryQuery({ ...PARAMETERS, ...overrides })).toBeNull();
});
