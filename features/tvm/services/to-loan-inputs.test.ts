import { toLoanInputs } from "./to-loan-inputs";
import {
  solveTvmProblem,
  type TvmFieldName,
  type TvmOptions,
  type TvmSolution,
} from "./tvm-problem";

const MONTHLY: TvmOptions = { paymentsPerYear: 12, paymentTiming: "end" };
const MORTGAGE = {
  periodCount: 360,
  annualRatePercent: 6,
  presentValue: 200_000,
  payment: -1199.1,
  futureValue: 0,
};

function convertSolved(
  unknown: TvmFieldName,
  changes: Partial<typeof MORTGAGE> = {},
  options = MONTHLY,
): ReturnType<typeof toLoanInputs> {
  const problem = { values: { ...MORTGAGE, ...changes, [unknown]: null }, options, unknown };
  return toLoanInputs({ ...problem, ...solveTvmProblem(problem) } as TvmSolution);
}

test.each([
  ["borrower", 1],
  ["lender", -1],
])("the %s's signs give a positive loan and balloon", (_party, sign) => {
  const changes = { presentValue: sign * 200_000, futureValue: -sign * 50_000 };

  expect(convertSolved("payment", changes)).toMatchObject({ loanAmount: 200_000, balloon: 50_000 });
});

test("the frequency, timing and compounding carry over", () => {
  const options = { paymentsPerYear: 26, paymentTiming: "begin", compounding: 2 } as const;

  expect(convertSolved("payment", {}, options)).toMatchObject(options);
});

test("a solved payment is left to be computed", () => {
  expect(convertSolved("payment")).toMatchObject({ payment: null });
});

test("a solved N keeps its fraction and the given payment", () => {
  expect(convertSolved("periodCount")).toMatchObject({
    periodCount: expect.closeTo(360.0009, 4),
    payment: 1199.1,
  });
});

test("payments that overpay the loan leave no balloon", () => {
  expect(convertSolved("futureValue", { payment: -1500 })).toMatchObject({
    payment: 1500,
    balloon: 0,
  });
});

test.each([0, -1000])("deposits on a present value of %d are a savings plan", (presentValue) => {
  expect(convertSolved("futureValue", { presentValue })).toEqual({
    error: expect.stringContaining("savings plan"),
  });
});

test("a lump sum has nothing to amortize", () => {
  expect(convertSolved("futureValue", { payment: 0 })).toEqual({
    error: expect.stringContaining("no regular payment"),
  });
});
