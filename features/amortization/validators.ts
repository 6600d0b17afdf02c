import { z } from "zod";

import { MAX_SCHEDULE_PERIODS } from "@/config/limits";
import { fieldValueSchema } from "@/shared/forms/field-value";
import { compoundingSchema, periodsPerYearSchema } from "@/shared/forms/frequencies";

/** Up to here, every whole number of cents has at most 15 digits. */
const MAX_AMOUNT = 1e13;
export const MAX_ONE_OFF_PAYMENTS = 20;

export const LOAN_FIELD_NAMES = [
  "loanAmount",
  "annualRatePercent",
  "periodCount",
  "payment",
  "balloon",
] as const;

export const amountSchema = z
  .number()
  .nonnegative("Enter the amount without a minus sign")
  .lt(MAX_AMOUNT, "Enter less than ten trillion");

export const positiveAmountSchema = amountSchema.min(0.01, "Enter at least one cent");

/** A fraction above the limit can still join the last row; `amortizeLoan` decides that. */
export const periodCountSchema = z
  .number()
  .positive("Enter a number of periods above 0")
  .lt(MAX_SCHEDULE_PERIODS + 1, `A schedule holds at most ${MAX_SCHEDULE_PERIODS} periods`);

const PAYMENT_NUMBER_MESSAGE = `Enter a whole number from 1 to ${MAX_SCHEDULE_PERIODS}`;
export const paymentNumberSchema = z
  .int(PAYMENT_NUMBER_MESSAGE)
  .min(1, PAYMENT_NUMBER_MESSAGE)
  .max(MAX_SCHEDULE_PERIODS, PAYMENT_NUMBER_MESSAGE);

const loanOptionsSchema = z.object({
  paymentsPerYear: periodsPerYearSchema,
  paymentTiming: z.enum(["begin", "end"]),
  compounding: compoundingSchema.optional(),
  roundingMode: z.enum(["none", "cents"]),
  firstPaymentDate: z.iso.date().nullish(),
  extraPayment: amountSchema.optional(),
  extraStartPeriod: paymentNumberSchema.optional(),
  oneOffPayments: z
    .array(z.object({ period: paymentNumberSchema, amount: positiveAmountSchema }))
    .max(MAX_ONE_OFF_PAYMENTS)
    .optional(),
});

export const loanDraftSchema = z.object({
  fields: z.record(z.enum(LOAN_FIELD_NAMES), fieldValueSchema),
  options: loanOptionsSchema,
  /** True from Solve until a field is edited. */
  isSubmitted: z.boolean(),
});

/**
 * What History stores and the route accepts. Without `roundingMode` the user's choice stays. The
 * form checks the five numbers, so that an out-of-range one appears in its field with the reason.
 */
export const initialLoanSchema = loanOptionsSchema.partial({ roundingMode: true }).extend({
  loanAmount: z.number(),
  annualRatePercent: z.number(),
  periodCount: z.number(),
  payment: z.number().nullish(),
  balloon: z.number().optional(),
});

export type LoanFieldName = (typeof LOAN_FIELD_NAMES)[number];
export type LoanOptions = z.infer<typeof loanOptionsSchema>;
export type LoanDraft = z.infer<typeof loanDraftSchema>;
export type InitialLoan = z.infer<typeof initialLoanSchema>;
