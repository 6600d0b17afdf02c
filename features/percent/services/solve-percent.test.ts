import fc from "fast-check";

import { PERCENT_TOOLS, type PercentTool, solvePercent } from "./solve-percent";

type Row<Expected> = [PercentTool, number | null, number | null, number | null, Expected];

test.each<Row<number>>([
  ["margin", 60, 100, null, 40],
  ["margin", 60, null, 40, 100],
  ["margin", null, 100, 40, 60],
  ["markup", 80, 100, null, 25],
  ["markup", 80, null, 25, 100],
  ["markup", null, 100, 25, 80],
  ["change", 80, 60, null, -25],
  ["change", 80, null, -25, 60],
  ["change", null, 60, -25, 80],
  ["total", 200, 30, null, 15],
  ["total", 200, null, 15, 30],
  ["total", null, 30, 15, 200],
])("%s with base %p, amount %p and percent %p gives %p", (tool, base, amount, percent, value) => {
  expect(solvePercent({ tool, base, amount, percent })).toEqual({ value });
});

test("a change divides by the old value's magnitude", () => {
  expect(solvePercent({ tool: "change", base: -50, amount: -25, percent: null })).toEqual({
    value: 50,
  });
});

test("a positive change raises a negative old value", () => {
  expect(solvePercent({ tool: "change", base: -50, amount: null, percent: 50 })).toEqual({
    value: -25,
  });
});

test("amounts that are equal in decimal differ by exactly 0%", () => {
  expect(solvePercent({ tool: "change", base: 0.3, amount: 0.1 + 0.2, percent: null })).toEqual({
    value: 0,
  });
});

test.each<Row<string>>([
  ["margin", 60, 0, null, "the price can’t be zero"],
  ["margin", null, 0, 40, "the price can’t be zero"],
  ["margin", 60, null, 100, "a margin of 100% or more"],
  ["margin", 0, null, 40, "With a cost of zero"],
  ["markup", 0, 100, null, "the cost can’t be zero"],
  ["markup", 0, null, 25, "the cost can’t be zero"],
  ["markup", null, 100, -100, "a price of zero at any cost"],
  ["markup", null, 0, 25, "Only a markup of −100%"],
  ["change", 0, 60, null, "share of the old value"],
  ["change", 0, null, 10, "share of the old value"],
  ["change", null, 60, -100, "No positive old value"],
  ["change", null, -25, 50, "No positive old value"],
  ["change", null, 0, -100, "any positive old value"],
  ["total", 0, 30, null, "the total can’t be zero"],
  ["total", 0, null, 15, "the total can’t be zero"],
  ["total", null, 30, 0, "the percent can’t be zero"],
  ["total", null, 0, 15, "A part of zero"],
  ["total", 1e-300, 1e300, null, "too large"],
])("%s with base %p, amount %p and percent %p says: %s", (tool, base, amount, percent, text) => {
  expect(solvePercent({ tool, base, amount, percent })).toEqual({
    error: expect.stringContaining(text),
  });
});

test.each(PERCENT_TOOLS)("%s: the solved percent gives back both amounts", (tool) => {
  const money = fc.integer({ min: 100, max: 1_000_000 }).map((cents) => cents / 100);

  fc.assert(
    fc.property(money, money, (base, amount) => {
      const { value: percent } = solvePercent({ tool, base, amount, percent: null }) as {
        value: number;
      };

      expect([
        solvePercent({ tool, base: null, amount, percent }),
        solvePercent({ tool, base, amount: null, percent }),
      ]).toEqual([{ value: expect.closeTo(base, 6) }, { value: expect.closeTo(amount, 6) }]);
    }),
    { seed: 1 },
  );
});
