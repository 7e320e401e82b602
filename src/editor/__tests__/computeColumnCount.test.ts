import { computeColumnCount } from '../computeColumnCount';

const SHAPE_LABELS = [
  'Pebbles',
  'Bumpy log',
  'Cracked log',
  'Smooth log',
  'Soft',
  'Mush',
  'Liquid',
];

it.each([
  [320, 1, 4],
  [320, 2, 3],
  [250, 2, 2],
  [570, 1, 7],
])('for gridWidth %i and fontScale %i, returns %i', (gridWidth, fontScale, expectedCount) => {
  expect(computeColumnCount(SHAPE_LABELS, gridWidth, fontScale)).toBe(expectedCount);
});
