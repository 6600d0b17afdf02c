import type { NumberFormat } from "@/config/settings-types";
import { formatValue, MINUS_SIGN } from "@/shared/format/format-number";

const SUFFIXES_BY_EXPONENT: Readonly<Record<number, string>> = { 3: "k", 6: "M", 9: "B", 12: "T" };

/** Labels up to this length ("−5,000", "0.0025") read better in full than abbreviated. */
const MAX_UNABBREVIATED_LENGTH = 6;
/** "1.000001M" is no easier to read than "1,000,001". */
const MIN_SAVED_LENGTH = 3;

function getLongestLength(labels: readonly string[]): number {
  return Math.max(...labels.map((label) => label.length));
}

/**
 * Formats the ticks of one axis with a common power of a thousand, where that is shorter:
 * 0, 50000, 100000 gives "0", "50k", "100k".
 */
export function formatTickLabels(ticks: readonly number[], numberFormat: NumberFormat): string[] {
  const fullLabels = ticks.map((tick) => formatValue(tick, "plain", numberFormat));
  if (getLongestLength(fullLabels) <= MAX_UNABBREVIATED_LENGTH) return fullLabels;

  const exponent = 3 * Math.floor(Math.log10(Math.max(...ticks.map(Math.abs))) / 3);
  const suffix = SUFFIXES_BY_EXPONENT[exponent] ?? `e${exponent}`.replace("-", MINUS_SIGN);
  const abbreviatedLabels = ticks.map((tick) => {
    // The division adds round-off, which can reach the 15th digit.
    const coefficient = Number((tick / 10 ** exponent).toPrecision(14));
    return tick === 0 ? "0" : formatValue(coefficient, "plain", numberFormat) + suffix;
  });
  const savedLength = getLongestLength(fullLabels) - getLongestLength(abbreviatedLabels);
  return savedLength >= MIN_SAVED_LENGTH ? abbreviatedLabels : fullLabels;
}
