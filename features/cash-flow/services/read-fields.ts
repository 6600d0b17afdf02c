import type { z } from "zod";

import { amountSchema, rateSchema, repeatCountSchema } from "@/features/cash-flow/validators";
import { type FieldValue, toFieldNumber, validateFieldValue } from "@/shared/forms/field-value";
import type { Failure } from "@/shared/forms/solver/solve-draft";

import type { CashFlowInputs } from "./analyze-cash-flows";
import { type CashFlowFields, trimBlankRows } from "./cash-flow-draft";

/** Returns the message for an invalid value; a blank field is valid. */
export function getValueError(value: FieldValue, schema: z.ZodType<number>): string | undefined {
  if (value === "") return undefined;
  const evaluation = validateFieldValue(value, schema);
  return "error" in evaluation ? evaluation.error : undefined;
}

/** A blank amount is never read as zero, since that would hide a forgotten flow. */
export function getAmountError(amount: FieldValue): string | undefined {
  return amount === "" ? "Enter an amount, or 0 for none" : getValueError(amount, amountSchema);
}

function findFailure(fields: CashFlowFields): Failure | null {
  const errors = [
    { label: "the discount rate", error: getValueError(fields.discountRatePercent, rateSchema) },
    { label: "CF0", error: getAmountError(fields.initialFlow) },
    ...fields.rows.map(({ amount, count }, index) => ({
      label: `CF${index + 1}`,
      error: getAmountError(amount) ?? getValueError(count, repeatCountSchema),
    })),
    {
      label: "the reinvestment rate",
      error: getValueError(fields.reinvestmentRatePercent, rateSchema),
    },
  ];
  const invalidField = errors.find(({ error }) => error !== undefined);
  if (invalidField) {
    return { failure: { title: `Check ${invalidField.label}`, message: `${invalidField.error}.` } };
  }
  if (fields.rows.length === 0) {
    return {
      failure: { title: "Add a cash flow", message: "Enter at least one amount after CF0." },
    };
  }
  return null;
}

/** Returns the fields' numbers, or the first field to correct. Blank rows at the end are ignored. */
export function readFields(allFields: CashFlowFields): CashFlowInputs | Failure {
  const fields = { ...allFields, rows: trimBlankRows(allFields.rows) };
  return (
    findFailure(fields) ?? {
      initialFlow: toFieldNumber(fields.initialFlow) ?? 0,
      rows: fields.rows.map(({ amount, count }) => ({
        amount: toFieldNumber(amount) ?? 0,
        count: toFieldNumber(count) ?? 1,
      })),
      discountRatePercent: toFieldNumber(fields.discountRatePercent),
      reinvestmentRatePercent: toFieldNumber(fields.reinvestmentRatePercent),
    }
  );
}
