/** Compounding periods per year, or continuous compounding. */
export type Compounding = number | "continuous";

/**
 * Returns the rate per payment period, as a fraction, of a nominal annual rate:
 * (1 + rate / compounding)^(compounding / paymentsPerYear) − 1.
 * A rate of −100% or less per compounding period gives −1 or less, or NaN.
 *
 * @example calculatePeriodicRate(6, 12) // 0.005
 */
export function calculatePeriodicRate(
  annualRatePercent: number,
  paymentsPerYear: number,
  compounding: Compounding = paymentsPerYear,
): number {
  const annualRate = annualRatePercent / 100;
  if (compounding === paymentsPerYear) return annualRate / paymentsPerYear;

  const annualLogRate =
    compounding === "continuous" ? annualRate : compounding * Math.log1p(annualRate / compounding);
  return Math.expm1(annualLogRate / paymentsPerYear);
}

/**
 * Returns the nominal annual rate in percent: the inverse of `calculatePeriodicRate`.
 *
 * @example calculateAnnualRatePercent(0.005, 12) // 6
 */
export function calculateAnnualRatePercent(
  periodicRate: number,
  paymentsPerYear: number,
  compounding: Compounding = paymentsPerYear,
): number {
  if (compounding === paymentsPerYear) return 100 * periodicRate * paymentsPerYear;

  const annualLogRate = paymentsPerYear * Math.log1p(periodicRate);
  return compounding === "continuous"
    ? 100 * annualLogRate
    : 100 * compounding * Math.expm1(annualLogRate / compounding);
}
