const MAX_QUANTILE = 8;
const QUANTILE_TOLERANCE = 1e-9;

export interface Proportion {
  /** The observed fraction, from 0 to 1. */
  rate: number;
  /** A positive number, which need not be an integer. */
  sampleSize: number;
}

interface ConfidenceInterval {
  lower: number;
  upper: number;
}

/** Returns P(|Z| > z) for a standard normal Z and z >= 0, from the power series of its integral. */
function computeTwoSidedTail(z: number): number {
  let sum = 0;
  for (let term = z, divisor = 3; sum + term > sum; divisor += 2) {
    sum += term;
    term *= (z * z) / divisor;
  }
  return 1 - Math.sqrt(2 / Math.PI) * Math.exp((-z * z) / 2) * sum;
}

/** Returns the z for which P(|Z| > z) equals `significanceLevel`, by bisection. */
export function computeCriticalValue(significanceLevel: number): number {
  let lower = 0;
  let upper = MAX_QUANTILE;
  while (upper - lower > QUANTILE_TOLERANCE) {
    const middle = (lower + upper) / 2;
    if (computeTwoSidedTail(middle) > significanceLevel) {
      lower = middle;
    } else {
      upper = middle;
    }
  }
  return upper;
}

function computeWilsonInterval({ rate, sampleSize }: Proportion, z: number): ConfidenceInterval {
  const weight = (z * z) / sampleSize;
  const center = (rate + weight / 2) / (1 + weight);
  const halfWidth = Math.sqrt(weight * (rate * (1 - rate) + weight / 4)) / (1 + weight);
  return { lower: center - halfWidth, upper: center + halfWidth };
}

/** Returns Newcombe's interval (Wilson score method) for first.rate − second.rate. */
export function computeNewcombeInterval(
  first: Proportion,
  second: Proportion,
  criticalValue: number,
): ConfidenceInterval {
  const firstBounds = computeWilsonInterval(first, criticalValue);
  const secondBounds = computeWilsonInterval(second, criticalValue);
  const difference = first.rate - second.rate;
  return {
    lower:
      difference - Math.hypot(first.rate - firstBounds.lower, secondBounds.upper - second.rate),
    upper:
      difference + Math.hypot(firstBounds.upper - first.rate, second.rate - secondBounds.lower),
  };
}

/** Returns the lag-1 autocorrelation of `series`, or 0 when the series is constant. */
export function computeAutocorrelation(series: readonly boolean[]): number {
  const mean = series.filter(Boolean).length / series.length;
  let squareSum = 0;
  let productSum = 0;
  let previousDeviation = 0;
  for (const value of series) {
    const deviation = (value ? 1 : 0) - mean;
    squareSum += deviation * deviation;
    productSum += deviation * previousDeviation;
    previousDeviation = deviation;
  }
  return squareSum === 0 ? 0 : productSum / squareSum;
}
