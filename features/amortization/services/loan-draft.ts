import { z } from "zod";

import {
  amountSchema,
  type InitialLoan,
  LOAN_FIELD_NAMES,
  type LoanDraft,
  type LoanFieldName,
  periodCountSchema,
  positiveAmountSchema,
} from "@/features/amortization/validators";
import { type FieldValue, toFieldNumber, validateFieldValue } from "@/shared/forms/field-value";

import { type Amortization, type AmortizationFailure, amortizeLoan } from "./amortize-loan";
import type { RoundingMode } from "./schedule-types";

interface LoanField {
  readonly label: string;
  readonly schema: z.ZodType<number>;
  /** What a blank field stands for. A field without it is required. */
  readonly blankMeaning?: string;
}

export const LOAN_FIELDS: Readonly<Record<LoanFieldName, LoanField>> = {
  loanAmount: { label: "Loan amount", schema: positiveAmountSchema },
  annualRatePercent: { label: "Annual rate", schema: z.number() },
  periodCount: { label: "Periods", schema: periodCountSchema },
  payment: { label: "Payment", schema: amountSchema, blankMeaning: "Automatic" },
  balloon: { label: "Balloon", schema: amountSchema, blankMeaning: "None" },
};

export function createBlankLoanDraft(roundingMode: RoundingMode): LoanDraft {
  return {
    fields: { loanAmount: "", annualRatePercent: "", periodCount: "", payment: "", balloon: "" },
    options: { paymentsPerYear: 12, paymentTiming: "end", roundingMode },
    isSubmitted: false,
  };
}

export function toLoanDraft(loan: InitialLoan, defaultRoundingMode: RoundingMode): LoanDraft {
  const { loanAmount, annualRatePercent, periodCount, payment, balloon, ...options } = loan;
  return {
    fields: {
      loanAmount,
      annualRatePercent,
      periodCount,
      payment: payment ?? "",
      balloon: balloon || "",
    },
    options: { ...options, roundingMode: options.roundingMode ?? defaultRoundingMode },
    isSubmitted: true,
  };
}

export function getLoanFieldError(name: LoanFieldName, value: FieldValue): string | undefined {
  const { schema, blankMeaning } = LOAN_FIELDS[name];
  if (value === "" && blankMeaning !== undefined) return undefined;
  const evaluation = validateFieldValue(value, schema);
  return "error" in evaluation ? evaluation.error : undefined;
}

function calculateOutcome({ fields, options }: LoanDraft): Amortization | AmortizationFailure {
  for (const name of LOAN_FIELD_NAMES) {
    const error = getLoanFieldError(name, fields[name]);
    if (error === undefined) continue;
    return { title: `Check the ${LOAN_FIELDS[name].label.toLowerCase()}`, cause: [`${error}.`] };
  }
  return amortizeLoan({
    ...options,
    loanAmount: toFieldNumber(fields.loanAmount) ?? 0,
    annualRatePercent: toFieldNumber(fields.annualRatePercent) ?? 0,
    periodCount: toFieldNumber(fields.periodCount) ?? 0,
    payment: toFieldNumber(fields.payment),
    balloon: toFieldNumber(fields.balloon) ?? 0,
  });
}

const outcomesByDraft = new WeakMap<LoanDraft, Amortization | AmortizationFailure>();

/** Memoized, so that History, the result card and the schedule share one calculation. */
export function amortizeDraft(draft: LoanDraft): Amortization | AmortizationFailure {
  const outcome = outcomesByDraft.get(draft) ?? calculateOutcome(draft);
  outcomesByDraft.set(draft, outcome);
  return outcome;
}
