import type { ToolKind } from "@/config/tool-kinds";

/** The tool validates `initialInputs` with its own schema, so a caller needs only the route. */
export type ToolParams = { readonly initialInputs?: unknown } | undefined;

export type RouteParams = {
  Calculator: ToolParams;
  FinanceHub: undefined;
  Tvm: ToolParams;
  Amortization: ToolParams;
  AmortizationSchedule: undefined;
  CashFlow: ToolParams;
  Percent: ToolParams;
  RateConversion: ToolParams;
  Statistics: ToolParams;
  StatisticsImport: { readonly text: string } | undefined;
  StatisticsResults: undefined;
  StatisticsPlot: undefined;
  Scales: ToolParams;
  MoreHub: undefined;
  History: undefined;
  Memory: undefined;
  Settings: undefined;
  FormulaLibrary: { readonly tool: ToolKind } | undefined;
  Manual: undefined;
  ManualPage: { readonly tool: ToolKind };
  About: undefined;
  OpenSourceNotices: undefined;
  ReportPreview: undefined;
};

export type RouteName = keyof RouteParams;

export const TAB_ROOT_ROUTES = {
  CalculatorTab: "Calculator",
  FinanceTab: "FinanceHub",
  StatsTab: "Statistics",
  ScalesTab: "Scales",
  MoreTab: "MoreHub",
} as const satisfies Record<string, RouteName>;

export type TabName = keyof typeof TAB_ROOT_ROUTES;

/** The tools and hubs, each with the tab that it belongs to. The app reopens on one of these. */
export const MAIN_ROUTE_TABS = {
  Calculator: "CalculatorTab",
  FinanceHub: "FinanceTab",
  Tvm: "FinanceTab",
  Amortization: "FinanceTab",
  CashFlow: "FinanceTab",
  Percent: "FinanceTab",
  RateConversion: "FinanceTab",
  Statistics: "StatsTab",
  Scales: "ScalesTab",
  MoreHub: "MoreTab",
} as const satisfies Partial<Record<RouteName, TabName>>;

export type MainRouteName = keyof typeof MAIN_ROUTE_TABS;

export const MAIN_ROUTE_NAMES = Object.keys(MAIN_ROUTE_TABS) as MainRouteName[];

export function isMainRoute(routeName: string): routeName is MainRouteName {
  return MAIN_ROUTE_NAMES.some((name) => name === routeName);
}
