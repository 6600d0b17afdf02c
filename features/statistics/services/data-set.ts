import type { ColumnKey, DataPoint, DataRow, DataSetKind } from "./data-point";

/** Rows keep the values of hidden columns, so that showing a column again restores them. */
export interface DataSet {
  readonly kind: DataSetKind;
  readonly hasFrequencies: boolean;
  readonly rows: readonly DataRow[];
}

export type DataSetShape = Pick<DataSet, "kind" | "hasFrequencies">;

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

export function countRows({ kind, rows }: DataSet): { complete: number; incomplete: number } {
  let complete = 0;
  let incomplete = 0;
  for (let index = 0; index < rows.length; index += 1) {
    if (isCompleteRow(rows[index], kind)) complete += 1;
    else if (!isBlankRow(rows[index])) incomplete += 1;
  }
  return { complete, incomplete };
}

/** Returns the complete rows with the values of the visible columns. A frequency of 0 omits a row. */
export function selectPoints({ kind, hasFrequencies, rows }: DataSet): DataPoint[] {
  return rows
    .filter(
      (row): row is DataPoint => isCompleteRow(row, kind) && !(hasFrequencies && row.freq === 0),
    )
    .map(({ x, y, freq }) => ({
      x,
      y: kind === "two" ? y : undefined,
      freq: hasFrequencies ? freq : undefined,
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

/** Sets one cell. `rowIndex` may be the row count, which appends a row. Drops trailing blank rows. */
export function setCellValue(
  rows: readonly DataRow[],
  rowIndex: number,
  column: ColumnKey,
  value: number | undefined,
): readonly DataRow[] {
  if (rows[rowIndex]?.[column] === value) return rows;
  const nextRows = rows.slice();
  while (nextRows.length < rowIndex) nextRows.push({});
  nextRows[rowIndex] = { ...rows[rowIndex], [column]: value };
  while (nextRows.length > 0 && isBlankRow(nextRows[nextRows.length - 1])) nextRows.pop();
  return nextRows;
}
