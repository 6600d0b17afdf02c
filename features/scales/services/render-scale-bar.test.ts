import fc from "fast-check";

import { LIGHT_COLORS } from "@/config/design-tokens";

import { DRAWING_UNITS, REAL_UNITS } from "./length-units";
import { renderScaleBar, SCALE_BAR_HEIGHT, type ScaleBarData } from "./render-scale-bar";

const OPTIONS = {
  width: 301,
  height: SCALE_BAR_HEIGHT,
  colors: LIGHT_COLORS,
  numberFormat: { decimals: 2, separator: "period" },
} as const;
const METRIC_DATA: ScaleBarData = {
  drawingMillimeters: 45,
  ratio: 50,
  drawingUnit: "mm",
  realUnit: "m",
};

function listLabels(data: ScaleBarData, color: string): string[] {
  const pattern = new RegExp(`<text[^>]*fill="${color}"[^>]*>([^<]*)`, "g");
  return [...renderScaleBar(data, OPTIONS).matchAll(pattern)].map((match) => match[1]);
}

test("the upper edge has round drawing lengths", () => {
  expect(listLabels(METRIC_DATA, LIGHT_COLORS.textSecondary).join(" ")).toBe("0 10 20 30 40 50");
});

test("the lower edge has round real lengths", () => {
  expect(listLabels(METRIC_DATA, LIGHT_COLORS.primary).join(" ")).toBe("0 0.5 1 1.5 2 2.5");
});

test("an inch ruler has fractions", () => {
  const data = { drawingMillimeters: 45, ratio: 48, drawingUnit: "in", realUnit: "ft" } as const;

  expect(listLabels(data, LIGHT_COLORS.textSecondary)).toEqual(["0", "1/2", "1", "1 1/2", "2"]);
});

test("long labels get wider steps", () => {
  const data = { ...METRIC_DATA, drawingMillimeters: 31_000 };

  expect(listLabels(data, LIGHT_COLORS.textSecondary).join(" ")).toBe("0 10,000 20,000 30,000");
});

test("the highlight covers 45 of the ruler's 50 mm", () => {
  expect(renderScaleBar(METRIC_DATA, OPTIONS)).toContain(
    `width="270" height="12" fill="${LIGHT_COLORS.accentFill}"`,
  );
});

test("every length and scale gives finite coordinates", () => {
  const dataArbitrary = fc.record({
    drawingMillimeters: fc.oneof(fc.constant(0), fc.double({ min: 1e-15, max: 1e11, noNaN: true })),
    ratio: fc.double({ min: 1e-6, max: 1e9, noNaN: true }),
    drawingUnit: fc.constantFrom(...DRAWING_UNITS),
    realUnit: fc.constantFrom(...REAL_UNITS),
  });

  fc.assert(
    fc.property(dataArbitrary, (data) => {
      expect(renderScaleBar(data, OPTIONS)).not.toMatch(/NaN|Infinity/);
    }),
    { seed: 1 },
  );
});
