import type { TextPart } from "@/config/number-styles";
import type { ChartOptions } from "@/shared/charts/chart-options";
import { describeCount } from "@/shared/format/describe-count";
import { toPlainPart } from "@/shared/format/plain-part";

import type { Analysis, TwoVariableAnalysis } from "./analyze-data-set";
import { describeEquation, describeSampleSize } from "./describe-analysis";
import { calculateBins, createHistogram } from "./histogram";
import { type Coordinates, createScatterPlot } from "./scatter-plot";

/** The chart of an analysis. Its items, points or bars, can be selected. */
export interface ChartModel {
  readonly title: string;
  readonly itemName: "point" | "bar";
  readonly itemCount: number;
  /** What the chart shows, for screen readers. */
  readonly summary: readonly TextPart[];
  readonly describeItem: (index: number) => TextPart[];
  readonly renderSvg: (options: ChartOptions, selectedIndex?: number) => string;
  readonly findItemIndex: (options: ChartOptions, position: Coordinates) => number | null;
}

function createHistogramModel(analysis: Analysis): ChartModel {
  const bins = calculateBins(analysis);
  const tallestBin = bins.reduce((tallest, bin) => (bin.count > tallest.count ? bin : tallest));
  const describeItem = (index: number): TextPart[] => {
    const { start, end, count } = bins[index];
    return [
      toPlainPart(start),
      " to under ",
      toPlainPart(end),
      ": ",
      ...describeCount(count, "value"),
    ];
  };
  return {
    title: "Histogram",
    itemName: "bar",
    itemCount: bins.length,
    summary: [
      "Histogram of ",
      ...describeSampleSize(analysis),
      ". The tallest bar is ",
      ...describeItem(bins.indexOf(tallestBin)),
    ],
    describeItem,
    renderSvg: (options, selectedIndex) => createHistogram(bins, options).renderSvg(selectedIndex),
    findItemIndex: (options, position) => createHistogram(bins, options).findBinIndex(position.x),
  };
}

function createScatterModel(
  analysis: TwoVariableAnalysis,
  forecasts: readonly Coordinates[],
): ChartModel {
  const { points, regression } = analysis;
  return {
    title: "Scatter plot",
    itemName: "point",
    itemCount: points.length,
    summary: [
      "Scatter plot of ",
      ...describeSampleSize(analysis),
      ...(regression === null ? [] : [" with the line ", ...describeEquation(regression)]),
    ],
    describeItem: (index) => {
      const { x, y = NaN, freq = 1 } = points[index];
      const frequency = freq === 1 ? [] : [" · ", ...describeCount(freq, "time")];
      return ["x\u00a0=\u00a0", toPlainPart(x), " · y\u00a0=\u00a0", toPlainPart(y), ...frequency];
    },
    renderSvg: (options, selectedIndex) =>
      createScatterPlot(analysis, forecasts, options).renderSvg(selectedIndex),
    findItemIndex: (options, position) =>
      createScatterPlot(analysis, forecasts, options).findPointIndex(position),
  };
}

/** Returns a histogram for one variable and a scatter plot for two. `analysis` must have points. */
export function createChartModel(
  analysis: Analysis,
  forecasts: readonly Coordinates[],
): ChartModel {
  return analysis.kind === "one"
    ? createHistogramModel(analysis)
    : createScatterModel(analysis, forecasts);
}
