import type { ScaleSnapshot } from "@/features/scales/validators";

import { BUILT_IN_SCALES, type BuiltInScale } from "./built-in-scales";
import type { ScaleDefinition } from "./scale-definition";

export type NamedScale = ScaleDefinition & { readonly name: string };
export type ScaleGroup = BuiltInScale["group"] | "Custom";

/** Copies the name and the values of `scale`, without the other fields of a stored record. */
export function toSnapshot(scale: ScaleSnapshot): ScaleSnapshot {
  const { name, kind } = scale;
  if (kind === "ratio") return { name, kind, ratio: scale.ratio };
  const { drawLen, drawUnit, realLen, realUnit } = scale;
  return { name, kind, drawLen, drawUnit, realLen, realUnit };
}

/** Compares names and values as written: 1:48 differs from 1/4" = 1'-0". */
export function isSameScale(first: ScaleSnapshot, second: ScaleSnapshot): boolean {
  return JSON.stringify(toSnapshot(first)) === JSON.stringify(toSnapshot(second));
}

/** Returns null for a scale from History whose custom scale was edited or deleted since. */
export function findScaleGroup(
  scale: ScaleSnapshot,
  customScales: readonly NamedScale[],
): ScaleGroup | null {
  if (customScales.some((customScale) => isSameScale(customScale, scale))) return "Custom";
  return BUILT_IN_SCALES.find(({ definition }) => isSameScale(definition, scale))?.group ?? null;
}
