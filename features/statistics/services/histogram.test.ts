import fc from "fast-check";

import { analyzeDataSet } from "./analyze-data-set";
import type { DataPoint } from "./data-point";
import { createDataSet } from "./data-set";
import { type Bin, calculateBins } from "./histogram";

function binPoints(points: DataPoint[]): Bin[] {
  return calculateBins(analyzeDataSet(createDataSet("one", points)));
}

test("a value on an edge belongs to the bin above it", () => {
  expect(binPoints([{ x: 0.1 }, { x: 0.3 }, { x: 0.5 }]).map((bin) => bin.count)).toEqual([
    1, 0, 1, 0, 1,
  ]);
});

test("close whole numbers get one bin each, with their frequencies", () => {
  expect(binPoints([{ x: 1, freq: 4 }, { x: 2 }])).toEqual([
    { start: 1, end: 2, count: 4 },
    { start: 2, end: 3, count: 1 },
  ]);
});

test("each bin counts exactly the values between its edges", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -999, max: 999 }), { minLength: 1 }),
      fc.integer({ min: -90, max: 90 }).map((power) => (power % 2 === 0 ? power % 3 : power)),
      (digits, power) => {
        const values = digits.map((digit) => Number(`${digit}e${power}`));

        const bins = binPoints(values.map((x) => ({ x })));

        expect(bins.map((bin) => bin.count)).toEqual(
          bins.map(({ start, end }) => values.filter((x) => start <= x && x < end).length),
        );
        expect(bins.reduce((total, bin) => total + bin.count, 0)).toBe(values.length);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
