import type { TextPart } from "@/config/number-styles";

import { formatFractionalInches } from "./format-imperial";
import { convertUnit } from "./length-units";
import type { ScaleDefinition } from "./scale-definition";

const RATIO_SIGNIFICANT_DIGITS = 6;

/** Drafters do not group the digits of a scale: 1:1250. */
function toNumberPart(value: number): TextPart {
  return Number.isSafeInteger(value) ? String(value) : { value, style: "plain" };
}

/** Returns "1:50", or "2:1" for a drawing that is larger than the object. */
export function describeRatio(ratio: number): TextPart[] {
  const largerSide = Number(Math.max(ratio, 1 / ratio).toPrecision(RATIO_SIGNIFICANT_DIGITS));
  return ratio >= 1 ? ["1:", toNumberPart(largerSide)] : [toNumberPart(largerSide), ":1"];
}

function describeInches(inches: number): TextPart[] {
  return Number.isInteger(inches * 32)
    ? [formatFractionalInches(convertUnit(inches, "in", "m"))]
    : [toNumberPart(inches), '"'];
}

function describeFeet(feet: number): TextPart[] {
  return feet === 1 ? [`1'-0"`] : [toNumberPart(feet), "'"];
}

/** Returns a scale as a title block states it: "1:50", `1/4" = 1'-0"`, `1" = 20'`, "2 cm = 5 m". */
export function describeScale(scale: ScaleDefinition): TextPart[] {
  if (scale.kind === "ratio") return describeRatio(scale.ratio);

  const { drawLen, drawUnit, realLen, realUnit } = scale;
  return [
    ...(drawUnit === "in" ? describeInches(drawLen) : [toNumberPart(drawLen), ` ${drawUnit}`]),
    " = ",
    ...(realUnit === "ft" ? describeFeet(realLen) : [toNumberPart(realLen), " m"]),
  ];
}
