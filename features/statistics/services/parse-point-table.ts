import { MAX_DATA_POINTS } from "@/config/limits";
import type { Separator } from "@/config/settings-types";
import { describeCell, readNumberColumn } from "@/shared/tables/read-number-column";
import { readTable } from "@/shared/tables/read-table";
import {
  listValueColumns,
  ROW_NUMBER_HEADER,
  type Table,
  type TableChoices,
  type TableColumn,
} from "@/shared/tables/table";
import { catchTableError, TableError, type TableFailure } from "@/shared/tables/table-error";

import { type ColumnKey, type DataRow, getValueError } from "./data-point";
import type { DataSet } from "./data-set";

/** The index of the table column that each value is read from. */
export interface ColumnMapping {
  readonly x: number;
  readonly y?: number;
  readonly freq?: number;
}

export interface PointTableChoices extends TableChoices {
  readonly mapping?: ColumnMapping;
}

export interface TableLayout {
  /** The columns that hold numbers. */
  readonly columns: readonly TableColumn[];
  readonly mapping: ColumnMapping;
  readonly assumptions: TableChoices;
}

export interface PointTable {
  readonly points: readonly DataRow[];
  readonly layout: TableLayout;
  /** Sentences for the user about the lines and columns that were not read. */
  readonly notes: readonly string[];
}

/** `layout` is present when only a cell failed, so that other columns can be chosen. */
export type PointTableResult = PointTable | (TableFailure & { readonly layout?: TableLayout });

const FREQUENCY_NAME = /^freq(?:uency)?$/i;

function getDefaultMapping(columns: readonly TableColumn[]): ColumnMapping {
  const findByName = (name: RegExp): number | undefined =>
    columns.find((column) => name.test(column.name))?.index;
  const x = findByName(/^x$/i);
  const y = findByName(/^y$/i);
  const freq = findByName(FREQUENCY_NAME);
  if (x !== undefined && (y !== undefined || freq !== undefined)) return { x, y, freq };

  // Data frames are saved with row numbers in a first column that has no name.
  const hasRowNumbers =
    (columns.length > 1 && columns[0].name === ROW_NUMBER_HEADER) ||
    (columns.length > 2 &&
      columns.every((column, index) => (column.name === "") === (index === 0)));
  const numberColumns = columns.filter((column) => column.content === "numbers");
  const candidates = (numberColumns.length > 1 ? numberColumns : columns).slice(
    hasRowNumbers ? 1 : 0,
  );
  const [first, second] = candidates.filter((column) => column.index !== freq);
  // A frequency column with no other beside it holds the values.
  if (first === undefined) return { x: candidates[0].index };
  return { x: first.index, y: second?.index, freq };
}

function getLayout(table: Table, mapping: ColumnMapping | undefined): TableLayout {
  const columns = listValueColumns(table);
  if (columns.length === 0) {
    throw new TableError(`No column from line ${table.rows[0].lineNumber} on holds numbers.`);
  }
  return {
    columns,
    mapping: mapping ?? getDefaultMapping(columns),
    assumptions: table.assumptions,
  };
}

function describeSkippedColumns(table: Table): string[] {
  const positions = table.columns
    .filter(({ content, name }) => content === "text" || (content === "empty" && name !== ""))
    .map((column) => column.index + 1);
  if (positions.length === 0) return [];
  return [`Skipped column${positions.length > 1 ? "s" : ""} ${positions.join(", ")} (no numbers).`];
}

function readPoints(
  table: Table,
  layout: TableLayout,
  separator: Separator,
  choices: TableChoices,
): PointTable {
  let { assumptions } = layout;
  const readValues = (key: ColumnKey): readonly (number | undefined)[] => {
    const columnIndex = layout.mapping[key];
    if (columnIndex === undefined) return [];
    const column = readNumberColumn(table, columnIndex, separator, choices);
    assumptions = { ...assumptions, ...column.assumptions };
    column.values.forEach((value, rowIndex) => {
      const error = value === undefined ? null : getValueError(key, value);
      if (error === null) return;
      throw new TableError(`${describeCell(table, table.rows[rowIndex], columnIndex)}: ${error}`);
    });
    return column.values;
  };

  const xValues = readValues("x");
  const yValues = readValues("y");
  const frequencies = readValues("freq");
  return {
    points: xValues.map((x, index) => ({ x, y: yValues[index], freq: frequencies[index] })),
    layout: { ...layout, assumptions },
    notes: [...table.notes, ...describeSkippedColumns(table)],
  };
}

/**
 * Reads pasted text or a file into points. By default x and y are the columns with those names, or
 * else the first two columns of numbers. See `docs/import.md`.
 */
export function parsePointTable(
  text: string,
  separator: Separator,
  choices: PointTableChoices = {},
): PointTableResult {
  return catchTableError(() => {
    const table = readTable(text, { separator, maxRowCount: MAX_DATA_POINTS, choices });
    const layout = getLayout(table, choices.mapping);
    return { layout, ...catchTableError(() => readPoints(table, layout, separator, choices)) };
  });
}

export function toDataSet({ points, layout: { mapping } }: PointTable): DataSet {
  return {
    kind: mapping.y === undefined ? "one" : "two",
    hasFrequencies: mapping.freq !== undefined,
    rows: points,
  };
}

/**
 * Maps `key` to a column, of two or more. The value that had this column takes the previous column
 * of `key`, and x is never left without one.
 */
export function assignColumn(
  { columns, mapping }: TableLayout,
  key: ColumnKey,
  columnIndex: number | undefined,
): ColumnMapping {
  const reassign = (other: ColumnKey): number | undefined => {
    if (other === key) return columnIndex;
    const isDisplaced = columnIndex !== undefined && mapping[other] === columnIndex;
    return isDisplaced ? mapping[key] : mapping[other];
  };
  const x = reassign("x") ?? columns.find(({ index }) => index !== columnIndex)?.index ?? mapping.x;
  const [y, freq] = [reassign("y"), reassign("freq")].map((index) =>
    index === x ? undefined : index,
  );
  return { x, y, freq };
}
