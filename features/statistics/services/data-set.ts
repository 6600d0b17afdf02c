import type { ColumnKey, DataPoint, DataRow, DataSetKind } from "./data-point";

/** Rows keep the values of hidden columns, so that showing a column again restores them. */
export interface DataSet {
  readonly kind: DataSetKind;
  readonly hasFrequencies: boolean;
  readonly rows: readonly DataRow[];
}

export type DataSetShape = Pick<DataSet, "kind" | "hasFrequencies">;

interface RowCounts {
  readonly complete: number;
  readonly incomplete: number;
  readonly total: number;
}

export function getColumnKeys({ kind, hasFrequencies }: DataSetShape): ColumnKey[] {
  const keys: ColumnKey[] = kind === "two" ? ["x", "y"] : ["x"];
  return hasFrequencies ? [...keys, "freq"] : keys;
}

export function isBlankRow({ x, y, freq }: DataRow): boolean {
  return x === undefined && y === undefined && freq === undefined;
}

function isCompleteRow(row: DataRow, kind: DataSetKind): row is DataPoint {
  return row.x !== undefined && (kind === "one" || row.y !== undefined);
}

/** Whether a row has some value, but lacks one that `kind` requires. */
export function isIncompleteRow(row: DataRow, kind: DataSetKind): boolean {
  return !isCompleteRow(row, kind) && !isBlankRow(row);
}

/** Counts the rows that are not blank. */
export function countRows({ kind, rows }: DataSet): RowCounts {
  let complete = 0;
  let incomplete = 0;
  for (let index = 0; index < rows.length; index += 1) {
    if (isCompleteRow(rows[index], kind)) complete += 1;
    else if (!isBlankRow(rows[index])) incomplete += 1;
  }
  return { complete, incomplete, total: complete + incomplete };
}

function isCountedRow(row: DataRow, { kind, hasFrequencies }: DataSetShape): row is DataPoint {
  return isCompleteRow(row, kind) && !(hasFrequencies && row.freq === 0);
}

export function hasPoints(dataSet: DataSet): boolean {
  return dataSet.rows.some((row) => isCountedRow(row, dataSet));
}

/** Returns the complete rows with the values of the visible columns. A frequency of 0 omits a row. */
export function selectPoints(dataSet: DataSet): DataPoint[] {
  const { kind, hasFrequencies, rows } = dataSet;
  return rows
    .filter((row) => isCountedRow(row, dataSet))
    .map((row) => ({
      x: row.x,
      y: kind === "two" ? row.y : undefined,
      freq: hasFrequencies ? row.freq : undefined,
    }));
}

export function createDataSet(kind: DataSetKind, rows: readonly DataRow[]): DataSet {
  return { kind, hasFrequencies: rows.some((row) => row.freq !== undefined), rows };
}

export function isSameDataSet(a: DataSet, b: DataSet): boolean {
  return (
    a.kind === b.kind &&
    a.hasFrequencies === b.hasFrequencies &&
    a.rows.length === b.rows.length &&
    a.rows.every(({ x, y, freq }, index) => {
      const other = b.rows[index];
      return x === other.x && y === other.y && freq === other.freq;
    })
  );
}

/** Sets one cell. `rowIndex` may be the row count, which appends a row. Clearing the last row removes it. */
export function setCellValue(
  rows: readonly DataRow[],
  rowIndex: number,
  column: ColumnKey,
  value: number | undefined,
): readonly DataRow[] {
  if (rows[rowIndex]?.[column] === value) return rows;
  const nextRows = rows.slice();
  nextRows[rowIndex] = { ...rows[rowIndex], [column]: value };
  if (rowIndex === rows.length - 1 && isBlankRow(nextRows[rowIndex])) nextRows.pop();
  return nextRows;
}
