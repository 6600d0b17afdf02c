import type { Separator } from "@/config/settings-types";

/** The name of a column that numbers the rows. */
export const ROW_NUMBER_HEADER = "#";

/** Whether a comma or a space stands between columns ("1,2") or inside a number ("1,234"). */
export type MarkRole = "delimiter" | "number";

/** Answers to what the text alone can leave open. */
export interface TableChoices {
  readonly commaRole?: MarkRole;
  readonly spaceRole?: MarkRole;
  readonly decimalSeparator?: Separator;
  /** Reads the first row of numbers as column names, as in "Region, 2023, 2024". */
  readonly isFirstRowHeader?: boolean;
  /** Reads a cell that is empty or not a number as a missing value. */
  readonly allowsMissingValues?: boolean;
}

export interface TableRow {
  /** The 1-based line of the text on which the row starts. */
  readonly lineNumber: number;
  readonly cells: readonly string[];
}

export interface TableColumn {
  readonly index: number;
  /** The header cell, or "". */
  readonly name: string;
  readonly content: "numbers" | "mostlyText" | "text" | "empty";
}

export interface Table {
  readonly columns: readonly TableColumn[];
  /** The data rows: no title, header, empty row or total. */
  readonly rows: readonly TableRow[];
  readonly delimiter: string | null;
  /** The first line with an empty row, or an empty cell of a single row, between two values. */
  readonly gapLineNumber: number | null;
  /** The choices that were made where another reading is possible. */
  readonly assumptions: TableChoices;
  /** Sentences for the user that account for every line outside `rows`. */
  readonly notes: readonly string[];
}

/** Returns the columns that hold at least one number, or values that were meant as numbers. */
export function listValueColumns({ columns }: Table): TableColumn[] {
  return columns.filter(({ content }) => content === "numbers" || content === "mostlyText");
}
