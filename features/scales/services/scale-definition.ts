import {
  convertUnit,
  getUnitSystem,
  type DrawingUnit,
  type RealUnit,
  type UnitSystem,
} from "./length-units";

export type ScaleDefinition =
  | { readonly kind: "ratio"; readonly ratio: number }
  | {
      readonly kind: "unitPair";
      readonly drawLen: number;
      readonly drawUnit: DrawingUnit;
      readonly realLen: number;
      readonly realUnit: RealUnit;
    };

const MIN_SCALE_RATIO = 1e-6;
const MAX_SCALE_RATIO = 1e9;
export const SCALE_RANGE_MESSAGE = "A scale must lie between a million to 1 and 1 to a billion";

/** Returns real length ÷ drawing length: 48 for 1/4" = 1'-0". */
export function calculateScaleRatio(scale: ScaleDefinition): number {
  if (scale.kind === "ratio") return scale.ratio;
  return convertUnit(scale.realLen, scale.realUnit, scale.drawUnit) / scale.drawLen;
}

export function isScaleInRange(scale: ScaleDefinition): boolean {
  const ratio = calculateScaleRatio(scale);
  return ratio >= MIN_SCALE_RATIO && ratio <= MAX_SCALE_RATIO;
}

export function getScaleSystem(scale: ScaleDefinition): UnitSystem {
  return scale.kind === "ratio" ? "metric" : getUnitSystem(scale.realUnit);
}

/** An engineering scale is one inch to several feet, and is read in decimal feet. */
export function isEngineeringScale(scale: ScaleDefinition): boolean {
  return (
    scale.kind === "unitPair" &&
    scale.drawUnit === "in" &&
    scale.drawLen === 1 &&
    scale.realUnit === "ft" &&
    scale.realLen > 1
  );
}
