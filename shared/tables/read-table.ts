import { MAX_IMPORT_BYTES } from "@/config/limits";
import type { Separator } from "@/config/settings-types";
import { formatNumber } from "@/shared/format/format-number";

import { getCellKind, isUnreadableCell } from "./cell-kind";
import { detectDelimiter } from "./detect-delimiter";
import {
  findFirstDataRow,
  findGapLineNumber,
  findTotalRows,
  getColumnContent,
  getColumnIndexes,
} from "./find-body";
import { splitRows } from "./split-rows";
import type { Table, TableChoices, TableRow } from "./table";
import { TableError } from "./table-error";

interface ReadTableOptions {
  /** The user's setting. It decides only what the text leaves open. */
  readonly separator: Separator;
  readonly maxRowCount: number;
  readonly choices: TableChoices;
}

export const IMPORT_TOO_LARGE_MESSAGE = `This is larger than the limit of ${MAX_IMPORT_BYTES / 2 ** 20} MB.`;

const MAX_COLUMN_COUNT = 100;
/** Allowance for titles, the header and totals in the count that precedes parsing. */
const MAX_NON_DATA_LINE_COUNT = 100;
const MIN_SIDEWAYS_CELL_COUNT = 5;
const BINARY_CHARACTER = /[\u0000-\u0008]/;
/** A row of 5,000 values in full precision takes half of this. */
const MAX_LINE_LENGTH = 250_000;
const INVISIBLE_CHARACTER = /[\ufeff\u200b\u200e\u200f\u001a]/g;
const CODE_FENCE = /^```\w*$/gm;
const LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
/** Excel's "sep=;" first line. */
const DELIMITER_DECLARATION = /^"?sep=([,;|\t])"?$/im;

function createRowLimitError({ maxRowCount, separator }: ReadTableOptions): TableError {
  const limit = formatNumber(maxRowCount, { decimals: 0, separator });
  return new TableError(`This has too many rows. The limit is ${limit}.`);
}

/** Refuses oversized and binary input without parsing it, and normalizes the rest. */
function prepareText(rawText: string, options: ReadTableOptions): string {
  if (rawText.length > MAX_IMPORT_BYTES) throw new TableError(IMPORT_TOO_LARGE_MESSAGE);
  if (BINARY_CHARACTER.test(rawText.slice(0, 1000))) {
    throw new TableError("This is not a plain text table. Save it as “CSV UTF-8” and try again.");
  }

  // A spreadsheet can save a million empty rows after its data; the text ends before them.
  const lineContent = /[^\s,;][^\r\n]*/g;
  let endIndex = 0;
  for (let lineCount = 1; lineContent.test(rawText); lineCount += 1) {
    const isOverLimit =
      lineCount > options.maxRowCount + MAX_NON_DATA_LINE_COUNT ||
      lineContent.lastIndex - endIndex > MAX_LINE_LENGTH;
    if (isOverLimit) throw createRowLimitError(options);
    endIndex = lineContent.lastIndex;
  }
  return rawText
    .slice(0, endIndex)
    .replace(LINE_BREAK, "\n")
    .replace(INVISIBLE_CHARACTER, "")
    .replace(CODE_FENCE, "");
}

function countFilledCells(row: TableRow): number {
  return row.cells.filter(Boolean).length;
}

/** Turns one row of values into a column, without the label that may precede the values. */
function transposeRow({ lineNumber, cells }: TableRow): { name: string; rows: TableRow[] } {
  const filledCells = cells.filter(Boolean);
  const hasLabel = getCellKind(filledCells[0]) === "text";
  return {
    name: hasLabel ? filledCells[0] : "",
    rows: filledCells.slice(hasLabel ? 1 : 0).map((cell) => ({ lineNumber, cells: [cell] })),
  };
}

/** An unquoted "1,234" or a value left out between spaces would shift the columns after it. */
function checkRowLengths(
  rows: readonly TableRow[],
  header: TableRow | undefined,
  mark: string,
): void {
  const reference =
    header !== undefined && countFilledCells(header) > 1 && mark === ","
      ? header
      : rows.reduce((shortest, row) => (row.cells.length < shortest.cells.length ? row : shortest));
  const cellCount = reference.cells.length;
  const longRow = rows.find(
    ({ cells }) => cells.length > cellCount && cells.slice(cellCount).some(Boolean),
  );
  if (longRow === undefined) return;
  throw new TableError(
    `Line ${longRow.lineNumber} has ${longRow.cells.length} values and line ` +
      `${reference.lineNumber} has ${cellCount}. Look for a missing value, or a ` +
      `${mark === "," ? "comma" : "space"} inside a number.`,
  );
}

function checkOrientation(rows: readonly TableRow[], header: TableRow | undefined): void {
  if (header !== undefined || rows.length !== 2) return;
  const [first, second] = rows;
  if (first.cells[0].toLowerCase() === "x" || countFilledCells(first) >= MIN_SIDEWAYS_CELL_COUNT) {
    throw new TableError(
      `Lines ${first.lineNumber} and ${second.lineNumber} run sideways. Put each pair of values on a line of its own.`,
    );
  }
}

function describeSkippedRows(rows: readonly TableRow[], role: string): string[] {
  if (rows.length === 0) return [];
  const first = rows[0].lineNumber;
  const last = rows[rows.length - 1].lineNumber;
  return [`Skipped ${first === last ? `line ${first}` : `lines ${first}–${last}`} (${role}).`];
}

function describeTotalRows(rows: readonly TableRow[]): string[] {
  const isContiguous = rows.every((row, index) => row.lineNumber === rows[0].lineNumber + index);
  if (isContiguous) return describeSkippedRows(rows, "totals");
  return [`Skipped lines ${rows.map((row) => row.lineNumber).join(", ")} (totals).`];
}

/** Reads pasted text or a CSV, TSV or text file into columns and rows. Throws `TableError`. */
export function readTable(rawText: string, options: ReadTableOptions): Table {
  const { separator, maxRowCount, choices } = options;
  const text = prepareText(rawText, options);
  const declaredDelimiter = DELIMITER_DECLARATION.exec(text.slice(0, 10))?.[1];
  const { delimiter, assumptions } = declaredDelimiter
    ? { delimiter: declaredDelimiter, assumptions: {} }
    : detectDelimiter(text, separator, choices);

  const allRows = splitRows(text.replace(DELIMITER_DECLARATION, ""), delimiter);
  if (allRows.length === 0) throw new TableError("There is nothing to import.");
  const firstValueIndex = findFirstDataRow(allRows);
  const startIndex = firstValueIndex + (choices.isFirstRowHeader ? 1 : 0);
  if (firstValueIndex === -1 || startIndex === allRows.length) {
    throw new TableError(`There are no numbers in line ${allRows[0].lineNumber} or below it.`);
  }
  const bodyRows = allRows.slice(startIndex);
  const totalRows = new Set(findTotalRows(bodyRows));

  const header: TableRow | undefined = allRows[startIndex - 1];
  let rows = bodyRows.filter((row) => !totalRows.has(row));
  let names = header?.cells ?? [];
  if (rows.length === 1 && names.filter(Boolean).length < 2) {
    const column = transposeRow(rows[0]);
    rows = column.rows;
    names = [column.name || (names.find(Boolean) ?? "")];
  } else if (delimiter === "," || delimiter === " ") {
    checkRowLengths(rows, header, delimiter);
  }
  checkOrientation(rows, header);
  if (rows.length > maxRowCount) throw createRowLimitError(options);

  const columnIndexes = getColumnIndexes(rows);
  if (columnIndexes.length > MAX_COLUMN_COUNT) {
    throw new TableError(`This has more than ${MAX_COLUMN_COUNT} columns. That is the limit.`);
  }
  const columns = columnIndexes.map((index) => ({
    index,
    name: names[index] ?? "",
    content: getColumnContent(rows, index),
  }));
  const mayStartWithHeader =
    header === undefined ||
    columns.some(
      ({ index, content }) => content === "numbers" && isUnreadableCell(rows[0].cells[index]),
    );
  return {
    columns,
    rows,
    delimiter,
    gapLineNumber: findGapLineNumber(bodyRows, totalRows),
    assumptions: mayStartWithHeader ? { ...assumptions, isFirstRowHeader: false } : assumptions,
    notes: [
      ...describeSkippedRows(allRows.slice(0, Math.max(0, startIndex - 1)), "title"),
      ...describeSkippedRows(header === undefined ? [] : [header], "column names"),
      ...describeTotalRows([...totalRows]),
    ],
  };
}
