import type { DataPoint } from "./data-point";

export interface Covariation {
  readonly sampleSize: number;
  readonly meanX: number;
  readonly meanY: number;
  /** Σ(x − x̄)², exactly 0 when all x are equal. */
  readonly sxx: number;
  /** Σ(y − ȳ)², exactly 0 when all y are equal. */
  readonly syy: number;
  /** Σ(x − x̄)(y − ȳ). */
  readonly sxy: number;
}

/**
 * Returns the centered sums of one or more points, which must all have a y, by the corrected
 * two-pass method.
 */
export function calculateCovariation(points: readonly DataPoint[]): Covariation {
  const count = points.length;
  // Summing offsets from the first point makes the mean of equal values exact.
  const { x: firstX, y: firstY = NaN } = points[0];
  let sampleSize = 0;
  let xOffsetSum = 0;
  let yOffsetSum = 0;
  for (let index = 0; index < count; index += 1) {
    const { x, y, freq = 1 } = points[index];
    if (y === undefined) throw new Error(`points[${index}].y is undefined`);
    sampleSize += freq;
    xOffsetSum += freq * (x - firstX);
    yOffsetSum += freq * (y - firstY);
  }
  const meanX = firstX + xOffsetSum / sampleSize;
  const meanY = firstY + yOffsetSum / sampleSize;

  let dxSum = 0;
  let dySum = 0;
  let sxx = 0;
  let syy = 0;
  let sxy = 0;
  for (let index = 0; index < count; index += 1) {
    const { x, y = NaN, freq = 1 } = points[index];
    const dx = x - meanX;
    const dy = y - meanY;
    dxSum += freq * dx;
    dySum += freq * dy;
    sxx += freq * dx * dx;
    syy += freq * dy * dy;
    sxy += freq * dx * dy;
  }
  return {
    sampleSize,
    meanX: meanX + dxSum / sampleSize,
    meanY: meanY + dySum / sampleSize,
    sxx: sxx - (dxSum * dxSum) / sampleSize,
    syy: syy - (dySum * dySum) / sampleSize,
    sxy: sxy - (dxSum * dySum) / sampleSize,
  };
}
