import type { Separator } from "@/config/settings-types";
import { SIGNIFICANT_DIGITS, toDecimal } from "@/shared/math/rounding";

import { localizeDigits } from "./separators";

/** Values from 1e15 are written with an exponent. */
export const SCIENTIFIC_THRESHOLD = 1e15;
/** Values below 1e-6 are written with an exponent, unless they have few digits. */
export const MIN_POSITIONAL_EXPONENT = -6;
const MIN_POSITIONAL_MAGNITUDE = 1e-6;

/** Converts JavaScript's signs to the app's: "-1.5e-7" to "−1.5e−7", and "1e+15" to "1e15". */
export function replaceAsciiSigns(text: string): string {
  return text.replace("+", "").replace(/-/g, "−");
}

/**
 * Formats canonical typed text (digits, ".", "e", U+2212, + × ÷) for display, keeping a trailing
 * decimal mark and zeros: "−1250.50×12" gives "−1,250.50 × 12".
 */
export function formatTypedText(canonical: string, separator: Separator): string {
  return canonical
    .replace(/([\d.])([+−×÷])/g, "$1 $2 ")
    .replace(/[\d.]+/g, (digits) => localizeDigits(digits, separator))
    .trimEnd();
}

/** Returns a finite `value` as canonical typed text of at most 15 significant digits. */
export function toTypedText(value: number): string {
  // In the usual range JavaScript writes the same digits, several times as fast as BigNumber.
  const magnitude = Number(Math.abs(value).toPrecision(SIGNIFICANT_DIGITS));
  if (magnitude >= MIN_POSITIONAL_MAGNITUDE && magnitude < SCIENTIFIC_THRESHOLD) {
    return value < 0 ? `−${magnitude}` : `${magnitude}`;
  }

  const decimal = toDecimal(value);
  const hasFewDecimals = (decimal.decimalPlaces() ?? 0) < SIGNIFICANT_DIGITS;
  const isPositional = magnitude < SCIENTIFIC_THRESHOLD && hasFewDecimals;
  return replaceAsciiSigns(isPositional ? decimal.toFixed() : decimal.toExponential());
}

/** Adds or removes the sign of one typed number, which may still be empty. */
export function toggleTypedSign(canonical: string): string {
  return canonical.startsWith("−") ? canonical.slice(1) : `−${canonical}`;
}
