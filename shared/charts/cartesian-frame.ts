import type { NumberFormat } from "@/config/settings-types";

import { type Axis, type AxisOptions, createAxis } from "./axis";
import type { ChartOptions } from "./chart-options";
import { createLinearScale, type Interval, type LinearScale } from "./linear-scale";
import { LABEL_FONT_SIZE, measureSvgText, renderSvgElement, renderSvgText } from "./svg";
import { formatTickLabels } from "./tick-labels";

export interface CartesianFrame {
  /** The edges of the plot area, in points from the chart's top left corner. */
  readonly plotArea: {
    readonly left: number;
    readonly right: number;
    readonly top: number;
    readonly bottom: number;
  };
  readonly xDomain: Interval;
  readonly yDomain: Interval;
  readonly scaleX: LinearScale;
  readonly scaleY: LinearScale;
  /** The grid lines and both axes' labels. Draw the data after it. */
  readonly markup: string;
}

const MARGIN = { top: 10, right: 12, bottom: 26 };
const LABEL_GAP = 10;
const X_TICK_SPACING = 60;
const Y_TICK_SPACING = 56;

function getTickCount(length: number, spacing: number): number {
  return Math.max(2, Math.round(length / spacing));
}

function formatAxisLabels(axis: Axis, options: AxisOptions, format: NumberFormat): string[] {
  return formatTickLabels(axis.ticks, format).map((label) => label + (options.labelSuffix ?? ""));
}

/** Centers each label on its tick, inside the chart, and skips evenly where labels would touch. */
function renderXLabels(
  labels: readonly string[],
  tickPositions: readonly number[],
  { width, height, colors }: ChartOptions,
): string[] {
  const halfWidths = labels.map((label) => measureSvgText(label) / 2);
  const centers = tickPositions.map((position, index) =>
    Math.min(Math.max(position, halfWidths[index]), width - halfWidths[index]),
  );
  const hasOverlap = (stride: number): boolean =>
    centers.some(
      (center, index) =>
        index >= stride &&
        index % stride === 0 &&
        center - centers[index - stride] <
          halfWidths[index] + halfWidths[index - stride] + LABEL_GAP,
    );

  let stride = 1;
  while (hasOverlap(stride)) stride += 1;

  const style = { y: height - 4, color: colors.textSecondary, anchor: "middle" } as const;
  return labels.flatMap((label, index) =>
    index % stride === 0 ? renderSvgText(label, { ...style, x: centers[index] }) : [],
  );
}

/** Lays out a chart with two linear axes and horizontal grid lines. */
export function createCartesianFrame(
  axes: { readonly x: AxisOptions; readonly y: AxisOptions },
  options: ChartOptions,
): CartesianFrame {
  const { width, height, colors, numberFormat } = options;

  const top = MARGIN.top;
  const bottom = height - MARGIN.bottom;
  const yAxis = createAxis(axes.y, getTickCount(bottom - top, Y_TICK_SPACING));
  const yLabels = formatAxisLabels(yAxis, axes.y, numberFormat);
  const scaleY = createLinearScale(yAxis.domain, [bottom, top]);

  const left = Math.max(0, ...yLabels.map(measureSvgText)) + LABEL_GAP;
  const right = width - MARGIN.right;
  const xAxis = createAxis(axes.x, getTickCount(right - left, X_TICK_SPACING));
  const xLabels = formatAxisLabels(xAxis, axes.x, numberFormat);
  const scaleX = createLinearScale(xAxis.domain, [left, right]);

  const gridRows = yAxis.ticks.map((tick, index) => {
    const y = scaleY(tick);
    const isInnerZero = tick === 0 && yAxis.domain[0] < 0;
    const stroke = isInnerZero ? colors.textSecondary : colors.outline;
    return (
      renderSvgElement("line", { x1: left, x2: right, y1: y, y2: y, stroke, "stroke-width": 1 }) +
      renderSvgText(yLabels[index], {
        x: left - LABEL_GAP,
        y: y + LABEL_FONT_SIZE / 3,
        color: colors.textSecondary,
        anchor: "end",
      })
    );
  });

  return {
    plotArea: { left, right, top, bottom },
    xDomain: xAxis.domain,
    yDomain: yAxis.domain,
    scaleX,
    scaleY,
    markup: [...gridRows, ...renderXLabels(xLabels, xAxis.ticks.map(scaleX), options)].join(""),
  };
}
