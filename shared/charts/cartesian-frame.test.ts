import fc from "fast-check";

import { LIGHT_COLORS } from "@/config/design-tokens";

import { createCartesianFrame } from "./cartesian-frame";

const OPTIONS = {
  width: 320,
  height: 260,
  colors: LIGHT_COLORS,
  numberFormat: { decimals: 2, separator: "period" },
} as const;

function getLabels(markup: string, anchor: "end" | "middle"): string[] {
  const pattern = new RegExp(`text-anchor="${anchor}"[^>]*>([^<]*)<`, "g");
  return [...markup.matchAll(pattern)].map((match) => match[1]);
}

test("an axis extends to round values", () => {
  const frame = createCartesianFrame({ x: { extent: [0, 1] }, y: { extent: [3, 77] } }, OPTIONS);

  expect(getLabels(frame.markup, "end")).toEqual(["0", "20", "40", "60", "80"]);
});

test("an exact extent is kept", () => {
  const x = { extent: [3, 77], isExtentExact: true } as const;

  expect(createCartesianFrame({ x, y: x }, OPTIONS).xDomain).toEqual([3, 77]);
});

test("an axis of counts has no fractional ticks", () => {
  const y = { extent: [0, 2], hasIntegerTicks: true } as const;

  expect(getLabels(createCartesianFrame({ x: y, y }, OPTIONS).markup, "end")).toEqual([
    "0",
    "1",
    "2",
  ]);
});

test("wide x labels are skipped until they fit", () => {
  const x = { extent: [1_000_000_001, 1_000_000_005] } as const;

  const frame = createCartesianFrame({ x, y: { extent: [0, 1] } }, OPTIONS);

  expect(getLabels(frame.markup, "middle")).toEqual([
    "1,000,000,001",
    "1,000,000,003",
    "1,000,000,005",
  ]);
});

test("any extent maps into the plot area and has distinct labels", () => {
  const extents = fc
    .tuple(fc.integer({ min: -1e6, max: 1e6 }), fc.nat(1e6), fc.integer({ min: -90, max: 90 }))
    .map(([min, span, power]) => [min * 10 ** power, (min + span) * 10 ** power] as const);

  fc.assert(
    fc.property(extents, (extent) => {
      const frame = createCartesianFrame({ x: { extent }, y: { extent } }, OPTIONS);
      const labels = getLabels(frame.markup, "end");

      expect(frame.scaleX(extent[0])).toBeGreaterThan(frame.plotArea.left - 0.01);
      expect(frame.scaleX(extent[1])).toBeLessThan(frame.plotArea.right + 0.01);
      expect(labels.length).toBeGreaterThan(1);
      expect(new Set(labels).size).toBe(labels.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});
