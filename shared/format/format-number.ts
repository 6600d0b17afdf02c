import BigNumber from "bignumber.js";

import type { NumberStyle, TextPart } from "@/config/number-styles";
import type { NumberFormat, Separator } from "@/config/settings-types";
import { roundHalfAwayFromZero, SIGNIFICANT_DIGITS, toDecimal } from "@/shared/math/rounding";

import { localizeDigits } from "./separators";
import {
  formatTypedText,
  MIN_POSITIONAL_EXPONENT,
  replaceAsciiSigns,
  SCIENTIFIC_THRESHOLD,
  toTypedText,
} from "./typed-text";

export const MINUS_SIGN = "−";
export const NO_VALUE = "—";

const MIN_SIGNIFICANT_DIGITS = 3;
const MIN_METER_DECIMALS = 3;
const MIN_CORRELATION_DECIMALS = 4;

export function formatScientific(
  value: number,
  significantDigits: number,
  separator: Separator,
): string {
  const text = toDecimal(value).toExponential(significantDigits - 1, BigNumber.ROUND_HALF_UP);
  return formatTypedText(replaceAsciiSigns(text), separator);
}

/** Returns `value` rounded to `decimals`, with grouping; in scientific notation from 1e15. */
export function formatNumber(value: number, { decimals, separator }: NumberFormat): string {
  if (!Number.isFinite(value)) return NO_VALUE;

  const magnitude = roundHalfAwayFromZero(Math.abs(value), decimals);
  if (magnitude >= SCIENTIFIC_THRESHOLD) {
    return formatScientific(value, Math.max(decimals + 1, MIN_SIGNIFICANT_DIGITS), separator);
  }

  // Past 15 digits, Number's toFixed would print the binary expansion in place of zeros.
  const fitsDouble = magnitude < 10 ** (SIGNIFICANT_DIGITS - decimals);
  const digits = fitsDouble ? magnitude.toFixed(decimals) : toDecimal(magnitude).toFixed(decimals);
  const sign = value < 0 && magnitude > 0 ? MINUS_SIGN : "";
  return sign + localizeDigits(digits, separator);
}

function formatSignificant(value: number, decimals: number, separator: Separator): string {
  if (value === 0 || roundHalfAwayFromZero(value, decimals) !== 0) {
    return formatNumber(value, { decimals, separator });
  }
  const rounded = toDecimal(value).precision(MIN_SIGNIFICANT_DIGITS, BigNumber.ROUND_HALF_UP);
  const exponent = rounded.e ?? 0;
  return exponent < MIN_POSITIONAL_EXPONENT
    ? formatScientific(value, MIN_SIGNIFICANT_DIGITS, separator)
    : formatNumber(value, { decimals: MIN_SIGNIFICANT_DIGITS - 1 - exponent, separator });
}

function formatPlain(value: number, separator: Separator): string {
  const digits = toTypedText(Math.abs(value));
  const sign = value < 0 ? MINUS_SIGN : "";
  const hasExponent = digits.includes("e");
  return sign + (hasExponent ? formatTypedText : localizeDigits)(digits, separator);
}

/** Formats `value` in one of the styles that `config/number-styles.ts` defines. */
export function formatValue(value: number, style: NumberStyle, format: NumberFormat): string {
  if (!Number.isFinite(value)) return NO_VALUE;

  const { decimals, separator } = format;
  switch (style) {
    case "amount":
      return formatNumber(value, format);
    case "significant":
      return formatSignificant(value, decimals, separator);
    case "percent":
      return `${formatValue(value, "significant", format)}%`;
    case "plain":
      return formatPlain(value, separator);
    case "plainPercent":
      return `${formatValue(value, "plain", format)}%`;
    case "meters":
      return formatSignificant(value, Math.max(decimals, MIN_METER_DECIMALS), separator);
    case "correlation":
      return formatSignificant(value, Math.max(decimals, MIN_CORRELATION_DECIMALS), separator);
  }
}

export function formatTextParts(parts: readonly TextPart[], format: NumberFormat): string {
  return parts
    .map((part) => (typeof part === "string" ? part : formatValue(part.value, part.style, format)))
    .join("");
}
