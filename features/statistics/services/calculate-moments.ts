import type { DataPoint } from "./data-point";

export interface Moments {
  readonly sampleSize: number;
  readonly sum: number;
  readonly sumOfSquares: number;
  readonly mean: number;
  /** Σ(x − mean)². */
  readonly sumOfSquaredDeviations: number;
  readonly min: number;
  readonly max: number;
}

function sumSquaredDeviations(
  points: readonly DataPoint[],
  mean: number,
  sampleSize: number,
): number {
  let deviationSum = 0;
  let squareSum = 0;
  for (let index = 0, count = points.length; index < count; index += 1) {
    const { x, freq = 1 } = points[index];
    const deviation = x - mean;
    const weightedDeviation = freq * deviation;
    deviationSum += weightedDeviation;
    squareSum += weightedDeviation * deviation;
  }
  // The second term removes the error of a `mean` that was rounded to a double.
  return Math.max(0, squareSum - (deviationSum * deviationSum) / sampleSize);
}

/**
 * Returns the sums of x over one or more points by the corrected two-pass method. The sum is compensated,
 * and is 0 when it is smaller than the round-off in its terms (0.1, 0.2, −0.3).
 */
export function calculateMoments(points: readonly DataPoint[]): Moments {
  let sampleSize = 0;
  let roundedSum = 0;
  let roundingError = 0;
  let absoluteSum = 0;
  let sumOfSquares = 0;
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0, count = points.length; index < count; index += 1) {
    const { x, freq = 1 } = points[index];
    const term = freq * x;
    // Knuth's two-sum gives the exact error of the addition.
    const nextSum = roundedSum + term;
    const addedPart = nextSum - roundedSum;
    roundingError += roundedSum - (nextSum - addedPart) + (term - addedPart);
    roundedSum = nextSum;
    sampleSize += freq;
    absoluteSum += term < 0 ? -term : term;
    sumOfSquares += term * x;
    if (x < min) min = x;
    if (x > max) max = x;
  }

  const exactSum = roundedSum + roundingError;
  const sum = Math.abs(exactSum) <= Number.EPSILON * absoluteSum ? 0 : exactSum;
  const isConstant = min === max;
  const mean = isConstant ? min : sum / sampleSize;
  const sumOfSquaredDeviations = isConstant ? 0 : sumSquaredDeviations(points, mean, sampleSize);
  return { sampleSize, sum, sumOfSquares, mean, sumOfSquaredDeviations, min, max };
}
