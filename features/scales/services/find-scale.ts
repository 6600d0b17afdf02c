import { least } from "d3-array";

import { BUILT_IN_SCALES } from "./built-in-scales";
import type { UnitSystem } from "./length-units";
import { calculateScaleRatio, getScaleSystem, type ScaleDefinition } from "./scale-definition";

/** A print within 0.05% of a standard scale is at that scale: its size rounds to 100.0%. */
const MATCH_TOLERANCE = 0.0005;

export interface FoundScale {
  readonly ratio: number;
  readonly nearestScale: ScaleDefinition;
  /** The size of the print, if it was drawn at `nearestScale`: 50 for a half-size copy. */
  readonly printSizePercent: number;
  readonly printSize: "exact" | "reduced" | "enlarged";
}

/**
 * Returns the scale of a print from one known length. Both lengths must be above 0.
 *
 * 1:48 and 1:50 differ by less than most reductions, so the nearest scale comes from `system`,
 * unless a scale of the other system matches exactly.
 */
export function findScale(
  measuredMeters: number,
  realMeters: number,
  system: UnitSystem,
): FoundScale {
  const ratio = realMeters / measuredMeters;
  const calculateDistance = (scale: ScaleDefinition): number =>
    Math.abs(Math.log(calculateScaleRatio(scale) / ratio));
  const isMatch = (scale: ScaleDefinition): boolean => calculateDistance(scale) < MATCH_TOLERANCE;

  const candidates = BUILT_IN_SCALES.map(({ definition }) => definition).filter(
    (scale) => getScaleSystem(scale) === system || isMatch(scale),
  );
  const nearestScale = least(candidates, calculateDistance) ?? candidates[0];
  const printSizePercent = (100 * calculateScaleRatio(nearestScale)) / ratio;
  const resizing = printSizePercent < 100 ? "reduced" : "enlarged";
  return {
    ratio,
    nearestScale,
    printSizePercent,
    printSize: isMatch(nearestScale) ? "exact" : resizing,
  };
}
