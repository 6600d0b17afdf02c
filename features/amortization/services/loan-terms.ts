import BigNumber from "bignumber.js";

import { calculatePayment } from "@/shared/math/annuity";
import { calculatePeriodicRate } from "@/shared/math/compounding";
import { toDecimal } from "@/shared/math/rounding";

import type { ScheduleInputs } from "./schedule-types";

/** Both terms are integers. */
export interface Fraction {
  readonly numerator: BigNumber;
  readonly denominator: BigNumber;
}

export function getPeriodicRate(inputs: ScheduleInputs): number {
  const { annualRatePercent, paymentsPerYear, compounding } = inputs;
  return calculatePeriodicRate(annualRatePercent, paymentsPerYear, compounding);
}

/**
 * Returns the periodic rate of the decimals as written: 6.1% monthly is 61 / 12,000. When
 * compounding differs from the payments, the rate is taken to 15 significant digits.
 */
export function getPeriodicRateFraction(inputs: ScheduleInputs): Fraction {
  const { annualRatePercent, paymentsPerYear, compounding = paymentsPerYear } = inputs;
  const [numerator, denominator] =
    compounding === paymentsPerYear
      ? [toDecimal(annualRatePercent), toDecimal(paymentsPerYear).times(100)]
      : [toDecimal(getPeriodicRate(inputs)), new BigNumber(1)];
  const shift = Math.max(numerator.decimalPlaces() ?? 0, denominator.decimalPlaces() ?? 0);
  return { numerator: numerator.shiftedBy(shift), denominator: denominator.shiftedBy(shift) };
}

/** Returns the unrounded payment that leaves the balloon at the end of the term. */
export function calculateLevelPayment(inputs: ScheduleInputs): number {
  return calculatePayment({
    periodicRate: getPeriodicRate(inputs),
    periodCount: inputs.periodCount,
    presentValue: -inputs.loanAmount,
    futureValue: inputs.balloon ?? 0,
    paymentTiming: inputs.paymentTiming,
  });
}
