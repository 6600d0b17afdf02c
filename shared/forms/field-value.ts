import { z } from "zod";

import type { NumberStyle } from "@/config/number-styles";
import type { NumberFormat } from "@/config/settings-types";
import { formatValue } from "@/shared/format/format-number";
import type { Evaluation } from "@/shared/math/expression";
import { evaluateTypedText } from "@/shared/math/expression-text";

/**
 * What a number field holds: canonical typed text ("" when blank), or a number at full precision
 * that was solved, recalled, pasted or reloaded. Neither depends on the separator setting.
 */
export type FieldValue = string | number;

export const fieldValueSchema = z.union([z.string(), z.number()]);

/** A number with more significant digits than this is taken to be computed, not typed. */
const MAX_EXACT_DISPLAY_DIGITS = 13;

/** Returns the field's number, or a message for users. A blank field gives "Enter a number". */
export function evaluateFieldValue(value: FieldValue): Evaluation {
  return typeof value === "number" ? { value } : evaluateTypedText(value);
}

/** Returns the field's number, or `null` when it is blank or invalid. */
export function toFieldNumber(value: FieldValue): number | null {
  const evaluation = evaluateFieldValue(value);
  return "value" in evaluation ? evaluation.value : null;
}

/** Returns the style that shows a short input exactly (6.125) and rounds a long one (33.33). */
export function getInputStyle(value: number): Extract<NumberStyle, "plain" | "significant"> {
  const isShort =
    Number(value.toPrecision(MAX_EXACT_DISPLAY_DIGITS)) === Number(value.toPrecision(15));
  return isShort || Number.isSafeInteger(value) ? "plain" : "significant";
}

export function formatInputNumber(value: number, numberFormat: NumberFormat): string {
  return formatValue(value, getInputStyle(value), numberFormat);
}

/** Evaluates a field and checks it against `schema`, whose messages are written for users. */
export function validateFieldValue(value: FieldValue, schema: z.ZodType<number>): Evaluation {
  const evaluation = evaluateFieldValue(value);
  if ("error" in evaluation) return evaluation;
  const parsed = schema.safeParse(evaluation.value);
  return parsed.success ? evaluation : { error: parsed.error.issues[0].message };
}
