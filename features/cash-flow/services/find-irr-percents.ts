import { findInternalLogRates } from "@/shared/math/internal-rates";

import { calculateNpv } from "./calculate-npv";
import { type CashFlows, toFlowRuns } from "./cash-flows";

/** The root finder's round-off around a root of 0. */
const MAX_LOG_RATE_RESIDUE = 1e-12;

/** Returns every rate per period above −100% at which the NPV is zero, in percent, ascending. */
export function findIrrPercents(flows: CashFlows): number[] {
  return findInternalLogRates(toFlowRuns(flows)).map((logRate) => {
    const isZero = Math.abs(logRate) < MAX_LOG_RATE_RESIDUE && calculateNpv(flows, 0) === 0;
    return isZero ? 0 : 100 * Math.expm1(logRate);
  });
}
