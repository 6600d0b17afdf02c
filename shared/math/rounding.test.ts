import fc from "fast-check";

import { addWithoutResidue, roundHalfAwayFromZero } from "./rounding";

const SEEDED = { seed: 1, numRuns: 1000 };

describe("roundHalfAwayFromZero", () => {
  test.each([
    [1.005, 2, 1.01],
    [-1.005, 2, -1.01],
    [1.15 * 1.5, 2, 1.73],
    [1.00499999999, 2, 1],
    [2.5, 0, 3],
    [-0.001, 2, 0],
    [1e307, 6, 1e307],
    [Infinity, 2, Infinity],
    [NaN, 2, NaN],
  ])("rounds %d at %d decimals to %d", (value, decimals, expected) => {
    expect(roundHalfAwayFromZero(value, decimals)).toBe(expected);
  });

  test("agrees with integer arithmetic on thousandths", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e14 }), (thousandths) => {
        const cents = Math.floor((thousandths + 5) / 10);
        expect(roundHalfAwayFromZero(thousandths / 1000, 2)).toBe(cents / 100);
      }),
      SEEDED,
    );
  });
});

describe("addWithoutResidue", () => {
  test.each([
    [0.1 + 0.2, -0.3, 0],
    [100.1, -100, 0.1],
    [1.1 * 3, -3, 0.3],
    [Math.SQRT2 ** 2, -2, 0],
    [999999999999999, -999999999999998, 1],
    [9.99999999999999, -9.99999999999998, 1e-14],
    [1 / 3, 0, 1 / 3],
    [1e308, 1e308, Infinity],
  ])("%d + %d is %d", (a, b, expected) => {
    expect(addWithoutResidue(a, b)).toBe(expected);
  });

  test("a sum of amounts in cents is exact", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -1e13, max: 1e13 })), (centAmounts) => {
        const totalCents = centAmounts.reduce((sum, cents) => sum + cents, 0);
        const total = centAmounts.reduce((sum, cents) => addWithoutResidue(sum, cents / 100), 0);
        expect(total).toBe(totalCents / 100);
      }),
      SEEDED,
    );
  });
});
