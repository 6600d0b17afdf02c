import { toDecimal } from "@/shared/math/rounding";

import { formatFeetInches, formatFractionalInches } from "./format-imperial";
import { convertUnit, getUnitSystem, type LengthUnit } from "./length-units";
import { evaluateLengthText } from "./parse-length";

const FULL_DIGIT_COUNT = 10;
const SHORT_DIGIT_COUNT = 8;
/** Twice the largest error of rounding to `FULL_DIGIT_COUNT` significant digits. */
const RELATIVE_TOLERANCE = 1e-9;

function isWithinTolerance(approximation: number, value: number): boolean {
  return Math.abs(approximation - value) <= value * RELATIVE_TOLERANCE;
}

/** Drops the error of an earlier rounding: 0.9999999999 gives "1". */
function toDecimalText(value: number): string {
  const isShort = isWithinTolerance(Number(value.toPrecision(SHORT_DIGIT_COUNT)), value);
  return toDecimal(value)
    .precision(isShort ? SHORT_DIGIT_COUNT : FULL_DIGIT_COUNT)
    .toFixed();
}

/**
 * Returns a finite length of at least 0 as canonical text for a field in `unit`, within one part in
 * a billion: feet-inches or a fraction where that is exact, and otherwise a decimal.
 * Converting the text back therefore recovers a length that was typed.
 */
export function toLengthText(meters: number, unit: LengthUnit): string {
  if (getUnitSystem(unit) === "imperial") {
    const text =
      unit === "ft" ? formatFeetInches(meters).replace("-", "") : formatFractionalInches(meters);
    const evaluation = evaluateLengthText(text, unit);
    if ("meters" in evaluation && isWithinTolerance(evaluation.meters, meters)) return text;
  }
  return toDecimalText(convertUnit(meters, "m", unit));
}
