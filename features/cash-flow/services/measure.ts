/** A figure, or the reason for users why it does not exist. */
export type Measure = { readonly value: number } | { readonly reason: string };

/** Returns `value` as a measure, which is missing when `value` overflowed. */
export function toMeasure(value: number): Measure {
  return Number.isFinite(value) ? { value } : { reason: "Too large to calculate at this rate" };
}
