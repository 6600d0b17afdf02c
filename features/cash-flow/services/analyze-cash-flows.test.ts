import { analyzeCashFlows, type CashFlowInputs } from "./analyze-cash-flows";

const PROJECT: CashFlowInputs = {
  initialFlow: -1000,
  rows: [{ amount: 500, count: 3 }],
  discountRatePercent: 10,
  reinvestmentRatePercent: null,
};

function analyzeAmounts([initialFlow, ...amounts]: readonly number[], discountRatePercent = 10) {
  const rows = amounts.map((amount) => ({ amount, count: 1 }));
  return analyzeCashFlows({ ...PROJECT, initialFlow, rows, discountRatePercent });
}

function matchMeasure(value: number) {
  return { value: expect.closeTo(value, 2) };
}

test("−1,000 and three flows of 500 at 10% give every measure", () => {
  expect(analyzeCashFlows(PROJECT)).toEqual({
    npv: matchMeasure(243.43),
    irrPercents: [expect.closeTo(23.38, 2)],
    missingIrrReason: null,
    total: 500,
    netFutureValue: matchMeasure(324),
    mirrPercent: matchMeasure(18.29),
    payback: { value: 2 },
    discountedPayback: matchMeasure(2.35),
    profitabilityIndex: matchMeasure(1.24),
  });
});

test("IRR and payback need no discount rate", () => {
  expect(analyzeCashFlows({ ...PROJECT, discountRatePercent: null })).toMatchObject({
    npv: { reason: "Needs a discount rate" },
    irrPercents: [expect.closeTo(23.38, 2)],
    payback: { value: 2 },
  });
});

test("the lowest positive IRR comes first", () => {
  // These flows are 1,000 × (1 − 0.5v)(1 − 1.1v)(1 − 1.2v) with v = 1 / (1 + r).
  expect(analyzeAmounts([1000, -2800, 2470, -660]).irrPercents).toEqual(
    [10, 20, -50].map((percent) => expect.closeTo(percent, 8)),
  );
});

test("flows of one sign say that they never change sign", () => {
  expect(analyzeAmounts([100, 250]).missingIrrReason).toMatch(/never change sign/);
});

test("a sign change without a root says that NPV stays below zero", () => {
  expect(analyzeAmounts([-100, 250, -200]).missingIrrReason).toMatch(/stays below zero/);
});

test("MIRR compounds the inflows at the reinvestment rate", () => {
  // The inflows grow to 217,297.50 at 12%, and (217,297.50 / 120,000)^(1/5) − 1 is 12.61%.
  const rows = [39_000, 30_000, 21_000, 37_000, 46_000].map((amount) => ({ amount, count: 1 }));

  const { mirrPercent } = analyzeCashFlows({
    initialFlow: -120_000,
    rows,
    discountRatePercent: 10,
    reinvestmentRatePercent: 12,
  });

  expect(mirrPercent).toEqual(matchMeasure(12.61));
});

test("MIRR is exactly 0 when the compounded inflows equal the investment", () => {
  expect(analyzeAmounts([-210, 100, 100]).mirrPercent).toEqual({ value: 0 });
});

test("an overflowing net future value leaves NPV and MIRR", () => {
  const rows = Array.from({ length: 100 }, () => ({ amount: 100, count: 99 }));

  expect(analyzeCashFlows({ ...PROJECT, initialFlow: -500, rows })).toMatchObject({
    netFutureValue: { reason: "Too large to calculate at this rate" },
    npv: matchMeasure(500),
    mirrPercent: matchMeasure(10.01),
  });
});

test("payback is the last time that the running total reaches zero", () => {
  expect(analyzeAmounts([-100, 150, -100, 200]).payback).toEqual({ value: 2.25 });
});

test("a project that exactly breaks even pays back in its last period", () => {
  expect(analyzeAmounts([-100, 0, 121]).discountedPayback).toEqual(matchMeasure(2));
});

test("a negative total never pays back", () => {
  expect(analyzeAmounts([-100, 230, -132]).payback).toEqual({
    reason: "The money is never fully recovered",
  });
});

test("flows without an investment have no payback, MIRR or profitability index", () => {
  expect(analyzeAmounts([100, 250])).toMatchObject({
    payback: { reason: "The running total is never below zero" },
    mirrPercent: { reason: "Needs both money paid and money received" },
    profitabilityIndex: { reason: "Needs a negative CF0 as the investment" },
  });
});
