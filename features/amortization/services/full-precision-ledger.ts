import { calculateGrowthFactor, createAnnuityFunction } from "@/shared/math/annuity";
import { toDecimal } from "@/shared/math/rounding";

import { calculateLevelPayment, getPeriodicRate, getPeriodicRateFraction } from "./loan-terms";
import type { Ledger, ScheduleInputs } from "./schedule-types";

/** A balance below this fraction of the payment is round-off, and the loan is repaid. */
const RESIDUE_RATIO = 1e-11;

/** Returns the balance after the payment of `period`, had there been no extra payments. */
type BalanceFunction = (period: number) => number;

/** Under the level payment, the balance is the present value of what remains to be paid. */
function createLevelBalanceFunction(inputs: ScheduleInputs, payment: number): BalanceFunction {
  const { periodCount, balloon = 0, paymentTiming } = inputs;
  const rate = getPeriodicRate(inputs);
  const balloonPeriod = paymentTiming === "begin" ? periodCount + 1 : periodCount;
  const getAnnuityFactor = createAnnuityFunction(rate);
  const getPaymentsValue: BalanceFunction = (period) =>
    -payment * getAnnuityFactor(period - periodCount);
  if (balloon === 0) return getPaymentsValue;
  return (period) =>
    getPaymentsValue(period) + balloon * calculateGrowthFactor(rate, period - balloonPeriod);
}

/**
 * Under any payment, the principal grows by 1 + i a period. The first principal is the difference
 * of two close values, so it is taken in decimal arithmetic.
 */
function createGivenBalanceFunction(inputs: ScheduleInputs, payment: number): BalanceFunction {
  const rate = getPeriodicRate(inputs);
  const { numerator, denominator } = getPeriodicRateFraction(inputs);
  const advancePaymentCount = inputs.paymentTiming === "begin" ? 1 : 0;
  const financed = toDecimal(inputs.loanAmount).minus(toDecimal(payment * advancePaymentCount));
  const financedAmount = financed.toNumber();
  const firstPrincipal =
    toDecimal(payment).times(denominator).minus(financed.times(numerator)).toNumber() /
    denominator.toNumber();
  const getAnnuityFactor = createAnnuityFunction(rate);
  return (period) =>
    financedAmount - firstPrincipal * getAnnuityFactor(period - advancePaymentCount);
}

/**
 * Takes each balance from a closed form. Subtracting row by row multiplies the payment's round-off
 * by (1 + i)^N, which is 10^15 at 36% over 1,200 months.
 */
export function createFullPrecisionLedger(inputs: ScheduleInputs): Ledger {
  const rate = getPeriodicRate(inputs);
  const payment = inputs.payment ?? calculateLevelPayment(inputs);
  const getBalanceWithoutExtras =
    inputs.payment === null
      ? createLevelBalanceFunction(inputs, payment)
      : createGivenBalanceFunction(inputs, payment);
  let extrasWithInterest = 0;

  return {
    unitsPerAmount: 1,
    toUnits: (amount) => amount,
    payment,
    calculateInterest: (balance) => balance * rate,
    applyPayment: (period, _principal, extra) => {
      extrasWithInterest += extrasWithInterest * rate + extra;
      const balance = getBalanceWithoutExtras(period) - extrasWithInterest;
      return balance <= (payment + extra) * RESIDUE_RATIO ? 0 : balance;
    },
  };
}
