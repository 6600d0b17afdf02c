import { quantile } from "d3-array";
import fc from "fast-check";

import { calculateSummaryStatistics, type SummaryStatistics } from "./calculate-summary-statistics";

function summarizeValues(...values: number[]): SummaryStatistics {
  return calculateSummaryStatistics(values.map((x) => ({ x })));
}

test("1, 2, 3, 4 has the inclusive quartiles", () => {
  expect(summarizeValues(4, 1, 3, 2)).toMatchObject({
    firstQuartile: 1.75,
    median: 2.5,
    thirdQuartile: 3.25,
  });
});

test("the squared deviations of 2, 4, 9 (9 + 1 + 16) give both variances", () => {
  expect(summarizeValues(2, 4, 9)).toMatchObject({
    sumOfSquares: 101,
    sampleVariance: 13,
    populationVariance: 26 / 3,
    range: 7,
  });
});

test("y is summarized on request", () => {
  const points = [
    { x: 1, y: 10 },
    { x: 2, y: 30 },
  ];

  expect(calculateSummaryStatistics(points, "y").mean).toBe(20);
});

test("no points have no mean", () => {
  expect(summarizeValues()).toMatchObject({ sampleSize: 0, mean: null, median: null });
});

test("one value with a frequency of 2 has a spread of 0", () => {
  expect(calculateSummaryStatistics([{ x: 0.1, freq: 2 }]).sampleStandardDeviation).toBe(0);
});

test("round-off residue in the sum is 0", () => {
  expect(summarizeValues(0.1, 0.2, -0.3)).toMatchObject({ sum: 0, mean: 0 });
});

test("round-off residue in a quartile is 0", () => {
  expect(summarizeValues(-0.3, 0.1).thirdQuartile).toBe(0);
});

test("a small sum of 15-digit values is kept", () => {
  expect(summarizeValues(999_999_999_999_999, 1, -999_999_999_999_999).sum).toBe(1);
});

test("quartiles with frequencies equal d3's quantiles of the repeated values", () => {
  const x = fc.oneof(fc.integer({ min: -9, max: 9 }), fc.integer());
  const point = fc.record({ x, freq: fc.integer({ min: 1, max: 5 }) });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 60, size: "max" }), (points) => {
      const values = points.flatMap(({ x, freq }) => Array<number>(freq).fill(x));

      expect(calculateSummaryStatistics(points)).toMatchObject({
        firstQuartile: quantile(values, 0.25),
        median: quantile(values, 0.5),
        thirdQuartile: quantile(values, 0.75),
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([0, 156, 2500])(
  "an outlier at index %d of 5,000 moves no quartile far",
  (outlierIndex) => {
    const values = Array.from({ length: 4999 }, (_, index) => index);
    values.splice(outlierIndex, 0, 1e12);

    expect(summarizeValues(...values)).toMatchObject({
      firstQuartile: 1249.75,
      median: 2499.5,
      thirdQuartile: 3749.25,
    });
  },
);

test("one value on each side of many equal ones is not a quartile", () => {
  expect(summarizeValues(9, ...Array<number>(100).fill(5), 1)).toMatchObject({
    firstQuartile: 5,
    median: 5,
    thirdQuartile: 5,
  });
});
