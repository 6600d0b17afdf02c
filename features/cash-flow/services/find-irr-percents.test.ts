import fc from "fast-check";

import reference from "@/tests/fixtures/reference/cash-flow.json";

import { calculateNpv } from "./calculate-npv";
import type { CashFlows } from "./cash-flows";
import { findIrrPercents } from "./find-irr-percents";

function createFlows([initialFlow, ...amounts]: readonly number[]): CashFlows {
  return { initialFlow, rows: amounts.map((amount) => ({ amount, count: 1 })) };
}

/** Expands the product of (100 − (100 + percent) × v), whose roots in v = 1 / (1 + r) are `percents`. */
function createFlowsWithRoots(percents: readonly number[]): CashFlows {
  const coefficients = percents.reduce(
    (product, percent) =>
      [...product, 0].map(
        (term, index) => 100 * term - (100 + percent) * (product[index - 1] ?? 0),
      ),
    [1],
  );
  return createFlows(coefficients);
}

function matchPercents(percents: readonly number[], digitCount: number) {
  return percents.map((percent) => expect.closeTo(percent, digitCount));
}

describe("reference cases", () => {
  test.each(reference.cases)("$id ($category)", ({ inputs, expected }) => {
    const { relative, absolute } = reference.tolerance;

    const percents = findIrrPercents(inputs);

    expect(percents).toHaveLength(expected.irrPercent.length);
    expected.irrPercent.forEach((percent, index) => {
      expect(Math.abs(percents[index] - percent)).toBeLessThanOrEqual(
        Math.max(relative * Math.abs(percent), absolute.irrPercent),
      );
    });
  });
});

test("−100, 230, −132 has the roots 10% and 20%", () => {
  expect(findIrrPercents(createFlows([-100, 230, -132]))).toEqual(matchPercents([10, 20], 10));
});

test("a double root, where NPV touches zero without crossing it, is found once", () => {
  expect(findIrrPercents(createFlows([-100, 220, -121]))).toEqual(matchPercents([10], 10));
});

test("a double root at zero is exactly 0", () => {
  expect(findIrrPercents(createFlows([-100, 200, -100]))).toEqual([0]);
});

test("a triple root is found once", () => {
  expect(findIrrPercents(createFlowsWithRoots([10, 10, 10]))).toEqual(matchPercents([10], 3));
});

test("a root of multiplicity 8 is found once", () => {
  expect(findIrrPercents(createFlows([1, -8, 28, -56, 70, -56, 28, -8, 1]))).toEqual([0]);
});

test("missing a double root by one part in a billion gives no root", () => {
  expect(findIrrPercents(createFlows([-100, 220, -121.0000001]))).toEqual([]);
});

test("two roots a thousandth of a percentage point apart are both found", () => {
  const flows = createFlowsWithRoots([10, 10.001]);

  expect(findIrrPercents(flows)).toEqual(matchPercents([10, 10.001], 7));
});

test("100 alternating rows of 99 periods have their one root at 0", () => {
  const rows = Array.from({ length: 100 }, (_, index) => ({
    amount: index % 2 === 0 ? -100 : 100,
    count: 99,
  }));

  expect(findIrrPercents({ initialFlow: 0, rows })).toEqual([0]);
});

describe("flows built from their roots", () => {
  const distinctPercents = fc.uniqueArray(
    fc.integer({ min: -8, max: 30 }).map((tens) => 10 * tens),
    { minLength: 1, maxLength: 4 },
  );
  const sortAscending = (percents: number[]) => [...percents].sort((a, b) => a - b);

  test("give back every simple root", () => {
    fc.assert(
      fc.property(distinctPercents, (percents) => {
        expect(findIrrPercents(createFlowsWithRoots(percents))).toEqual(
          matchPercents(sortAscending(percents), 6),
        );
      }),
      { seed: 1 },
    );
  });

  test("give back a double root among simple ones", () => {
    fc.assert(
      fc.property(distinctPercents, (percents) => {
        expect(findIrrPercents(createFlowsWithRoots([percents[0], ...percents]))).toEqual(
          matchPercents(sortAscending(percents), 4),
        );
      }),
      { seed: 2 },
    );
  });
});

test("NPV changes sign between two rates exactly when an odd number of roots lies between them", () => {
  const row = fc.record({
    amount: fc.integer({ min: -100_000, max: 100_000 }).map((cents) => cents / 100 + 0.001),
    count: fc.integer({ min: 1, max: 12 }),
  });
  const percent = fc.integer({ min: -400, max: 1000 }).map((tenths) => tenths / 10 + 0.01);

  fc.assert(
    fc.property(fc.array(row, { maxLength: 30 }), percent, percent, (rows, first, second) => {
      const flows = { initialFlow: -1000, rows };

      const rootCount = findIrrPercents(flows).filter(
        (root) => root > first !== root > second,
      ).length;

      expect(rootCount % 2 === 1).toBe(
        calculateNpv(flows, first) > 0 !== calculateNpv(flows, second) > 0,
      );
    }),
    { seed: 3, numRuns: 300 },
  );
});

test("flows that total 0 have an IRR of exactly 0", () => {
  const rows = Array.from({ length: 33 }, () => ({ amount: 47.12, count: 1 }));

  expect(findIrrPercents({ initialFlow: -1554.96, rows })).toEqual([0]);
});

test("a triple root away from 0 is listed once", () => {
  // −1000 × (1 − 1.1 / (1 + r))³
  const rows = [3300, -3630, 1331].map((amount) => ({ amount, count: 1 }));

  expect(findIrrPercents({ initialFlow: -1000, rows })).toEqual([expect.closeTo(10, 3)]);
});
