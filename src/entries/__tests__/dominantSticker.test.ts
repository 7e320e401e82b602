import { buildEntry } from '../../../test/buildEntry';
import { findDominantSticker } from '../dominantSticker';

it.each([
  ['the most frequent shape', [4, 4, 6], 4],
  ['the shape of the latest entry in a tie', [4, 6, 6, 4], 4],
  ['the latest of the tied shapes when a rarer shape is last', [3, 5, 3, 5, 1], 5],
  ['a recorded shape over more frequent unrecorded ones', [2, null, null], 2],
  ['null when no entry has a shape', [null, null], null],
])('returns %s', (_title, shapes, expectedShape) => {
  const entries = shapes.map((shape) => buildEntry({ shape }));

  expect(findDominantSticker(entries).shape).toBe(expectedShape);
});

it('returns the colour of the latest entry with the dominant shape', () => {
  const entries = [
    buildEntry({ shape: 4, color: 'brown' }),
    buildEntry({ shape: 4, color: 'green' }),
    buildEntry({ shape: 1, color: 'black' }),
  ];

  expect(findDominantSticker(entries).color).toBe('green');
});
