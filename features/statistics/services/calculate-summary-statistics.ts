import { addWithoutResidue } from "@/shared/math/rounding";

import { calculateMoments } from "./calculate-moments";
import { calculateQuantiles } from "./calculate-quantiles";
import type { DataPoint, Variable } from "./data-point";

/** A value is null where it is undefined: the spread for n < 2, and all but the sums for n = 0. */
export interface SummaryStatistics {
  readonly sampleSize: number;
  readonly sum: number;
  readonly sumOfSquares: number;
  readonly mean: number | null;
  readonly sampleStandardDeviation: number | null;
  readonly populationStandardDeviation: number | null;
  readonly sampleVariance: number | null;
  readonly populationVariance: number | null;
  readonly min: number | null;
  readonly firstQuartile: number | null;
  readonly median: number | null;
  readonly thirdQuartile: number | null;
  readonly max: number | null;
  readonly range: number | null;
}

const EMPTY_SUMMARY: SummaryStatistics = {
  sampleSize: 0,
  sum: 0,
  sumOfSquares: 0,
  mean: null,
  sampleStandardDeviation: null,
  populationStandardDeviation: null,
  sampleVariance: null,
  populationVariance: null,
  min: null,
  firstQuartile: null,
  median: null,
  thirdQuartile: null,
  max: null,
  range: null,
};

/** Only values that are closer to each other than to 0 cancel, and need the decimal subtraction. */
function calculateRange(min: number, max: number): number {
  const range = max - min;
  return range < Math.min(Math.abs(min), Math.abs(max)) ? addWithoutResidue(max, -min) : range;
}

/** Summarizes one variable of `points`, each counted `freq` times. For "y", all must have one. */
export function calculateSummaryStatistics(
  points: readonly DataPoint[],
  variable: Variable = "x",
): SummaryStatistics {
  if (points.length === 0) return EMPTY_SUMMARY;

  const sample = variable === "x" ? points : points.map(({ y = NaN, freq }) => ({ x: y, freq }));
  const moments = calculateMoments(sample);
  const { sampleSize, sum, sumOfSquares, mean, sumOfSquaredDeviations, min, max } = moments;
  const sampleVariance = sampleSize < 2 ? null : sumOfSquaredDeviations / (sampleSize - 1);
  const populationVariance = sampleSize < 2 ? null : sumOfSquaredDeviations / sampleSize;
  const [firstQuartile, median, thirdQuartile] = calculateQuantiles(
    sample,
    moments,
    [0.25, 0.5, 0.75],
  );
  return {
    sampleSize,
    sum,
    sumOfSquares,
    mean,
    sampleStandardDeviation: sampleVariance === null ? null : Math.sqrt(sampleVariance),
    populationStandardDeviation: populationVariance === null ? null : Math.sqrt(populationVariance),
    sampleVariance,
    populationVariance,
    min,
    firstQuartile,
    median,
    thirdQuartile,
    max,
    range: calculateRange(min, max),
  };
}
