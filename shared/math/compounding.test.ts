import fc from "fast-check";

import { calculateAnnualRatePercent, calculatePeriodicRate } from "./compounding";

test("the rate is divided by the payments per year by default", () => {
  expect(calculatePeriodicRate(6, 12)).toBe(0.005);
});

test("six months of a rate that compounds twice a year earn half of it", () => {
  expect((1 + calculatePeriodicRate(6, 12, 2)) ** 6).toBeCloseTo(1.03, 14);
});

test("100% compounded continuously grows by a factor of e in a year", () => {
  expect(calculatePeriodicRate(100, 1, "continuous")).toBeCloseTo(Math.E - 1, 14);
});

test("calculateAnnualRatePercent inverts calculatePeriodicRate", () => {
  fc.assert(
    fc.property(
      fc.double({ min: -90, max: 500, noNaN: true }),
      fc.integer({ min: 1, max: 365 }),
      fc.constantFrom(undefined, 1, 2, 365, "continuous" as const),
      (annualRatePercent, paymentsPerYear, compounding) => {
        const periodicRate = calculatePeriodicRate(annualRatePercent, paymentsPerYear, compounding);

        expect(calculateAnnualRatePercent(periodicRate, paymentsPerYear, compounding)).toBeCloseTo(
          annualRatePercent,
          10,
        );
      },
    ),
    { seed: 1 },
  );
});
