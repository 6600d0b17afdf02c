import { extent, sum } from "d3-array";

import { MONO_GLYPH_WIDTH, TEXT_STYLES } from "@/config/design-tokens";
import type { NumberFormat } from "@/config/settings-types";
import { formatNumber } from "@/shared/format/format-number";

export const AMOUNT_KEYS = ["payment", "interest", "principal", "balance"] as const;
export type AmountKey = (typeof AMOUNT_KEYS)[number];

export const AMOUNT_LABELS: Readonly<Record<AmountKey, string>> = {
  payment: "Payment",
  interest: "Interest",
  principal: "Principal",
  balance: "Balance",
};

export interface AmountLayout {
  readonly fontSize: number;
  /** Each column is a stack of amounts, with its share of the width. */
  readonly columns: readonly { readonly keys: readonly AmountKey[]; readonly flex: number }[];
}

const MIN_FONT_SIZE = 10;
/** The length of the longest header, so that no column is narrower than its header. */
const MIN_COLUMN_CHARACTERS = 8;
const GAP_CHARACTERS = 1;

/** From one line a row to four. */
const ARRANGEMENTS: readonly (readonly (readonly AmountKey[])[])[] = [
  AMOUNT_KEYS.map((key) => [key]),
  [
    ["payment", "interest"],
    ["balance", "principal"],
  ],
  [AMOUNT_KEYS],
];

/** Returns the first arrangement in which the widest amounts fit `width` at a legible size. */
export function layOutAmounts(
  rows: readonly Readonly<Record<AmountKey, number>>[],
  options: { readonly width: number; readonly fontScale: number; readonly format: NumberFormat },
): AmountLayout {
  const { width, fontScale, format } = options;
  const lengths = AMOUNT_KEYS.map((key) =>
    Math.max(
      MIN_COLUMN_CHARACTERS,
      ...extent(rows, (row) => row[key]).map((value) => formatNumber(value ?? 0, format).length),
    ),
  );

  const layouts = ARRANGEMENTS.map((arrangement) => {
    const columns = arrangement.map((keys) => ({
      keys,
      flex: GAP_CHARACTERS + Math.max(...keys.map((key) => lengths[AMOUNT_KEYS.indexOf(key)])),
    }));
    const fittingSize = width / (sum(columns, (column) => column.flex) * MONO_GLYPH_WIDTH);
    return {
      columns,
      fontSize: Math.min(TEXT_STYLES.tableFigure.fontSize * fontScale, fittingSize),
    };
  });
  return (
    layouts.find((layout) => layout.fontSize >= MIN_FONT_SIZE * fontScale) ??
    layouts[layouts.length - 1]
  );
}
