import type { FieldValue } from "@/shared/forms/field-value";

import type { CashFlowInputs } from "./analyze-cash-flows";

export interface DraftRow {
  /** Unique in its draft, and constant while the row is edited or moved. */
  readonly id: number;
  readonly amount: FieldValue;
  /** Blank counts as 1. */
  readonly count: FieldValue;
}

/** The editor's fields as they are typed. */
export interface CashFlowFields {
  readonly discountRatePercent: FieldValue;
  readonly reinvestmentRatePercent: FieldValue;
  readonly initialFlow: FieldValue;
  readonly rows: readonly DraftRow[];
}

export const BLANK_ROW = { amount: "", count: 1 } as const;

export const BLANK_FIELDS: CashFlowFields = {
  discountRatePercent: "",
  reinvestmentRatePercent: "",
  initialFlow: "",
  rows: [{ id: 1, ...BLANK_ROW }],
};

export function toFields(inputs: CashFlowInputs): CashFlowFields {
  return {
    discountRatePercent: inputs.discountRatePercent ?? "",
    reinvestmentRatePercent: inputs.reinvestmentRatePercent ?? "",
    initialFlow: inputs.initialFlow,
    rows: insertRows([], 0, inputs.rows),
  };
}

export function hasAmounts({ initialFlow, rows }: CashFlowFields): boolean {
  return initialFlow !== "" || rows.some((row) => row.amount !== "");
}

/** Returns `rows` with `newRows` at `index`, each under an unused id. */
export function insertRows(
  rows: readonly DraftRow[],
  index: number,
  newRows: readonly Omit<DraftRow, "id">[],
): DraftRow[] {
  const maxId = Math.max(0, ...rows.map((row) => row.id));
  const insertedRows = newRows.map(({ amount, count }, offset) => ({
    id: maxId + offset + 1,
    amount,
    count,
  }));
  return [...rows.slice(0, index), ...insertedRows, ...rows.slice(index)];
}

/** Drops the rows at the end that have no amount. A blank row between amounts stays. */
export function trimBlankRows(rows: readonly DraftRow[]): readonly DraftRow[] {
  return rows.slice(0, rows.map((row) => row.amount !== "").lastIndexOf(true) + 1);
}

/** A count that is blank, invalid or still being typed covers one period. */
function countRowPeriods(row: DraftRow): number {
  const count = Number(row.count);
  return Number.isInteger(count) && count >= 1 ? count : 1;
}

/** Returns "Period 4" or "Periods 1–3". */
function formatPeriodRange(firstPeriod: number, count: number): string {
  return count === 1
    ? `Period ${firstPeriod}`
    : `Periods ${firstPeriod}–${firstPeriod + count - 1}`;
}

export function describeRowPeriods(rows: readonly DraftRow[], rowId: number): string {
  let firstPeriod = 1;
  for (const row of rows) {
    const count = countRowPeriods(row);
    if (row.id === rowId) return formatPeriodRange(firstPeriod, count);
    firstPeriod += count;
  }
  return "";
}
