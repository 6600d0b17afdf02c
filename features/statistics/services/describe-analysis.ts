import type { NumberStyle, TextPart } from "@/config/number-styles";
import { describeCount } from "@/shared/format/describe-count";
import { MINUS_SIGN, NO_VALUE } from "@/shared/format/format-number";

import type { Analysis, TwoVariableAnalysis } from "./analyze-data-set";
import type { SummaryStatistics } from "./calculate-summary-statistics";
import type { ColumnKey, DataSetKind, Variable } from "./data-point";
import type { LinearRegression } from "./fit-linear-regression";

export interface Statistic {
  readonly label: string;
  /** Null where it is undefined; `describeUndefinedValues` gives the reason. */
  readonly value: number | null;
  readonly style: NumberStyle;
}

export const KIND_LABELS: Readonly<Record<DataSetKind, string>> = {
  one: "1 variable",
  two: "2 variables",
};

export const COLUMN_LABELS: Readonly<Record<ColumnKey, string>> = {
  x: "x",
  y: "y",
  freq: "Frequency",
};

export const QUARTILE_METHOD_NOTE =
  "Quartiles use the inclusive method, like QUARTILE.INC in a spreadsheet.";

const SUMMARY_LABELS: readonly (readonly [keyof SummaryStatistics, string])[] = [
  ["sampleSize", "Count n"],
  ["mean", "Mean"],
  ["sampleStandardDeviation", "Sample SD s"],
  ["populationStandardDeviation", "Population SD σ"],
  ["sampleVariance", "Sample variance"],
  ["populationVariance", "Population variance"],
  ["min", "Minimum"],
  ["firstQuartile", "Lower quartile"],
  ["median", "Median"],
  ["thirdQuartile", "Upper quartile"],
  ["max", "Maximum"],
  ["range", "Range"],
  ["sum", "Sum"],
  ["sumOfSquares", "Sum of squares"],
];

export function toTextPart({ value, style }: Omit<Statistic, "label">): TextPart {
  return value === null ? NO_VALUE : { value, style };
}

/** The sums' labels end in their notation for `variables`, as in "Sum Σx". */
export function listSummaryStatistics(
  summary: SummaryStatistics,
  ...variables: Variable[]
): Statistic[] {
  const notations: Partial<Record<keyof SummaryStatistics, string>> = {
    sum: variables.map((variable) => ` Σ${variable}`).join(),
    sumOfSquares: variables.map((variable) => ` Σ${variable}²`).join(),
  };
  return SUMMARY_LABELS.map(([key, label]) => ({
    label: label + (notations[key] ?? ""),
    value: summary[key],
    style: key === "sampleSize" ? "plain" : "significant",
  }));
}

/** Returns the three figures that accompany the equation or the mean. */
export function listKeyStatistics(analysis: Analysis): Statistic[] {
  if (analysis.kind === "one") {
    const { sampleStandardDeviation, populationStandardDeviation, median } = analysis.x;
    return [
      { label: "Sample SD", value: sampleStandardDeviation, style: "significant" },
      { label: "Population SD", value: populationStandardDeviation, style: "significant" },
      { label: "Median", value: median, style: "significant" },
    ];
  }
  const { regression } = analysis;
  return [
    { label: "Slope a", value: regression?.slope ?? null, style: "significant" },
    { label: "Intercept b", value: regression?.intercept ?? null, style: "significant" },
    { label: "r", value: regression?.correlationCoefficient ?? null, style: "correlation" },
  ];
}

export function listFitStatistics({ regression, sumOfProducts }: TwoVariableAnalysis): Statistic[] {
  const r = regression?.correlationCoefficient ?? null;
  return [
    { label: "Determination r²", value: r === null ? null : r * r, style: "correlation" },
    { label: "Sum of products Σxy", value: sumOfProducts, style: "significant" },
  ];
}

/** "y = 5.88x + 5.79" */
export function describeEquation({ slope, intercept }: LinearRegression): TextPart[] {
  return [
    "y = ",
    { value: slope, style: "significant" },
    `x ${intercept < 0 ? MINUS_SIGN : "+"} `,
    { value: Math.abs(intercept), style: "significant" },
  ];
}

/** "1 point", "5,000 points" */
export function describeSampleSize({ kind, x }: Analysis): TextPart[] {
  return describeCount(x.sampleSize, kind === "one" ? "value" : "point");
}

export function describeIncompleteRows(rowCount: number): TextPart[] {
  return [
    ...describeCount(rowCount, "row"),
    ` with a missing value ${rowCount === 1 ? "is" : "are"} left out.`,
  ];
}

/** Returns why some results are undefined, or null when all exist. */
export function describeUndefinedValues(analysis: Analysis): string | null {
  if (analysis.x.sampleSize < 2) {
    return analysis.kind === "one"
      ? "Standard deviation and variance need at least two values."
      : "A line, standard deviation and variance need at least two points.";
  }
  if (analysis.kind === "one") return null;
  if (analysis.regression === null) return "All x values are equal, so no line fits them.";
  return analysis.regression.correlationCoefficient === null
    ? "All y values are equal, so there is no r."
    : null;
}

/** The summary of a history entry: "y = 2.00x + 0.00 · r 1.0000 · 3 points". */
export function describeHistorySummary(analysis: Analysis): TextPart[] {
  const sampleSize = describeSampleSize(analysis);
  if (analysis.kind === "one") {
    const mean = toTextPart({ value: analysis.x.mean, style: "significant" });
    return ["Mean ", mean, " · ", ...sampleSize];
  }
  const { regression } = analysis;
  if (regression === null) return ["No line", " · ", ...sampleSize];
  const r = toTextPart({ value: regression.correlationCoefficient, style: "correlation" });
  return [...describeEquation(regression), " · ", "r ", r, " · ", ...sampleSize];
}
