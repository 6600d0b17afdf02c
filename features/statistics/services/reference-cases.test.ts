import reference from "@/tests/fixtures/reference/statistics.json";

import { calculateSummaryStatistics } from "./calculate-summary-statistics";
import type { DataPoint } from "./data-point";
import { fitLinearRegression } from "./fit-linear-regression";

const absoluteTolerances: Record<string, number | undefined> = reference.tolerance.absolute;
const NO_LINE = { slope: null, intercept: null, correlationCoefficient: null };

test.each(reference.cases)("$id ($category)", ({ inputs, expected }) => {
  const points: DataPoint[] = inputs.points;

  const actual: Record<string, number | null> = {
    ...calculateSummaryStatistics(points),
    ...("slope" in expected ? (fitLinearRegression(points) ?? NO_LINE) : {}),
  };

  const mismatchedFields = Object.entries(expected).filter(([field, expectedValue]) => {
    const actualValue = actual[field];
    if (expectedValue === null || actualValue === null) return actualValue !== expectedValue;
    const tolerance = Math.max(
      reference.tolerance.relative * Math.abs(expectedValue),
      absoluteTolerances[field] ?? 0,
    );
    return !(Math.abs(actualValue - expectedValue) <= tolerance);
  });
  expect(mismatchedFields).toEqual([]);
});
