import { addWithoutResidue } from "@/shared/math/rounding";

import { calculateCovariation } from "./calculate-covariation";
import { calculateMoments } from "./calculate-moments";
import type { DataPoint } from "./data-point";

/** The least-squares line y = slope × x + intercept. */
export interface LinearRegression {
  readonly slope: number;
  readonly intercept: number;
  /** Null when y is constant. */
  readonly correlationCoefficient: number | null;
  /** A y of at most this magnitude on the line is round-off residue. */
  readonly residueBound: number;
}

/** A value above this fraction of the data's spread is never taken for round-off residue. */
const MAX_RELATIVE_RESIDUE = 1e-6;

function removeResidue(value: number, residueBound: number): number {
  return Math.abs(value) <= residueBound ? 0 : value;
}

/**
 * Fits y on x, each point counted `freq` times. Returns null when all x are equal. A slope or
 * intercept within the round-off of the data is 0: (0.1, 0.3), (0.2, 0.6) has intercept 0.
 */
export function fitLinearRegression(points: readonly DataPoint[]): LinearRegression | null {
  if (points.length < 2) return null;
  const { sampleSize, meanX, meanY, sxx, syy, sxy } = calculateCovariation(points);
  if (sxx <= 0) return null;
  if (syy <= 0)
    return { slope: 0, intercept: meanY, correlationCoefficient: null, residueBound: 0 };

  const spreadX = Math.sqrt(sxx / sampleSize);
  const spreadY = Math.sqrt(syy / sampleSize);
  // Subtracting the mean magnifies the relative error of the values by mean / spread.
  const magnification = Math.abs(meanX) / spreadX + Math.abs(meanY) / spreadY;
  const summationError = 2 * Number.EPSILON * Math.sqrt(points.length);
  const relativeError = summationError + 2 * Number.EPSILON * magnification;

  const correlation = removeResidue(
    sxy / sampleSize / spreadX / spreadY,
    Math.min(relativeError, MAX_RELATIVE_RESIDUE),
  );
  const slope = correlation === 0 ? 0 : sxy / sxx;
  const interceptError = relativeError * (Math.abs(meanY) + spreadY);
  const residueBound = Math.min(interceptError, MAX_RELATIVE_RESIDUE * spreadY);
  const isPerfectFit = Math.abs(correlation) >= 1 - summationError;
  return {
    slope,
    intercept: removeResidue(meanY - slope * meanX, residueBound),
    correlationCoefficient: isPerfectFit ? Math.sign(correlation) : correlation,
    residueBound,
  };
}

/** Returns Σxy. */
export function calculateSumOfProducts(points: readonly DataPoint[]): number {
  return calculateMoments(points.map(({ x, y = NaN, freq }) => ({ x: x * y, freq }))).sum;
}

export function forecastY({ slope, intercept, residueBound }: LinearRegression, x: number): number {
  return removeResidue(addWithoutResidue(slope * x, intercept), residueBound);
}

/** Returns the x at which the line reaches `y`, or null for a horizontal line. */
export function forecastX(
  { slope, intercept, residueBound }: LinearRegression,
  y: number,
): number | null {
  return slope === 0 ? null : removeResidue(addWithoutResidue(y, -intercept), residueBound) / slope;
}
