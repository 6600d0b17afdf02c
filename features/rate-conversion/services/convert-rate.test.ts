import reference from "@/tests/fixtures/reference/rate-conversion.json";

import { convertRate } from "./convert-rate";

describe("reference cases", () => {
  test.each(reference.cases)("$id ($category)", ({ inputs, expected }) => {
    expect(Math.abs(convertRate(inputs) - expected)).toBeLessThanOrEqual(
      reference.tolerance.relative * Math.abs(expected),
    );
  });
});

test("12% compounded continuously is e^0.12 − 1 effective", () => {
  expect(
    convertRate({
      nominalRatePercent: 12,
      effectiveRatePercent: null,
      periodsPerYear: "continuous",
    }),
  ).toBeCloseTo(12.749685, 6);
});

test("100% effective is ln 2 compounded continuously", () => {
  expect(
    convertRate({
      nominalRatePercent: null,
      effectiveRatePercent: 100,
      periodsPerYear: "continuous",
    }),
  ).toBeCloseTo(100 * Math.LN2, 12);
});

test("two given rates are a programming error", () => {
  expect(() =>
    convertRate({ nominalRatePercent: 5, effectiveRatePercent: 5, periodsPerYear: 12 }),
  ).toThrow("exactly 1 rate must be null");
});
