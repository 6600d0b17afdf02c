import { MAX_CASH_FLOW_REPEAT_COUNT, MAX_CASH_FLOW_ROWS } from "@/config/limits";
import type { Separator } from "@/config/settings-types";
import { readAmountColumn } from "@/shared/tables/read-amount-column";

import { type CashFlowFields, insertRows, trimBlankRows } from "./cash-flow-draft";
import type { CashFlowRow } from "./cash-flows";

const MAX_PASTED_AMOUNTS = 1 + MAX_CASH_FLOW_ROWS * MAX_CASH_FLOW_REPEAT_COUNT;

/** `replace` takes the first amount as CF0; `append` adds every amount after the last row. */
export type PasteMode = "replace" | "append";

interface PastePreview {
  /** The editor's fields after the paste. */
  readonly fields: CashFlowFields;
  /** The pasted flows, each with the symbol that it will have, such as "CF1". */
  readonly rows: readonly (CashFlowRow & { readonly symbol: string })[];
  readonly amountCount: number;
  /** Sentences for the user about skipped lines. */
  readonly notes: readonly string[];
}

/** Groups equal neighbors into rows. A run longer than the largest count continues in a new row. */
function groupAmounts(amounts: readonly number[]): CashFlowRow[] {
  const rows: { amount: number; count: number }[] = [];
  for (const amount of amounts) {
    const lastRow = rows.at(-1);
    if (lastRow?.amount === amount && lastRow.count < MAX_CASH_FLOW_REPEAT_COUNT) lastRow.count++;
    else rows.push({ amount, count: 1 });
  }
  return rows;
}

/** Reads a column of amounts, and returns what pasting it into `fields` gives, or why it cannot. */
export function previewPaste(
  fields: CashFlowFields,
  text: string,
  { mode, separator }: { readonly mode: PasteMode; readonly separator: Separator },
): PastePreview | { readonly error: string } {
  if (text.trim() === "") return { error: "There is nothing to paste." };
  const column = readAmountColumn(text, separator, MAX_PASTED_AMOUNTS);
  if ("error" in column) return column;

  const { amounts, notes } = column;
  const initialFlow = mode === "replace" ? amounts[0] : null;
  const rows = groupAmounts(mode === "replace" ? amounts.slice(1) : amounts);
  const keptRows = mode === "replace" ? [] : trimBlankRows(fields.rows);
  const rowCount = keptRows.length + rows.length;
  if (rowCount > MAX_CASH_FLOW_ROWS) {
    return {
      error: `The list would have ${rowCount} rows, even with equal neighbors grouped. The limit is ${MAX_CASH_FLOW_ROWS}.`,
    };
  }

  return {
    fields: {
      ...fields,
      initialFlow: initialFlow ?? fields.initialFlow,
      rows: insertRows(keptRows, keptRows.length, rows),
    },
    rows: [
      ...(initialFlow === null ? [] : [{ symbol: "CF0", amount: initialFlow, count: 1 }]),
      ...rows.map((row, index) => ({ ...row, symbol: `CF${keptRows.length + index + 1}` })),
    ],
    amountCount: amounts.length,
    notes,
  };
}
