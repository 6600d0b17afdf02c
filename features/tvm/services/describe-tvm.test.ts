import { formatNumber } from "@/shared/format/format-number";
import { getSolvedValues } from "@/shared/forms/solver/solve-draft";

import { calculateTvmTotals, describeTvmAnswer } from "./describe-tvm";
import { solveTvmProblem, TVM_FIELD_NAMES, type TvmSolution } from "./tvm-problem";

const FORMAT = { decimals: 2, separator: "period" } as const;

/** `fields` is N, I/YR, PV, PMT and FV, with `null` for the unknown. */
function solveFields(fields: (number | null)[], compounding?: number): TvmSolution {
  const problem = {
    values: Object.fromEntries(TVM_FIELD_NAMES.map((name, index) => [name, fields[index]])),
    options: { paymentsPerYear: 12, paymentTiming: "end", compounding },
    unknown: TVM_FIELD_NAMES[fields.indexOf(null)],
  } as TvmSolution;
  return { ...problem, ...solveTvmProblem(problem) };
}

test.each([
  ["a loan", [360, 6, 200_000, null, 0], "Total interest 231,676.38"],
  ["a savings plan", [120, 5, 0, null, 50_000], "Interest earned 11,360.69"],
  ["a loan that turns into savings", [120, 6, null, -500, 50_000], "Interest earned 7,555.09"],
  ["a deposit entered as received", [120, 6, 10_000, -500, null], "Interest earned 13,745.71"],
  ["a loan at 0%", [12, 0, 1200, null, 0], "Total interest 0.00"],
  ["a loan at a negative rate", [1, -12, 1000, 0, null], "Total interest −10.00"],
])("the interest total of %s", (_name, fields, expected) => {
  const [, interest] = calculateTvmTotals(getSolvedValues(solveFields(fields)));

  expect(`${interest.label} ${formatNumber(interest.value, FORMAT)}`).toBe(expected);
});

test("compounding that differs from the payments is stated", () => {
  expect(describeTvmAnswer(solveFields([300, 6, 200_000, null, 0], 2), FORMAT)).toBe(
    "You pay 1,279.61 a month for 25 years. Interest compounds twice a year.",
  );
});

test("PV and FV of one sign get a warning", () => {
  expect(describeTvmAnswer(solveFields([120, 6, 10_000, -500, null]), FORMAT)).toBe(
    "You receive 63,745.71 at the end of 10 years. PV and FV are both money you receive, so check the signs.",
  );
});

test("the remainder of a payment that was rounded up gets no warning", () => {
  expect(describeTvmAnswer(solveFields([360, 6, 200_000, -1199.11, null]), FORMAT)).not.toMatch(
    /check the signs/,
  );
});
