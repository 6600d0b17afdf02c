import {
  createNoSolutionFailure,
  type Answer,
  type Failure,
  type Problem,
  type Solution,
} from "@/shared/forms/solver/solve-draft";
import { calculatePeriodicRate } from "@/shared/math/compounding";

import { solveTvm, type TvmInputs } from "./solve-tvm";

export const TVM_FIELD_NAMES = [
  "periodCount",
  "annualRatePercent",
  "presentValue",
  "payment",
  "futureValue",
] as const;

export type TvmFieldName = (typeof TVM_FIELD_NAMES)[number];
export type TvmOptions = Omit<TvmInputs, TvmFieldName>;
export type TvmValues = Readonly<Record<TvmFieldName, number>>;
type TvmProblem = Problem<TvmFieldName, TvmOptions>;

export interface TvmAnswer extends Answer {
  /** Every solution, ascending. Only the rate can have two. */
  readonly solutions: readonly number[];
}

export type TvmSolution = Solution<TvmFieldName, TvmOptions, TvmAnswer>;

/** Returns the likely cause, for users, when `problem` has no solution. */
function explainNoSolution({ values, options, unknown }: TvmProblem): string {
  const { annualRatePercent, presentValue, payment, futureValue } = values;
  const periodicRate = calculatePeriodicRate(
    annualRatePercent ?? 0,
    options.paymentsPerYear,
    options.compounding,
  );
  if (!(periodicRate > -1)) return "The rate loses 100% or more each period. Enter a higher rate.";
  if (presentValue === null || payment === null || futureValue === null) {
    return "The answer is too large to calculate. Lower the rate or the number of periods.";
  }

  const amounts = [presentValue, payment, futureValue].filter((amount) => amount !== 0);
  if (amounts.length === 0) return "PV, PMT and FV are all 0. Enter at least two amounts.";
  if (amounts.every((amount) => amount > 0 === amounts[0] > 0)) {
    return "All amounts have the same sign. Money you receive is positive; make money you pay negative with ±.";
  }
  if (unknown === "annualRatePercent") {
    return "No rate balances these amounts. Check their signs and the number of periods.";
  }

  const interestBase = presentValue + (options.paymentTiming === "begin" ? payment : 0);
  const isRepayment = presentValue * payment < 0 && Math.abs(futureValue) < Math.abs(presentValue);
  // The tolerance counts a payment that equals the interest, up to round-off, as not covering it.
  if (isRepayment && Math.abs(payment) <= Math.abs(interestBase) * periodicRate * (1 + 1e-12)) {
    return "The payment does not cover the interest, so the balance never falls. Raise the payment or lower the rate.";
  }
  return "The balance never reaches the future value. Check FV, the rate and the signs.";
}

export function solveTvmProblem(problem: TvmProblem): TvmAnswer | Failure {
  const solutions = solveTvm({ ...problem.values, ...problem.options });
  if (solutions.length === 0) return createNoSolutionFailure(explainNoSolution(problem));
  // Of two rates, the field takes the lowest that is not negative.
  const value = solutions.find((solution) => solution >= 0) ?? solutions[solutions.length - 1];
  return { value, solutions };
}
