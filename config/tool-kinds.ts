/** The calculations that History records. History stores these names. */
export const TOOL_KINDS = [
  "keypad",
  "tvm",
  "amort",
  "cashflow",
  "percent",
  "rate",
  "stats1",
  "stats2",
  "scale",
] as const;
export type ToolKind = (typeof TOOL_KINDS)[number];
