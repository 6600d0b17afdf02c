import {
  calculateFutureAnnuityFactor,
  calculateGrowthFactor,
  calculatePresentAnnuityFactor,
} from "@/shared/math/annuity";
import type { FlowRun } from "@/shared/math/log-value-ratio";

import { type CashFlows, countPeriods, toFlowRuns } from "./cash-flows";

/** A sum within this fraction of its terms' total magnitude is round-off, and counts as zero. */
const RESIDUE_TOLERANCE = 4 * Number.EPSILON;

/**
 * Returns the value of `run` at `period`, in closed form. The annuity factor is taken at the end of
 * the run where it is smaller, so it overflows only if the result does.
 */
function calculateRunValue(run: FlowRun, rate: number, period: number): number {
  const { amount, firstPeriod, count } = run;
  if (amount === 0) return 0;
  if (count === 1) return amount * calculateGrowthFactor(rate, period - firstPeriod);

  const periodBeforeRun = firstPeriod - 1;
  return rate > 0
    ? amount *
        calculatePresentAnnuityFactor(rate, count) *
        calculateGrowthFactor(rate, period - periodBeforeRun)
    : amount *
        calculateFutureAnnuityFactor(rate, count) *
        calculateGrowthFactor(rate, period - (periodBeforeRun + count));
}

/** Returns the running total after each of `runs`, valued at `period`. `rate` is a fraction. */
export function calculateRunningTotals(
  runs: readonly FlowRun[],
  rate: number,
  period = 0,
): number[] {
  let total = 0;
  let magnitude = 0;
  return runs.map((run) => {
    const runValue = calculateRunValue(run, rate, period);
    total += runValue;
    magnitude += Math.abs(runValue);
    return Math.abs(total) < RESIDUE_TOLERANCE * magnitude ? 0 : total;
  });
}

function calculateNetValue(flows: CashFlows, ratePercent: number, period: number): number {
  return calculateRunningTotals(toFlowRuns(flows), ratePercent / 100, period)[flows.rows.length];
}

/**
 * Returns the net present value Σ CFt / (1 + r)^t, for a rate per period above −100%. The result is
 * not finite when it overflows.
 */
export function calculateNpv(flows: CashFlows, discountRatePercent: number): number {
  return calculateNetValue(flows, discountRatePercent, 0);
}

/** Returns the net value at the last period: NPV × (1 + r)^N. */
export function calculateNetFutureValue(flows: CashFlows, discountRatePercent: number): number {
  return calculateNetValue(flows, discountRatePercent, countPeriods(flows));
}
