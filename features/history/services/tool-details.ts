import type { ToolKind } from "@/config/tool-kinds";

export const HISTORY_FILTERS = ["All", "Calculator", "Finance", "Stats", "Scales"] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

interface ToolDetails {
  readonly label: string;
  readonly tab: Exclude<HistoryFilter, "All">;
  /** Other words that find the tool in a search. */
  readonly keywords: string;
}

export const TOOL_DETAILS: Readonly<Record<ToolKind, ToolDetails>> = {
  keypad: { label: "Calculator", tab: "Calculator", keywords: "keypad" },
  tvm: { label: "Time value of money", tab: "Finance", keywords: "TVM" },
  amort: { label: "Amortization", tab: "Finance", keywords: "schedule" },
  cashflow: { label: "Cash flow", tab: "Finance", keywords: "cashflow" },
  percent: { label: "Percent tools", tab: "Finance", keywords: "" },
  rate: { label: "Rate conversion", tab: "Finance", keywords: "" },
  stats1: { label: "Statistics", tab: "Stats", keywords: "stats" },
  stats2: { label: "Regression", tab: "Stats", keywords: "stats statistics" },
  scale: { label: "Scales", tab: "Scales", keywords: "" },
};
