import { calculateGrowthFactor } from "@/shared/math/annuity";
import type { FlowRun } from "@/shared/math/log-value-ratio";

import { calculateRunningTotals } from "./calculate-npv";
import { type CashFlows, toFlowRuns } from "./cash-flows";
import { type Measure, toMeasure } from "./measure";

/** Returns the period, interpolated linearly, in which the inflows of `run` cover `deficit`. */
function findRecoveryPeriod(run: FlowRun, deficit: number, rate: number): number {
  const lastPeriod = run.firstPeriod + run.count - 1;
  let remainingDeficit = deficit;
  for (let period = run.firstPeriod; period <= lastPeriod; period++) {
    const inflow = run.amount * calculateGrowthFactor(rate, -period);
    if (inflow >= remainingDeficit) return period - 1 + remainingDeficit / inflow;
    remainingDeficit -= inflow;
  }
  return lastPeriod;
}

/**
 * Returns the number of periods after which the running total, discounted at `discountRatePercent`,
 * never again falls below zero. A rate of 0 gives the simple payback period.
 */
export function calculatePayback(flows: CashFlows, discountRatePercent: number): Measure {
  const rate = discountRatePercent / 100;
  const runs = toFlowRuns(flows);
  const totals = calculateRunningTotals(runs, rate);
  const finalTotal = totals[totals.length - 1];
  if (!Number.isFinite(finalTotal)) return toMeasure(finalTotal);
  if (finalTotal < 0) return { reason: "The money is never fully recovered" };

  const lastDeficitIndex = totals.map((total) => total < 0).lastIndexOf(true);
  if (lastDeficitIndex === -1) return { reason: "The running total is never below zero" };
  return { value: findRecoveryPeriod(runs[lastDeficitIndex + 1], -totals[lastDeficitIndex], rate) };
}
