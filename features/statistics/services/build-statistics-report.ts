import type { TextPart } from "@/config/number-styles";
import type { Report, ReportChart, ReportField, ReportTable } from "@/shared/reports/report";
import { ROW_NUMBER_HEADER } from "@/shared/tables/table";

import type { Analysis } from "./analyze-data-set";
import { createDataSet, getColumnKeys } from "./data-set";
import {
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
import { calculateBins, createHistogram } from "./histogram";
import { type Coordinates, createScatterPlot } from "./scatter-plot";

const CHART_HEIGHT = 280;

function toField(statistic: Statistic): ReportField {
  return { label: statistic.label, value: toTextPart(statistic) };
}

function buildChart(analysis: Analysis, forecasts: readonly Coordinates[]): ReportChart {
  if (analysis.kind === "one") {
    return {
      title: "Histogram",
      height: CHART_HEIGHT,
      renderSvg: (options) => createHistogram(calculateBins(analysis), null, options).svg,
    };
  }
  const lineLegend = { label: "Line of best fit", color: "accentFill" } as const;
  return {
    title: "Scatter plot",
    height: CHART_HEIGHT,
    legend: [{ label: "Points", color: "primary" }, ...(analysis.regression ? [lineLegend] : [])],
    renderSvg: (options) => createScatterPlot(analysis, forecasts, options).svg,
  };
}

function buildTable({ kind, points }: Analysis): ReportTable {
  const keys = getColumnKeys(createDataSet(kind, points));
  const headers = [ROW_NUMBER_HEADER, ...keys.map((key) => (key === "freq" ? "Frequency" : key))];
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
