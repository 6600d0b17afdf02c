import type { Separator } from "@/config/settings-types";

export const DECIMAL_MARKS = { period: ".", comma: "," } as const;
const GROUP_MARKS = { period: ",", comma: "." } as const;
const GROUP_SIZE = 3;

/** Writes unsigned digits such as "1234.50" with the marks of `separator`: "1,234.50". */
export function localizeDigits(digits: string, separator: Separator): string {
  const pointIndex = digits.indexOf(".");
  let groupEnd = pointIndex === -1 ? digits.length : pointIndex;
  let text = pointIndex === -1 ? "" : DECIMAL_MARKS[separator] + digits.slice(pointIndex + 1);
  for (; groupEnd > GROUP_SIZE; groupEnd -= GROUP_SIZE) {
    text = GROUP_MARKS[separator] + digits.slice(groupEnd - GROUP_SIZE, groupEnd) + text;
  }
  return digits.slice(0, groupEnd) + text;
}
