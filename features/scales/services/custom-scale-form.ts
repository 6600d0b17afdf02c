import { z } from "zod";

import { MAX_SCALE_NAME_LENGTH } from "@/config/limits";
import { toTypedText } from "@/shared/format/typed-text";
import { evaluateFieldValue, fieldValueSchema } from "@/shared/forms/field-value";
import { createNameSchema } from "@/shared/forms/name-schema";
import type { Evaluation } from "@/shared/math/expression";

import { convertUnit, DRAWING_UNITS, REAL_UNITS } from "./length-units";
import { evaluateLengthInUnit } from "./parse-length";
import { isScaleInRange, SCALE_RANGE_MESSAGE, type ScaleDefinition } from "./scale-definition";
import type { NamedScale } from "./scale-snapshot";
import { toLengthText } from "./to-length-text";

/** The lengths are canonical text. Both types keep their values while the form is open. */
const valueFieldsSchema = z.object({
  kind: z.enum(["ratio", "unitPair"]),
  ratio: fieldValueSchema,
  drawLen: z.string(),
  drawUnit: z.enum(DRAWING_UNITS),
  realLen: z.string(),
  realUnit: z.enum(REAL_UNITS),
});
type ValueFields = z.infer<typeof valueFieldsSchema>;
export type CustomScaleFormValues = ValueFields & { name: string };

export const scaleValuesSchema = valueFieldsSchema.transform((fields, context): ScaleDefinition => {
  const addIssue = (field: keyof ValueFields, message: string): void =>
    context.addIssue({ code: "custom", path: [field], message });

  function getPositiveValue(field: keyof ValueFields, evaluation: Evaluation): number {
    if ("value" in evaluation && evaluation.value > 0) return evaluation.value;
    addIssue(field, "error" in evaluation ? evaluation.error : "Enter a value above 0");
    return NaN;
  }

  const { kind, drawUnit, realUnit } = fields;
  const scale: ScaleDefinition =
    kind === "ratio"
      ? { kind, ratio: getPositiveValue("ratio", evaluateFieldValue(fields.ratio)) }
      : {
          kind,
          drawLen: getPositiveValue("drawLen", evaluateLengthInUnit(fields.drawLen, drawUnit)),
          drawUnit,
          realLen: getPositiveValue("realLen", evaluateLengthInUnit(fields.realLen, realUnit)),
          realUnit,
        };
  if (context.issues.length === 0 && !isScaleInRange(scale)) {
    addIssue(kind === "ratio" ? "ratio" : "realLen", SCALE_RANGE_MESSAGE);
  }
  return scale;
});

/** `otherNames` are the names of the custom scales, except the one that is being edited. */
export function createCustomScaleFormSchema(
  otherNames: readonly string[],
): z.ZodType<NamedScale, CustomScaleFormValues> {
  const nameSchema = createNameSchema(MAX_SCALE_NAME_LENGTH, otherNames);
  return z.object({ name: nameSchema }).and(scaleValuesSchema);
}

const BLANK_VALUES: CustomScaleFormValues = {
  name: "",
  kind: "ratio",
  ratio: "",
  drawLen: "",
  drawUnit: "mm",
  realLen: "",
  realUnit: "m",
};

export function toFormValues(scale: NamedScale | undefined): CustomScaleFormValues {
  if (scale === undefined) return BLANK_VALUES;

  const values = { ...BLANK_VALUES, name: scale.name, kind: scale.kind };
  if (scale.kind === "ratio") return { ...values, ratio: toTypedText(scale.ratio) };
  const { drawUnit, realUnit } = scale;
  return {
    ...values,
    drawLen: toLengthText(convertUnit(scale.drawLen, drawUnit, "m"), drawUnit),
    drawUnit,
    realLen: toLengthText(convertUnit(scale.realLen, realUnit, "m"), realUnit),
    realUnit,
  };
}
