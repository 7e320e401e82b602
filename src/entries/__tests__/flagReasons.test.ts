import { buildEntry } from '../../../test/buildEntry';
import { isFlagged } from '../flagReasons';

it.each([
  { blood: true },
  { color: 'black' },
  { color: 'red' },
  { color: 'pale' },
  { shape: 1 },
  { shape: 7 },
  { durationSec: 1201 },
])('flags an entry with %j', (overrides) => {
  expect(isFlagged(buildEntry(overrides))).toBe(true);
});

it.each([{}, { color: 'green' }, { shape: 2 }, { shape: 6 }, { durationSec: 1200 }])(
  'does not flag an entry with %j',
  (overrides) => {
    expect(isFlagged(buildEntry(overrides))).toBe(false);
  },
);
