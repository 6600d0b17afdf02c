import {
  calculateFutureAnnuityFactor,
  calculateGrowthFactor,
  calculatePayment,
  calculatePresentAnnuityFactor,
  calculateTimingFactor,
  type PaymentTiming,
} from "@/shared/math/annuity";
import {
  calculateAnnualRatePercent,
  calculatePeriodicRate,
  type Compounding,
} from "@/shared/math/compounding";
import { findInternalLogRates } from "@/shared/math/internal-rates";
import { addWithoutResidue } from "@/shared/math/rounding";

/** Cash out is negative. Exactly one of the first five fields is `null`: the unknown. */
export interface TvmInputs {
  readonly periodCount: number | null;
  readonly annualRatePercent: number | null;
  readonly presentValue: number | null;
  readonly payment: number | null;
  readonly futureValue: number | null;
  readonly paymentsPerYear: number;
  readonly paymentTiming: PaymentTiming;
  /** Defaults to `paymentsPerYear`. */
  readonly compounding?: Compounding;
}

interface TvmTerms {
  readonly periodCount: number;
  readonly periodicRate: number;
  readonly presentValue: number;
  readonly payment: number;
  readonly futureValue: number;
  readonly paymentTiming: PaymentTiming;
}

/** Returns the interest plus the payment of one period. It is exactly 0 for an interest-only loan. */
function calculateBalanceChange(balance: number, terms: TvmTerms): number {
  const { periodicRate, payment, paymentTiming } = terms;
  return addWithoutResidue(
    balance * periodicRate,
    payment * calculateTimingFactor(periodicRate, paymentTiming),
  );
}

function calculatePresentValue(terms: TvmTerms): number {
  const { periodicRate, periodCount, payment, futureValue, paymentTiming } = terms;
  return -(
    payment * calculatePresentAnnuityFactor(periodicRate, periodCount, paymentTiming) +
    futureValue * calculateGrowthFactor(periodicRate, -periodCount)
  );
}

/** The balance's changes grow by 1 + i a period, so their sum is an annuity of the first change. */
function calculateFutureValue(terms: TvmTerms): number {
  const { periodicRate, periodCount, presentValue } = terms;
  const firstChange = calculateBalanceChange(presentValue, terms);
  if (firstChange === 0) return -presentValue;
  return -(presentValue + firstChange * calculateFutureAnnuityFactor(periodicRate, periodCount));
}

/** (1 + i)^N is the ratio of the balance's change at the end of the term to that at the start. */
function calculatePeriodCount(terms: TvmTerms): number {
  const { periodicRate, presentValue, futureValue } = terms;
  const firstChange = calculateBalanceChange(presentValue, terms);
  const annuityFactor = -(presentValue + futureValue) / firstChange;
  if (periodicRate === 0) return annuityFactor;

  const growthFactor = calculateBalanceChange(-futureValue, terms) / firstChange;
  // `log1p` is the precise form near 1, and `log` near 0.
  const logGrowth =
    growthFactor > 0.5 ? Math.log1p(annuityFactor * periodicRate) : Math.log(growthFactor);
  return logGrowth / Math.log1p(periodicRate);
}

/** Returns the log rates of a flow at period 0, N − 1 payments, and a flow at period N ≥ 1. */
function findAnnuityLogRates(
  firstFlow: number,
  payment: number,
  lastFlow: number,
  periodCount: number,
): number[] {
  return findInternalLogRates([
    { amount: firstFlow, firstPeriod: 0, count: 1 },
    { amount: periodCount > 1 ? payment : 0, firstPeriod: 1, count: periodCount - 1 },
    { amount: lastFlow, firstPeriod: periodCount, count: 1 },
  ]);
}

function findLogRates(terms: TvmTerms): number[] {
  const { periodCount, presentValue, payment, futureValue, paymentTiming } = terms;
  const firstFlow = paymentTiming === "begin" ? presentValue + payment : presentValue;
  const lastFlow = paymentTiming === "end" ? futureValue + payment : futureValue;
  if (periodCount >= 1) return findAnnuityLogRates(firstFlow, payment, lastFlow, periodCount);

  // With the whole term as the unit of time, the equation for N < 1 is identical to that of 1 / N
  // periods with a payment of PV + FV.
  return findAnnuityLogRates(firstFlow, presentValue + futureValue, lastFlow, 1 / periodCount).map(
    (termLogRate) => termLogRate / periodCount,
  );
}

/** Returns the unknown's values, which are not finite where no solution exists. */
function findCandidates(inputs: TvmInputs): number[] {
  const { annualRatePercent, paymentsPerYear, compounding } = inputs;
  // The unknown is NaN, and its own solver never reads it.
  const terms: TvmTerms = {
    periodCount: inputs.periodCount ?? NaN,
    periodicRate: calculatePeriodicRate(annualRatePercent ?? NaN, paymentsPerYear, compounding),
    presentValue: inputs.presentValue ?? NaN,
    payment: inputs.payment ?? NaN,
    futureValue: inputs.futureValue ?? NaN,
    paymentTiming: inputs.paymentTiming,
  };
  if (terms.periodCount <= 0 || terms.periodicRate <= -1) return [];

  if (annualRatePercent === null) {
    return findLogRates(terms)
      .map(Math.expm1)
      .filter((periodicRate) => periodicRate > -1)
      .map((periodicRate) =>
        calculateAnnualRatePercent(periodicRate, paymentsPerYear, compounding),
      );
  }
  if (inputs.periodCount === null)
    return [calculatePeriodCount(terms)].filter((count) => count > 0);
  if (inputs.presentValue === null) return [calculatePresentValue(terms)];
  if (inputs.payment === null) return [calculatePayment(terms)];
  return [calculateFutureValue(terms)];
}

/**
 * Solves PV(1 + i)^N + PMT(1 + i·b)((1 + i)^N − 1)/i + FV = 0 for the `null` field, with N > 0 and
 * i > −1. Returns every solution, ascending: only the rate can have two. Returns `[]` when none
 * exists, when every value is one, and when the solution overflows.
 */
export function solveTvm(inputs: TvmInputs): number[] {
  const { periodCount, annualRatePercent, presentValue, payment, futureValue } = inputs;
  const unknownCount = [periodCount, annualRatePercent, presentValue, payment, futureValue].filter(
    (value) => value === null,
  ).length;
  if (unknownCount !== 1) {
    throw new RangeError(`inputs must have exactly 1 null field, but has ${unknownCount}`);
  }

  // Adding 0 turns −0 into 0.
  return findCandidates(inputs)
    .filter(Number.isFinite)
    .map((solution) => solution + 0);
}
