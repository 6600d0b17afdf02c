import { z } from "zod";

import { MAX_SCALE_NAME_LENGTH } from "@/config/limits";
import { toTypedText } from "@/shared/format/typed-text";
import { evaluateTypedText } from "@/shared/math/expression-text";
import { toDecimal } from "@/shared/math/rounding";

import { convertUnit, DRAWING_UNITS, REAL_UNITS, type LengthUnit } from "./length-units";
import { evaluateLengthText } from "./parse-length";
import { isScaleInRange, SCALE_RANGE_MESSAGE, type ScaleDefinition } from "./scale-definition";
import { isNameTaken } from "./scale-names";
import type { NamedScale } from "./scale-snapshot";
import { toLengthText } from "./to-length-text";

/** The numbers are canonical typed text. Both types keep their values while the form is open. */
const valueFieldsSchema = z.object({
  kind: z.enum(["ratio", "unitPair"]),
  ratio: z.string(),
  drawLen: z.string(),
  drawUnit: z.enum(DRAWING_UNITS),
  realLen: z.string(),
  realUnit: z.enum(REAL_UNITS),
});
type ValueFields = z.infer<typeof valueFieldsSchema>;
export type CustomScaleFormValues = ValueFields & { name: string };

type NumberEvaluation = { readonly value: number } | { readonly error: string };

function evaluateLengthInUnit(text: string, unit: LengthUnit): NumberEvaluation {
  const evaluation = evaluateLengthText(text, unit);
  if ("error" in evaluation) return evaluation;
  return { value: toDecimal(convertUnit(evaluation.meters, "m", unit)).toNumber() };
}

export const scaleValuesSchema = valueFieldsSchema.transform((fields, context): ScaleDefinition => {
  const addIssue = (field: keyof ValueFields, message: string): void =>
    context.addIssue({ code: "custom", path: [field], message });

  function getPositiveValue(field: keyof ValueFields, evaluation: NumberEvaluation): number {
    if ("value" in evaluation && evaluation.value > 0) return evaluation.value;
    addIssue(field, "error" in evaluation ? evaluation.error : "Enter a value above 0");
    return NaN;
  }

  const { kind, drawUnit, realUnit } = fields;
  const scale: ScaleDefinition =
    kind === "ratio"
      ? { kind, ratio: getPositiveValue("ratio", evaluateTypedText(fields.ratio)) }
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
  const nameSchema = z
    .string()
    .trim()
    .min(1, "Enter a name")
    .max(MAX_SCALE_NAME_LENGTH, `Use at most ${MAX_SCALE_NAME_LENGTH} characters`)
    .refine((name) => !isNameTaken(name, otherNames), "You already have a scale with this name");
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

function toFieldText(length: number, unit: LengthUnit): string {
  return toLengthText(convertUnit(length, unit, "m"), unit);
}

export function toFormValues(scale: NamedScale | undefined): CustomScaleFormValues {
  if (scale === undefined) return BLANK_VALUES;

  const values = { ...BLANK_VALUES, name: scale.name, kind: scale.kind };
  if (scale.kind === "ratio") return { ...values, ratio: toTypedText(scale.ratio) };
  const { drawUnit, realUnit } = scale;
  return {
    ...values,
    drawLen: toFieldText(scale.drawLen, drawUnit),
    drawUnit,
    realLen: toFieldText(scale.realLen, realUnit),
    realUnit,
  };
}
