/**
 * How a value is displayed under the user's number format. History stores these names.
 *
 * - `amount`: rounded to the chosen decimals.
 * - `significant`: as `amount`, but a non-zero value that would round to zero shows three
 *   significant digits.
 * - `percent`: `significant` with a percent sign.
 * - `plain`: as a user would type it, with grouping and without trailing zeros. For inputs and counts.
 * - `plainPercent`: `plain` with a percent sign.
 * - `meters`: `significant` with at least 3 decimals.
 * - `correlation`: `significant` with at least 4 decimals.
 */
export const NUMBER_STYLES = [
  "amount",
  "significant",
  "percent",
  "plain",
  "plainPercent",
  "meters",
  "correlation",
] as const;
export type NumberStyle = (typeof NUMBER_STYLES)[number];

export interface StyledNumber {
  readonly value: number;
  readonly style: NumberStyle;
}

/** A piece of a sentence: literal text, or a number that is formatted when it is displayed. */
export type TextPart = string | StyledNumber;
