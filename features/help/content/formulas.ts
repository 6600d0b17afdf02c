import type { ToolKind } from "@/config/tool-kinds";

import { CASH_FLOW_FORMULAS } from "./cash-flow-formulas";
import type { Formula } from "./formula";
import { AMORTIZATION_FORMULAS, TVM_FORMULAS } from "./loan-formulas";
import { KEYPAD_FORMULAS, PERCENT_FORMULAS, RATE_FORMULAS } from "./percent-formulas";
import { SCALE_FORMULAS } from "./scale-formulas";
import { REGRESSION_FORMULAS, SUMMARY_FORMULAS } from "./statistics-formulas";

export const FORMULAS: Readonly<Record<ToolKind, readonly Formula[]>> = {
  keypad: KEYPAD_FORMULAS,
  tvm: TVM_FORMULAS,
  amort: AMORTIZATION_FORMULAS,
  cashflow: CASH_FLOW_FORMULAS,
  percent: PERCENT_FORMULAS,
  rate: RATE_FORMULAS,
  stats1: SUMMARY_FORMULAS,
  stats2: REGRESSION_FORMULAS,
  scale: SCALE_FORMULAS,
};
