import type { StyledNumber } from "@/config/number-styles";

/** Returns `value` as a text part that is displayed as a user would type it. */
export function toPlainPart(value: number): StyledNumber {
  return { value, style: "plain" };
}
