import { z } from "zod";

import {
  amountSchema,
  type LoanOptions,
  paymentNumberSchema,
  positiveAmountSchema,
} from "@/features/amortization/validators";
import { type FieldValue, fieldValueSchema, validateFieldValue } from "@/shared/forms/field-value";

export type Extras = Pick<LoanOptions, "extraPayment" | "extraStartPeriod" | "oneOffPayments">;

function createFieldSchema(
  schema: z.ZodType<number>,
  blankValue?: number,
): z.ZodType<number, FieldValue> {
  return fieldValueSchema.transform((value, context) => {
    const evaluation = validateFieldValue(value === "" ? (blankValue ?? "") : value, schema);
    if ("value" in evaluation) return evaluation.value;
    context.addIssue(evaluation.error);
    return z.NEVER;
  });
}

const blankOneOffSchema = z.object({ amount: z.literal(""), period: z.literal("") });
const oneOffSchema = z.object({
  amount: createFieldSchema(positiveAmountSchema),
  period: createFieldSchema(paymentNumberSchema),
});

/** Turns the sheet's field values into extra payments. A wholly blank one-off row is dropped. */
export const extrasFormSchema = z.object({
  extraPayment: createFieldSchema(amountSchema, 0),
  extraStartPeriod: createFieldSchema(paymentNumberSchema, 1),
  oneOffPayments: z
    .array(
      z
        .object({ amount: fieldValueSchema, period: fieldValueSchema })
        .transform((row) => (blankOneOffSchema.safeParse(row).success ? null : row))
        .pipe(oneOffSchema.nullable()),
    )
    .transform((rows) => rows.filter((row) => row !== null)),
});

export type ExtrasFormValues = z.input<typeof extrasFormSchema>;

export function toExtrasFormValues(extras: Extras): ExtrasFormValues {
  const { extraPayment, extraStartPeriod = 1, oneOffPayments = [] } = extras;
  return { extraPayment: extraPayment || "", extraStartPeriod, oneOffPayments };
}
