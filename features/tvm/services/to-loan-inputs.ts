import { getSolvedValues } from "@/shared/forms/solver/solve-draft";
import { HALF_CENT } from "@/shared/math/rounding";

import { type TvmOptions, type TvmSolution } from "./tvm-problem";

/** The `initialInputs` of the Amortization route. Amounts are positive for either party. */
interface LoanRouteInputs extends TvmOptions {
  readonly loanAmount: number;
  readonly annualRatePercent: number;
  readonly periodCount: number;
  readonly payment: number | null;
  readonly balloon: number;
}

/** Returns the loan that `solution` describes, or a message for users when it is not a loan. */
export function toLoanInputs(solution: TvmSolution): LoanRouteInputs | { readonly error: string } {
  const { periodCount, annualRatePercent, presentValue, payment, futureValue } =
    getSolvedValues(solution);
  if (payment === 0) {
    return { error: "There is no regular payment, so there is nothing to amortize." };
  }
  if (Math.abs(presentValue) < HALF_CENT || presentValue * payment > 0) {
    return {
      error:
        "This is a savings plan, not a loan: the payments build a balance. A loan has PV and PMT with opposite signs.",
    };
  }

  // An FV with the sign of PV means that the payments overpay the loan, which then ends early.
  const owedAtEnd = -Math.sign(presentValue) * futureValue;
  // Amortization recomputes a solved payment, which keeps it exact in both rounding modes.
  const isPaymentComputed = solution.unknown === "payment" && owedAtEnd >= 0;
  return {
    ...solution.options,
    loanAmount: Math.abs(presentValue),
    annualRatePercent,
    periodCount,
    payment: isPaymentComputed ? null : Math.abs(payment),
    balloon: owedAtEnd >= HALF_CENT ? owedAtEnd : 0,
  };
}
