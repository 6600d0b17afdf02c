import type { Separator } from "@/config/settings-types";

import { readNumberColumn } from "./read-number-column";
import { readTable } from "./read-table";
import type { Table, TableChoices, TableColumn } from "./table";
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
  const columns = table.columns.filter(
    ({ content }) => content === "numbers" || content === "mostlyText",
  );
  if (columns.length === 1) return columns[0];
  if (columns.length === 2 && isCounterColumn(table, columns[0])) return columns[1];
  throw new TableError(
    `Line ${table.rows[0].lineNumber} has ${columns.length} numbers. Copy only the column of amounts.`,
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
  const read = (choices: TableChoices): AmountColumn | TableFailure =>
    catchTableError(() => {
      const table = readTable(text, { separator, maxRowCount: maxCount, choices });
      const { values } = readNumberColumn(table, findAmountColumn(table).index, separator, choices);
      return { amounts: values.filter((value) => value !== undefined), notes: table.notes };
    });

  // One column is expected, so lines that each read as one number are amounts.
  const hasSeveralLines = /[\r\n]/.test(text.trim());
  const result = read({});
  return "error" in result && hasSeveralLines
    ? read({ commaRole: "number", spaceRole: "number" })
    : result;
}
