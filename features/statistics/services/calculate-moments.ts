import type { WeightedSample } from "./weighted-sample";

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

function sumSquaredDeviations(sample: WeightedSample, mean: number, sampleSize: number): number {
  const { values, frequencies } = sample;
  let deviationSum = 0;
  let squareSum = 0;
  for (let index = 0, count = values.length; index < count; index += 1) {
    const deviation = values[index] - mean;
    const weightedDeviation = frequencies[index] * deviation;
    deviationSum += weightedDeviation;
    squareSum += weightedDeviation * deviation;
  }
  // The second term removes the error of a `mean` that was rounded to a double.
  return Math.max(0, squareSum - (deviationSum * deviationSum) / sampleSize);
}

/**
 * Returns the sums of a non-empty sample by the corrected two-pass method. The sum is compensated,
 * and is 0 when it is smaller than the round-off in its terms (0.1, 0.2, −0.3).
 */
export function calculateMoments(sample: WeightedSample): Moments {
  const { values, frequencies } = sample;
  let sampleSize = 0;
  let roundedSum = 0;
  let roundingError = 0;
  let absoluteSum = 0;
  let sumOfSquares = 0;
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0, count = values.length; index < count; index += 1) {
    const value = values[index];
    const frequency = frequencies[index];
    const term = frequency * value;
    // Knuth's two-sum gives the exact error of the addition.
    const nextSum = roundedSum + term;
    const addedPart = nextSum - roundedSum;
    roundingError += roundedSum - (nextSum - addedPart) + (term - addedPart);
    roundedSum = nextSum;
    sampleSize += frequency;
    absoluteSum += term < 0 ? -term : term;
    sumOfSquares += term * value;
    if (value < min) min = value;
    if (value > max) max = value;
  }

  const exactSum = roundedSum + roundingError;
  const sum = Math.abs(exactSum) <= Number.EPSILON * absoluteSum ? 0 : exactSum;
  const isConstant = min === max;
  const mean = isConstant ? min : sum / sampleSize;
  const sumOfSquaredDeviations = isConstant ? 0 : sumSquaredDeviations(sample, mean, sampleSize);
  return { sampleSize, sum, sumOfSquares, mean, sumOfSquaredDeviations, min, max };
}
