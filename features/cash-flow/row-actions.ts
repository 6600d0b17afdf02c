import { reorderItems } from "react-native-reorderable-list";

import { MAX_CASH_FLOW_ROWS } from "@/config/limits";
import { showErrorToast, showUndoToast } from "@/core/feedback/toast";
import { closeNumberPad, focusField } from "@/shared/forms/number-pad-store";

import { editFields, getDraft } from "./draft-store";
import { BLANK_ROW, type DraftRow, insertRows } from "./services/cash-flow-draft";

type RowValues = Omit<DraftRow, "id">;

export function getRowFieldId(rowId: number, name: keyof RowValues): string {
  return `cash-flow.${rowId}.${name}`;
}

function getRows(): readonly DraftRow[] {
  return getDraft().fields.rows;
}

export function editRow(rowId: number, changes: Partial<RowValues>): void {
  editFields({ rows: getRows().map((row) => (row.id === rowId ? { ...row, ...changes } : row)) });
}

/** Returns whether the list had room for the row. */
function insertRow(index: number, values: RowValues): boolean {
  if (getRows().length >= MAX_CASH_FLOW_ROWS) {
    showErrorToast(
      `A list holds at most ${MAX_CASH_FLOW_ROWS} rows. Use counts for equal amounts.`,
    );
    return false;
  }
  editFields({ rows: insertRows(getRows(), index, [values]) });
  return true;
}

/** Appends a blank row and focuses its amount. */
export function addRow(): void {
  const index = getRows().length;
  if (insertRow(index, BLANK_ROW)) focusField(getRowFieldId(getRows()[index].id, "amount"));
}

/** The Next key: focuses the row at `index`. Past the end it adds one, unless the last is blank. */
export function advanceToRow(index: number): void {
  const rows = getRows();
  if (index < rows.length) focusField(getRowFieldId(rows[index].id, "amount"));
  else if (rows.at(-1)?.amount === "") closeNumberPad();
  else addRow();
}

export function moveRow(fromIndex: number, toIndex: number): void {
  closeNumberPad();
  editFields({ rows: reorderItems([...getRows()], fromIndex, toIndex) });
}

function deleteRow(index: number): void {
  closeNumberPad();
  const deletedRow = getRows()[index];
  editFields({ rows: getRows().filter((row) => row !== deletedRow) });
  showUndoToast(`CF${index + 1} deleted`, () => insertRow(index, deletedRow));
}

interface RowAction {
  readonly name: "moveUp" | "moveDown" | "insertAbove" | "delete";
  readonly label: string;
  readonly run: () => void;
}

/** Returns what can be done with a row, for its options sheet and its accessibility actions. */
export function listRowActions(index: number, isLast: boolean): RowAction[] {
  const actions: (RowAction | false)[] = [
    index > 0 && { name: "moveUp", label: "Move up", run: () => moveRow(index, index - 1) },
    !isLast && { name: "moveDown", label: "Move down", run: () => moveRow(index, index + 1) },
    { name: "insertAbove", label: "Insert a row above", run: () => insertRow(index, BLANK_ROW) },
    { name: "delete", label: "Delete row", run: () => deleteRow(index) },
  ];
  return actions.filter((action) => action !== false);
}
