import BigNumber from "bignumber.js";
import fc from "fast-check";

import reference from "@/tests/fixtures/reference/amortization.json";

import { buildSchedule } from "./build-schedule";
import type { ScheduleInputs, ScheduleRow } from "./schedule-types";

const MORTGAGE: ScheduleInputs = {
  loanAmount: 200_000,
  annualRatePercent: 6,
  periodCount: 360,
  paymentsPerYear: 12,
  paymentTiming: "end",
  payment: null,
  roundingMode: "none",
};
const ROUNDING_MODES = ["none", "cents"] as const;

function getLastRow(inputs: Partial<ScheduleInputs>): ScheduleRow {
  return buildSchedule({ ...MORTGAGE, ...inputs }).rows.at(-1)!;
}

function toCents(amount: number): number {
  return Math.round(amount * 100);
}

describe("rounded to cents", () => {
  test.each(reference.cases)("reference case $id", ({ inputs, expected }) => {
    const { payment, rows, totalInterest } = buildSchedule({
      ...(inputs as Omit<ScheduleInputs, "roundingMode">),
      roundingMode: "cents",
    });

    const [firstRow, lastRow] = [rows[0], rows.at(-1)];
    expect({ payment, rowCount: rows.length, firstRow, lastRow, totalInterest }).toEqual(expected);
  });

  test("the mortgage ends with 1,200.14 and has 231,677.04 of interest", () => {
    const { rows, totalInterest } = buildSchedule({ ...MORTGAGE, roundingMode: "cents" });

    expect([rows[359].payment, totalInterest]).toEqual([1200.14, 231_677.04]);
  });

  test("negative interest of half a cent rounds away from zero", () => {
    // 1,001 × −6% / 12 = −5.005
    const inputs = { loanAmount: 1001, annualRatePercent: -6, periodCount: 1 };

    expect(getLastRow({ ...inputs, roundingMode: "cents" }).interest).toBe(-5.01);
  });

  test("a payment of exactly half a cent rounds up", () => {
    // 100.50 × 1.01² / 2.01 = 51.005
    const inputs = { loanAmount: 100.5, annualRatePercent: 12, periodCount: 2 };

    expect(buildSchedule({ ...MORTGAGE, ...inputs, roundingMode: "cents" }).payment).toBe(51.01);
  });
});

describe("at full precision", () => {
  test("the mortgage has 231,676.38 of interest", () => {
    expect(buildSchedule(MORTGAGE).totalInterest).toBeCloseTo(231_676.38, 2);
  });

  test.each([36, 120, 1000, -20])("at %d%% the 1,200th payment equals the first", (rate) => {
    const { payment, rows } = buildSchedule({
      ...MORTGAGE,
      annualRatePercent: rate,
      periodCount: 1200,
    });

    expect(rows[1199].payment / payment).toBeCloseTo(1, 12);
  });

  test("an interest-only payment keeps the balance over 1,200 periods", () => {
    const inputs = { annualRatePercent: 41.1, periodCount: 1200, payment: 6850 };

    expect(getLastRow(inputs).principal).toBe(200_000);
  });

  test("round-off adds no row to a loan that a whole number of payments repays", () => {
    const inputs = { loanAmount: 0.9, annualRatePercent: 0, payment: 0.3 };

    expect(getLastRow(inputs).period).toBe(3);
  });

  test.each([
    { payment: 5000.01, paymentTiming: "end" },
    { payment: 4878.05, paymentTiming: "begin" },
  ] as const)(
    "balances under a given payment match 100-digit arithmetic in $paymentTiming mode",
    (terms) => {
      const inputs = { ...MORTGAGE, ...terms, annualRatePercent: 30, periodCount: 1200 };
      const { rows } = buildSchedule({ ...inputs, extraPayment: 0.001 });

      let expected = new BigNumber(200_000);
      for (const { period, balance } of rows.slice(0, -1)) {
        const growth = period === 1 && terms.paymentTiming === "begin" ? 1 : 1.025;
        expected = expected.times(growth).minus(terms.payment).minus(0.001).precision(100);
        expect(balance).toBeCloseTo(expected.toNumber(), 7);
      }
    },
  );
});

describe("loan terms", () => {
  test.each(ROUNDING_MODES)("semiannual compounding gives 1,279.61 in mode %s", (roundingMode) => {
    const inputs = { ...MORTGAGE, periodCount: 300, compounding: 2, roundingMode };

    expect(buildSchedule(inputs).payment).toBeCloseTo(1279.61, 2);
  });

  test("a balloon joins the last payment", () => {
    const { payment, rows } = buildSchedule({ ...MORTGAGE, balloon: 50_000 });

    expect(rows[359].payment - payment).toBeCloseTo(50_000, 8);
  });

  test("in Begin mode a balloon is due one period after the last payment", () => {
    const lastRow = getLastRow({ balloon: 50_000, paymentTiming: "begin" });

    expect(lastRow).toMatchObject({ period: 361, payment: expect.closeTo(50_000, 8) });
  });

  test("a remainder that rounding the payment explains joins the last row", () => {
    const lastRow = getLastRow({ periodCount: 360.000882, payment: 1199.1 });

    expect(lastRow).toMatchObject({ period: 360, payment: expect.closeTo(1200.16, 2) });
  });

  test("a larger remainder is a smaller final payment", () => {
    const lastRow = getLastRow({ periodCount: 359.247, payment: 1200 });

    expect(lastRow).toMatchObject({ period: 360, payment: expect.closeTo(297, 0) });
  });

  test("more than 1,200 periods are refused", () => {
    expect(() => buildSchedule({ ...MORTGAGE, periodCount: 1201 })).toThrow("periodCount 1201");
  });
});

describe("extra payments", () => {
  test("a recurring extra starts at its period", () => {
    const { rows } = buildSchedule({
      ...MORTGAGE,
      payment: 1200,
      extraPayment: 50,
      extraStartPeriod: 3,
    });

    expect(rows.slice(0, 4).map((row) => row.payment)).toEqual([1200, 1200, 1250, 1250]);
  });

  test("one-off extras in one period add up", () => {
    const oneOffPayments = [500, 250].map((amount) => ({ period: 2, amount }));
    const { rows } = buildSchedule({ ...MORTGAGE, payment: 1200, oneOffPayments });

    expect(rows.slice(0, 3).map((row) => row.payment)).toEqual([1200, 1950, 1200]);
  });

  test("an extra above the balance pays only what is owed", () => {
    const lastRow = getLastRow({ oneOffPayments: [{ period: 1, amount: 1e6 }] });

    expect(lastRow).toMatchObject({ period: 1, payment: 201_000 });
  });
});

describe("properties", () => {
  const amounts = (max: number) =>
    fc.integer({ min: 1, max: max * 100 }).map((cents) => cents / 100);
  const loans = fc.record({
    loanAmount: amounts(10_000_000),
    annualRatePercent: fc.integer({ min: -2000, max: 15_000 }).map((value) => value / 1000),
    periodCount: fc.integer({ min: 1, max: 1199 }),
    paymentsPerYear: fc.constantFrom(12, 24, 26, 52),
    paymentTiming: fc.constantFrom("begin", "end"),
    payment: fc.option(amounts(50_000), { freq: 2 }),
    compounding: fc.constantFrom(undefined, 2, "continuous"),
    extraPayment: fc.oneof(fc.constant(0), amounts(500)),
    oneOffPayments: fc.array(
      fc.record({ period: fc.integer({ min: 1, max: 100 }), amount: amounts(10_000) }),
      { maxLength: 2 },
    ),
  });

  function checkSchedules(
    roundingMode: ScheduleInputs["roundingMode"],
    check: (rows: readonly ScheduleRow[], loanAmount: number) => void,
  ): void {
    fc.assert(
      fc.property(loans, (loan) =>
        check(buildSchedule({ ...loan, roundingMode }).rows, loan.loanAmount),
      ),
      { seed: 1, numRuns: 100 },
    );
  }

  test.each(ROUNDING_MODES)("only the last balance is 0 in mode %s", (roundingMode) => {
    checkSchedules(roundingMode, (rows) => {
      expect(rows.filter((row) => !(row.balance > 0))).toEqual([{ ...rows.at(-1), balance: 0 }]);
    });
  });

  test("at full precision the principal sums to the loan", () => {
    checkSchedules("none", (rows, loanAmount) => {
      const principal = rows.reduce((total, row) => total + row.principal, 0);
      const largestBalance = Math.max(loanAmount, ...rows.map((row) => row.balance));

      expect(Math.abs(principal - loanAmount)).toBeLessThan(1e-13 * largestBalance);
    });
  });

  test("in cents the principal sums to the loan exactly", () => {
    checkSchedules("cents", (rows, loanAmount) => {
      const principalCents = rows.reduce((total, row) => total + toCents(row.principal), 0);

      expect(principalCents).toBe(toCents(loanAmount));
    });
  });

  test("in cents every row adds up", () => {
    checkSchedules("cents", (rows) => {
      const isUnbalanced = (row: ScheduleRow) =>
        toCents(row.interest) + toCents(row.principal) !== toCents(row.payment);

      expect(rows.filter(isUnbalanced)).toEqual([]);
    });
  });
});
