import type { TextPart } from "@/config/number-styles";
import type { Report, ReportChart, ReportField, ReportTable } from "@/shared/reports/report";
import { ROW_NUMBER_HEADER } from "@/shared/tables/table";

import type { Analysis } from "./analyze-data-set";
import { createChartModel } from "./chart-model";
import { createDataSet, getColumnKeys } from "./data-set";
import {
  COLUMN_LABELS,
  describeEquation,
  describeIncompleteRows,
  describeSampleSize,
  describeUndefinedValues,
  listFitStatistics,
  listKeyStatistics,
  listSummaryStatistics,
  QUARTILE_METHOD_NOTE,
  type Statistic,
  toTextPart,
} from "./describe-analysis";
import type { Coordinates } from "./scatter-plot";

const CHART_HEIGHT = 280;
const LINE_LEGEND = [
  { label: "Points", color: "primary" },
  { label: "Line of best fit", color: "accentFill" },
] as const;

function toField(statistic: Statistic): ReportField {
  return { label: statistic.label, value: toTextPart(statistic) };
}

function buildChart(analysis: Analysis, forecasts: readonly Coordinates[]): ReportChart {
  const { title, renderSvg } = createChartModel(analysis, forecasts);
  const hasLine = analysis.kind === "two" && analysis.regression !== null;
  return { title, height: CHART_HEIGHT, legend: hasLine ? LINE_LEGEND : undefined, renderSvg };
}

function buildTable({ kind, points }: Analysis): ReportTable {
  const keys = getColumnKeys(createDataSet(kind, points));
  const headers = [ROW_NUMBER_HEADER, ...keys.map((key) => COLUMN_LABELS[key])];
  return {
    columns: headers.map((header) => ({ header, style: "plain" })),
    // Only a frequency can be absent from a complete point.
    rows: points.map((point, index) => [index + 1, ...keys.map((key) => point[key] ?? 1)]),
  };
}

function buildSections(analysis: Analysis, forecasts: readonly Coordinates[]): Report["sections"] {
  const xFields = listSummaryStatistics(analysis.x, "x").map(toField);
  if (analysis.kind === "one") return [{ title: "Summary", fields: xFields }];

  const { regression } = analysis;
  const forecastFields = forecasts.map(({ x, y }): ReportField => {
    const value: TextPart[] = [
      "x = ",
      { value: x, style: "significant" },
      ", y = ",
      { value: y, style: "significant" },
    ];
    return { label: "Forecast", value };
  });
  return [
    {
      title: "Line of best fit",
      fields: [
        ...(regression ? [{ label: "Equation", value: describeEquation(regression) }] : []),
        ...listFitStatistics(analysis).map(toField),
        ...forecastFields,
      ],
    },
    { title: "Summary of x", fields: xFields },
    { title: "Summary of y", fields: listSummaryStatistics(analysis.y, "y").map(toField) },
  ];
}

/** Builds the report of a non-empty analysis. `name` is the set's name, if it has one. */
export function buildStatisticsReport(
  analysis: Analysis,
  name: string | null,
  forecasts: readonly Coordinates[],
): Report {
  const { kind, incompleteRowCount, x } = analysis;
  const reason = describeUndefinedValues(analysis);
  const mean: Statistic = { label: "Mean", value: x.mean, style: "significant" };
  return {
    title: kind === "one" ? "Statistics" : "Linear regression",
    subtitle: [...(name === null ? [] : [name, " · "]), ...describeSampleSize(analysis)],
    totals: [...(kind === "one" ? [mean] : []), ...listKeyStatistics(analysis)].map(toField),
    sections: buildSections(analysis, forecasts),
    notes: [
      ...(reason === null ? [] : [reason]),
      ...(incompleteRowCount > 0 ? [describeIncompleteRows(incompleteRowCount)] : []),
      QUARTILE_METHOD_NOTE,
    ],
    chart: buildChart(analysis, forecasts),
    table: buildTable(analysis),
  };
}
