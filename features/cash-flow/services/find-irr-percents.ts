import { findInternalLogRates } from "@/shared/math/internal-rates";

import { type CashFlows, toFlowRuns } from "./cash-flows";

/** Returns every rate per period above −100% at which the NPV is zero, in percent, ascending. */
export function findIrrPercents(flows: CashFlows): number[] {
  return findInternalLogRates(toFlowRuns(flows)).map((logRate) => 100 * Math.expm1(logRate));
}
