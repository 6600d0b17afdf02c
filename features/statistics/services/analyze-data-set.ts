import { calculateSummaryStatistics, type SummaryStatistics } from "./calculate-summary-statistics";
import type { DataPoint } from "./data-point";
import { countRows, type DataSet, selectPoints } from "./data-set";
import {
  calculateSumOfProducts,
  fitLinearRegression,
  type LinearRegression,
} from "./fit-linear-regression";

interface OneVariableAnalysis {
  readonly kind: "one";
  readonly points: readonly DataPoint[];
  readonly incompleteRowCount: number;
  readonly x: SummaryStatistics;
}

export interface TwoVariableAnalysis extends Omit<OneVariableAnalysis, "kind"> {
  readonly kind: "two";
  readonly y: SummaryStatistics;
  readonly sumOfProducts: number;
  readonly regression: LinearRegression | null;
}

export type Analysis = OneVariableAnalysis | TwoVariableAnalysis;

/** Computes every result from the complete rows of `dataSet`. */
export function analyzeDataSet(dataSet: DataSet): Analysis {
  const points = selectPoints(dataSet);
  const common = {
    points,
    incompleteRowCount: countRows(dataSet).incomplete,
    x: calculateSummaryStatistics(points),
  };
  if (dataSet.kind === "one") return { ...common, kind: "one" };
  return {
    ...common,
    kind: "two",
    y: calculateSummaryStatistics(points, "y"),
    sumOfProducts: points.length === 0 ? 0 : calculateSumOfProducts(points),
    regression: fitLinearRegression(points),
  };
}
