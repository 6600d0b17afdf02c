import fc from "fast-check";

import reference from "@/tests/fixtures/reference/cash-flow.json";

import { calculateNetFutureValue, calculateNpv } from "./calculate-npv";

const { relative, absolute } = reference.tolerance;

describe.each(reference.cases)("$id ($category)", ({ inputs, expected }) => {
  test("NPV", () => {
    expect(
      Math.abs(calculateNpv(inputs, inputs.discountRatePercent) - expected.npv),
    ).toBeLessThanOrEqual(Math.max(relative * Math.abs(expected.npv), absolute.npv));
  });

  test("total", () => {
    expect(Math.abs(calculateNpv(inputs, 0) - expected.total)).toBeLessThanOrEqual(
      Math.max(relative * Math.abs(expected.total), absolute.total),
    );
  });
});

test("flows that break even in decimal have an NPV of exactly 0", () => {
  expect(calculateNpv({ initialFlow: -100, rows: [{ amount: 110, count: 1 }] }, 10)).toBe(0);
});

test("zero flows do not overflow at a negative rate", () => {
  const rows = Array.from({ length: 100 }, () => ({ amount: 0, count: 99 }));

  expect(calculateNpv({ initialFlow: -100, rows }, -50)).toBe(-100);
});

test("the net future value is the NPV compounded to the last period", () => {
  const row = fc.record({
    amount: fc.integer({ min: -1000, max: 1000 }),
    count: fc.integer({ min: 1, max: 5 }),
  });

  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 6 }),
      fc.integer({ min: -20, max: 20 }),
      (rows, rate) => {
        const flows = { initialFlow: -500, rows };
        const periodCount = rows.reduce((sum, { count }) => sum + count, 0);

        expect(calculateNetFutureValue(flows, rate)).toBeCloseTo(
          calculateNpv(flows, rate) * (1 + rate / 100) ** periodCount,
          6,
        );
      },
    ),
    { seed: 1 },
  );
});
