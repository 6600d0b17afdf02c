import type { Separator } from "@/config/settings-types";
import type { FindFields } from "@/features/scales/validators";
import { formatTextParts } from "@/shared/format/format-number";
import { createUniqueName } from "@/shared/forms/name-schema";
import { toDecimal } from "@/shared/math/rounding";

import { scaleValuesSchema } from "./custom-scale-form";
import { describeRatio } from "./describe-scale";
import type { NamedScale } from "./scale-snapshot";

/**
 * Returns the custom scale of `fields`, which must have the result `ratio`. A real length in feet
 * gives a unit pair, so that the scale shows feet and inches first.
 */
export function toMeasuredScale(
  fields: FindFields,
  ratio: number,
  existingNames: readonly string[],
  separator: Separator,
): NamedScale {
  const definition = scaleValuesSchema.parse({
    kind: fields.realUnit === "m" ? "ratio" : "unitPair",
    ratio: toDecimal(ratio).toNumber(),
    drawLen: fields.measuredLength,
    drawUnit: fields.measuredUnit,
    realLen: fields.realLength,
    realUnit: fields.realUnit,
  });
  const ratioText = formatTextParts(describeRatio(ratio), { decimals: 0, separator });
  return { ...definition, name: createUniqueName(`Measured ${ratioText}`, existingNames) };
}
