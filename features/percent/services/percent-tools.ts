import type { SolverField } from "@/shared/forms/solver/solve-draft";

import type { PercentFieldName } from "./percent-problem";
import type { PercentTool } from "./solve-percent";

interface PercentToolDefinition {
  readonly title: string;
  /** Fits a quarter of a small phone's width. */
  readonly tabLabel: string;
  /** In display order. */
  readonly fields: readonly SolverField<PercentFieldName>[];
  readonly explanation: string;
  readonly example: {
    readonly label: string;
    readonly values: Readonly<Record<PercentFieldName, number | null>>;
  };
}

export const PERCENT_TOOL_DEFINITIONS: Readonly<Record<PercentTool, PercentToolDefinition>> = {
  margin: {
    title: "Margin",
    tabLabel: "Margin",
    fields: [
      { name: "base", label: "Cost", style: "amount" },
      { name: "amount", label: "Price", style: "amount" },
      { name: "percent", label: "Margin", style: "percent" },
    ],
    explanation:
      "Margin is the profit as a share of the price. Buy at 60 and sell at 100, and the margin is 40%.",
    example: { label: "Try cost 60, price 100", values: { base: 60, amount: 100, percent: null } },
  },
  markup: {
    title: "Markup",
    tabLabel: "Markup",
    fields: [
      { name: "base", label: "Cost", style: "amount" },
      { name: "percent", label: "Markup", style: "percent" },
      { name: "amount", label: "Price", style: "amount" },
    ],
    explanation:
      "Markup is the profit as a share of the cost. Buy at 80 and sell at 100, and the markup is 25%.",
    example: { label: "Try 25% on a cost of 80", values: { base: 80, amount: null, percent: 25 } },
  },
  change: {
    title: "Percent change",
    tabLabel: "Change",
    fields: [
      { name: "base", label: "Old value", style: "amount" },
      { name: "amount", label: "New value", style: "amount" },
      { name: "percent", label: "Change", style: "percent" },
    ],
    explanation:
      "Change is the difference as a share of the old value’s size, so a rise is always positive: −50 to −25 is +50%.",
    example: { label: "Try 80 to 92", values: { base: 80, amount: 92, percent: null } },
  },
  total: {
    title: "Percent of total",
    tabLabel: "Of total",
    fields: [
      { name: "amount", label: "Part", style: "amount" },
      { name: "base", label: "Total", style: "amount" },
      { name: "percent", label: "Percent", style: "percent" },
    ],
    explanation:
      "The percent is the part as a share of the total. A part of 30 in a total of 200 is 15%.",
    example: { label: "Try 30 of 200", values: { base: 200, amount: 30, percent: null } },
  },
};
