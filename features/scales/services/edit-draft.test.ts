import fc from "fast-check";

import { BUILT_IN_SCALES, DEFAULT_SCALES } from "./built-in-scales";
import { adaptTextToUnit, applyScale, DEFAULT_DRAFT, swapDirection } from "./edit-draft";
import { SYSTEM_UNITS } from "./length-units";
import { evaluateLengthText } from "./parse-length";
import { getScaleSystem } from "./scale-definition";

test("an imperial scale puts a blank field in inches", () => {
  expect(applyScale(DEFAULT_DRAFT, DEFAULT_SCALES.imperial).length.unit).toBe("in");
});

test("a typed length keeps its unit when the scale changes", () => {
  const draft = { ...DEFAULT_DRAFT, length: { length: "40", unit: "mm" } } as const;

  expect(applyScale(draft, DEFAULT_SCALES.imperial).length).toEqual({ length: "40", unit: "mm" });
});

test("a bare number stays when its unit changes", () => {
  expect(adaptTextToUnit("40", "mm", "cm")).toBe("40");
});

test("text that names a unit is converted when the unit changes", () => {
  expect(adaptTextToUnit(`3 5/8"`, "in", "mm")).toBe("92.075");
});

test.each([
  ["metric", { length: "40", unit: "mm" }, { length: "2", unit: "m" }],
  ["metric", { length: "2.5", unit: "m" }, { length: "50", unit: "mm" }],
  ["metric", { length: "", unit: "cm" }, { length: "", unit: "m" }],
  ["imperial", { length: "3 5/8", unit: "in" }, { length: `14'6"`, unit: "ft" }],
  ["imperial", { length: "14'6", unit: "ft" }, { length: `3 5/8"`, unit: "in" }],
  ["imperial", { length: "40", unit: "mm" }, { length: "1.92", unit: "m" }],
  ["imperial", { length: "0.7499", unit: "in" }, { length: "2.9996", unit: "ft" }],
] as const)("swap at the %s scale turns %j into %j", (system, fields, expected) => {
  expect(swapDirection(fields, DEFAULT_SCALES[system])).toEqual(expected);
});

test("swapping twice returns the typed length", () => {
  const scaleArbitrary = fc.constantFrom(...BUILT_IN_SCALES.map(({ definition }) => definition));

  fc.assert(
    fc.property(scaleArbitrary, fc.nat(1_000_000), (scale, thousandthCount) => {
      const unit = SYSTEM_UNITS[getScaleSystem(scale)].realUnit;
      const length = String(thousandthCount / 1000);
      const swapped = swapDirection(swapDirection({ length, unit }, scale), scale);
      expect(evaluateLengthText(swapped.length, swapped.unit)).toEqual({
        meters: expect.closeTo((evaluateLengthText(length, unit) as { meters: number }).meters, 12),
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
