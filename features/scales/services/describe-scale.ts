import type { TextPart } from "@/config/number-styles";

import { formatFractionalInches } from "./format-imperial";
import { convertUnit } from "./length-units";
import type { ScaleDefinition } from "./scale-definition";

const DISPLAY_DIGIT_COUNT = 6;

/** Drafters do not group the digits of a scale: 1:1250. */
function toNumberPart(value: number): TextPart {
  if (Number.isSafeInteger(value)) return String(value);
  const rounded = Number(value.toPrecision(DISPLAY_DIGIT_COUNT));
  return Number.isSafeInteger(rounded) ? String(rounded) : { value: rounded, style: "plain" };
}

/** Returns "1:50", or "2:1" for a drawing that is larger than the object. */
export function describeRatio(ratio: number): TextPart[] {
  return ratio >= 1 ? ["1:", toNumberPart(ratio)] : [toNumberPart(1 / ratio), ":1"];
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
