import type { Separator } from "@/config/settings-types";

import { readNumberColumn } from "./read-number-column";
import { readTable } from "./read-table";
import { listValueColumns, type Table, type TableChoices, type TableColumn } from "./table";
import { catchTableError, TableError, type TableFailure } from "./table-error";

interface AmountColumn {
  readonly amounts: readonly number[];
  /** Sentences for the user about the lines that were skipped. */
  readonly notes: readonly string[];
}

/** Whether the column counts 0, 1, 2 or 2025, 2026, 2027, as periods do. */
function isCounterColumn({ rows }: Table, { index }: TableColumn): boolean {
  const first = Number(rows[0].cells[index]);
  return rows.every((row, rowIndex) => row.cells[index] === String(first + rowIndex));
}

function findAmountColumn(table: Table): TableColumn {
  const columns = listValueColumns(table);
  if (columns.length === 1) return columns[0];
  if (columns.length === 2 && isCounterColumn(table, columns[0])) return columns[1];
  throw new TableError(
    `Line ${table.rows[0].lineNumber} has ${columns.length} numbers. Copy only the column of amounts.`,
  );
}

/** Skipping an empty period would move every later amount one period earlier. */
function checkNoGap({ gapLineNumber }: Table): void {
  if (gapLineNumber === null) return;
  throw new TableError(
    `Line ${gapLineNumber} has a gap. Enter 0 for a period without a cash flow, or close the gap.`,
  );
}

/** Under the header "Year Amount", "1 500" and "2 700" are periods and amounts, not 1500 and 2700. */
function checkSingleName({ rows }: Table, { name }: TableColumn): void {
  const leadingNumbers = rows.map(({ cells }) => parseInt(cells[0], 10));
  const isCounting = leadingNumbers.every((number, index) => number === leadingNumbers[0] + index);
  if (!isCounting || !/[, ]/.test(name)) return;
  throw new TableError(
    `Line ${rows[0].lineNumber} could be one amount, or a period and an amount. Copy only the amounts.`,
  );
}

/**
 * Reads a column, or a single row, of at most `maxCount` amounts. A column of labels or of period
 * numbers may precede it.
 */
export function readAmountColumn(
  text: string,
  separator: Separator,
  maxCount: number,
): AmountColumn | TableFailure {
  const readColumn = (choices: TableChoices): AmountColumn | TableFailure =>
    catchTableError(() => {
      const table = readTable(text, { separator, maxRowCount: maxCount, choices });
      const column = findAmountColumn(table);
      const { values } = readNumberColumn(table, column.index, separator, choices);
      checkNoGap(table);
      if (choices.spaceRole === "number") checkSingleName(table, column);
      return { amounts: values.filter((value) => value !== undefined), notes: table.notes };
    });

  // One column is expected, so lines that each read as one number are amounts.
  const hasSeveralLines = /[\r\n]/.test(text.trim());
  const result = readColumn({});
  const isMarkAmbiguous =
    "error" in result &&
    (result.resolvingChoice === "commaRole" || result.resolvingChoice === "spaceRole");
  return isMarkAmbiguous && hasSeveralLines
    ? readColumn({ commaRole: "number", spaceRole: "number" })
    : result;
}
