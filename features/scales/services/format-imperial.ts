import { roundHalfAwayFromZero } from "@/shared/math/rounding";

import { convertUnit, INCHES_PER_FOOT } from "./length-units";

const REAL_DENOMINATOR = 16;
/** The 1/32" and 3/32" scales draw a foot as an odd number of thirty-seconds. */
const DRAWING_DENOMINATOR = 32;

function roundToFraction(meters: number, denominator: number): number {
  return roundHalfAwayFromZero(convertUnit(meters * denominator, "m", "in"), 0);
}

/** Returns "6", "6 1/2" or "0 1/2". `denominator` must be a power of two. */
function formatMixedNumber(numerator: number, denominator: number): string {
  if (numerator % denominator === 0) return String(numerator / denominator);
  if (numerator % 2 === 0) return formatMixedNumber(numerator / 2, denominator / 2);
  return `${Math.floor(numerator / denominator)} ${numerator % denominator}/${denominator}`;
}

/**
 * Returns a length of at least 0 as `12'-6 1/2"`. It is rounded to 1/16 inch before it is split,
 * so the inches are always below 12.
 */
export function formatFeetInches(meters: number): string {
  const sixteenthCount = roundToFraction(meters, REAL_DENOMINATOR);
  const sixteenthsPerFoot = INCHES_PER_FOOT * REAL_DENOMINATOR;
  const feet = Math.floor(sixteenthCount / sixteenthsPerFoot);
  return `${feet}'-${formatMixedNumber(sixteenthCount % sixteenthsPerFoot, REAL_DENOMINATOR)}"`;
}

/** Returns a length of at least 0 as `3 5/8"` or `3/32"`, rounded to 1/32 inch. */
export function formatFractionalInches(meters: number): string {
  const numerator = roundToFraction(meters, DRAWING_DENOMINATOR);
  return `${formatMixedNumber(numerator, DRAWING_DENOMINATOR).replace(/^0 /, "")}"`;
}
