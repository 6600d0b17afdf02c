import BigNumber from "bignumber.js";

import { roundHalfAwayFromZero } from "@/shared/math/rounding";

import { calculateLevelPayment, type Fraction, getPeriodicRateFraction } from "./loan-terms";
import type { Ledger, ScheduleInputs } from "./schedule-types";

const CENTS_PER_AMOUNT = 100;

/** Division rounds to an integer, ties away from zero. Short powers, the only ties, are exact. */
const CentsNumber = BigNumber.clone({
  DECIMAL_PLACES: 0,
  ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
  POW_PRECISION: 60,
});

function toCents(amount: number): number {
  return Math.round(roundHalfAwayFromZero(amount, 2) * CENTS_PER_AMOUNT);
}

function divideRoundingHalfAwayFromZero(dividend: bigint, positiveDivisor: bigint): bigint {
  const half = dividend < 0n ? -positiveDivisor : positiveDivisor;
  return (2n * dividend + half) / (2n * positiveDivisor);
}

/**
 * Returns the level payment in cents. For a whole term it evaluates the annuity formula with one
 * decimal division, because a double can fall on the wrong side of half a cent.
 */
function calculateLevelPaymentCents(inputs: ScheduleInputs, rate: Fraction): number {
  const { loanAmount, balloon = 0, periodCount, paymentTiming } = inputs;
  if (!Number.isInteger(periodCount)) return toCents(calculateLevelPayment(inputs));

  // (1 + i)^N is growthNumerator / growthDenominator.
  const denominator = new CentsNumber(rate.denominator);
  const periodGrowthNumerator = denominator.plus(rate.numerator);
  const growthNumerator = periodGrowthNumerator.pow(periodCount);
  const growthDenominator = denominator.pow(periodCount);
  if (growthNumerator.eq(growthDenominator)) {
    return new CentsNumber(toCents(loanAmount) - toCents(balloon)).div(periodCount).toNumber();
  }

  const divisor = growthNumerator
    .minus(growthDenominator)
    .times(paymentTiming === "begin" ? periodGrowthNumerator : denominator);
  return growthNumerator
    .times(toCents(loanAmount))
    .minus(growthDenominator.times(toCents(balloon)))
    .times(rate.numerator)
    .div(divisor)
    .toNumber();
}

/** Keeps whole cents, and rounds each period's interest from its exact value. */
export function createCentsLedger(inputs: ScheduleInputs): Ledger {
  const rate = getPeriodicRateFraction(inputs);
  const rateNumerator = BigInt(rate.numerator.toFixed());
  const rateDenominator = BigInt(rate.denominator.toFixed());
  let remainingCents = toCents(inputs.loanAmount);

  return {
    unitsPerAmount: CENTS_PER_AMOUNT,
    toUnits: toCents,
    payment:
      inputs.payment === null ? calculateLevelPaymentCents(inputs, rate) : toCents(inputs.payment),
    calculateInterest: (balance) =>
      Number(divideRoundingHalfAwayFromZero(BigInt(balance) * rateNumerator, rateDenominator)),
    applyPayment: (_period, principal) => {
      remainingCents -= principal;
      return remainingCents;
    },
  };
}
