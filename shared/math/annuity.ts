// Every function here takes `periodicRate` (i) as a fraction above −1. `log1p` and `expm1` keep
// full precision when it is close to zero.

export type PaymentTiming = "begin" | "end";

/** Returns (1 + i)^N. A negative `periodCount` gives the discount factor. */
export function calculateGrowthFactor(periodicRate: number, periodCount: number): number {
  return Math.exp(periodCount * Math.log1p(periodicRate));
}

/** Returns the value of a payment of 1 at the end of its period: 1 + i in Begin mode, else 1. */
export function calculateTimingFactor(periodicRate: number, paymentTiming: PaymentTiming): number {
  return paymentTiming === "begin" ? 1 + periodicRate : 1;
}

/**
 * Returns N ↦ ((1 + i)^N − 1) / i, the future value of N end-of-period payments of 1. A schedule
 * evaluates it for every row, so the logarithm is taken once.
 */
export function createAnnuityFunction(periodicRate: number): (periodCount: number) => number {
  if (periodicRate === 0) return (periodCount) => periodCount;
  const logGrowth = Math.log1p(periodicRate);
  return (periodCount) => Math.expm1(periodCount * logGrowth) / periodicRate;
}

/** Returns the future value of N payments of 1: ((1 + i)^N − 1) / i, times the timing factor. */
export function calculateFutureAnnuityFactor(
  periodicRate: number,
  periodCount: number,
  paymentTiming: PaymentTiming = "end",
): number {
  const endFactor = createAnnuityFunction(periodicRate)(periodCount);
  return endFactor * calculateTimingFactor(periodicRate, paymentTiming);
}

/** Returns the present value of N payments of 1: (1 − (1 + i)^−N) / i, times the timing factor. */
export function calculatePresentAnnuityFactor(
  periodicRate: number,
  periodCount: number,
  paymentTiming: PaymentTiming = "end",
): number {
  return -calculateFutureAnnuityFactor(periodicRate, -periodCount, paymentTiming);
}

export interface AnnuityTerms {
  readonly periodicRate: number;
  readonly periodCount: number;
  readonly presentValue: number;
  readonly futureValue: number;
  readonly paymentTiming: PaymentTiming;
}

/**
 * Returns the level payment that balances `presentValue` and `futureValue`. Cash out is negative,
 * so a positive loan gives a negative payment. Both amounts are moved to the end of the term at
 * which they shrink, so a long term does not overflow.
 */
export function calculatePayment(terms: AnnuityTerms): number {
  const { periodicRate, periodCount, presentValue, futureValue, paymentTiming } = terms;
  if (periodicRate >= 0) {
    return (
      -(presentValue + futureValue * calculateGrowthFactor(periodicRate, -periodCount)) /
      calculatePresentAnnuityFactor(periodicRate, periodCount, paymentTiming)
    );
  }
  return (
    -(presentValue * calculateGrowthFactor(periodicRate, periodCount) + futureValue) /
    calculateFutureAnnuityFactor(periodicRate, periodCount, paymentTiming)
  );
}
