export const DRAWING_UNITS = ["mm", "cm", "in"] as const;
export type DrawingUnit = (typeof DRAWING_UNITS)[number];

export const REAL_UNITS = ["m", "ft"] as const;
export type RealUnit = (typeof REAL_UNITS)[number];

export type LengthUnit = DrawingUnit | RealUnit;
export type UnitSystem = "metric" | "imperial";

export const INCHES_PER_FOOT = 12;

/** Every unit is a whole number of micrometers, so sums of binary inch fractions are exact. */
export const MICROMETERS_PER_UNIT: Readonly<Record<LengthUnit, number>> = {
  mm: 1000,
  cm: 10_000,
  m: 1_000_000,
  in: 25_400,
  ft: 304_800,
};

/** The units that a scale of each system is read in. */
export const SYSTEM_UNITS = {
  metric: { drawingUnit: "mm", realUnit: "m" },
  imperial: { drawingUnit: "in", realUnit: "ft" },
} as const;

export function isRealUnit(unit: LengthUnit): unit is RealUnit {
  return unit === "m" || unit === "ft";
}

export function getUnitSystem(unit: LengthUnit): UnitSystem {
  return unit === "in" || unit === "ft" ? "imperial" : "metric";
}

export function convertUnit(
  length: number,
  sourceUnit: LengthUnit,
  targetUnit: LengthUnit,
): number {
  return (length * MICROMETERS_PER_UNIT[sourceUnit]) / MICROMETERS_PER_UNIT[targetUnit];
}
