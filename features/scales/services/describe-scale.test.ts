import { formatTextParts } from "@/shared/format/format-number";

import { BUILT_IN_SCALES } from "./built-in-scales";
import { describeScale } from "./describe-scale";
import type { ScaleDefinition } from "./scale-definition";

function formatScale(scale: ScaleDefinition): string {
  return formatTextParts(describeScale(scale), { decimals: 2, separator: "comma" });
}

function listGroup(groupName: string): string[] {
  return BUILT_IN_SCALES.filter(({ group }) => group === groupName).map(({ definition }) =>
    formatScale(definition),
  );
}

test("the metric scales are written as ratios without grouping", () => {
  expect(listGroup("Metric").join(" ")).toBe(
    "1:1 1:2 1:5 1:10 1:20 1:25 1:50 1:100 1:200 1:500 1:1000 1:1250 1:2500",
  );
});

test("the architectural scales are written as inches to the foot", () => {
  const inches = "1/32,1/16,3/32,1/8,3/16,1/4,3/8,1/2,3/4,1,1 1/2,3".split(",");

  expect(listGroup("Architectural")).toEqual(inches.map((text) => `${text}" = 1'-0"`));
});

test("the engineering scales are written as feet to the inch", () => {
  const feet = [10, 20, 30, 40, 50, 60, 100, 200];

  expect(listGroup("Engineering")).toEqual(feet.map((count) => `1" = ${count}'`));
});

test.each<[string, ScaleDefinition]>([
  ["1:33,3333", { kind: "ratio", ratio: 100 / 3 }],
  ["2:1", { kind: "ratio", ratio: 0.5 }],
  ["2 cm = 2,5 m", { kind: "unitPair", drawLen: 2, drawUnit: "cm", realLen: 2.5, realUnit: "m" }],
  [`0,3" = 8'`, { kind: "unitPair", drawLen: 0.3, drawUnit: "in", realLen: 8, realUnit: "ft" }],
])("a custom scale is written %s", (expected, scale) => {
  expect(formatScale(scale)).toBe(expected);
});
