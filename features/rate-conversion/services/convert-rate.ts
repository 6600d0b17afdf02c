import {
  calculateAnnualRatePercent,
  calculatePeriodicRate,
  type Compounding,
} from "@/shared/math/compounding";

/** Exactly one rate is `null`: the unknown. */
export interface RateConversionInputs {
  readonly nominalRatePercent: number | null;
  readonly effectiveRatePercent: number | null;
  readonly periodsPerYear: Compounding;
}

/** Returns (1 + nominal / m)^m − 1, or e^nominal − 1 for continuous compounding, in percent. */
function calculateEffectiveRate(nominalRatePercent: number, periodsPerYear: Compounding): number {
  return 100 * calculatePeriodicRate(nominalRatePercent, 1, periodsPerYear);
}

/** The inverse of `calculateEffectiveRate`. */
export function calculateNominalRate(
  effectiveRatePercent: number,
  periodsPerYear: Compounding,
): number {
  return calculateAnnualRatePercent(effectiveRatePercent / 100, 1, periodsPerYear);
}

/**
 * Returns the rate that is `null`, in percent. The given rate must be above −100% a period. The
 * result is not finite when it overflows.
 */
export function convertRate(inputs: RateConversionInputs): number {
  const { nominalRatePercent, effectiveRatePercent, periodsPerYear } = inputs;
  if (nominalRatePercent !== null && effectiveRatePercent === null) {
    return calculateEffectiveRate(nominalRatePercent, periodsPerYear);
  }
  if (nominalRatePercent === null && effectiveRatePercent !== null) {
    return calculateNominalRate(effectiveRatePercent, periodsPerYear);
  }
  throw new RangeError(
    `exactly 1 rate must be null, but nominalRatePercent is ${nominalRatePercent} and effectiveRatePercent is ${effectiveRatePercent}`,
  );
}
