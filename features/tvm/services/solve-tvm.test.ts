import fc from "fast-check";

import reference from "@/tests/fixtures/reference/tvm.json";

import { solveTvm, type TvmInputs } from "./solve-tvm";

const FIELDS = [
  "periodCount",
  "annualRatePercent",
  "presentValue",
  "payment",
  "futureValue",
] as const;

const MORTGAGE: TvmInputs = {
  periodCount: 360,
  annualRatePercent: 6,
  presentValue: 200_000,
  payment: null,
  futureValue: 0,
  paymentsPerYear: 12,
  paymentTiming: "end",
};

describe("reference cases", () => {
  test.each(reference.cases)("$id ($category)", ({ inputs, expected }) => {
    const unknownField = FIELDS.find((field) => inputs[field] === null)!;
    const { relative, absolute } = reference.tolerance;

    const solutions = solveTvm(inputs as TvmInputs);

    expect(solutions).toHaveLength(expected.length);
    expected.forEach((value, index) => {
      expect(Math.abs(solutions[index] - value)).toBeLessThanOrEqual(
        Math.max(relative * Math.abs(value), absolute[unknownField]),
      );
    });
  });
});

test("compounding twice a year gives the payment of a Canadian mortgage", () => {
  const solutions = solveTvm({ ...MORTGAGE, periodCount: 300, compounding: 2 });

  expect(solutions).toEqual([expect.closeTo(-1279.61, 2)]);
});

test("continuous compounding grows 1,000 at 10% for 10 years to 1,000e", () => {
  const solutions = solveTvm({
    ...MORTGAGE,
    periodCount: 120,
    annualRatePercent: 10,
    presentValue: -1000,
    payment: 0,
    futureValue: null,
    compounding: "continuous",
  });

  expect(solutions).toEqual([expect.closeTo(1000 * Math.E, 9)]);
});

test("an interest-only loan owes exactly its principal after any term", () => {
  const inputs = { ...MORTGAGE, periodCount: 1e6, payment: -1000, futureValue: null };

  expect(solveTvm(inputs)).toEqual([-200_000]);
});

test("payments that sum to the loan in decimal give a rate of exactly 0", () => {
  const inputs = { periodCount: 3, annualRatePercent: null, presentValue: 0.3, payment: -0.1 };

  expect(solveTvm({ ...MORTGAGE, ...inputs })).toEqual([0]);
});

test("a double root is one rate", () => {
  // The flows −100, 220, −121 are −(10 − 11v)² with v = 1 / (1 + i).
  const solutions = solveTvm({
    periodCount: 2,
    annualRatePercent: null,
    presentValue: -100,
    payment: 220,
    futureValue: -341,
    paymentsPerYear: 1,
    paymentTiming: "end",
  });

  expect(solutions).toEqual([expect.closeTo(10, 9)]);
});

test("a term too long for (1 + i)^N gives the payment of a perpetuity", () => {
  expect(solveTvm({ ...MORTGAGE, periodCount: 1e9 })).toEqual([expect.closeTo(-1000, 9)]);
});

test("a zero solution is not negative zero", () => {
  expect(solveTvm({ ...MORTGAGE, presentValue: 0 })).toEqual([0]);
});

test.each<[string, Partial<TvmInputs>]>([
  ["zero periods", { periodCount: 0 }],
  ["a rate of −100% a period", { annualRatePercent: -1200 }],
  ["a rate below −100% a compounding period", { annualRatePercent: -300, compounding: 2 }],
  ["a future value that overflows", { periodCount: 1e9, payment: 0, futureValue: null }],
  ["amounts that are all zero", { annualRatePercent: null, presentValue: 0, payment: 0 }],
])("there is no solution for %s", (_description, overrides) => {
  expect(solveTvm({ ...MORTGAGE, ...overrides })).toEqual([]);
});

test("two null fields are a programming error", () => {
  expect(() => solveTvm({ ...MORTGAGE, futureValue: null })).toThrow("exactly 1 null field");
});

describe("round trip", () => {
  const createDecimal = (min: number, max: number) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);

  // The amounts have one sign, so the future value is far from zero and every field is well
  // conditioned. Terms below 2 periods are drawn as often as long ones.
  const savingsPlan = fc.record({
    periodCount: fc.oneof(createDecimal(0.25, 2), createDecimal(2, 240)),
    annualRatePercent: createDecimal(-3, 20),
    presentValue: createDecimal(-50_000, -40_000),
    payment: createDecimal(-9000, -5000),
    paymentsPerYear: fc.constantFrom(4, 12, 26, 52),
    paymentTiming: fc.constantFrom("begin" as const, "end" as const),
    compounding: fc.constantFrom(undefined, 1, 2, 365, "continuous" as const),
  });

  test.each(FIELDS.slice(0, 4))("solving for %s returns the original", (field) => {
    fc.assert(
      fc.property(savingsPlan, (plan) => {
        const [futureValue] = solveTvm({ ...plan, futureValue: null });
        const inputs = { ...plan, futureValue };

        const solutions = solveTvm({ ...inputs, [field]: null });

        expect(solutions).toContainEqual(expect.closeTo(inputs[field], 4));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test("the rate is among the solutions for amounts of any sign", () => {
    const problem = fc.record({
      periodCount: fc.oneof(createDecimal(0.05, 2), createDecimal(2, 60)),
      annualRatePercent: createDecimal(-10, 200),
      presentValue: fc.oneof(createDecimal(-1000, -1), createDecimal(1, 1000)),
      payment: createDecimal(-1000, 1000),
      paymentsPerYear: fc.constant(12),
      paymentTiming: fc.constantFrom("begin" as const, "end" as const),
    });

    fc.assert(
      fc.property(problem, (inputs) => {
        fc.pre(inputs.presentValue !== -inputs.payment);
        const [futureValue] = solveTvm({ ...inputs, futureValue: null });

        const solutions = solveTvm({ ...inputs, futureValue, annualRatePercent: null });

        expect(solutions).toContainEqual(expect.closeTo(inputs.annualRatePercent, 4));
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});
