import type { TextPart } from "@/config/number-styles";

/** Returns "1 period" or "1,200 periods" for a `noun` with a regular plural. */
export function describeCount(count: number, noun: string): TextPart[] {
  return [{ value: count, style: "plain" }, count === 1 ? ` ${noun}` : ` ${noun}s`];
}
