import {
  computeAutocorrelation,
  computeCriticalValue,
  computeNewcombeInterval,
} from '../proportions';

it.each([
  [56, 70, 48, 80, 0.0524, 0.3339],
  [9, 10, 3, 10, 0.1705, 0.809],
  [0, 10, 0, 20, -0.1611, 0.2775],
])(
  'returns the 95%% interval of %i/%i against %i/%i: %d to %d',
  (firstCount, firstSize, secondCount, secondSize, expectedLower, expectedUpper) => {
    const { lower, upper } = computeNewcombeInterval(
      { rate: firstCount / firstSize, sampleSize: firstSize },
      { rate: secondCount / secondSize, sampleSize: secondSize },
      computeCriticalValue(0.05),
    );

    expect(lower).toBeCloseTo(expectedLower, 4);
    expect(upper).toBeCloseTo(expectedUpper, 4);
  },
);

// The expected values are SciPy's norm.isf(significanceLevel / 2).
it.each([
  [0.05, 1.959964],
  [0.003125, 2.955167],
  [0.00025, 3.66226],
])('returns the two-sided critical value of level %d', (significanceLevel, expectedValue) => {
  expect(computeCriticalValue(significanceLevel)).toBeCloseTo(expectedValue, 5);
});

it.each([
  [[true, true, false, false], 0.25],
  [[true, false, true, false], -0.75],
  [[true, true, true], 0],
  [[], 0],
])('returns the lag-1 autocorrelation of %j', (series, expectedValue) => {
  expect(computeAutocorrelation(series)).toBe(expectedValue);
});
