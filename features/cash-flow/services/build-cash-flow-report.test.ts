import { analyzeCashFlows, type CashFlowInputs } from "./analyze-cash-flows";
import { buildCashFlowReport } from "./build-cash-flow-report";

const PROJECT: CashFlowInputs = {
  initialFlow: -1000,
  rows: [{ amount: 500, count: 3 }],
  discountRatePercent: 10,
  reinvestmentRatePercent: null,
};

function buildReport(overrides: Partial<CashFlowInputs> = {}) {
  const inputs = { ...PROJECT, ...overrides };
  return buildCashFlowReport({ inputs, analysis: analyzeCashFlows(inputs) });
}

test("the table's running columns end at the total and the NPV", () => {
  expect(buildReport().table?.rows).toEqual([
    ["CF0", 0, 0, 1, -1000, -1000, -1000],
    ["CF1", 1, 3, 3, 500, 500, expect.closeTo(243.43, 2)],
  ]);
});

test("without a discount rate the table has no NPV column", () => {
  expect(buildReport({ discountRatePercent: null }).table?.columns.at(-1)?.header).toBe(
    "Running total",
  );
});

test("a missing measure has its reason in the notes", () => {
  expect(buildReport({ initialFlow: -2000 }).notes).toContain(
    "Payback: The money is never fully recovered.",
  );
});
