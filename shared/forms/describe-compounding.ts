import type { TextPart } from "@/config/number-styles";
import type { Compounding } from "@/shared/math/compounding";

import { findFrequency } from "./frequencies";

/** Returns "monthly", "continuously" or "3 times a year". */
export function describeCompounding(compounding: Compounding): TextPart[] {
  if (compounding === "continuous") return ["continuously"];
  const name = findFrequency(compounding)?.name.toLowerCase();
  return name ? [name] : [{ value: compounding, style: "plain" }, " times a year"];
}
