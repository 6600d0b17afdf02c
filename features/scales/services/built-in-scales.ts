import type { ScaleDefinition } from "./scale-definition";

export const BUILT_IN_GROUPS = ["Metric", "Architectural", "Engineering"] as const;

export interface BuiltInScale {
  readonly group: (typeof BUILT_IN_GROUPS)[number];
  readonly definition: ScaleDefinition;
}

const METRIC_RATIOS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 500, 1000, 1250, 2500];
// prettier-ignore
const ARCHITECTURAL_INCHES_PER_FOOT = [1/32, 1/16, 3/32, 1/8, 3/16, 1/4, 3/8, 1/2, 3/4, 1, 1.5, 3];
const ENGINEERING_FEET_PER_INCH = [10, 20, 30, 40, 50, 60, 100, 200];

function createImperialScale(drawLen: number, realLen: number): ScaleDefinition {
  return { kind: "unitPair", drawLen, drawUnit: "in", realLen, realUnit: "ft" };
}

export const BUILT_IN_SCALES: readonly BuiltInScale[] = [
  ...METRIC_RATIOS.map((ratio): BuiltInScale => ({
    group: "Metric",
    definition: { kind: "ratio", ratio },
  })),
  ...ARCHITECTURAL_INCHES_PER_FOOT.map((inches): BuiltInScale => ({
    group: "Architectural",
    definition: createImperialScale(inches, 1),
  })),
  ...ENGINEERING_FEET_PER_INCH.map((feet): BuiltInScale => ({
    group: "Engineering",
    definition: createImperialScale(1, feet),
  })),
];

export const DEFAULT_SCALES = {
  metric: { kind: "ratio", ratio: 50 },
  imperial: createImperialScale(1 / 4, 1),
} as const;
