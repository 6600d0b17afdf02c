import { getCellKind, isNumberCell, isValueCell } from "./cell-kind";
import { ROW_NUMBER_HEADER, type TableColumn, type TableRow } from "./table";

/** Column contents are judged by this many rows at the end, where no title interferes. */
const SAMPLE_ROW_COUNT = 50;
const TRAILING_VALUE = /(?:^| )(?!(?:19|20)\d\d$)-?\d[\d.,]*$/;
const TOTAL_LABEL = /^(?:(?:grand |sub)?totals?|sum|summe|gesamt):?$/i;
const AVERAGE_LABEL = /^(?:mean|average):?$/i;

export function getColumnIndexes(rows: readonly TableRow[]): number[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => index);
}

export function getColumnContent(rows: readonly TableRow[], index: number): TableColumn["content"] {
  const kinds = rows
    .filter((row) => row.cells[index])
    .slice(-SAMPLE_ROW_COUNT)
    .map((row) => getCellKind(row.cells[index]));
  if (kinds.length === 0) return "empty";
  if (2 * kinds.filter((kind) => kind === "text").length <= kinds.length) return "numbers";
  return kinds.includes("number") ? "mostlyText" : "text";
}

/** Whether `row`, which precedes the data, is an incomplete or mistyped part of it. */
function isDamagedDataRow(
  row: TableRow,
  rowAbove: TableRow | undefined,
  valueColumns: readonly number[],
): boolean {
  const cells = valueColumns.map((index) => row.cells[index] ?? "");
  const kinds = cells.map(getCellKind);
  if (kinds.includes("number")) return true;
  if (!kinds.includes("text")) return kinds.includes("invalid");
  // "about 12" directly under a header is a value. "Q1" and "Sales 2026" are names.
  const isUnderHeader =
    rowAbove?.lineNumber === row.lineNumber - 1 &&
    valueColumns.every((index) => rowAbove.cells[index]);
  return isUnderHeader && cells.some((cell) => TRAILING_VALUE.test(cell));
}

/**
 * Returns the index of the first data row, or −1. The rows above it are titles and the header, and
 * may hold numbers of their own ("Year, 2024"). A row with an unreadable value counts as data, so
 * that it is reported and not taken for a header.
 */
export function findFirstDataRow(rows: readonly TableRow[]): number {
  const firstValueIndex = rows.findIndex((row) => row.cells.some(isValueCell));
  if (firstValueIndex === -1) return -1;
  // In an exported report, results precede the table, whose first column numbers the rows.
  const numberedHeaderIndex = rows.findIndex((row) => row.cells[0] === ROW_NUMBER_HEADER);
  if (numberedHeaderIndex !== -1 && rows[numberedHeaderIndex + 1]?.cells[0] === "1") {
    return numberedHeaderIndex + 1;
  }

  const sample = rows.slice(-SAMPLE_ROW_COUNT).filter((row) => row.cells.some(isValueCell));
  const valueColumns = getColumnIndexes(sample.slice(-2)).filter(
    (index) => getColumnContent(sample, index) === "numbers",
  );
  const countValues = (row: TableRow): number =>
    valueColumns.filter((index) => isValueCell(row.cells[index])).length;
  const startsWithNumber = ({ cells }: TableRow): boolean =>
    isNumberCell(cells[0]) && cells.slice(1).some(Boolean);

  let index = rows.findIndex(
    (row) => startsWithNumber(row) || countValues(row) >= Math.min(2, valueColumns.length || 1),
  );
  if (index === -1) return firstValueIndex;
  while (index > 0 && isDamagedDataRow(rows[index - 1], rows[index - 2], valueColumns)) index -= 1;
  return index;
}

function hasLabel(row: TableRow, label: RegExp): boolean {
  return label.test(row.cells.find(Boolean) ?? "");
}

/**
 * Returns the rows after the first that total others. "Average" counts only below the data, since
 * among it the word can be a category, as between "Good" and "Poor".
 */
export function findTotalRows(rows: readonly TableRow[]): TableRow[] {
  const isSummary = (row: TableRow): boolean =>
    hasLabel(row, TOTAL_LABEL) || hasLabel(row, AVERAGE_LABEL);
  let endIndex = rows.length;
  while (endIndex > 1 && isSummary(rows[endIndex - 1])) endIndex -= 1;
  return rows.filter(
    (row, index) => index >= endIndex || (index > 0 && hasLabel(row, TOTAL_LABEL)),
  );
}

/**
 * Returns the first line with an empty row between two data rows, or with an empty cell between the
 * values of a single row. An empty row beside a total is not a gap.
 */
export function findGapLineNumber(
  rows: readonly TableRow[],
  totalRows: ReadonlySet<TableRow>,
): number | null {
  if (rows.length - totalRows.size === 1) {
    const { lineNumber, cells } = rows[0];
    const emptyIndex = cells.indexOf("", cells.findIndex(isValueCell));
    return emptyIndex !== -1 && cells.slice(emptyIndex).some(Boolean) ? lineNumber : null;
  }
  for (let index = 1; index < rows.length; index += 1) {
    const expectedLineNumber = rows[index - 1].lineNumber + 1;
    if (rows[index].lineNumber === expectedLineNumber) continue;
    if (!totalRows.has(rows[index - 1]) && !totalRows.has(rows[index])) return expectedLineNumber;
  }
  return null;
}
