import type { ThemeColors } from "@/config/design-tokens";
import { type AxisOptions, widenEmptyExtent } from "@/shared/charts/axis";
import { type CartesianFrame, createCartesianFrame } from "@/shared/charts/cartesian-frame";
import type { ChartOptions } from "@/shared/charts/chart-options";
import type { Interval } from "@/shared/charts/linear-scale";
import { renderSvgDocument, renderSvgElement } from "@/shared/charts/svg";

import type { TwoVariableAnalysis } from "./analyze-data-set";
import type { DataPoint } from "./data-point";
import { forecastX, forecastY, type LinearRegression } from "./fit-linear-regression";

export interface Coordinates {
  readonly x: number;
  readonly y: number;
}

export interface ScatterPlot {
  readonly renderSvg: (selectedIndex?: number) => string;
  /** Returns where a point is drawn, from the chart's top left corner. */
  readonly locatePoint: (point: DataPoint) => Coordinates;
  /** Returns the index of the point drawn nearest to `position`, or null if none is near. */
  readonly findPointIndex: (position: Coordinates) => number | null;
}

/** As a fraction of the range of the values. */
const AXIS_MARGIN = 0.07;
const MAX_TAP_DISTANCE = 32;
const FORECAST_RADIUS = 5;
const SELECTION_RADIUS = 8;
const MAX_SPARSE_POINT_COUNT = 50;
/** The points' path has integer coordinates in this unit, since integers are printed fastest. */
const PATH_UNITS_PER_POINT = 10;

function getDotDiameter(pointCount: number): number {
  if (pointCount <= MAX_SPARSE_POINT_COUNT) return 9;
  return pointCount <= 10 * MAX_SPARSE_POINT_COUNT ? 5 : 2.5;
}

/** Fits an axis closely around `values`, so that the points fill the plot and none is on its edge. */
function fitAxis(values: readonly (number | null)[]): AxisOptions {
  const definedValues = values.filter((value) => value !== null);
  const [min, max] = widenEmptyExtent([Math.min(...definedValues), Math.max(...definedValues)]);
  const margin = (max - min) * AXIS_MARGIN;
  return { extent: [min - margin, max + margin], isExtentExact: true };
}

function clampValue(value: number, [min, max]: Interval): number {
  return Math.min(Math.max(value, min), max);
}

/** Draws the part of the line that lies inside the plot area. */
function renderLine(
  regression: LinearRegression,
  frame: CartesianFrame,
  colors: ThemeColors,
): string {
  const [start, end] = frame.xDomain.map((edgeX) => {
    const edgeY = forecastY(regression, edgeX);
    const y = clampValue(edgeY, frame.yDomain);
    const x = y === edgeY ? edgeX : clampValue(forecastX(regression, y) ?? edgeX, frame.xDomain);
    return { x: frame.scaleX(x), y: frame.scaleY(y) };
  });
  const line = { x1: start.x, y1: start.y, x2: end.x, y2: end.y, "stroke-linecap": "round" };
  // The outline separates the line from a dense cloud of points.
  return (
    renderSvgElement("line", { ...line, stroke: colors.surface, "stroke-width": 5 }) +
    renderSvgElement("line", {
      id: "fitted-line",
      ...line,
      stroke: colors.accentFill,
      "stroke-width": 2.5,
    })
  );
}

/** Draws every point in one path, as a short segment with round caps: one native view in all. */
function renderPoints(points: readonly DataPoint[], frame: CartesianFrame, color: string): string {
  const { scaleX, scaleY } = frame;
  const { round } = Math;
  const segments = points.map(
    ({ x, y = 0 }) =>
      "M" + round(scaleX(x) * PATH_UNITS_PER_POINT) + " " + round(scaleY(y) * PATH_UNITS_PER_POINT),
  );
  return renderSvgElement("path", {
    id: "points",
    d: `${segments.join("h1")}h1`,
    transform: `scale(${1 / PATH_UNITS_PER_POINT})`,
    fill: "none",
    stroke: color,
    "stroke-width": getDotDiameter(points.length) * PATH_UNITS_PER_POINT,
    "stroke-linecap": "round",
  });
}

/** Plots one or more points with their line, and a ring for each of the finite `forecasts`. */
export function createScatterPlot(
  { points, regression, x, y }: TwoVariableAnalysis,
  forecasts: readonly Coordinates[],
  options: ChartOptions,
): ScatterPlot {
  const { colors } = options;
  const frame = createCartesianFrame(
    {
      x: fitAxis([x.min, x.max, ...forecasts.map((forecast) => forecast.x)]),
      y: fitAxis([y.min, y.max, ...forecasts.map((forecast) => forecast.y)]),
    },
    options,
  );
  const locatePoint = (point: DataPoint): Coordinates => ({
    x: frame.scaleX(point.x),
    y: frame.scaleY(point.y ?? 0),
  });

  function findPointIndex(position: Coordinates): number | null {
    let nearestIndex: number | null = null;
    let nearestDistance = MAX_TAP_DISTANCE;
    points.forEach((point, index) => {
      const location = locatePoint(point);
      const distance = Math.hypot(location.x - position.x, location.y - position.y);
      if (distance >= nearestDistance) return;
      nearestIndex = index;
      nearestDistance = distance;
    });
    return nearestIndex;
  }

  function renderRing(point: DataPoint, r: number, fill: string, stroke: string): string {
    const center = locatePoint(point);
    return renderSvgElement("circle", {
      cx: center.x,
      cy: center.y,
      r,
      fill,
      stroke,
      "stroke-width": 2,
    });
  }

  function renderSvg(selectedIndex?: number): string {
    const line = regression === null ? "" : renderLine(regression, frame, colors);
    const dots = renderPoints(points, frame, colors.primary);
    return renderSvgDocument(options, [
      frame.markup,
      // A dense cloud would hide a line that is drawn under it.
      ...(points.length <= MAX_SPARSE_POINT_COUNT ? [line, dots] : [dots, line]),
      ...forecasts.map((point) =>
        renderRing(point, FORECAST_RADIUS, colors.surface, colors.accentText),
      ),
      selectedIndex === undefined
        ? ""
        : renderRing(points[selectedIndex], SELECTION_RADIUS, "none", colors.text),
    ]);
  }

  return { renderSvg, locatePoint, findPointIndex };
}
