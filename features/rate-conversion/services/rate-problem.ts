import {
  createNoSolutionFailure,
  type Answer,
  type Failure,
  type Problem,
  type Solution,
} from "@/shared/forms/solver/solve-draft";

import { convertRate, type RateConversionInputs } from "./convert-rate";

export const RATE_FIELD_NAMES = ["nominalRatePercent", "effectiveRatePercent"] as const;

export type RateFieldName = (typeof RATE_FIELD_NAMES)[number];
export type RateOptions = Omit<RateConversionInputs, RateFieldName>;

/** Holds both rates: the given one and the solved one. */
export type RateAnswer = Answer & Readonly<Record<RateFieldName, number>>;
export type RateSolution = Solution<RateFieldName, RateOptions, RateAnswer>;

export function solveRateProblem({
  values,
  options,
}: Problem<RateFieldName, RateOptions>): RateAnswer | Failure {
  const { nominalRatePercent, effectiveRatePercent } = values;
  const { periodsPerYear } = options;
  const minNominalPercent = periodsPerYear === "continuous" ? -Infinity : -100 * periodsPerYear;
  if (nominalRatePercent !== null && nominalRatePercent <= minNominalPercent) {
    return createNoSolutionFailure("The rate loses 100% or more each period. Enter a higher rate.");
  }

  const value = convertRate({ ...values, ...options });
  if (!Number.isFinite(value)) {
    return createNoSolutionFailure("The answer is too large to calculate. Enter a lower rate.");
  }
  return {
    value,
    nominalRatePercent: nominalRatePercent ?? value,
    effectiveRatePercent: effectiveRatePercent ?? value,
  };
}
