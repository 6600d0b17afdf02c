import fc from "fast-check";

import type { DataPoint } from "./data-point";
import {
  calculateSumOfProducts,
  fitLinearRegression,
  forecastX,
  forecastY,
} from "./fit-linear-regression";

function toPoints(xValues: number[], yValues: number[]): DataPoint[] {
  return xValues.map((x, index) => ({ x, y: yValues[index] }));
}

const LINE = { slope: 3, intercept: -0.3, correlationCoefficient: 1 };

test("large x values with a small spread keep their slope", () => {
  const points = toPoints([1_000_000_001, 1_000_000_002, 1_000_000_003], [2, 4, 6]);

  expect(fitLinearRegression(points)).toMatchObject({
    slope: 2,
    intercept: -2_000_000_000,
    correlationCoefficient: 1,
  });
});

test("a small intercept of large values is kept", () => {
  const points = toPoints([1e13, 1e13 + 1, 1e13 + 2], [1e13 + 5, 1e13 + 6, 1e13 + 7]);

  expect(fitLinearRegression(points)?.intercept).toBe(5);
});

test("three x values of 0.1 have no line", () => {
  expect(fitLinearRegression(toPoints([0.1, 0.1, 0.1], [1, 2, 3]))).toBeNull();
});

test("constant y has slope 0 and no r", () => {
  expect(fitLinearRegression(toPoints([1, 2, 3], [0.1, 0.1, 0.1]))).toMatchObject({
    slope: 0,
    intercept: 0.1,
    correlationCoefficient: null,
  });
});

test("round-off residue in the slope is 0", () => {
  expect(fitLinearRegression(toPoints([0.1, 0.2, 0.3], [1, 5, 1]))).toMatchObject({
    slope: 0,
    correlationCoefficient: 0,
  });
});

test.each([1e-100, 1e99])("values around %d neither underflow nor overflow", (unit) => {
  const points = toPoints([unit, 2 * unit, 3 * unit], [unit, 3 * unit, 2 * unit]);

  expect(fitLinearRegression(points)?.correlationCoefficient).toBeCloseTo(0.5, 12);
});

test("Σxy counts frequencies", () => {
  expect(
    calculateSumOfProducts([
      { x: 2, y: 3, freq: 4 },
      { x: 1, y: -5 },
    ]),
  ).toBe(19);
});

test("a forecast of y has no round-off residue", () => {
  expect(forecastY(LINE, 0.1)).toBe(0);
});

test("a forecast of x inverts the line", () => {
  expect(forecastX(LINE, 5.7)).toBe(2);
});

test("a horizontal line forecasts no x", () => {
  expect(forecastX({ ...LINE, slope: 0 }, 1)).toBeNull();
});

test("proportional decimals have intercept 0 and r = 1 exactly", () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: -500, max: 500 }), { minLength: 2, maxLength: 30 }),
      fc.integer({ min: -10_000, max: 10_000 }),
      fc.integer({ min: 1, max: 999 }),
      (steps, offset, slope) => {
        const points = steps.map((step) => ({
          x: (offset + step) / 10,
          y: ((offset + step) * slope) / 1000,
        }));

        expect(fitLinearRegression(points)).toMatchObject({
          intercept: 0,
          correlationCoefficient: 1,
        });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("the forecast of x at the intercept is exactly 0", () => {
  const regression = fitLinearRegression([
    { x: 1, y: 2.1 },
    { x: 2, y: 4.1 },
    { x: 3, y: 6.1 },
  ]);

  expect(forecastX(regression, 0.1)).toBe(0);
});

test("the forecast of y where the line crosses the axis is exactly 0", () => {
  const regression = fitLinearRegression([
    { x: 6.3, y: -162 },
    { x: 9, y: -234.9 },
  ]);

  expect(forecastY(regression, 0.3)).toBe(0);
});
