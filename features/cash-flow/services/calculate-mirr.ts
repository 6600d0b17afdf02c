import { calculateLogPresentValue } from "@/shared/math/log-value-ratio";

import { type CashFlows, countPeriods, toFlowRuns } from "./cash-flows";
import { type Measure, toMeasure } from "./measure";

/** A log rate below this magnitude is the round-off of the logarithms, and counts as zero. */
const RESIDUE_LOG_RATE = 1e-14;

/**
 * Returns the modified IRR in percent: (FV of inflows / PV of outflows)^(1/N) − 1, with outflows
 * discounted at the discount rate and inflows compounded at the reinvestment rate. It works in
 * logarithms, so it exists even where the future value overflows.
 */
export function calculateMirr(
  flows: CashFlows,
  discountRatePercent: number,
  reinvestmentRatePercent: number,
): Measure {
  const runs = toFlowRuns(flows);
  const inflows = runs.filter((run) => run.amount > 0);
  const outflows = runs.filter((run) => run.amount < 0);
  if (inflows.length === 0 || outflows.length === 0) {
    return { reason: "Needs both money paid and money received" };
  }

  const reinvestmentLogRate = Math.log1p(reinvestmentRatePercent / 100);
  const logValueRatio =
    calculateLogPresentValue(inflows, reinvestmentLogRate) -
    calculateLogPresentValue(outflows, Math.log1p(discountRatePercent / 100));
  const logRate = reinvestmentLogRate + logValueRatio / countPeriods(flows);
  return toMeasure(Math.abs(logRate) < RESIDUE_LOG_RATE ? 0 : 100 * Math.expm1(logRate));
}
