import type { Separator } from "@/config/settings-types";
import { parseLocalizedNumber } from "@/shared/format/parse-localized-number";

import { isNumberCell } from "./cell-kind";
import type { Table, TableChoices, TableRow } from "./table";
import { quoteText, TableError } from "./table-error";

interface NumberColumn {
  /** One entry for each row of the table; undefined only with `allowsMissingValues`. */
  readonly values: readonly (number | undefined)[];
  readonly assumptions: TableChoices;
}

/** "1,234" and "1.234" are a thousand under one separator and about one under the other. */
const AMBIGUOUS_NUMBER = /^[^\d.,]*[1-9]\d{0,2}[.,]\d{3}[^\d.,]*$/;

/** Returns the only decimal separator under which `cell` is a number, if there is one. */
function getImpliedSeparator(cell: string): Separator | null {
  const periodIndex = cell.lastIndexOf(".");
  const commaIndex = cell.lastIndexOf(",");
  if (periodIndex === commaIndex || AMBIGUOUS_NUMBER.test(cell) || !isNumberCell(cell)) return null;

  const lastMarkIndex = Math.max(periodIndex, commaIndex);
  const isLastMarkGrouping = cell.indexOf(cell[lastMarkIndex]) < lastMarkIndex;
  const isLastMarkPeriod = periodIndex > commaIndex;
  return isLastMarkPeriod === isLastMarkGrouping ? "comma" : "period";
}

function findImpliedSeparators(cells: readonly string[]): Separator[] {
  const separators = new Set(cells.map(getImpliedSeparator));
  return [...separators].filter((separator) => separator !== null);
}

/** Describes the position of a cell for a message: "Line 4, column 2". */
export function describeCell(table: Table, row: TableRow, columnIndex: number): string {
  return `Line ${row.lineNumber}${table.columns.length > 1 ? `, column ${columnIndex + 1}` : ""}`;
}

/** Decides the separator for an ambiguous cell: by its column, its table, then the setting. */
function inferSeparator(
  table: Table,
  columnCells: readonly string[],
  ambiguousCell: string,
  setting: Separator,
): { separator: Separator; isAssumed: boolean } | null {
  let implied = findImpliedSeparators(columnCells);
  if (implied.length === 0) {
    implied = findImpliedSeparators(table.rows.flatMap((row) => row.cells));
  }
  if (implied.length > 0) {
    return implied.length === 1 ? { separator: implied[0], isAssumed: false } : null;
  }

  // Spreadsheets write commas between columns with a decimal period, and semicolons otherwise.
  if (table.delimiter === "," && !ambiguousCell.includes(","))
    return { separator: "period", isAssumed: true };
  if (table.delimiter === ";" && setting === "period") return null;
  return { separator: setting, isAssumed: true };
}

/** Reads one column of `table` as numbers. Throws `TableError` at the first cell that is not one. */
export function readNumberColumn(
  table: Table,
  columnIndex: number,
  setting: Separator,
  choices: TableChoices,
): NumberColumn {
  const cells = table.rows.map((row) => row.cells[columnIndex] ?? "");
  const describeRow = (rowIndex: number): string =>
    describeCell(table, table.rows[rowIndex], columnIndex);

  let separator = choices.decimalSeparator ?? setting;
  let assumptions: TableChoices = {};
  const ambiguousIndex = cells.findIndex(
    (cell) => AMBIGUOUS_NUMBER.test(cell) && isNumberCell(cell),
  );
  if (ambiguousIndex !== -1 && choices.decimalSeparator === undefined) {
    const inferred = inferSeparator(table, cells, cells[ambiguousIndex], setting);
    if (inferred === null) {
      throw new TableError(
        `${describeRow(ambiguousIndex)}: ${quoteText(cells[ambiguousIndex])} could have three ` +
          "decimals or be in the thousands. Say which decimal separator this table uses.",
        "decimalSeparator",
      );
    }
    separator = inferred.separator;
    if (inferred.isAssumed) assumptions = { decimalSeparator: separator };
  }

  const values = cells.map((cell, rowIndex) => {
    const value = parseLocalizedNumber(cell, separator);
    if (value !== null) return value;
    if (choices.allowsMissingValues) return undefined;
    const cause = cell === "" ? "the value is missing" : `${quoteText(cell)} is not a number`;
    throw new TableError(`${describeRow(rowIndex)}: ${cause}.`, "allowsMissingValues");
  });
  return { values, assumptions };
}
