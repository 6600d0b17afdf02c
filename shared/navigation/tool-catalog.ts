import type { ToolKind } from "@/config/tool-kinds";
import type { MainRouteName } from "@/core/navigation/routes";
import type { IconName } from "@/shared/components/icon";

interface ToolDescription {
  readonly title: string;
  readonly icon: IconName;
  readonly route: MainRouteName;
}

export const TOOL_CATALOG: Readonly<Record<ToolKind, ToolDescription>> = {
  keypad: { title: "Calculator", icon: "calculator-variant-outline", route: "Calculator" },
  tvm: { title: "Time value of money", icon: "clock-outline", route: "Tvm" },
  amort: { title: "Amortization", icon: "table", route: "Amortization" },
  cashflow: { title: "Cash flow", icon: "chart-waterfall", route: "CashFlow" },
  percent: { title: "Percent tools", icon: "percent-outline", route: "Percent" },
  rate: { title: "Rate conversion", icon: "swap-horizontal", route: "RateConversion" },
  stats1: { title: "One-variable statistics", icon: "chart-histogram", route: "Statistics" },
  stats2: { title: "Two-variable statistics", icon: "chart-scatter-plot", route: "Statistics" },
  scale: { title: "Scales", icon: "ruler-square", route: "Scales" },
};
