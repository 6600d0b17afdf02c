import type { Separator } from "@/config/settings-types";
import { SIGNIFICANT_DIGITS, toDecimal } from "@/shared/math/rounding";

import { localizeDigits } from "./separators";

/** Values from 1e15 are written with an exponent. */
export const MAX_POSITIONAL_EXPONENT = 14;
/** Values below 1e-6 are written with an exponent, unless they have few digits. */
export const MIN_POSITIONAL_EXPONENT = -6;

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
  const decimal = toDecimal(value);
  const exponent = decimal.e ?? 0;
  const hasFewDecimals = (decimal.decimalPlaces() ?? 0) < SIGNIFICANT_DIGITS;
  const isPositional =
    exponent <= MAX_POSITIONAL_EXPONENT && (exponent >= MIN_POSITIONAL_EXPONENT || hasFewDecimals);
  return replaceAsciiSigns(isPositional ? decimal.toFixed() : decimal.toExponential());
}
