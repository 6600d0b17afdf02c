import BigNumber from "bignumber.js";

/** The number of significant decimal digits that a double always preserves. */
export const SIGNIFICANT_DIGITS = 15;

/** The most that rounding to the cent changes an amount. */
export const HALF_CENT = 0.005;

/** Rounding to `SIGNIFICANT_DIGITS` moves a value by less than this fraction of itself. */
const TIE_TOLERANCE = 1e-14;

/** Two different 15-digit decimals are at least 3.5 × EPSILON apart as doubles, relatively. */
const RESIDUE_TOLERANCE = 3 * Number.EPSILON;
const SHORT_DECIMAL_DIGITS = 13;

/** Returns the decimal that `value` stands for: 1.7249999999999999 (1.15 × 1.5) gives 1.725. */
export function toDecimal(value: number): BigNumber {
  return new BigNumber(value.toPrecision(SIGNIFICANT_DIGITS));
}

/**
 * Rounds the decimal value of `value` to `decimals` places (0 or more), ties away from zero:
 * 1.005 gives 1.01, although its double is below 1.005. Never returns −0.
 */
export function roundHalfAwayFromZero(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const scaled = Math.abs(value) * scale;
  // Away from a tie, binary rounding gives the same result as the slower decimal arithmetic.
  const isFarFromTie = Math.abs((scaled % 1) - 0.5) > scaled * TIE_TOLERANCE;
  const rounded = isFarFromTie
    ? (Math.sign(value) * Math.round(scaled)) / scale
    : toDecimal(value).decimalPlaces(decimals, BigNumber.ROUND_HALF_UP).toNumber();
  return rounded === 0 ? 0 : rounded;
}

/** Returns the short decimal within round-off of `value` (3.3 for 1.1 × 3), or else `value`. */
function snapToShortDecimal(value: number): number {
  const shortDecimal = Number(value.toPrecision(SHORT_DECIMAL_DIGITS));
  const isResidue = Math.abs(shortDecimal - value) <= RESIDUE_TOLERANCE * Math.abs(value);
  return isResidue ? shortDecimal : value;
}

/**
 * Adds two doubles as the decimals that they stand for, so that cancellation exposes no binary
 * round-off: 0.1 + 0.2 − 0.3 and 100.1 − 100 − 0.1 are both exactly 0.
 * It uses decimal arithmetic, and is too slow for an inner loop.
 */
export function addWithoutResidue(a: number, b: number): number {
  const sum = a + b;
  if (!Number.isFinite(sum)) return sum;
  if (Math.abs(sum) <= RESIDUE_TOLERANCE * Math.max(Math.abs(a), Math.abs(b))) return 0;
  return new BigNumber(snapToShortDecimal(a)).plus(snapToShortDecimal(b)).toNumber();
}
