export type DataSetKind = "one" | "two";
export type Variable = "x" | "y";

/** A row of the editor or of an import. An absent value is missing, not zero. */
export interface DataRow {
  readonly x?: number;
  readonly y?: number;
  readonly freq?: number;
}

/** A complete row. `freq` is a positive integer and defaults to 1. */
export interface DataPoint extends DataRow {
  readonly x: number;
}

export type ColumnKey = keyof DataRow;

const MAX_FREQUENCY = 1_000_000_000;

/** Within these bounds no sum of squares overflows or underflows. */
const MAX_MAGNITUDE = 1e100;
const MIN_MAGNITUDE = 1e-100;

/** Returns why `value` cannot stand in the column, for the user, or null if it can. */
export function getValueError(column: ColumnKey, value: number): string | null {
  if (column === "freq") {
    return Number.isInteger(value) && value >= 0 && value <= MAX_FREQUENCY
      ? null
      : "A frequency is a whole number from 0 to 1 billion.";
  }
  const magnitude = Math.abs(value);
  return value === 0 || (magnitude >= MIN_MAGNITUDE && magnitude <= MAX_MAGNITUDE)
    ? null
    : "A value is 0, or between 1e−100 and 1e100 in size.";
}
