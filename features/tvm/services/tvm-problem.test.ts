import { describeTvmSolution } from "./describe-tvm";
import { solveTvmProblem, TVM_FIELD_NAMES } from "./tvm-problem";

/** `values` are N, I/YR, PV, PMT and FV, for monthly payments at the end of each period. */
function solveValues(values): any {
  const problem: any = {
    values: Object.fromEntries(TVM_FIELD_NAMES.map((name, index) => [name, values[index]])),
    options: { paymentsPerYear: 12, paymentTiming: "end" },
    unknown: TVM_FIELD_NAMES[values.indexOf(null)],
  };
  return { ...problem, ...solveTvmProblem(problem) };
}

function describeValues(values) {
  return describeTvmSolution(solveValues(values), { decimals: 2, separator: "period" });
}

test.each([
  [[360, null, 200_000, 1199.1, 0], "All amounts have the same sign"],
  [[null, 6, 200_000, -900, 0], "does not cover the interest"],
  [[null, 6, 200_000, -1000, 0], "does not cover the interest"],
  [[12, null, 0, 0, 0], "are all 0"],
  [[12, -1300, 100, null, 0], "loses 100% or more"],
  [[1e6, 100, -100, 0, null], "too large"],
  [[null, 6, -1000, 0, 500], "never reaches the future value"],
  [[12, null, 1000, -1, 1000], "No rate balances"],
])("%j fails with the cause “%s”", (values, expectedCause) => {
  expect(solveValues(values).failure.message).toContain(expectedCause);
});

test.each([
  [[null, 6, 200_000, -1199.1, 0], "You pay 1,199.10 a month for 30 years."],
  [[360, null, 200_000, -1199.1, 0], "You pay an effective 6.17% a year."],
  [[12, 0, null, -100, 0], "You receive 1,200.00 today."],
  [[12, 12, -1000, 0, null], "You receive 1,126.83 at the end of 1 year."],
])("%j is described as “%s”", (values, expectedMessage) => {
  expect(describeValues(values).message).toBe(expectedMessage);
});

test("a savings plan totals the deposits and the interest earned", () => {
  expect(describeValues([12, 12, -1000, 0, null]).details).toMatchObject([
    { label: "Total paid in", text: "1,000.00" },
    { label: "Interest earned", text: "126.83" },
  ]);
});
