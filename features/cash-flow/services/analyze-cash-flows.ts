import { countSignChanges } from "@/shared/math/internal-rates";

import { calculateMirr } from "./calculate-mirr";
import { calculateNetFutureValue, calculateNpv } from "./calculate-npv";
import { calculatePayback } from "./calculate-payback";
import { type CashFlows, toFlowRuns } from "./cash-flows";
import { findIrrPercents } from "./find-irr-percents";
import { type Measure, toMeasure } from "./measure";

/** Rates are per period. A `null` reinvestment rate is the discount rate. */
export interface CashFlowInputs extends CashFlows {
  readonly discountRatePercent: number | null;
  readonly reinvestmentRatePercent: number | null;
}

interface DiscountedMeasures {
  readonly npv: Measure;
  readonly netFutureValue: Measure;
  readonly mirrPercent: Measure;
  readonly discountedPayback: Measure;
  readonly profitabilityIndex: Measure;
}

export interface CashFlowAnalysis extends DiscountedMeasures {
  readonly total: number;
  readonly payback: Measure;
  /** Every IRR: the positive ones ascending, then the others from the closest to zero. */
  readonly irrPercents: readonly number[];
  /** Why no IRR exists, for users; `null` when one does. */
  readonly missingIrrReason: string | null;
}

const NO_DISCOUNT_RATE: Measure = { reason: "Needs a discount rate" };

/** Returns the present value of the later flows per unit of the initial investment. */
function calculateProfitabilityIndex(flows: CashFlows, discountRatePercent: number): Measure {
  if (flows.initialFlow >= 0) return { reason: "Needs a negative CF0 as the investment" };
  const laterValue = calculateNpv({ initialFlow: 0, rows: flows.rows }, discountRatePercent);
  return toMeasure(laterValue / -flows.initialFlow);
}

function calculateDiscountedMeasures(inputs: CashFlowInputs): DiscountedMeasures {
  const { discountRatePercent: ratePercent, reinvestmentRatePercent } = inputs;
  if (ratePercent === null) {
    return {
      npv: NO_DISCOUNT_RATE,
      netFutureValue: NO_DISCOUNT_RATE,
      mirrPercent: NO_DISCOUNT_RATE,
      discountedPayback: NO_DISCOUNT_RATE,
      profitabilityIndex: NO_DISCOUNT_RATE,
    };
  }
  return {
    npv: toMeasure(calculateNpv(inputs, ratePercent)),
    netFutureValue: toMeasure(calculateNetFutureValue(inputs, ratePercent)),
    mirrPercent: calculateMirr(inputs, ratePercent, reinvestmentRatePercent ?? ratePercent),
    discountedPayback: calculatePayback(inputs, ratePercent),
    profitabilityIndex: calculateProfitabilityIndex(inputs, ratePercent),
  };
}

function orderForDisplay(ascendingPercents: readonly number[]): number[] {
  return [
    ...ascendingPercents.filter((percent) => percent > 0),
    ...ascendingPercents.filter((percent) => percent <= 0).reverse(),
  ];
}

function explainMissingIrr(flows: CashFlows, total: number): string {
  if (countSignChanges(toFlowRuns(flows)) === 0) {
    return "The flows never change sign. An IRR needs both money paid (negative) and money received (positive).";
  }
  return `The flows change sign, but NPV stays ${total < 0 ? "below" : "above"} zero at every rate.`;
}

/** Computes every measure. One that does not exist carries its reason, and leaves the others intact. */
export function analyzeCashFlows(inputs: CashFlowInputs): CashFlowAnalysis {
  const total = calculateNpv(inputs, 0);
  const irrPercents = orderForDisplay(findIrrPercents(inputs));
  return {
    ...calculateDiscountedMeasures(inputs),
    total,
    payback: calculatePayback(inputs, 0),
    irrPercents,
    missingIrrReason: irrPercents.length === 0 ? explainMissingIrr(inputs, total) : null,
  };
}
